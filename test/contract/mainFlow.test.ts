import { advanceOrder, createSeller, createStockedProduct, placeOrder } from '../support/factories';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a delivered order deducts stock and puts its net amount on hold', async () => {
  const seller = await createSeller(server);
  const product = await createStockedProduct(seller, { quantity: 100 });
  const order = await placeOrder(seller, [{ productId: product.id, qty: 30 }], {
    deliveryFee: '50.00',
    commission: '25.00',
  });

  await advanceOrder(seller, order, 'delivered');

  expect(await seller.callRoute('getProduct', { id: product.id })).toMatchObject({ totalQuantity: 70 });
  expect(await seller.callRoute('getFinanceSummary')).toMatchObject({
    balance: '475.00',
    pendingDues: '475.00',
    withdrawable: '0.00',
  });
});
