import {
  answerTicket,
  buildProductUpdate,
  buildStockCount,
  buildTransition,
  createFundedSeller,
  createReview,
  createTicket,
  deliverSale,
  orderProduct,
  readBalances,
  readProduct,
  readStockLine,
  requestWithdrawal,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import { createTestClient } from '../support/client';
import {
  buildProductInput,
  createProduct,
  createSeller,
  createStockedProduct,
  createUser,
  createWarehouse,
  uploadImage,
} from '../support/factories';

describeBackends((server) => {
  test('a new account signs in, sets up its store and has an empty Home', async () => {
    const { credentials } = await createUser(server);
    const session = await server.anonymous.callRoute('signIn', credentials);
    const seller = createTestClient(server.apiUrl, session);
    await seller.callRoute('createStore', { name: 'مؤسسة البناء', crNumber: '1010123456', city: 'الرياض' });

    expect(session.store).toBeNull();
    expect(await seller.listAll('listWarehouses')).toEqual([]);
    expect(await seller.callRoute('getHome')).toEqual({
      newOrdersToday: 0,
      newOrders: 0,
      lowStockCount: 0,
      openTickets: 0,
      unreadReviews: 0,
      unreadNotifications: 0,
      finance: {
        balance: '0.00',
        pendingDues: '0.00',
        withdrawable: '0.00',
        onHold: '0.00',
        inWithdrawal: '0.00',
      },
    });
  });

  test('a product cannot be published with no warehouse', async () => {
    const seller = await createSeller(server);
    const input = buildProductInput({ status: 'published', photoIds: [(await uploadImage(seller)).id] });

    expect(await seller.captureError('createProduct', input)).toMatchObject({
      status: 422,
      message: 'Link at least one active warehouse',
    });
    expect(await seller.listAll('listProducts')).toEqual([]);
  });

  test('a product with 40 and 60 in two warehouses is listed as published with a total of 100', async () => {
    const seller = await createSeller(server);
    const stockLines = [
      { warehouseId: (await createWarehouse(seller)).id, quantity: 40 },
      { warehouseId: (await createWarehouse(seller)).id, quantity: 60 },
    ];
    await createProduct(seller, {
      status: 'published',
      photoIds: [(await uploadImage(seller)).id],
      stockLines,
    });

    expect(await seller.listAll('listProducts')).toMatchObject([{ totalQuantity: 100, status: 'published' }]);
  });

  test('a compare-at price below the price is a field error and saves nothing', async () => {
    const seller = await createSeller(server);
    const product = await createProduct(seller, { price: '15.00' });
    const update = buildProductUpdate(product, { compareAtPrice: '9.00', description: 'وصف جديد' });

    expect(await seller.captureError('updateProduct', update)).toMatchObject({
      status: 422,
      fields: [{ path: 'compareAtPrice', code: 'compare_at_price_too_low' }],
    });
    expect(await readProduct(seller, product)).toEqual(product);
  });

  test('accepting 30 units against 20 available is refused, and the order stays new', async () => {
    const seller = await createSeller(server);
    const order = await orderProduct(seller, await createStockedProduct(seller, { quantity: 20 }), 30);

    expect(await seller.captureError('transitionOrder', buildTransition(order, 'accepted'))).toMatchObject({
      status: 422,
      code: 'insufficient_stock',
    });
    expect(await seller.callRoute('getOrder', { id: order.id })).toMatchObject({ status: 'new', events: [] });
  });

  test('a delivered order has four events, deducts stock and writes sale and commission entries', async () => {
    const seller = await createSeller(server);
    const product = await createStockedProduct(seller, { quantity: 100 });
    const order = await orderProduct(seller, product, 30, 'delivered');

    expect(order.events.map((event) => event.to)).toEqual(['accepted', 'preparing', 'shipped', 'delivered']);
    expect(await readStockLine(seller, product)).toMatchObject({ quantity: 70, reserved: 0 });
    expect(await seller.listAll('listLedgerEntries')).toMatchObject([
      { type: 'commission', amount: '0.00' },
      { type: 'sale', amount: '450.00' },
    ]);
  });

  test('a sale of 500 with commission 25 adds 475 to balance and pending dues only', async () => {
    const seller = await createFundedSeller(server, '300.00');
    await deliverSale(seller, '500.00', '25.00');

    expect(await readBalances(seller)).toEqual(['775.00', '475.00', '300.00']);
  });

  test('with 300 withdrawable, 350 is refused and 200 leaves 100', async () => {
    const seller = await createFundedSeller(server, '300.00');

    await expect(requestWithdrawal(seller, '350')).rejects.toMatchObject({ code: 'exceeds_withdrawable' });
    await requestWithdrawal(seller, '200');
    expect(await readBalances(seller)).toEqual(['300.00', '200.00', '100.00']);
  });

  test('a reply shows under its review and marks it read', async () => {
    const seller = await createSeller(server);
    const review = await createReview(server, await createStockedProduct(seller), 2);
    await seller.callRoute('replyToReview', { id: review.id, reply: 'نعتذر عن التأخير' });

    expect(await seller.listAll('listReviews')).toMatchObject([
      { stars: 2, reply: 'نعتذر عن التأخير', readBySeller: true },
    ]);
  });

  test('a queued stock edit that is replayed with its key is applied once', async () => {
    const seller = await createSeller(server);
    const product = await createStockedProduct(seller, { quantity: 100 });
    const replayEdit = () =>
      seller.callRoute('setStockLine', buildStockCount(product, 120), { idempotencyKey: 'edit' });
    await replayEdit();

    expect(await replayEdit()).toMatchObject({ quantity: 120 });
    expect(await seller.listAll('listStockMovements')).toMatchObject([
      { reason: 'counted' },
      { reason: 'created' },
    ]);
  });

  test('a reply reopens a ticket that was resolved 3 days ago', async () => {
    const seller = await createSeller(server);
    const ticket = await answerTicket(server, await createTicket(seller), { status: 'resolved' });
    server.clock.advanceBy({ days: 3 });

    expect(await seller.callRoute('addTicketMessage', { id: ticket.id, body: 'لم تُحل' })).toMatchObject({
      status: 'open',
      resolvedAt: null,
    });
  });

  test('a warehouse that holds stock cannot be deleted', async () => {
    const seller = await createSeller(server);
    const warehouse = await createWarehouse(seller);
    await createStockedProduct(seller, { warehouse, quantity: 5 });

    expect(await seller.captureError('deleteWarehouse', { id: warehouse.id })).toMatchObject({
      status: 422,
      code: 'warehouse_not_empty',
      message: 'The warehouse holds 5 units',
    });
  });
});
