import { orderProduct, readProduct, updateProduct } from '../support/actions';
import { describeBackends } from '../support/backends';
import {
  advanceOrder,
  createSeller,
  createStockedProduct,
  createWarehouse,
  placeOrder,
} from '../support/factories';

describeBackends((server) => {
  let seller;
  let product;
  beforeEach(async () => {
    seller = await createSeller(server);
    product = await createStockedProduct(seller, { quantity: 40, price: '15.00' });
  });

  const placeItem = (item, fields) =>
    placeOrder(seller, [{ productId: product.id, qty: 30, ...item }], fields);

  test('amounts and item details are frozen when the order arrives', async () => {
    const order = await advanceOrder(
      seller,
      await placeItem({}, { deliveryFee: '50', commission: '25' }),
      'delivered',
    );
    await updateProduct(seller, product, { price: '99.00', nameAr: 'اسم آخر', sku: 'OTHER', unit: 'ton' });

    expect(await seller.callRoute('getOrder', { id: order.id })).toMatchObject({
      subtotal: '450.00',
      total: '500.00',
      commission: '25.00',
      items: [{ nameSnapshot: product.nameAr, sku: product.sku, unit: 'bag', unitPrice: '15.00' }],
    });
  });

  test.each([
    ['450.01', 'commission_exceeds_total'],
    ['-1', 'too_small'],
  ])('a commission of %s on 450 is refused with %s', async (commission, code) => {
    await expect(placeItem({}, { commission })).rejects.toMatchObject({
      fields: [{ path: 'commission', code }],
    });
  });

  test('an unpublished product cannot be ordered', async () => {
    await updateProduct(seller, product, { status: 'hidden' });

    await expect(placeItem()).rejects.toMatchObject({
      fields: [{ path: 'items.0.productId', code: 'product_unavailable' }],
    });
  });

  test('a product that is out of stock stays published and cannot be ordered', async () => {
    await orderProduct(seller, product, 40, 'accepted');

    await expect(placeItem()).rejects.toMatchObject({ code: 'product_unavailable' });
    expect(await readProduct(seller, product)).toMatchObject({ status: 'published' });
  });

  test("another store's product cannot be ordered", async () => {
    const { store } = await createSeller(server);

    await expect(placeItem({}, { storeId: store.id })).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test('unitPrice must equal the price as a number', async () => {
    expect(await placeItem({ unitPrice: '15' })).toMatchObject({ total: '450.00' });
    await expect(placeItem({ unitPrice: '14.99' })).rejects.toMatchObject({
      status: 409,
      code: 'price_changed',
      current: product,
    });
  });

  test('an order has at most 200 items', async () => {
    await expect(
      placeOrder(seller, Array(201).fill({ productId: product.id, qty: 1 })),
    ).rejects.toMatchObject({ fields: [{ path: 'items', code: 'too_many', limit: 200 }] });
  });

  test.each([
    ['جده', 20, 'جدة'],
    ['جده', 21, 'المستودع الرئيسي'],
    ['الدمام', 1, 'المستودع الرئيسي'],
    ['جده', 500, 'المستودع الرئيسي'],
  ])('a buyer in %s who orders %d is served from %s', async (buyerCity, qty, warehouseName) => {
    for (const [city, active, quantity] of [
      ['جدة', true, 20],
      ['الدمام', false, 900],
    ]) {
      const warehouse = await createWarehouse(seller, { name: city, city, active });
      await seller.callRoute('adjustStock', {
        productId: product.id,
        warehouseId: warehouse.id,
        reason: 'received',
        quantity,
      });
    }

    expect(await placeItem({ qty }, { buyerCity })).toMatchObject({ items: [{ warehouseName }] });
  });

  test('a named warehouse must be linked to the product', async () => {
    const warehouseId = (await createWarehouse(seller)).id;

    await expect(placeItem({ warehouseId })).rejects.toMatchObject({ code: 'warehouse_not_linked' });
  });

  test.each([
    [{}, ['1002', '1001']],
    [{ status: 'accepted' }, ['1001']],
    [{ q: '#١٠٠٢' }, ['1002']],
    [{ q: 'اعمار شركه' }, ['1001']],
  ])('the filter %j lists the orders %j', async (filter, expected) => {
    await advanceOrder(seller, await placeItem({}, { buyerName: 'شركة الإعمار' }), 'accepted');
    await placeItem();

    expect((await seller.listAll('listOrders', filter)).map((order) => order.number)).toEqual(expected);
  });

  test("Home counts today's new orders in the store's time zone, and all new ones", async () => {
    server.clock.freezeAt('2024-01-07T20:59:59.000Z');
    await placeItem();
    server.clock.freezeAt('2024-01-07T22:30:00.000Z');
    await placeItem();
    await orderProduct(seller, product, 1, 'accepted');
    server.clock.freezeAt('2024-01-08T09:00:00.000Z');

    expect(await seller.callRoute('getHome')).toMatchObject({ newOrdersToday: 1, newOrders: 2 });
  });
});
