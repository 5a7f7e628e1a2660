import { createReview, deactivateWarehouse, orderProduct, updateProduct } from '../support/actions';
import { describeBackends } from '../support/backends';
import { createProductMirror } from '../support/changeFeed';
import {
  advanceOrder,
  createProduct,
  createSeller,
  createStockedProduct,
  createWarehouse,
} from '../support/factories';

describeBackends((server) => {
  let seller;
  let warehouse;
  let product;
  let cursor;
  beforeEach(async () => {
    seller = await createSeller(server);
    warehouse = await createWarehouse(seller);
    product = await createStockedProduct(seller, { warehouse, quantity: 100 });
    cursor = undefined;
    await readChanges();
  });

  async function readChanges() {
    const page = await seller.callRoute('listChanges', { cursor });
    cursor = page.cursor;
    return page;
  }

  test('a store with no changes has an empty page', async () => {
    expect(await readChanges()).toMatchObject({ products: [], warehouses: [], orders: [], hasMore: false });
  });

  test('a first read leaves out deleted products and closed orders', async () => {
    await seller.callRoute('deleteProduct', { id: (await createProduct(seller)).id });
    await orderProduct(seller, product, 1, 'delivered');
    const openOrder = await orderProduct(seller, product, 1, 'shipped');

    expect(await seller.callRoute('listChanges')).toMatchObject({
      products: [{ id: product.id }],
      orders: [openOrder],
      productCount: 1,
    });
  });

  test('an edit sends that product alone', async () => {
    await createProduct(seller);
    await readChanges();
    const updated = await updateProduct(seller, product, { price: '22.00' });

    expect(await readChanges()).toMatchObject({ products: [updated], warehouses: [] });
  });

  test('deletions are sent', async () => {
    await seller.callRoute('deleteProduct', { id: product.id });
    await seller.callRoute('deleteWarehouse', { id: warehouse.id });

    expect(await readChanges()).toMatchObject({
      products: [{ id: product.id, deletedAt: expect.any(String) }],
      warehouses: [{ id: warehouse.id, deletedAt: expect.any(String) }],
    });
  });

  test('an order that closes is sent with the stock and the warehouse totals that it changed', async () => {
    const order = await orderProduct(seller, product, 30);
    await readChanges();
    const delivered = await advanceOrder(seller, order, 'delivered');

    expect(await readChanges()).toMatchObject({
      orders: [delivered],
      products: [{ totalQuantity: 70 }],
      warehouses: [{ totalUnits: 70 }],
    });
  });

  test('toggling a warehouse sends its products with what is available', async () => {
    await deactivateWarehouse(seller, warehouse.id);
    expect(await readChanges()).toMatchObject({
      warehouses: [{ active: false }],
      products: [{ availableQuantity: 0 }],
    });

    await seller.callRoute('updateWarehouse', { id: warehouse.id, active: true });
    expect(await readChanges()).toMatchObject({
      warehouses: [{ active: true }],
      products: [{ availableQuantity: 100 }],
    });
  });

  test('renaming a warehouse sends its open orders', async () => {
    await orderProduct(seller, product, 1);
    await readChanges();
    await seller.callRoute('updateWarehouse', { id: warehouse.id, name: 'الفرع' });

    expect(await readChanges()).toMatchObject({ orders: [{ items: [{ warehouseName: 'الفرع' }] }] });
  });

  test("a review sends the product's new rating", async () => {
    await createReview(server, product, 4);

    expect(await readChanges()).toMatchObject({ products: [{ ratingAvg: 4, ratingCount: 1 }] });
  });

  test('pages that split one write, with other writes between them, lose nothing', async () => {
    const second = await createStockedProduct(seller, { warehouse });
    await createStockedProduct(seller, { warehouse });
    await deactivateWarehouse(seller, warehouse.id);
    const mirror = createProductMirror(seller, 1);

    await mirror.readPage();
    await seller.callRoute('deleteProduct', { id: product.id });
    await updateProduct(seller, second, { price: '22.00' });

    expect(await mirror.readToEnd()).toEqual(await seller.listAll('listProducts'));
  });

  test('a cursor ahead of the store is refused', async () => {
    expect(await seller.captureError('listChanges', { cursor: '9999.9999.0.9999.0' })).toMatchObject({
      code: 'cursor_expired',
    });
  });
});
