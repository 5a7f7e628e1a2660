import { addHours } from '@midmak/domain/rules/time';
import { deleteExpiredData } from '@midmak/server/jobs/cleanup';
import { readProduct, updateProduct } from '../support/actions';
import { setUpServer } from '../support/backends';
import { createProduct, createSeller, createStockedProduct, uploadImage } from '../support/factories';
import { applyImport, buildCatalogueCsv, editAllProducts, previewBulkEdit, previewImport } from './support';

const RAISE_BY_5 = { kind: 'change_price', direction: 'raise', mode: 'amount', value: '5' };

const server = setUpServer();

let seller;
beforeAll(async () => {
  seller = await createSeller(server);
});

function applyEdit({ id }) {
  return seller.callRoute('applyBulkEdit', { id });
}

function undoEdit({ id }) {
  return seller.callRoute('undoBulkEdit', { id });
}

describe('a price preview', () => {
  test.each([
    ['2450.50', 'raise', 'amount', '50', '2500.50', false],
    ['11.50', 'raise', 'percent', '15', '13.23', false],
    ['11.50', 'lower', 'percent', '15', '9.78', false],
    ['10.00', 'raise', 'percent', '50', '15.00', false],
    ['10.00', 'raise', 'amount', '5.01', '15.01', true],
    ['10.00', 'lower', 'amount', '5.01', '4.99', true],
  ])(
    '%s, %s by %s %s, gives %s (large change: %s)',
    async (price, direction, mode, value, newPrice, hasLargeChange) => {
      const product = await createProduct(seller, { price });
      expect(
        await previewBulkEdit(seller, [product], { kind: 'change_price', direction, mode, value }),
      ).toMatchObject({
        hasLargeChange,
        rows: [{ sku: product.sku, before: { price }, after: { price: newPrice } }],
      });
    },
  );

  test.each([
    ['5.00', 'lower', 'not_positive'],
    ['999999999999.00', 'raise', 'amount_too_large'],
  ])('%s, %s by 5, is listed as %s', async (price, direction, code) => {
    const product = await createProduct(seller, { price });
    expect(await previewBulkEdit(seller, [product], { ...RAISE_BY_5, direction })).toMatchObject({
      counts: { changed: 0, skipped: 1 },
      skipped: [{ nameAr: product.nameAr, code }],
    });
  });
});

describe('a previewed price change', () => {
  let product;
  let edit;
  beforeEach(async () => {
    product = await createProduct(seller, { price: '15.00', compareAtPrice: '20.00' });
    edit = await previewBulkEdit(seller, [product], RAISE_BY_5);
  });

  test('changes nothing before Apply', async () => {
    expect(await readProduct(seller, product)).toEqual(product);
  });

  test('counts the compare-at prices that it overtakes', () => {
    expect(edit.clearedCompareAtCount).toBe(1);
  });

  test('is applied once, however often Apply is sent', async () => {
    await Promise.all([applyEdit(edit), applyEdit(edit)]);
    expect(await readProduct(seller, product)).toMatchObject({ price: '20.00', compareAtPrice: null });
  });

  test.each([{ price: '16.00' }, { compareAtPrice: '30.00' }])(
    'skips a product that was set to %j',
    async (fields) => {
      const updated = await updateProduct(seller, product, fields);
      expect((await applyEdit(edit)).skipped).toMatchObject([{ code: 'product_changed' }]);
      expect(await readProduct(seller, product)).toEqual(updated);
    },
  );

  test('skips a product that was deleted', async () => {
    await seller.callRoute('deleteProduct', { id: product.id });
    expect((await applyEdit(edit)).skipped).toMatchObject([{ sku: product.sku, code: 'product_deleted' }]);
  });

  test('Undo restores the price and the compare-at price', async () => {
    await undoEdit(await applyEdit(edit));
    expect(await readProduct(seller, product)).toMatchObject({ price: '15.00', compareAtPrice: '20.00' });
  });

  test('Undo keeps and lists a price that changed since', async () => {
    await applyEdit(edit);
    await updateProduct(seller, await readProduct(seller, product), { price: '22.00' });
    expect((await undoEdit(edit)).skipped).toMatchObject([{ code: 'product_changed' }]);
    expect(await readProduct(seller, product)).toMatchObject({ price: '22.00' });
  });

  test('Undo leaves alone a product that Apply did not change', async () => {
    await updateProduct(seller, product, { price: '20.00', compareAtPrice: null });
    await undoEdit(await applyEdit(edit));
    expect(await readProduct(seller, product)).toMatchObject({ price: '20.00' });
  });

  test.each([applyEdit, undoEdit])('%p after Undo changes nothing', async (repeatStep) => {
    await repeatStep(await undoEdit(await applyEdit(edit)));
    expect(await readProduct(seller, product)).toMatchObject({ price: '15.00' });
  });

  test('cannot be undone before Apply', async () => {
    expect(await seller.captureError('undoBulkEdit', { id: edit.id })).toMatchObject({
      code: 'bulk_edit_not_applied',
    });
  });

  test('is deleted by the clean-up after 7 days', async () => {
    await deleteExpiredData({ ...server.context, getNow: () => addHours(server.clock.getNow(), 169) });
    expect(await seller.captureError('applyBulkEdit', { id: edit.id })).toMatchObject({ code: 'not_found' });
  });
});

describe('other actions', () => {
  test('publish lists the products that cannot be published', async () => {
    const products = [
      await createStockedProduct(seller, { status: 'draft' }),
      await createStockedProduct(seller),
      await createProduct(seller),
    ];
    expect(await applyEdit(await previewBulkEdit(seller, products, { kind: 'publish' }))).toMatchObject({
      counts: { changed: 1, unchanged: 1, skipped: 1 },
      skipped: [{ productId: products[2].id, code: 'active_warehouse_required' }],
    });
  });

  test('hide sets the status', async () => {
    const product = await createStockedProduct(seller);
    await applyEdit(await previewBulkEdit(seller, [product], { kind: 'hide' }));
    expect(await readProduct(seller, product)).toMatchObject({ status: 'hidden' });
  });

  test('a photo is added after the existing ones', async () => {
    const product = await createStockedProduct(seller);
    const { id: photoId } = await uploadImage(seller);
    await applyEdit(await previewBulkEdit(seller, [product], { kind: 'add_photo', photoId }));
    expect((await readProduct(seller, product)).photoIds).toEqual([...product.photoIds, photoId]);
  });

  test('a product with 8 photos takes no other', async () => {
    const [photoId, ...photoIds] = await Promise.all(
      Array.from({ length: 9 }, async () => (await uploadImage(seller)).id),
    );
    const edit = await previewBulkEdit(seller, [await createProduct(seller, { photoIds })], {
      kind: 'add_photo',
      photoId,
    });
    expect(edit.skipped).toMatchObject([{ code: 'too_many_photos' }]);
  });

  test('a private upload is refused as a photo', async () => {
    const action = { kind: 'add_photo', photoId: (await uploadImage(seller, 'proof')).id };
    const error = await seller.captureError('previewBulkEdit', { selection: { filter: {} }, action });
    expect(error.code).toBe('upload_not_found');
  });
});

describe('a selection', () => {
  test("a filter selects all of the store's matching products, across batches", async () => {
    const dealer = await createSeller(server);
    await applyImport(
      dealer,
      await previewImport(dealer, buildCatalogueCsv(600), { defaultCategory: 'cement' }),
    );
    await createProduct(dealer, { category: 'steel' });
    const edit = await editAllProducts(dealer, RAISE_BY_5, { category: 'cement' });
    expect(edit.counts).toEqual({ changed: 600, unchanged: 0, skipped: 0 });
    expect(edit.rows).toHaveLength(200);
  });

  test('a misspelled filter is refused', async () => {
    const input = { selection: { filter: { categry: 'steel' } }, action: RAISE_BY_5 };
    expect(await seller.captureError('previewBulkEdit', input)).toMatchObject({ code: 'validation_failed' });
  });

  test("another store's product is not found", async () => {
    const { id } = await createProduct(await createSeller(server));
    const input = { selection: { productIds: [id] }, action: RAISE_BY_5 };
    expect(await seller.captureError('previewBulkEdit', input)).toMatchObject({ code: 'not_found' });
  });
});
