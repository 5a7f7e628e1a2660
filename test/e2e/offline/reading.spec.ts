import { answerTicket, createReview, createTicket, orderProduct } from '../../support/actions';
import { adjustBalance, createProduct } from '../../support/factories';
import { expect, goBack, openMenuItem, test } from './fixtures';

test('an offline start shows screens that were never visited', async ({
  app,
  network,
  server,
  seller,
  warehouse,
  product,
}) => {
  const { t, page } = app;
  await createProduct(seller, { nameAr: 'حديد تسليح' });
  await adjustBalance(seller, '1234.50');
  const order = await orderProduct(seller, product, 30, 'accepted');
  const review = await createReview(server, product, 4);
  const ticket = await createTicket(seller);
  await answerTicket(server, ticket, { body: 'حُوّل المبلغ اليوم' });

  const paths = ['changes', 'home', 'ledger', 'orders', 'reviews', 'finance/summary', `tickets/${ticket.id}`];
  await Promise.all([
    app.signIn(seller.credentials),
    ...paths.map((path) => page.waitForResponse(`**/api/${path}`, { timeout: 0 })),
  ]);
  // This screen reads SQLite, so the earlier writes have finished once it shows.
  await openMenuItem(app, 'warehouses.title');
  await app.getText(warehouse.name).click();
  await expect(app.getAllByTestId('stock-row')).toHaveCount(1);
  await network.restartOffline('/');

  await test.step('Home', async () => {
    await expect(app.getText(t('sync.offline'))).toHaveText(
      new RegExp(t('sync.offlineSince', { time: '\\d\\d:\\d\\d' })),
    );
    await expect(app.getButton(`1 ${t('home.unreadReviews')}`)).toBeVisible();
  });
  await test.step('catalogue search', async () => {
    await app.getTab('Products').click();
    await expect(app.getAllByTestId('product-row')).toHaveCount(2);
    await app.getField(t('products.search')).fill('اسمنت ٥٠');
    await expect(app.getAllByTestId('product-row')).toHaveText([new RegExp(product.sku)]);
  });
  await test.step('an open order', async () => {
    await app.getTab('Orders').click();
    await app.getAllByTestId('order-row').click();
    await expect(app.getText(order.addressText)).toBeVisible();
    await goBack(app);
  });
  await test.step('Finance', async () => {
    await app.getTab('Finance').click();
    await expect(app.getAllByTestId('balance')).toContainText('1,234.50');
    await expect(app.getAllByTestId('ledger-row')).toContainText('1,234.50');
  });
  await test.step('reviews', async () => {
    await openMenuItem(app, 'reviews.title');
    await expect(app.getAllByTestId('review')).toContainText(review.text);
    await goBack(app);
  });
  await test.step('a ticket', async () => {
    await openMenuItem(app, 'support.title');
    await app.getText(ticket.subject).click();
    await expect(app.getText('لم يصل المبلغ')).toBeVisible();
    await expect(app.getText('حُوّل المبلغ اليوم')).toBeVisible();
  });
});
