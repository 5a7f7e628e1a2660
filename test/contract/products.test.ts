import { randomUUID } from 'node:crypto';
import {
  buildProductUpdate,
  buildStockCount,
  deactivateWarehouse,
  orderProduct,
  readProduct,
  updateProduct,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import { createProduct, createSeller, createStockedProduct } from '../support/factories';

describeBackends((server) => {
  let seller;
  beforeAll(async () => {
    seller = await createSeller(server);
  });

  describe('creating', () => {
    test.each([
      [{ nameAr: 'أ' }, 'nameAr', 'too_short'],
      [{ nameAr: 'أ'.repeat(121) }, 'nameAr', 'too_long'],
      [{ price: '0' }, 'price', 'not_positive'],
      [{ price: 15 }, 'price', 'invalid'],
      [{ price: '99.995' }, 'price', 'invalid_number'],
      [{ price: '1e3' }, 'price', 'invalid_number'],
      [{ price: '1000000000000' }, 'price', 'amount_too_large'],
      [{ price: '10.00', compareAtPrice: '10' }, 'compareAtPrice', 'compare_at_price_too_low'],
      [{ sku: '  ' }, 'sku', 'required'],
      [{ unit: 'kg' }, 'unit', 'invalid'],
    ])('%j is refused at %s with %s', async (fields, path, code) => {
      await expect(createProduct(seller, fields)).rejects.toMatchObject({
        status: 422,
        fields: [{ path, code }],
      });
    });

    test.each([
      [2.5, 'not_integer'],
      [-1, 'too_small'],
      [1_000_001, 'too_big'],
      ['', 'invalid'],
      [undefined, 'required'],
    ])('the quantity %p is refused with %s', async (quantity, code) => {
      await expect(
        createProduct(seller, { stockLines: [{ warehouseId: randomUUID(), quantity }] }),
      ).rejects.toMatchObject({ fields: [{ path: 'stockLines.0.quantity', code }] });
    });

    test('a ninth photo is refused', async () => {
      const photoIds = Array.from({ length: 9 }, () => randomUUID());

      await expect(createProduct(seller, { photoIds })).rejects.toMatchObject({
        fields: [{ path: 'photoIds', code: 'too_many', limit: 8 }],
      });
    });

    test('prices are compared as numbers and answered with two decimals', async () => {
      expect(await createProduct(seller, { price: '9', compareAtPrice: '10.5' })).toMatchObject({
        price: '9.00',
        compareAtPrice: '10.50',
      });
    });

    test('a publish refusal lists every cause, the warehouse first', async () => {
      await expect(createProduct(seller, { status: 'published' })).rejects.toMatchObject({
        fields: [{ code: 'active_warehouse_required' }, { code: 'photo_required' }],
      });
    });

    test('SKUs clash whatever their case and outer spaces', async () => {
      await createProduct(seller, { sku: 'CEM-50' });

      await expect(createProduct(seller, { sku: 'cem-50 ' })).rejects.toMatchObject({
        fields: [{ path: 'sku', code: 'sku_taken' }],
      });
    });

    test('another store may use the same SKU', async () => {
      const { sku } = await createProduct(seller);

      expect(await createProduct(await createSeller(server), { sku })).toMatchObject({ sku });
    });

    test('an id that is taken does not overwrite its product', async () => {
      const product = await createProduct(seller);

      await expect(createProduct(seller, { id: product.id })).rejects.toMatchObject({ code: 'id_taken' });
      expect(await readProduct(seller, product)).toEqual(product);
    });
  });

  describe('updating', () => {
    let product;
    beforeEach(async () => {
      product = await createStockedProduct(seller, { quantity: 100, price: '20.00' });
    });

    test('a description saved after 30 shipped leaves 70', async () => {
      await orderProduct(seller, product, 30, 'shipped');

      expect(await updateProduct(seller, product, { description: 'وصف' })).toMatchObject({
        description: 'وصف',
        totalQuantity: 70,
      });
    });

    test('two editors that change different fields both save', async () => {
      await updateProduct(seller, product, { price: '22.00' });

      expect(await updateProduct(seller, product, { nameEn: 'Cement' })).toMatchObject({
        price: '22.00',
        nameEn: 'Cement',
      });
    });

    test('a clash on the same field gets 409 with the current product', async () => {
      const current = await updateProduct(seller, product, { price: '22.00' });

      await expect(updateProduct(seller, product, { price: '25.00' })).rejects.toMatchObject({
        status: 409,
        code: 'product_changed',
        current,
      });
    });

    test('a changed field needs its expected value', async () => {
      expect(await seller.captureError('updateProduct', { id: product.id, price: '22.00' })).toMatchObject({
        fields: [{ path: 'expected.price', code: 'required' }],
      });
    });

    test('a stale stock line refuses the whole save', async () => {
      await orderProduct(seller, product, 30, 'shipped');
      const update = {
        ...buildProductUpdate(product, { price: '22.00' }),
        stockLines: [buildStockCount(product, 120)],
      };

      expect(await seller.captureError('updateProduct', update)).toMatchObject({ code: 'stock_changed' });
      expect(await readProduct(seller, product)).toMatchObject({ price: '20.00', totalQuantity: 70 });
    });

    test('a product may change the case of its own SKU', async () => {
      const sku = product.sku.toLowerCase();

      expect(await updateProduct(seller, product, { sku })).toMatchObject({ sku });
    });

    test('the last photo goes only with a save that unpublishes', async () => {
      await expect(updateProduct(seller, product, { photoIds: [] })).rejects.toMatchObject({
        code: 'photo_required',
      });
      expect(await updateProduct(seller, product, { photoIds: [], status: 'draft' })).toMatchObject({
        photoUrls: [],
      });
    });

    test('the last active link goes only with a save that unpublishes', async () => {
      const line = buildStockCount(product, 0);
      const unlinking = { id: product.id, stockLines: [line], unlinkedWarehouseIds: [line.warehouseId] };
      const unpublishing = buildProductUpdate(product, { status: 'draft' });

      expect(await seller.captureError('updateProduct', unlinking)).toMatchObject({
        code: 'active_warehouse_required',
      });
      expect(await seller.callRoute('updateProduct', { ...unlinking, ...unpublishing })).toMatchObject({
        stockLines: [],
      });
    });

    test('a price edit leaves a hidden product hidden', async () => {
      await updateProduct(seller, product, { status: 'hidden' });

      expect(await updateProduct(seller, product, { price: '22.00' })).toMatchObject({
        price: '22.00',
        status: 'hidden',
      });
    });

    test('a deactivated warehouse blocks no price edit', async () => {
      await deactivateWarehouse(seller, product.stockLines[0].warehouseId);

      expect(await updateProduct(seller, product, { price: '22.00' })).toMatchObject({
        price: '22.00',
        status: 'published',
      });
    });

    test.each(['new', 'accepted', 'preparing', 'shipped'])(
      'a %s order blocks a change of unit and deletion',
      async (status) => {
        await orderProduct(seller, product, 30, status);
        const refusal = { status: 422, code: 'product_has_open_orders' };

        await expect(updateProduct(seller, product, { unit: 'ton' })).rejects.toMatchObject(refusal);
        expect(await seller.captureError('deleteProduct', { id: product.id })).toMatchObject(refusal);
      },
    );
  });

  describe('a deleted product', () => {
    let product;
    let order;
    beforeAll(async () => {
      product = await createStockedProduct(seller, { quantity: 100 });
      order = await orderProduct(seller, product, 30, 'delivered');
      await seller.callRoute('deleteProduct', { id: product.id });
    });

    test('is neither read nor listed', async () => {
      await expect(readProduct(seller, product)).rejects.toMatchObject({ status: 404 });
      expect(await seller.listAll('listProducts', { q: product.sku })).toEqual([]);
    });

    test('leaves its past orders readable', async () => {
      expect(await seller.callRoute('getOrder', { id: order.id })).toEqual(order);
    });

    test('has its stock zeroed by a movement', async () => {
      const [movement] = await seller.listAll('listStockMovements', { productId: product.id });

      expect(movement).toMatchObject({ reason: 'deleted', quantityBefore: 70, quantityAfter: 0 });
      expect(await seller.callRoute('getWarehouse', { id: movement.warehouseId })).toMatchObject({
        productCount: 0,
        totalUnits: 0,
      });
    });
  });

  test('deleting a product frees its SKU', async () => {
    const { id, sku } = await createProduct(seller);
    await seller.callRoute('deleteProduct', { id });

    expect(await createProduct(seller, { sku })).toMatchObject({ sku });
  });
});
