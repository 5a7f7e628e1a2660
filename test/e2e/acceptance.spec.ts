import {
  answerTicket,
  createFundedSeller,
  createReview,
  createTicket,
  orderProduct,
  readBalances,
  readProduct,
} from '../support/actions';
import { createStockedProduct, createUser, placeOrder } from '../support/factories';
import { expect, test } from './fixtures';
import {
  chooseLibraryPhoto,
  fillFields,
  getAlert,
  getQuantityField,
  openScreen,
  pressButtons,
  readOrder,
} from './steps';

async function fillNewProduct(app) {
  const { t } = app;
  await fillFields(app, {
    'productFields.nameAr': 'أسمنت مقاوم 50 كجم',
    'productFields.sku': 'CEM-50',
    'productFields.price': '١٥٫٠٠',
  });
  await app.getField(t('productFields.category')).selectOption('cement');
  await app.getField(t('productFields.unit')).selectOption('bag');
  await app.getControl('switch', t('products.publish')).click();
}

test('a new seller goes from sign-in to a delivered order and its money', async ({
  app,
  server,
  context,
}) => {
  const { t } = app;
  const user = await createUser(server);
  await context.grantPermissions(['camera']);

  await test.step('store setup leads to an empty Home', async () => {
    await app.signIn(user.credentials);
    await fillFields(app, {
      'store.name': 'مؤسسة الأساس',
      'store.crNumber': '١٠١٠١٢٣٤٥٦',
      'common.city': 'الرياض',
    });
    await pressButtons(app, 'store.create');

    await expect(app.getButton(t('warehouses.add'))).toBeVisible();
    await expect(app.getButton(`0 ${t('home.newOrdersToday')}`)).toBeVisible();
  });

  await test.step('two warehouses are added', async () => {
    await pressButtons(app, 'warehouses.title');
    for (const name of ['السلي', 'الخرج']) {
      await pressButtons(app, 'warehouses.add');
      await fillFields(app, { 'warehouses.name': name });
      await pressButtons(app, 'common.save');
      await expect(app.getText(name)).toBeVisible();
    }
    await pressButtons(app, 'common.back');
  });

  await test.step('a product with 40 and 60 is listed as published, with a total of 100', async () => {
    await app.getTab('Products').click();
    await pressButtons(app, 'products.add');
    await app.getText(t('media.addPhoto')).click();
    await chooseLibraryPhoto(app);
    await app.getText(t('media.addPhoto')).click();
    await pressButtons(app, 'media.takePhoto', 'media.capture');
    await expect(app.getButton(t('products.removePhoto', { number: 2 }))).toBeVisible();
    await fillNewProduct(app);
    await getQuantityField(app, 'السلي').fill('٤٠');
    await getQuantityField(app, 'الخرج').fill('60');
    await pressButtons(app, 'common.save');

    const row = app.getAllByTestId('product-row');
    await expect(row).toContainText(`100 ${t('unitAfterMany.bag')}`);
    await expect(row).toContainText(t('products.status.published'));
    await expect
      .poll(() => user.listAll('listProducts'))
      .toMatchObject([
        { status: 'published', totalQuantity: 100, photoIds: [expect.any(String), expect.any(String)] },
      ]);
  });

  await test.step('a delivered order has four events and a proof, and its stock is deducted', async () => {
    const [product] = await user.listAll('listProducts');
    const seller = { ...user, store: await user.callRoute('getStore') };
    const fees = { deliveryFee: '50.00', commission: '25.00' };
    const order = await placeOrder(seller, [{ productId: product.id, qty: 30 }], fees);

    await app.getTab('Orders').click();
    await app.getAllByTestId('order-row').click();
    await pressButtons(app, 'orders.action.accepted', 'orders.action.preparing', 'orders.action.shipped');
    await pressButtons(app, 'media.addPhoto', 'media.takePhoto', 'media.capture');
    await expect(app.getButton(t('orders.removeProof'))).toBeVisible();
    await pressButtons(app, 'orders.action.delivered');

    await expect(app.getAllByTestId('timeline-event')).toHaveCount(4);
    expect(await readOrder(user, order)).toMatchObject({
      status: 'delivered',
      proofUploadId: expect.any(String),
    });
    expect(await readProduct(user, product)).toMatchObject({ totalQuantity: 70, availableQuantity: 70 });
  });

  await test.step('Finance shows 475 as balance and pending dues, and nothing withdrawable', async () => {
    await pressButtons(app, 'common.back');
    await app.getTab('Finance').click();

    await expect(app.getAllByTestId('balance')).toContainText(`${t('finance.balance')}475.00`);
    await expect(app.getAllByTestId('pending-dues')).toContainText(`${t('finance.pendingDues')}475.00`);
    await expect(app.getAllByTestId('withdrawable')).toContainText(`${t('finance.withdrawable')}0.00`);
    await expect(app.getAllByTestId('ledger-row')).toContainText(['-25.00', '+500.00']);
    expect(await readBalances(user)).toEqual(['475.00', '475.00', '0.00']);
  });
});

test.describe('in English', () => {
  test.use({ language: 'en' });

  test('publishing with no warehouse is blocked', async ({ app, seller }) => {
    await app.signIn(seller.credentials);
    await pressButtons(app, 'products.add');
    await fillNewProduct(app);
    await pressButtons(app, 'common.save');

    await expect(getAlert(app, 'Link at least one active warehouse')).toBeInViewport();
    expect(await seller.listAll('listProducts')).toEqual([]);
  });

  test('a compare-at price below the price is a field error', async ({ app, seller }) => {
    const product = await createStockedProduct(seller, { price: '15.00' });
    await openScreen(app, seller, `/products/${product.id}`);
    await fillFields(app, { 'productFields.compareAtPrice': '14' });
    await pressButtons(app, 'common.save');

    await expect(getAlert(app, app.t('errors.compare_at_price_too_low'))).toBeInViewport();
    expect(await readProduct(seller, product)).toEqual(product);
  });

  test('an order for 30 with 20 available shows its shortage and stays new', async ({ app, seller }) => {
    const order = await orderProduct(seller, await createStockedProduct(seller, { quantity: 20 }), 30);
    await openScreen(app, seller, `/orders/${order.id}`);
    await expect(app.getText(app.t('orders.shortageLine', { required: 30, available: 20 }))).toBeVisible();
    await pressButtons(app, 'orders.action.accepted');

    await expect(getAlert(app, app.t('errors.insufficient_stock', { limit: 20 }))).toBeVisible();
    expect(await readOrder(seller, order)).toMatchObject({ status: 'new' });
  });

  test('with 300 withdrawable, 350 is rejected and 200 leaves 100', async ({ app, server }) => {
    const seller = await createFundedSeller(server, '300.00');
    await app.signIn(seller.credentials);
    await app.getTab('Finance').click();
    await pressButtons(app, 'withdrawals.request');

    await fillFields(app, { 'withdrawals.amount': '350' });
    await pressButtons(app, 'withdrawals.send');
    await expect(getAlert(app, app.t('errors.exceeds_withdrawable'))).toBeVisible();

    await fillFields(app, { 'withdrawals.amount': '200' });
    await pressButtons(app, 'withdrawals.send');
    await expect(app.getAllByTestId('withdrawable')).toContainText('100.00');
    expect(await seller.listAll('listWithdrawals')).toMatchObject([{ amount: '200.00' }]);
  });

  test('a reply shows under its review, which is marked read', async ({ app, server, seller }) => {
    const reply = 'Sorry about the delay';
    await createReview(server, await createStockedProduct(seller), 2);
    await app.signIn(seller.credentials);
    await app.getButton(`1 ${app.t('home.unreadReviews')}`).click();
    await app.getAllByTestId('review').click();
    await fillFields(app, { 'reviews.reply': reply });
    await pressButtons(app, 'reviews.postReply');

    await expect(app.getField(app.t('reviews.reply'))).toBeHidden();
    await expect(app.getAllByTestId('review')).toContainText(reply);
    await expect(app.getAllByTestId('review')).not.toContainText(app.t('reviews.unread'));
    expect(await seller.listAll('listReviews')).toMatchObject([{ reply, readBySeller: true }]);
  });

  test('a reply reopens a ticket that was resolved 3 days ago', async ({ app, server, seller }) => {
    const ticket = await createTicket(seller);
    await answerTicket(server, ticket, { status: 'resolved' });
    server.clock.advanceBy({ days: 3 });
    await openScreen(app, seller, `/support/${ticket.id}`);
    await expect(app.getAllByTestId('ticket-summary')).toContainText(app.t('support.status.resolved'));
    await fillFields(app, { 'support.reply': 'Still not paid' });
    await pressButtons(app, 'support.send');

    await expect(app.getAllByTestId('ticket-summary')).toContainText(app.t('support.status.open'));
    expect(await seller.listAll('listTickets')).toMatchObject([{ status: 'open' }]);
  });

  test('deleting a warehouse that holds stock is blocked with an explanation', async ({ app, seller }) => {
    const product = await createStockedProduct(seller, { quantity: 100 });
    await openScreen(app, seller, `/warehouses/${product.stockLines[0].warehouseId}/edit`);
    await pressButtons(app, 'warehouses.delete');

    await expect(app.getText(app.t('warehouses.notEmpty', { number: 100 }))).toBeVisible();
    expect(await seller.listAll('listWarehouses')).toHaveLength(1);
  });
});
