import { answerTicket, createTicket } from '../support/actions';
import { expect, test } from './fixtures';
import { chooseFile, chooseLibraryPhoto, fillFields, openScreen, pressButtons } from './steps';

test('the image and the PDF of a new ticket open from its thread', async ({ app, context, page, seller }) => {
  const pdf = {
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'.padEnd(1000)),
  };
  await openScreen(app, seller, '/support/new');
  await fillFields(app, { 'support.subject': 'تأخر الدفع', 'support.message': 'لم يصل المبلغ' });
  await pressButtons(app, 'support.attach');
  await chooseLibraryPhoto(app);
  await pressButtons(app, 'support.attach');
  await chooseFile(app, 'media.choosePdf', pdf);
  await pressButtons(app, 'support.send', 'support.photo');

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await pressButtons(app, 'common.close');
  const [request] = await Promise.all([
    context.waitForEvent('request', (candidate) => candidate.isNavigationRequest()),
    page.getByRole('button', { name: pdf.name }).click(),
  ]);
  const response = await page.request.get(request.url());
  expect(await response.body()).toEqual(pdf.buffer);
  expect(await seller.listAll('listTickets')).toMatchObject([{ subject: 'تأخر الدفع', status: 'open' }]);
});

test('a reply to a ticket that has closed is offered as a new ticket', async ({ app, server, seller }) => {
  const body = 'المشكلة مستمرة';
  const ticket = await createTicket(seller);
  await answerTicket(server, ticket, { status: 'resolved' });
  await openScreen(app, seller, `/support/${ticket.id}`);
  await fillFields(app, { 'support.reply': body });
  await app.page.route(
    '**/messages',
    (route) => {
      server.clock.advanceBy({ days: 8 });
      return route.continue();
    },
    { times: 1 },
  );
  await pressButtons(app, 'support.send', 'support.followUp');
  await expect(app.getField(app.t('support.message'))).toHaveValue(body);
  await pressButtons(app, 'support.send');

  await expect(app.getAllByTestId('ticket-summary')).toContainText(app.t('support.status.open'));
  const [{ id }] = await seller.listAll('listTickets');
  expect(await seller.callRoute('getTicket', { id })).toMatchObject({
    subject: ticket.subject,
    messages: [{ body }],
  });
});
