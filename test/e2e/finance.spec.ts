import { readSheet } from 'read-excel-file/node';
import { deliverSale } from '../support/actions';
import { VALID_IBAN } from '../support/factories';
import { expect, test } from './fixtures';
import { downloadFile, fillFields, getPrintedDocument, openScreen, pressButtons } from './steps';

test('an IBAN is grouped as it is typed, and saved in its compact form', async ({ app, seller }) => {
  await openScreen(app, seller, '/bank');
  await fillFields(app, { 'bank.holder': 'مؤسسة البناء' });
  const ibanField = app.getField(app.t('bank.iban'));
  await ibanField.pressSequentially(VALID_IBAN.toLowerCase());
  await expect(ibanField).toHaveValue('SA03 8000 0000 6080 1016 7519');
  await expect(app.getText(app.t('bank.names.alrajhi'))).toBeVisible();
  await pressButtons(app, 'common.save');

  await expect(ibanField).toBeHidden();
  expect(await seller.callRoute('getBankAccount')).toMatchObject({ iban: VALID_IBAN });
});

test('the statement has the same closing balance on screen, in XLSX and in print', async ({
  app,
  seller,
}) => {
  const closingLabel = app.t('statement.closing');
  await deliverSale(seller, '500.00', '25.00');
  await openScreen(app, seller, '/statement');
  await expect(app.getAllByTestId('statement-summary')).toContainText(`${closingLabel}475.00`);

  const workbook = await downloadFile(app, app.getButton(app.t('statement.download')));
  expect(await readSheet(workbook.buffer)).toContainEqual(expect.arrayContaining([closingLabel, 475]));

  await pressButtons(app, 'statement.print');
  await expect(getPrintedDocument(app).locator('tr', { hasText: closingLabel })).toContainText('475.00');
});

test('a delivered order shows in Sales and in Coming up', async ({ app, seller }) => {
  await deliverSale(seller, '500.00', '25.00');
  await app.signIn(seller.credentials);

  await pressButtons(app, 'sales.title');
  await expect(app.getAllByTestId('sales-total')).toContainText(`${app.t('sales.total')}500.00`);

  await pressButtons(app, 'common.back');
  await app.getTab('Finance').click();
  await pressButtons(app, 'finance.upcoming');
  await expect(app.getAllByTestId('upcoming-total')).toContainText('475.00');
});
