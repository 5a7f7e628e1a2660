import { orderProduct } from '../support/actions';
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
  let secondWarehouse;

  beforeAll(async () => {
    seller = await createSeller(server);
    const warehouses = [
      await createWarehouse(seller),
      await createWarehouse(seller),
      await createWarehouse(seller, { active: false }),
    ];
    secondWarehouse = warehouses[1];
    const addProduct = (sku, quantitiesByIndex, fields) => {
      const stockLines = Object.entries(quantitiesByIndex).map(([index, quantity]) => ({
        warehouseId: warehouses[index].id,
        quantity,
      }));
      return createStockedProduct(seller, {
        warehouse: warehouses[0],
        sku,
        nameAr: 'حديد',
        stockLines,
        ...fields,
      });
    };

    await addProduct('CEM', { 0: 40, 2: 60 }, { nameAr: 'أسمنت بورتلاندي 50 كجم', nameEn: 'Portland' });
    await orderProduct(seller, await addProduct('RESERVED', { 0: 30, 2: 60 }), 30, 'accepted');
    const lowProduct = await addProduct('LOW', { 0: 40, 1: 60 });
    const order = await placeOrder(seller, [
      { productId: lowProduct.id, warehouseId: warehouses[0].id, qty: 32 },
    ]);
    await advanceOrder(seller, order, 'accepted');
    await addProduct('INACTIVE', { 0: 11, 2: 0 });
    await addProduct('DRAFT_1', { 0: 0 }, { status: 'draft', nameAr: 'دهان 100%', category: 'paint' });
    await addProduct('HIDDEN', { 0: 0 }, { status: 'hidden' });
  });

  const listSkus = async (filter) =>
    (await seller.listAll('listProducts', filter)).map((product) => product.sku);

  test('an inactive warehouse counts in the total and not in what is available', async () => {
    expect(await seller.listAll('listProducts', { q: 'CEM' })).toMatchObject([
      { totalQuantity: 100, availableQuantity: 40 },
    ]);
  });

  test.each([
    [{ status: 'published' }, ['INACTIVE', 'LOW', 'CEM']],
    [{ status: 'out_of_stock' }, ['RESERVED']],
    [{ status: 'draft' }, ['DRAFT_1']],
    [{ status: 'hidden' }, ['HIDDEN']],
    [{ category: 'paint' }, ['DRAFT_1']],
    [{ lowStock: true }, ['LOW', 'RESERVED']],
    [{ lowStock: true, status: 'published' }, ['LOW']],
    [{ lowStock: false, status: 'hidden' }, ['HIDDEN']],
    [{ q: 'اسمنت ٥٠' }, ['CEM']],
    [{ q: 'LAND كجم cem' }, ['CEM']],
    [{ q: 'اسمنت حديد' }, []],
    [{ q: '%' }, ['DRAFT_1']],
    [{ q: '_' }, ['DRAFT_1']],
    [{ q: '\\' }, []],
  ])('the filter %j lists %j', async (filter, expected) => {
    expect(await listSkus(filter)).toEqual(expected);
  });

  test('the warehouse filter lists the linked products', async () => {
    expect(await listSkus({ warehouseId: secondWarehouse.id })).toEqual(['LOW']);
  });

  test("Home's low-stock count equals the filter's", async () => {
    expect(await seller.callRoute('getHome')).toMatchObject({ lowStockCount: 2 });
  });

  test('the marketplace lists the published products with what is available', async () => {
    const products = await server.platform.listAll('listPlatformProducts', { storeId: seller.store.id });

    expect(Object.fromEntries(products.map((product) => [product.sku, product.availableQuantity]))).toEqual({
      CEM: 40,
      RESERVED: 0,
      LOW: 68,
      INACTIVE: 11,
    });
  });

  test('the marketplace cannot read a draft', async () => {
    const [{ id }] = await seller.listAll('listProducts', { status: 'draft' });

    expect(await server.platform.captureError('getPlatformProduct', { id })).toMatchObject({ status: 404 });
  });
});
