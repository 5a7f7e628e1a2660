import { addHours } from '@midmak/domain/rules/time';
import { deleteExpiredData } from '@midmak/server/jobs/cleanup';
import { orderProduct, readProduct, updateProduct } from '../support/actions';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import {
  createProduct,
  createSeller,
  createStockedProduct,
  createWarehouse,
  uploadImage,
} from '../support/factories';
import {
  applyImport,
  buildCatalogueCsv,
  buildCsv,
  buildUpload,
  editAllProducts,
  HEADINGS,
  importProducts,
  previewImport,
} from './support';

const server = setUpServer();

let seller;
beforeEach(async () => {
  seller = await createSeller(server);
});

describe('new products', () => {
  test('a preview creates nothing', async () => {
    await previewImport(seller, buildCatalogueCsv(2));
    expect(await seller.listAll('listProducts')).toEqual([]);
  });

  test('a row becomes a draft with the default unit and category', async () => {
    const options = { defaultUnit: 'ton', defaultCategory: 'steel' };
    expect(
      await importProducts(seller, buildCsv('SKU,Name,Price', 'RB-12,حديد,2450.5'), options),
    ).toMatchObject([
      { sku: 'RB-12', nameAr: 'حديد', price: '2450.50', unit: 'ton', category: 'steel', status: 'draft' },
    ]);
  });

  test('the chosen warehouse is linked, at 0 where the file gives no quantity', async () => {
    const { id: warehouseId } = await createWarehouse(seller);
    const csv = buildCsv(`${HEADINGS},Qty`, 'A,Sand,m3,5,80', 'B,Sand,m3,5,');
    expect(await importProducts(seller, csv, { warehouseId })).toMatchObject([
      { stockLines: [{ warehouseId, quantity: 80 }] },
      { stockLines: [{ warehouseId, quantity: 0 }] },
    ]);
  });

  test('with no warehouse chosen, the preview says that quantities are left out', async () => {
    expect(await previewImport(seller, buildCatalogueCsv(1))).toMatchObject({
      quantitiesLeftOut: true,
      counts: { create: 1 },
    });
  });

  test('a SKU that was created after the preview is skipped', async () => {
    const preview = await previewImport(seller, buildCatalogueCsv(2));
    await createProduct(seller, { sku: 'p-1' });
    expect(await applyImport(seller, preview)).toMatchObject({
      counts: { create: 1, invalid: 1 },
      skipped: [{ row: 3, code: 'sku_taken', value: 'P-1' }],
    });
  });
});

describe('an existing product', () => {
  let product;
  let stockOptions;
  beforeEach(async () => {
    product = await createStockedProduct(seller, {
      sku: 'CEM',
      price: '15.00',
      description: 'مقاوم',
      quantity: 100,
    });
    stockOptions = { warehouseId: product.stockLines[0].warehouseId, setStock: true };
  });

  test('two columns change only the price', async () => {
    expect(await importProducts(seller, buildCsv('SKU,Price', 'cem,16'))).toEqual([
      { ...product, price: '16.00', updatedAt: expect.any(String) },
    ]);
  });

  test('the preview shows the values before and after', async () => {
    expect((await previewImport(seller, buildCsv('SKU,Price', 'CEM,16'))).samples).toMatchObject([
      { row: 2, kind: 'update', changes: [{ path: 'price', before: '15.00', after: '16.00' }] },
    ]);
  });

  test('blank cells, defaults and an unknown category change nothing', async () => {
    const csv = buildCsv(`${HEADINGS},Description,Category`, 'CEM,,,15,,Garden');
    const preview = await previewImport(seller, csv, { defaultUnit: 'ton', defaultCategory: 'steel' });
    expect(preview.counts).toEqual({ create: 0, update: 0, unchanged: 1, invalid: 0 });
  });

  test.each([
    [false, 100],
    [true, 40],
  ])('with setStock %s, the quantity becomes %i', async (setStock, totalQuantity) => {
    const products = await importProducts(seller, buildCsv('SKU,Qty', 'CEM,40'), {
      ...stockOptions,
      setStock,
    });
    expect(products).toMatchObject([{ totalQuantity }]);
  });

  test.each([
    ['Qty', '10', { path: 'quantity', code: 'below_reserved', limit: 30 }],
    ['Unit', 'ton', { path: 'unit', code: 'product_has_open_orders' }],
  ])('an accepted order blocks %s %s', async (heading, value, problem) => {
    await orderProduct(seller, product, 30, 'accepted');
    const preview = await previewImport(seller, buildCsv(`SKU,${heading}`, `CEM,${value}`), stockOptions);
    expect(preview.problems).toMatchObject([problem]);
  });

  test('a price that was edited after the preview is kept', async () => {
    const preview = await previewImport(seller, buildCsv('SKU,Price', 'CEM,16'));
    await updateProduct(seller, product, { price: '20.00' });
    expect((await applyImport(seller, preview)).skipped).toMatchObject([
      { row: 2, path: 'price', code: 'product_changed' },
    ]);
    expect(await readProduct(seller, product)).toMatchObject({ price: '20.00' });
  });

  test('an edit of another field after the preview is merged', async () => {
    const preview = await previewImport(seller, buildCsv('SKU,Price,Description', 'CEM,16,مقاوم'));
    await updateProduct(seller, product, { description: 'عادي' });
    await applyImport(seller, preview);
    expect(await readProduct(seller, product)).toMatchObject({ price: '16.00', description: 'عادي' });
  });

  test('stock that shipped after the preview is not brought back', async () => {
    const preview = await previewImport(seller, buildCsv('SKU,Qty', 'CEM,120'), stockOptions);
    await orderProduct(seller, product, 30, 'shipped');
    expect((await applyImport(seller, preview)).skipped).toMatchObject([
      { path: 'quantity', code: 'stock_changed' },
    ]);
    expect(await readProduct(seller, product)).toMatchObject({ totalQuantity: 70 });
  });

  test('a product that was deleted after the preview is skipped', async () => {
    const preview = await previewImport(seller, buildCsv('SKU,Price', 'CEM,16'));
    await seller.callRoute('deleteProduct', { id: product.id });
    expect((await applyImport(seller, preview)).counts).toMatchObject({ update: 0, invalid: 1 });
  });
});

describe('the import as a whole', () => {
  test('concurrent applies write once and give the same result', async () => {
    const preview = await previewImport(seller, buildCatalogueCsv(3));
    const results = await Promise.all([applyImport(seller, preview), applyImport(seller, preview)]);
    expect(results).toMatchObject(Array(2).fill({ counts: { create: 3 }, skipped: [] }));
    expect(await seller.listAll('listProducts')).toHaveLength(3);
  });

  test('a repeated upload with one idempotency key answers with the first preview', async () => {
    const upload = { ...buildUpload(buildCatalogueCsv(1)), idempotencyKey: 'upload-1' };
    const preview = await seller.callRoute('previewImport', {}, upload);
    expect(await seller.callRoute('previewImport', {}, upload)).toEqual(preview);
  });

  test('a refusal in a later batch rolls back the earlier ones', async () => {
    const { id } = await previewImport(seller, buildCatalogueCsv(600));
    await runSql(server.settings.databaseUrl, 'update stores set product_count = 99450 where id = $1', [
      seller.store.id,
    ]);
    expect(await seller.captureError('applyImport', { id })).toMatchObject({ code: 'too_many_products' });
    expect(await seller.listAll('listProducts')).toEqual([]);
  });

  test('low-stock notifications are capped across batches', async () => {
    const options = { warehouseId: (await createWarehouse(seller)).id, setStock: true };
    await applyImport(seller, await previewImport(seller, buildCatalogueCsv(600), options));
    await editAllProducts(seller, { kind: 'add_photo', photoId: (await uploadImage(seller)).id });
    await editAllProducts(seller, { kind: 'publish' });

    await applyImport(seller, await previewImport(seller, buildCatalogueCsv(600, 1), options));

    expect(await seller.listAll('listNotifications')).toHaveLength(20);
  });

  test("another store's import is not found", async () => {
    const { id } = await previewImport(await createSeller(server), buildCatalogueCsv(1));
    expect(await seller.captureError('applyImport', { id })).toMatchObject({ code: 'not_found' });
  });

  test('the clean-up deletes a preview after 7 days', async () => {
    const { id } = await previewImport(seller, buildCatalogueCsv(1));
    await deleteExpiredData({ ...server.context, getNow: () => addHours(server.clock.getNow(), 169) });
    expect(await seller.captureError('applyImport', { id })).toMatchObject({ code: 'not_found' });
  });
});
