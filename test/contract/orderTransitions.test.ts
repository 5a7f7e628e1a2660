import {
  buildTransition,
  deactivateWarehouse,
  orderProduct,
  readProduct,
  readStockLine,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import {
  createSeller,
  createStockedProduct,
  createWarehouse,
  placeOrder,
  uploadImage,
} from '../support/factories';

describeBackends((server) => {
  let seller;
  let product;
  let warehouseId;
  beforeAll(async () => {
    seller = await createSeller(server);
  });
  beforeEach(async () => {
    product = await createStockedProduct(seller, { quantity: 40 });
    warehouseId = product.stockLines[0].warehouseId;
  });

  const transitionOrder = (order, to, fields) =>
    seller.callRoute('transitionOrder', buildTransition(order, to, fields));
  const cancelAsPlatform = (order) =>
    server.platform.callRoute('cancelPlatformOrder', { id: order.id, reason: 'طلب المشتري' });

  describe('reserving', () => {
    test('items on one stock line are summed and reserved all or nothing', async () => {
      const scarce = await createStockedProduct(seller, { quantity: 20 });
      const order = await placeOrder(
        seller,
        [product, scarce, scarce].map(({ id }) => ({ productId: id, qty: 15 })),
      );

      await expect(transitionOrder(order, 'accepted')).rejects.toMatchObject({ code: 'insufficient_stock' });
      expect(await readStockLine(seller, product)).toMatchObject({ reserved: 0 });
      expect(await readStockLine(seller, scarce)).toMatchObject({ reserved: 0 });
    });

    test('a refusal names every short line with what is available', async () => {
      const other = await createStockedProduct(seller, { quantity: 20 });
      const order = await placeOrder(
        seller,
        [product, other].map(({ id }) => ({ productId: id, qty: 41 })),
      );

      await expect(transitionOrder(order, 'accepted')).rejects.toMatchObject({
        fields: [
          { path: 'items.0.qty', limit: 40 },
          { path: 'items.1.qty', limit: 20 },
        ],
      });
    });

    test('an inactive warehouse reserves nothing', async () => {
      const order = await orderProduct(seller, product, 30);
      await deactivateWarehouse(seller, warehouseId);

      await expect(transitionOrder(order, 'accepted')).rejects.toMatchObject({
        fields: [{ code: 'insufficient_stock', limit: 0 }],
      });
    });

    test("rejecting a new order leaves another order's reservation", async () => {
      await orderProduct(seller, product, 30, 'accepted');
      await transitionOrder(await orderProduct(seller, product, 10), 'rejected', { reason: 'خارج النطاق' });

      expect(await readStockLine(seller, product)).toMatchObject({ quantity: 40, reserved: 30 });
    });

    test('cancelling releases what the order holds on every line', async () => {
      const other = await createStockedProduct(seller);
      await orderProduct(seller, product, 30, 'accepted');
      const order = await placeOrder(
        seller,
        [product, other, other].map(({ id }) => ({ productId: id, qty: 5 })),
      );
      await transitionOrder(await transitionOrder(order, 'accepted'), 'cancelled', { reason: 'تعطل النقل' });

      expect(await readStockLine(seller, product)).toMatchObject({ quantity: 40, reserved: 30 });
      expect(await readStockLine(seller, other)).toMatchObject({ quantity: 100, reserved: 0 });
    });

    test("shipping takes from the item's warehouse though it is inactive", async () => {
      const order = await orderProduct(seller, product, 40, 'preparing');
      await deactivateWarehouse(seller, warehouseId);
      await transitionOrder(order, 'shipped');

      expect(await readStockLine(seller, product)).toMatchObject({ quantity: 0, reserved: 0 });
    });
  });

  describe('transitions', () => {
    test('a stale expectedFrom gets 409 with the current order', async () => {
      const order = await orderProduct(seller, product, 1);
      const current = await transitionOrder(order, 'accepted');

      await expect(transitionOrder(order, 'accepted')).rejects.toMatchObject({
        status: 409,
        code: 'order_changed',
        current,
      });
    });

    test('a skipped stage gets 422', async () => {
      await expect(transitionOrder(await orderProduct(seller, product, 1), 'shipped')).rejects.toMatchObject({
        status: 422,
        code: 'invalid_transition',
      });
    });

    test.each([
      ['new', 'rejected'],
      ['accepted', 'cancelled'],
    ])('%s to %s needs a reason', async (from, to) => {
      const order = await orderProduct(seller, product, 1, from);

      await expect(transitionOrder(order, to, { reason: ' ' })).rejects.toMatchObject({
        fields: [{ path: 'reason', code: 'reason_required' }],
      });
    });

    test('an event records who, when and why', async () => {
      const at = server.clock.getNow();
      server.clock.freezeAt(at);
      const order = await transitionOrder(await orderProduct(seller, product, 1), 'rejected', {
        reason: 'نفد',
      });

      expect(order.events).toEqual([
        { orderId: order.id, from: 'new', to: 'rejected', at, byUid: seller.user.id, reason: 'نفد' },
      ]);
    });

    test('a delivery carries the lasting address of its proof', async () => {
      const proof = await uploadImage(seller, 'proof');
      const order = await orderProduct(seller, product, 1, 'shipped');

      expect(await transitionOrder(order, 'delivered', { proofUploadId: proof.id })).toMatchObject({
        proofPhotoUrl: `${server.apiUrl}/uploads/${proof.id}`,
      });
    });

    test.each([
      ['new', 'rejected'],
      ['accepted', 'cancelled'],
    ])('the marketplace ends a %s order as %s', async (from, to) => {
      const order = await cancelAsPlatform(await orderProduct(seller, product, 30, from));

      expect(order.events.at(-1)).toMatchObject({ from, to, byUid: 'platform' });
      expect(await readStockLine(seller, product)).toMatchObject({ reserved: 0 });
    });

    test('the marketplace cannot cancel an order in preparation', async () => {
      await expect(
        cancelAsPlatform(await orderProduct(seller, product, 1, 'preparing')),
      ).rejects.toMatchObject({ status: 422, code: 'invalid_transition' });
    });
  });

  describe('moving an item', () => {
    let target;
    beforeEach(async () => {
      target = await createWarehouse(seller, { name: 'الفرع' });
      await seller.callRoute('transferStock', {
        productId: product.id,
        fromWarehouseId: warehouseId,
        toWarehouseId: target.id,
        quantity: 10,
      });
    });

    const moveItem = (order, itemIndex = 0) =>
      seller.callRoute('moveOrderItem', { id: order.id, itemIndex, warehouseId: target.id });

    test('only the moved item is reserved in the other warehouse', async () => {
      const order = await moveItem(
        await placeOrder(
          seller,
          [3, 4].map((qty) => ({ productId: product.id, qty })),
        ),
        1,
      );
      await transitionOrder(order, 'accepted');

      expect(order.items[1].warehouseName).toBe('الفرع');
      expect((await readProduct(seller, product)).stockLines).toMatchObject([
        { reserved: 3 },
        { reserved: 4 },
      ]);
    });

    test('an item of an accepted order cannot move', async () => {
      await expect(moveItem(await orderProduct(seller, product, 1, 'accepted'))).rejects.toMatchObject({
        code: 'order_changed',
      });
    });

    test('an item cannot move to an inactive warehouse', async () => {
      await deactivateWarehouse(seller, target.id);

      await expect(moveItem(await orderProduct(seller, product, 1))).rejects.toMatchObject({
        code: 'active_warehouse_required',
      });
    });
  });
});
