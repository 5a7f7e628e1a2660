import { buildRefund, createFundedSeller, deliverSale, orderProduct, readBalances } from '../support/actions';
import { describeBackends } from '../support/backends';
import {
  adjustBalance,
  advanceOrder,
  createSeller,
  createStockedProduct,
  placeOrder,
} from '../support/factories';

describeBackends((server) => {
  const refundOrder = (order, amount) => server.platform.callRoute('refundOrder', buildRefund(order, amount));

  test('a sale is released exactly 7 days after delivery', async () => {
    server.clock.freezeAt('2027-01-01T10:00:00.000Z');
    const seller = await createSeller(server);
    await deliverSale(seller, '500.00', '25.00');

    server.clock.freezeAt('2027-01-08T09:59:59.999Z');
    expect(await readBalances(seller)).toEqual(['475.00', '475.00', '0.00']);
    server.clock.freezeAt('2027-01-08T10:00:00.000Z');
    expect(await readBalances(seller)).toEqual(['475.00', '0.00', '475.00']);
  });

  test('the sale entry includes the delivery fee and names its order', async () => {
    const seller = await createSeller(server);
    const product = await createStockedProduct(seller, { price: '15.00' });
    const order = await placeOrder(seller, [{ productId: product.id, qty: 30 }], { deliveryFee: '50.00' });
    await advanceOrder(seller, order, 'delivered');

    expect(await seller.listAll('listLedgerEntries', { type: 'sale' })).toMatchObject([
      { amount: '500.00', orderId: order.id, orderNumber: '1001' },
    ]);
  });

  test('a sale that is fully refunded on day 2 leaves withdrawable unchanged on days 2, 7 and 9', async () => {
    server.clock.freezeAt('2027-01-01T10:00:00.000Z');
    const seller = await createFundedSeller(server, '300.00');
    const order = await deliverSale(seller, '500.00', '25.00');
    server.clock.advanceBy({ days: 2 });
    await refundOrder(order, '500.00');

    for (const days of [0, 5, 2]) {
      server.clock.advanceBy({ days });
      expect(await readBalances(seller)).toEqual(['300.00', '0.00', '300.00']);
    }
  });

  test('a refund after the release comes out of withdrawable at once', async () => {
    const seller = await createSeller(server);
    const order = await deliverSale(seller, '500.00', '25.00');
    server.clock.advanceBy({ days: 8 });
    await refundOrder(order, '100.00');

    expect(await readBalances(seller)).toEqual(['380.00', '0.00', '380.00']);
  });

  test('three refunds of 100 return a commission of 10 as 3.33, 3.34 and 3.33', async () => {
    const seller = await createSeller(server);
    const order = await deliverSale(seller, '300.00', '10.00');
    for (const amount of ['100', '100', '100']) await refundOrder(order, amount);

    const adjustments = await seller.listAll('listLedgerEntries', { type: 'adjustment' });
    expect(adjustments.map((entry) => entry.amount)).toEqual(['3.33', '3.34', '3.33']);
  });

  test('refunds cannot exceed the total in all', async () => {
    const order = await deliverSale(await createSeller(server), '300.00');
    await refundOrder(order, '200.00');

    await expect(refundOrder(order, '100.01')).rejects.toMatchObject({ code: 'refund_exceeds_total' });
  });

  test('an order that is not delivered cannot be refunded', async () => {
    const seller = await createSeller(server);
    const order = await orderProduct(seller, await createStockedProduct(seller), 1, 'shipped');

    await expect(refundOrder(order, '1.00')).rejects.toMatchObject({ code: 'order_not_delivered' });
  });

  test('a shortfall stays in withdrawable while a later sale is on hold', async () => {
    const seller = await createFundedSeller(server, '-190.00');
    expect(await readBalances(seller)).toEqual(['-190.00', '0.00', '-190.00']);

    await deliverSale(seller, '500.00', '25.00');
    expect(await readBalances(seller)).toEqual(['285.00', '475.00', '-190.00']);
  });

  test('a balance beyond the precision of a float stays exact', async () => {
    const seller = await createSeller(server);
    await Promise.all(Array.from({ length: 101 }, () => adjustBalance(seller, '999999999999.99')));

    expect(await seller.callRoute('getFinanceSummary')).toMatchObject({ balance: '100999999999998.99' });
  });

  test("upcoming releases fall on dates in the store's time zone", async () => {
    server.clock.freezeAt('2027-01-01T20:59:00.000Z');
    const seller = await createSeller(server);
    await deliverSale(seller, '500.00', '25.00');
    server.clock.freezeAt('2027-01-01T21:00:00.000Z');
    await deliverSale(seller, '200.00', '10.00');

    const { days } = await seller.callRoute('listUpcomingReleases');
    expect(days[0]).toEqual({ date: '2027-01-02', amount: '0.00' });
    expect(days.slice(6)).toEqual([
      { date: '2027-01-08', amount: '475.00' },
      { date: '2027-01-09', amount: '190.00' },
    ]);
  });
});
