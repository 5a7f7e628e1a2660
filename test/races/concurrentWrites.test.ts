import { randomUUID } from 'node:crypto';
import {
  advanceWithdrawal,
  buildRefund,
  buildStockCount,
  createFundedSeller,
  createReview,
  deliverSale,
  orderProduct,
  readBalances,
  readProduct,
  readStockLine,
  requestWithdrawal,
  startSession,
  updateProduct,
} from '../support/actions';
import { setUpServer } from '../support/backends';
import { createProductMirror } from '../support/changeFeed';
import {
  adjustBalance,
  advanceOrder,
  buildOrderInput,
  createProduct,
  createSeller,
  createStockedProduct,
  createUser,
  createWarehouse,
} from '../support/factories';
import { holdStoreLock, raceWrites, waitForContention } from './storeLock';

const server = setUpServer();
let seller;
let product;
beforeEach(async () => {
  seller = await createFundedSeller(server, '300.00');
  product = await createStockedProduct(seller, { quantity: 40 });
});

const raceCopies = (count, write) => raceWrites(seller, Array(count).fill(write));
const acceptOrder = (order) => advanceOrder(seller, order, 'accepted');
const receiveStock = (warehouseId, options) =>
  seller.callRoute(
    'adjustStock',
    { productId: product.id, warehouseId, reason: 'received', quantity: 5 },
    options,
  );

test('of eight withdrawals at once, one is requested', async () => {
  expect(await raceCopies(8, () => requestWithdrawal(seller, '100'))).toEqual([
    'success',
    ...Array(7).fill('withdrawal_open'),
  ]);
  expect(await readBalances(seller)).toEqual(['300.00', '100.00', '200.00']);
});

test('a withdrawal that is paid twice at once is debited once', async () => {
  const withdrawal = await advanceWithdrawal(server, await requestWithdrawal(seller, '200'), ['processing']);

  expect(await raceCopies(2, () => advanceWithdrawal(server, withdrawal, ['paid']))).toEqual([
    'success',
    'withdrawal_changed',
  ]);
  expect(await readBalances(seller)).toEqual(['100.00', '0.00', '100.00']);
});

test('two refunds at once cannot exceed the total', async () => {
  const order = await deliverSale(seller, '300.00');

  expect(
    await raceCopies(2, () => server.platform.callRoute('refundOrder', buildRefund(order, '200'))),
  ).toEqual(['refund_exceeds_total', 'success']);
});

test('of two orders of 30 against 40, one is accepted', async () => {
  const orders = [await orderProduct(seller, product, 30), await orderProduct(seller, product, 30)];

  expect(
    await raceWrites(
      seller,
      orders.map((order) => () => acceptOrder(order)),
    ),
  ).toEqual(['insufficient_stock', 'success']);
  expect(await readStockLine(seller, product)).toMatchObject({ reserved: 30 });
});

test('an order that two phones accept is reserved once', async () => {
  const order = await orderProduct(seller, product, 10);

  expect(await raceCopies(2, () => acceptOrder(order))).toEqual(['order_changed', 'success']);
  expect(await readStockLine(seller, product)).toMatchObject({ reserved: 10 });
});

test('an order that two phones deliver is credited once', async () => {
  const order = await orderProduct(seller, product, 10, 'shipped');

  expect(await raceCopies(2, () => advanceOrder(seller, order, 'delivered'))).toEqual([
    'order_changed',
    'success',
  ]);
  expect(await readBalances(seller)).toEqual(['450.00', '150.00', '300.00']);
});

test('of two counts from the same quantity, one is saved', async () => {
  expect(await raceCopies(2, () => seller.callRoute('setStockLine', buildStockCount(product, 30)))).toEqual([
    'stock_changed',
    'success',
  ]);
});

test('receipts at once all add up', async () => {
  await raceCopies(6, () => receiveStock(product.stockLines[0].warehouseId));

  expect(await readStockLine(seller, product)).toMatchObject({ quantity: 70 });
});

test('receipts at once with one key all succeed and add once', async () => {
  const options = { idempotencyKey: randomUUID() };

  expect(await raceCopies(4, () => receiveStock(product.stockLines[0].warehouseId, options))).toEqual(
    Array(4).fill('success'),
  );
  expect(await readStockLine(seller, product)).toMatchObject({ quantity: 45 });
});

test('a warehouse is not deleted while it receives stock', async () => {
  const { id } = await createWarehouse(seller);

  expect(
    await raceWrites(seller, [() => receiveStock(id), () => seller.callRoute('deleteWarehouse', { id })]),
  ).toEqual(['success', expect.stringMatching(/^warehouse_not_(empty|found)$/)]);
});

test('a product is not deleted while it is ordered', async () => {
  const writes = [
    () => orderProduct(seller, product, 1),
    () => seller.callRoute('deleteProduct', { id: product.id }),
  ];

  expect(await raceWrites(seller, writes)).toEqual([
    expect.stringMatching(/^product_(has_open_orders|unavailable)$/),
    'success',
  ]);
});

test('of two products with one SKU, one is created', async () => {
  expect(await raceCopies(2, () => createProduct(seller, { sku: 'CEM-50' }))).toEqual([
    'sku_taken',
    'success',
  ]);
});

test('orders at once get distinct numbers, and one externalId makes one order', async () => {
  const inputs = [1, 2].map((qty) => buildOrderInput(seller, [{ productId: product.id, qty }]));
  const writes = [...inputs, ...inputs].map((input) => () => server.platform.callRoute('placeOrder', input));

  expect(await raceWrites(seller, writes)).toEqual(Array(4).fill('success'));
  expect(await seller.listAll('listOrders')).toMatchObject([{ number: '1002' }, { number: '1001' }]);
});

test('reviews of 5 and 1 at once give a rating of 3 from 2', async () => {
  await raceWrites(
    seller,
    [5, 1].map((stars) => () => createReview(server, product, stars)),
  );

  expect(await readProduct(seller, product)).toMatchObject({ ratingAvg: 3, ratingCount: 2 });
});

test("writes that wait for one store's lock block neither its reads nor another store's writes", async () => {
  const otherSeller = await createSeller(server);

  const blockedWrites = await holdStoreLock(seller, async () => {
    const pending = Array.from({ length: 2 * server.settings.databasePoolSize }, () =>
      adjustBalance(seller, '1'),
    );
    await waitForContention(server);
    expect(await adjustBalance(otherSeller, '5')).toMatchObject({ amount: '5.00' });
    expect(await readBalances(seller)).toEqual(['300.00', '0.00', '300.00']);
    return pending;
  });
  await Promise.all(blockedWrites);
});

test('a client that pages through the change feed during writes ends equal to the server', async () => {
  async function editProducts() {
    for (let index = 0; index < 4; index += 1) {
      const { id } = await updateProduct(seller, await createProduct(seller), { price: '22.00' });
      if (index % 2 === 0) await seller.callRoute('deleteProduct', { id });
      await receiveStock(product.stockLines[0].warehouseId);
    }
  }
  const mirror = createProductMirror(seller, 2);
  let isWriting = true;
  const writers = Promise.all([editProducts(), editProducts(), editProducts()]).finally(() => {
    isWriting = false;
  });

  while (isWriting) await mirror.readPage();
  await writers;

  expect(await mirror.readToEnd()).toEqual(await seller.listAll('listProducts'));
});

describe('accounts', () => {
  async function countSuccesses(count, call) {
    const results = await Promise.allSettled(Array.from({ length: count }, call));
    return results.filter((result) => result.status === 'fulfilled').length;
  }

  test('a user who sets up a store twice at once gets one', async () => {
    const user = await createUser(server);

    expect(await countSuccesses(2, () => user.callRoute('createStore', seller.store))).toBe(1);
  });

  test('a password link that is used three times at once works once', async () => {
    const { token } = await server.platform.callRoute('inviteSeller', { email: 'invited@example.com' });

    expect(
      await countSuccesses(3, () =>
        server.anonymous.callRoute('confirmPasswordReset', { token, password: randomUUID() }),
      ),
    ).toBe(1);
  });

  test('of two sign-ins that change the password at once, one succeeds', async () => {
    const sessions = [seller, await startSession(seller)];
    const changePassword = () =>
      sessions.pop().callRoute('changePassword', { ...seller.credentials, newPassword: randomUUID() });

    expect(await countSuccesses(2, changePassword)).toBe(1);
  });

  test('refreshes at once all get the same successor', async () => {
    const replies = await Promise.all(
      Array.from({ length: 4 }, () => server.anonymous.callRoute('refreshTokens', seller.getTokens())),
    );

    expect(new Set(replies.map((reply) => reply.refreshToken)).size).toBe(1);
  });
});
