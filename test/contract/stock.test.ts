import { buildStockCount, listIds, orderProduct, readProduct, updateProduct } from '../support/actions';
import { describeBackends } from '../support/backends';
import { createSeller, createStockedProduct, createWarehouse } from '../support/factories';

describeBackends((server) => {
  let seller;
  let product;
  let lineKey;
  beforeAll(async () => {
    seller = await createSeller(server);
  });
  beforeEach(async () => {
    product = await createStockedProduct(seller, { quantity: 100 });
    lineKey = { productId: product.id, warehouseId: product.stockLines[0].warehouseId };
  });

  const countStock = (quantity, fields) =>
    seller.callRoute('setStockLine', { ...buildStockCount(product, quantity), ...fields });
  const adjustStock = (reason, quantity, note) =>
    seller.callRoute('adjustStock', { ...lineKey, reason, quantity, note });
  const transferStock = (toWarehouseId, quantity) =>
    seller.callRoute('transferStock', {
      productId: product.id,
      fromWarehouseId: lineKey.warehouseId,
      toWarehouseId,
      quantity,
    });
  const listMovements = () => seller.listAll('listStockMovements', { productId: product.id });

  describe('counting', () => {
    test('120 typed over 100 gets 409 with 70 after 30 have shipped', async () => {
      await orderProduct(seller, product, 30, 'shipped');

      await expect(countStock(120)).rejects.toMatchObject({
        status: 409,
        code: 'stock_changed',
        current: { quantity: 70 },
      });
      expect(await countStock(90, { expectedQuantity: 70 })).toMatchObject({ quantity: 90 });
    });

    test('expectedQuantity is required', async () => {
      await expect(countStock(120, { expectedQuantity: undefined })).rejects.toMatchObject({
        fields: [{ path: 'expectedQuantity', code: 'required' }],
      });
    });

    test('a null expectedQuantity links a warehouse with the default threshold', async () => {
      const warehouseId = (await createWarehouse(seller)).id;

      expect(await countStock(5, { warehouseId, expectedQuantity: null })).toMatchObject({
        id: `${product.id}_${warehouseId}`,
        quantity: 5,
        lowStockThreshold: 10,
      });
    });

    test('a null expectedQuantity does not overwrite an existing line', async () => {
      await expect(countStock(5, { expectedQuantity: null })).rejects.toMatchObject({
        code: 'stock_changed',
      });
    });

    test('a raised threshold makes the product low', async () => {
      await countStock(100, { lowStockThreshold: 100 });

      expect(listIds(await seller.listAll('listProducts', { lowStock: true }))).toContain(product.id);
    });

    test('a quantity below reserved is refused with the reserving orders', async () => {
      const accepted = await orderProduct(seller, product, 10, 'accepted');
      await orderProduct(seller, product, 5, 'new');
      const preparing = await orderProduct(seller, product, 20, 'preparing');

      await expect(countStock(10)).rejects.toMatchObject({
        fields: [
          {
            path: 'quantity',
            code: 'below_reserved',
            limit: 30,
            orderNumbers: [accepted.number, preparing.number],
          },
        ],
      });
    });

    test('a product save names the reserving orders at the line that it lowers', async () => {
      const order = await orderProduct(seller, product, 30, 'accepted');
      const newLine = {
        warehouseId: (await createWarehouse(seller)).id,
        quantity: 1,
        expectedQuantity: null,
      };
      const update = { id: product.id, stockLines: [newLine, buildStockCount(product, 29)] };

      expect(await seller.captureError('updateProduct', update)).toMatchObject({
        fields: [{ path: 'stockLines.1.quantity', orderNumbers: [order.number] }],
      });
    });

    test('a warehouse is unlinked only once its line is empty', async () => {
      await updateProduct(seller, product, { status: 'hidden' });
      expect(await seller.captureError('deleteStockLine', lineKey)).toMatchObject({
        code: 'stock_line_not_empty',
      });

      await countStock(0);
      expect(await seller.callRoute('deleteStockLine', lineKey)).toMatchObject({ stockLines: [] });
    });
  });

  describe('receiving, writing off and transferring', () => {
    test('receiving adds to whatever the line holds by then', async () => {
      await orderProduct(seller, product, 30, 'shipped');

      expect(await adjustStock('received', 50)).toMatchObject({ totalQuantity: 120 });
    });

    test.each([
      ['received', 999_901, null, { path: 'quantity', code: 'too_big' }],
      ['written_off', 101, 'تلف', { path: 'quantity', code: 'insufficient_stock' }],
      ['written_off', 71, 'تلف', { path: 'quantity', code: 'below_reserved' }],
      ['written_off', 1, ' ', { path: 'note', code: 'required' }],
    ])(
      'with 30 of 100 reserved, %s %d with the note %p is refused',
      async (reason, quantity, note, expected) => {
        await orderProduct(seller, product, 30, 'accepted');

        await expect(adjustStock(reason, quantity, note)).rejects.toMatchObject({ fields: [expected] });
      },
    );

    test('a transfer moves unreserved stock only', async () => {
      const target = await createWarehouse(seller);
      await orderProduct(seller, product, 30, 'accepted');

      await expect(transferStock(target.id, 71)).rejects.toMatchObject({
        fields: [{ code: 'insufficient_stock', limit: 70 }],
      });
      expect((await transferStock(target.id, 70)).stockLines).toMatchObject([
        { quantity: 30, reserved: 30 },
        { quantity: 70, reserved: 0 },
      ]);
    });

    test('a transfer leaves a movement in the target warehouse', async () => {
      const target = await createWarehouse(seller);
      await transferStock(target.id, 40);

      expect(await seller.listAll('listStockMovements', { warehouseId: target.id })).toMatchObject([
        { reason: 'transferred', quantityBefore: 0, quantityAfter: 40 },
      ]);
    });

    test('a transfer to the same warehouse is refused', async () => {
      await expect(transferStock(lineKey.warehouseId, 1)).rejects.toMatchObject({ code: 'same_warehouse' });
    });
  });

  describe('movements', () => {
    test('each change of quantity leaves one, and a reservation none', async () => {
      await countStock(120);
      await adjustStock('received', 10);
      const order = await orderProduct(seller, product, 30, 'shipped');

      expect(await listMovements()).toMatchObject([
        { reason: 'shipped', quantityBefore: 130, quantityAfter: 100, orderNumber: order.number },
        { reason: 'received', quantityBefore: 120, quantityAfter: 130 },
        { reason: 'counted', quantityBefore: 100, quantityAfter: 120 },
        { reason: 'created', quantityBefore: 0, quantityAfter: 100 },
      ]);
    });

    test('a movement records why, who and when', async () => {
      const now = server.clock.getNow();
      server.clock.freezeAt(now);
      await adjustStock('written_off', 4, 'تلف بالمطر');

      expect((await listMovements())[0]).toMatchObject({
        reason: 'written_off',
        note: 'تلف بالمطر',
        byUid: seller.user.id,
        at: now,
        quantityAfter: 96,
      });
    });
  });

  describe('warehouses', () => {
    test('a warehouse counts its products and units', async () => {
      const warehouse = { id: lineKey.warehouseId };
      await createStockedProduct(seller, { warehouse, quantity: 7 });
      await orderProduct(seller, product, 30, 'shipped');

      expect(await seller.callRoute('getWarehouse', warehouse)).toMatchObject({
        productCount: 2,
        totalUnits: 77,
      });
    });

    test('deleting an emptied warehouse unlinks it and keeps its past orders readable', async () => {
      const order = await orderProduct(seller, product, 100, 'delivered');
      await updateProduct(seller, product, { status: 'hidden' });
      await seller.callRoute('deleteWarehouse', { id: lineKey.warehouseId });

      expect(listIds(await seller.listAll('listWarehouses'))).not.toContain(lineKey.warehouseId);
      expect(await readProduct(seller, product)).toMatchObject({ stockLines: [] });
      expect(await seller.callRoute('getOrder', { id: order.id })).toEqual(order);
    });

    describe('the emptied warehouse of a published product', () => {
      const deleteWarehouse = () => seller.callRoute('deleteWarehouse', { id: lineKey.warehouseId });
      const deactivateWarehouse = (id) => seller.callRoute('updateWarehouse', { id, active: false });

      test('is deleted if the product has another active warehouse', async () => {
        const { id } = await createWarehouse(seller);
        await transferStock(id, 100);
        await deleteWarehouse();

        expect(await readProduct(seller, product)).toMatchObject({
          status: 'published',
          stockLines: [{ warehouseId: id, quantity: 100 }],
        });
      });

      test('is kept if it is the only link', async () => {
        await countStock(0);

        await expect(deleteWarehouse()).rejects.toMatchObject({ status: 422, code: 'warehouse_in_use' });
        expect(await readProduct(seller, product)).toMatchObject({ stockLines: [lineKey] });
      });

      test('is kept if the other link is inactive', async () => {
        const { id } = await createWarehouse(seller);
        await transferStock(id, 100);
        await deactivateWarehouse(id);

        await expect(deleteWarehouse()).rejects.toMatchObject({ code: 'warehouse_in_use' });
      });

      test('can be neither deleted nor unlinked after it is deactivated', async () => {
        await countStock(0);
        await deactivateWarehouse(lineKey.warehouseId);

        await expect(deleteWarehouse()).rejects.toMatchObject({ code: 'warehouse_in_use' });
        await expect(seller.callRoute('deleteStockLine', lineKey)).rejects.toMatchObject({
          code: 'active_warehouse_required',
        });
      });
    });

    test('a deleted warehouse takes no stock', async () => {
      const { id } = await createWarehouse(seller);
      await seller.callRoute('deleteWarehouse', { id });

      await expect(transferStock(id, 1)).rejects.toMatchObject({ code: 'warehouse_not_found' });
    });
  });
});
