import { orderProduct, readStockLine } from '../support/actions';
import { advanceOrder, createStockedProduct, createWarehouse, placeOrder } from '../support/factories';
import { expect, test } from './fixtures';
import { fillFields, getAlert, getPrintedDocument, openScreen, pressButtons, readOrder } from './steps';

test.use({ language: 'en' });

async function openOrders(app, seller) {
  await app.signIn(seller.credentials);
  await app.getTab('Orders').click();
  return app.getAllByTestId('order-row');
}

/** A product with 20 in one warehouse and 60 in another. */
async function createSplitStock(seller) {
  const small = await createWarehouse(seller, { name: 'Sulay yard' });
  const large = await createWarehouse(seller, { name: 'Kharj yard' });
  const stockLines = [
    { warehouseId: small.id, quantity: 20 },
    { warehouseId: large.id, quantity: 60 },
  ];
  return { small, large, product: await createStockedProduct(seller, { warehouse: small, stockLines }) };
}

test('accepting an order that has changed shows "Order was updated"', async ({ app, page, seller }) => {
  const product = await createStockedProduct(seller);
  const order = await orderProduct(seller, product, 30);
  await openScreen(app, seller, `/orders/${order.id}`);
  await page.route('**/transition', async (route) => {
    await advanceOrder(seller, order, 'accepted');
    await route.continue();
  });
  await pressButtons(app, 'orders.action.accepted');

  await expect(getAlert(app, 'Order was updated')).toBeVisible();
  await expect(app.getButton(app.t('orders.action.preparing'))).toBeVisible();
  expect(await readStockLine(seller, product)).toMatchObject({ reserved: 30 });
});

test('rejecting an order requires a reason', async ({ app, seller }) => {
  const order = await orderProduct(seller, await createStockedProduct(seller), 30);
  await openScreen(app, seller, `/orders/${order.id}`);
  await pressButtons(app, 'orders.action.rejected', 'orders.rejectTitle');
  await expect(getAlert(app, app.t('errors.required'))).toBeVisible();
  await fillFields(app, { 'common.reason': 'No truck today' });
  await pressButtons(app, 'orders.rejectTitle');

  await expect(app.getAllByTestId('timeline-event')).toContainText('No truck today');
  expect(await readOrder(seller, order)).toMatchObject({ status: 'rejected' });
});

test('cancelling an accepted order releases its stock', async ({ app, seller }) => {
  const product = await createStockedProduct(seller);
  const order = await orderProduct(seller, product, 30, 'accepted');
  await openScreen(app, seller, `/orders/${order.id}`);
  await pressButtons(app, 'orders.action.cancelled');
  await app.getControl('radio', app.t('orders.abortReason.buyerAsked')).click();
  await pressButtons(app, 'orders.action.cancelled');

  await expect(app.getAllByTestId('order-summary')).toContainText(app.t('orders.status.cancelled'));
  expect(await readStockLine(seller, product)).toMatchObject({ quantity: 100, reserved: 0 });
});

test('moving an item to another warehouse ends its shortage', async ({ app, page, seller }) => {
  const { small, large, product } = await createSplitStock(seller);
  const order = await placeOrder(seller, [{ productId: product.id, qty: 30, warehouseId: small.id }]);
  await openScreen(app, seller, `/orders/${order.id}`);
  await expect(app.getText(app.t('orders.shortageHint'))).toBeVisible();
  await pressButtons(app, 'orders.changeWarehouse');
  await page.getByRole('radio', { name: large.name }).click();

  await expect(app.getText(app.t('orders.shortageHint'))).toBeHidden();
  expect(await readOrder(seller, order)).toMatchObject({ items: [{ warehouseId: large.id }] });
});

test('accepting several orders gives scarce stock to the oldest', async ({ app, page, seller }) => {
  const product = await createStockedProduct(seller, { quantity: 40 });
  const olderOrder = await orderProduct(seller, product, 30);
  const newerOrder = await orderProduct(seller, product, 30);
  await openOrders(app, seller);
  await pressButtons(app, 'orders.acceptSeveral');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressButtons(app, 'common.selectAll', 'orders.acceptSelected');

  await expect(page.getByRole('dialog').getByRole('button', { name: '#' })).toContainText([
    app.t('orders.status.accepted'),
    app.t('errors.insufficient_stock', { limit: 10 }),
  ]);
  expect(await readOrder(seller, olderOrder)).toMatchObject({ status: 'accepted' });
  expect(await readOrder(seller, newerOrder)).toMatchObject({ status: 'new' });
});

test('accepting several orders marks their notifications read', async ({ app, page, seller }) => {
  const product = await createStockedProduct(seller);
  await orderProduct(seller, product, 1);
  await orderProduct(seller, product, 2);
  await openOrders(app, seller);
  await pressButtons(app, 'orders.acceptSeveral');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressButtons(app, 'common.selectAll', 'orders.acceptSelected');

  await expect
    .poll(() => seller.listAll('listNotifications'))
    .toMatchObject([{ isRead: true }, { isRead: true }]);
});

test('orders are found by buyer and by number', async ({ app, seller }) => {
  const items = [{ productId: (await createStockedProduct(seller)).id, qty: 1 }];
  await placeOrder(seller, items, { buyerName: 'أحمد' });
  const { number } = await placeOrder(seller, items, { buyerName: 'خالد' });
  const rows = await openOrders(app, seller);

  await fillFields(app, { 'orders.search': 'احمد' });
  await expect(rows).toHaveText([/أحمد/]);

  await fillFields(app, { 'orders.search': `#${number}` });
  await expect(rows).toHaveText([/خالد/]);
});

test('scrolling loads the next page of orders', async ({ app, page, seller }) => {
  const items = [{ productId: (await createStockedProduct(seller)).id, qty: 1 }];
  await placeOrder(seller, items, { buyerName: 'Earliest buyer' });
  await Promise.all(Array.from({ length: 26 }, () => placeOrder(seller, items)));
  const rows = await openOrders(app, seller);
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('Earliest buyer')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('the delivery note groups items by warehouse and prints markup as text', async ({ app, seller }) => {
  const { small, large, product } = await createSplitStock(seller);
  const items = [small, large, small].map(({ id }) => ({ productId: product.id, qty: 5, warehouseId: id }));
  const order = await placeOrder(seller, items, { buyerName: '<b>Sons</b> & Co' });
  await openScreen(app, seller, `/orders/${order.id}`);
  await pressButtons(app, 'orders.printNote');

  const note = getPrintedDocument(app);
  await expect(note.locator('thead')).toHaveText([/Sulay yard/, /Kharj yard/]);
  await expect(note).toContainText('<b>Sons</b> & Co');
});
