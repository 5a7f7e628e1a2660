import { createEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import { getRebasedQuantity } from '@midmak/mobile/services/offline/resolveConflict';
import { submitEdit } from '@midmak/mobile/services/offline/submitEdit';
import { orderProduct, readProduct, updateProduct } from '../support/actions';
import { createWarehouse } from '../support/factories';
import {
  addProduct,
  adjustStock,
  countStock,
  deleteProduct,
  editFields,
  readConflict,
} from './support/edits';
import { openStore, setUpOfflineServer } from './support/fixture';

const server = setUpOfflineServer();

describe('a stock conflict', () => {
  /** She counts each of `quantities` offline, starting from 100, while 30 ship. */
  async function countDuringShipment(...quantities) {
    const store = await openStore(server);
    await store.phone.disconnect();
    for (const quantity of quantities) await countStock(store.phone, store.product, quantity);
    await orderProduct(store.seller, store.product, 30, 'shipped');
    await store.phone.reconnect();
    return { ...store, ...(await readConflict(store.phone)) };
  }

  test('100 → 150 while 30 ship offers 70, 120 or 150, and changes nothing', async () => {
    const { conflict, readQuantities } = await countDuringShipment(150);

    expect([conflict.current, getRebasedQuantity(conflict), conflict.requested]).toEqual([70, 120, 150]);
    expect(await readQuantities()).toEqual([70]);
  });

  test.each([
    [70, undefined],
    [120, 120],
    [150, 150],
  ])('ends at %i when she chooses so', async (expected, choice) => {
    const { phone, chooseResolution, readQuantities } = await countDuringShipment(150);

    await chooseResolution(choice);

    expect(await readQuantities()).toEqual([expected]);
    expect(phone.listEntries()).toEqual([]);
  });

  test('asks once about a chain of counts, although the server holds one of its values', async () => {
    const { phone, conflict } = await countDuringShipment(70, 90);

    expect(phone.listEntries()).toHaveLength(1);
    expect(conflict).toMatchObject({ expected: 100, current: 70, requested: 90 });
  });

  test('asks again if more ships before her answer arrives', async () => {
    const { phone, seller, product, chooseResolution } = await countDuringShipment(150);
    await orderProduct(seller, product, 10, 'shipped');

    await chooseResolution(120);

    expect((await readConflict(phone)).conflict).toMatchObject({ expected: 70, current: 60, requested: 120 });
  });

  test('does not arise from a receipt or a description', async () => {
    const { phone, seller, product } = await openStore(server);
    await phone.disconnect();
    await adjustStock(phone, product, 50);
    await editFields(phone, product, { description: 'مقاوم للكبريتات' });
    await orderProduct(seller, product, 30, 'shipped');

    await phone.reconnect();

    expect(await readProduct(seller, product)).toMatchObject({
      totalQuantity: 120,
      description: 'مقاوم للكبريتات',
    });
  });
});

test.each([
  ['server', '18.00'],
  ['local', '16.00'],
])('a field conflict resolved for the %s value keeps the rest of her edit', async (choice, price) => {
  const { phone, seller, product } = await openStore(server);
  await updateProduct(seller, product, { price: '18.00' });

  expect(await editFields(phone, product, { price: '16.00', description: 'جديد' })).toBe('conflict');
  await (await readConflict(phone)).chooseResolution(choice);

  expect(await readProduct(seller, product)).toMatchObject({ price, description: 'جديد' });
});

describe('three products edited offline, the first with a taken SKU', () => {
  async function parkFirstEdit() {
    const store = await openStore(server, 3);
    const { phone, products } = store;
    await phone.disconnect();
    await editFields(phone, products[0], { sku: products[1].sku, description: 'وصف طويل' });
    for (const product of products) await countStock(phone, product, 150);
    await phone.reconnect();
    return store;
  }

  test('two sync, and the first is parked with its field error and its later edit', async () => {
    const { phone, product, readQuantities } = await parkFirstEdit();

    expect(await readQuantities()).toEqual([100, 150, 150]);
    expect(phone.listEntries()).toMatchObject([
      { error: { fields: [{ path: 'sku', code: 'sku_taken' }] } },
      { error: null },
    ]);
    expect(await phone.readProduct(product)).toMatchObject({ syncState: 'failed' });
  });

  test('a correction syncs with all that was parked', async () => {
    const { phone, seller, product } = await parkFirstEdit();

    await editFields(phone, product, { sku: 'FREE-1' });
    await phone.syncNow();

    expect(await readProduct(seller, product)).toMatchObject({
      sku: 'FREE-1',
      description: 'وصف طويل',
      totalQuantity: 150,
    });
  });

  test('a further edit is parked too, and does not return to its draft', async () => {
    const { phone, product } = await parkFirstEdit();
    phone.session.drafts.setDraft('form', { price: '16' });

    expect(await editFields(phone, product, { price: '16.00' }, { draftKey: 'form' })).toBe('parked');

    expect(phone.session.drafts.getDraft('form')).toBeUndefined();
    expect(await phone.readProduct(product)).toMatchObject({ price: '16.00', description: 'وصف طويل' });
  });

  test('retry succeeds once the SKU is free', async () => {
    const { phone, seller, products, readQuantities } = await parkFirstEdit();
    await updateProduct(seller, products[1], { sku: 'FREE-1' });

    await phone.session.outbox.retryEntry(phone.listEntries()[0]);
    await phone.syncNow();

    expect(await readQuantities()).toEqual([150, 150, 150]);
  });

  test('discard releases the later edit', async () => {
    const { phone, seller, product } = await parkFirstEdit();

    await phone.session.outbox.discardEntry(phone.listEntries()[0]);
    await phone.syncNow();

    expect(await readProduct(seller, product)).toMatchObject({ sku: product.sku, totalQuantity: 150 });
  });
});

describe('an edit rejected online', () => {
  test('returns to its draft', async () => {
    const { phone, products } = await openStore(server, 2);
    const fields = { sku: products[1].sku };
    phone.session.drafts.setDraft('form', fields);

    await expect(editFields(phone, products[0], fields, { draftKey: 'form' })).rejects.toMatchObject({
      code: 'sku_taken',
    });
    await phone.restart();

    expect(phone.listEntries()).toEqual([]);
    expect(phone.session.drafts.getDraft('form')).toEqual(fields);
  });

  test('is never shown as parked', async () => {
    const { phone, products } = await openStore(server, 2);
    const shownErrors = new Set();
    phone.session.outbox.entries.subscribe(() =>
      phone.listEntries().forEach(({ error }) => shownErrors.add(error)),
    );

    await expect(editFields(phone, products[0], { sku: products[1].sku })).rejects.toThrow();

    expect([...shownErrors]).toEqual([null]);
  });

  test.each([
    ['she has left its screen', { canShowRejection: () => false }],
    ['its form has stopped waiting', { responseTimeoutMs: 0 }],
  ])('is parked if %s', async (_name, options) => {
    const { phone, products } = await openStore(server, 2);

    await editFields(phone, products[0], { sku: products[1].sku }, options);
    await phone.syncNow();

    expect(phone.listEntries()).toMatchObject([{ error: { code: 'sku_taken' } }]);
  });
});

describe('a rejected new product', () => {
  test('is gone when she deletes it', async () => {
    const { phone, product } = await openStore(server);
    await phone.disconnect();
    const added = await addProduct(phone, { sku: product.sku });
    await phone.reconnect();

    await deleteProduct(phone, added);

    expect(phone.listEntries()).toEqual([]);
    expect(await phone.listProducts()).toEqual([product]);
  });

  test('syncs once its deleted warehouse is unlinked', async () => {
    const { phone, seller } = await openStore(server, 0);
    const warehouse = await createWarehouse(seller, { name: 'مؤقت' });
    await phone.syncNow();
    await phone.disconnect();
    const added = await addProduct(phone, { stockLines: [{ warehouseId: warehouse.id, quantity: 5 }] });
    await seller.callRoute('deleteWarehouse', { id: warehouse.id });
    await phone.reconnect();

    const input = { ...createEmptyUpdate(added.id), unlinkedWarehouseIds: [warehouse.id] };
    await submitEdit(phone.session, added, { route: 'updateProduct', input });
    await phone.syncNow();

    expect(await readProduct(seller, added)).toMatchObject({ sku: added.sku, stockLines: [] });
  });
});

test("a rejected write-off leaves the server's quantity in view", async () => {
  const { phone, seller, product } = await openStore(server);
  await phone.disconnect();
  await adjustStock(phone, product, -80);
  await orderProduct(seller, product, 30, 'shipped');

  await phone.reconnect();

  expect(await phone.readProduct(product)).toMatchObject({
    syncState: 'failed',
    stockLines: [{ quantity: 70 }],
  });
});

test('an edit of a product that was deleted elsewhere stays in view', async () => {
  const { phone, seller, product } = await openStore(server);
  await phone.disconnect();
  await adjustStock(phone, product, 50);
  await seller.callRoute('deleteProduct', { id: product.id });

  await phone.reconnect();

  expect(phone.listEntries()).toMatchObject([
    { product: { nameAr: product.nameAr }, error: { code: 'not_found' } },
  ]);
});

test('the deletion of a product that was deleted elsewhere is complete', async () => {
  const { phone, seller, product } = await openStore(server);
  await phone.disconnect();
  await deleteProduct(phone, product);
  await seller.callRoute('deleteProduct', { id: product.id });

  await phone.reconnect();

  expect(phone.listEntries()).toEqual([]);
});
