import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { writeValue } from '@midmak/mobile/services/database/keyValues';
import { migrateLocalDatabase, MIGRATIONS } from '@midmak/mobile/services/database/migrations';
import { countProducts, findOpenOrder } from '@midmak/mobile/services/offline/mirrorReads';
import { createWriteKeys } from '@midmak/mobile/services/offline/writeKeys';
import { deleteExpiredData } from '@midmak/server/jobs/cleanup';
import { orderProduct, readProduct } from '../support/actions';
import { addProduct, adjustStock, countStock, editFields } from './support/edits';
import { failRoute } from './support/faultProxy';
import { openStore, setUpOfflineServer } from './support/fixture';

const server = setUpOfflineServer();

async function runCleanupAfter(duration) {
  server.clock.advanceBy(duration);
  await deleteExpiredData(server.context);
}

describe('a new product with three photos', () => {
  const photoColours = ['red', 'green', 'blue'];

  /** The connection fails with `fault` at the second upload, and stays down. */
  async function interruptSecondUpload(fault) {
    const store = await openStore(server, 0);
    const { phone } = store;
    await phone.disconnect();
    const product = await addProduct(phone, { photoColours });
    await phone.reconnect(() => phone.proxy.listRequests('createUpload').length >= 2 && fault);
    await phone.disconnect();
    return { ...store, product };
  }

  async function readColour(url) {
    const { channels } = await sharp(Buffer.from(await (await fetch(url)).arrayBuffer())).stats();
    return photoColours[channels.findIndex((channel) => channel.mean > 100)];
  }

  async function listProductColours(seller) {
    const products = await seller.listAll('listProducts');
    return Promise.all(products.map((product) => Promise.all(product.photoUrls.map(readColour))));
  }

  test.each(['drop_request', 'drop_response'])(
    'resumes after %s on the second and a restart',
    async (fault) => {
      const { phone, seller } = await interruptSecondUpload(fault);

      await phone.restart();
      await phone.reconnect();

      const [firstKey, ...laterKeys] = phone.proxy.listRequests('createUpload').map((request) => request.key);
      expect(laterKeys).not.toContain(firstKey);
      expect(new Set(laterKeys).size).toBe(2);
      expect(await listProductColours(seller)).toEqual([photoColours]);
    },
  );

  test('sends again the photos that the server has cleaned up', async () => {
    const { phone, seller } = await interruptSecondUpload('drop_response');

    await runCleanupAfter({ days: 8 });
    await phone.reconnect();

    expect(await listProductColours(seller)).toEqual([photoColours]);
  });

  test('can have its photos reordered before it has synced', async () => {
    const { phone, seller, product } = await interruptSecondUpload('drop_request');
    await editFields(phone, product, { photoIds: product.photoIds.toReversed() });

    await phone.reconnect(failRoute('createProduct', 'drop_response'));
    await phone.restart();
    await phone.syncNow();

    expect(await listProductColours(seller)).toEqual([photoColours.toReversed()]);
  });

  test('frees its files at the first start after it has synced', async () => {
    const { phone } = await interruptSecondUpload('drop_request');
    await phone.reconnect();

    await phone.restart();

    expect(phone.storage.files.size).toBe(0);
  });

  test('is not created if she discards it during the upload', async () => {
    const { phone, seller } = await interruptSecondUpload('drop_request');
    const [entry] = phone.listEntries();

    await phone.reconnect(
      (request) => request.route === 'createUpload' && phone.session.outbox.discardEntry(entry),
    );

    expect(await seller.listAll('listProducts')).toEqual([]);
  });
});

describe('the mirror', () => {
  test('finds the oldest of 2,000 products after an offline start', async () => {
    const { phone, seller, product } = await openStore(server);
    const rows = Array.from({ length: 1999 }, (_, index) => `BLK-${index},بلوك ${index},3`);
    const preview = await seller.callRoute(
      'previewImport',
      { options: { defaultUnit: 'piece', defaultCategory: 'blocks' } },
      { file: new File([['sku,nameAr,price', ...rows].join('\n')], 'products.csv') },
    );
    await seller.callRoute('applyImport', { id: preview.id });
    await phone.syncNow();

    await phone.disconnect();
    await phone.restart();

    expect(await countProducts(phone.session.database, {})).toBe(2000);
    expect(await phone.listProducts({ q: 'اسمنت ٥٠' })).toEqual([product]);
  });

  test('filters by queued quantities', async () => {
    const { phone, product } = await openStore(server, 2);
    await phone.disconnect();

    await countStock(phone, product, 0);

    expect(await phone.listProducts({ status: 'out_of_stock' })).toMatchObject([{ id: product.id }]);
  });

  test('holds an open order with its details after an offline start', async () => {
    const { phone, seller, product } = await openStore(server);
    const order = await orderProduct(seller, product, 30, 'accepted');
    await phone.syncNow();

    await phone.disconnect();
    await phone.restart();

    expect(await findOpenOrder(phone.session.database, order.id)).toEqual(order);
  });

  test('is read anew after cursor_expired, and the outbox is kept', async () => {
    const { phone, seller, products } = await openStore(server, 2);
    await phone.disconnect();
    await adjustStock(phone, products[0], 50);
    await seller.callRoute('deleteProduct', { id: products[1].id });
    // A cursor from after the deletion, whose checkpoint the server lacks, as after a restore.
    const { cursor } = await seller.callRoute('listChanges');
    const feed = {
      ...phone.session.feed.state.getValue(),
      cursor: cursor.replace(/_.*/, `_${randomUUID()}`),
    };
    await writeValue(phone.session.database, 'feed', feed);

    await phone.restart();
    await phone.reconnect();

    const expected = await readProduct(seller, products[0]);
    expect(expected.totalQuantity).toBe(150);
    expect(await phone.listProducts()).toEqual([expected]);
  });
});

describe('a schema upgrade', () => {
  const ADD_COLUMN = 'alter table outbox add column priority integer';

  async function queueEditAndUpgrade(script) {
    const store = await openStore(server);
    const { database } = store.phone.runtime;
    await store.phone.disconnect();
    await countStock(store.phone, store.product, 150);
    await migrateLocalDatabase(database, [...MIGRATIONS, script]).catch(() => undefined);
    const [{ user_version: version }] = await database.getAllAsync('pragma user_version', []);
    return { ...store, version };
  }

  test.each([
    ['succeeds', ADD_COLUMN, MIGRATIONS.length + 1],
    ['fails halfway', 'delete from outbox; select * from missing_table', MIGRATIONS.length],
  ])('that %s keeps the outbox', async (_name, script, expectedVersion) => {
    const { phone, version, readQuantities } = await queueEditAndUpgrade(script);

    await phone.restart();
    await phone.reconnect();

    expect(version).toBe(expectedVersion);
    expect(await readQuantities()).toEqual([150]);
  });
});

describe('the key of a write that is not queued', () => {
  const openKeys = (phone, route) => createWriteKeys(route, phone.session.drafts, randomUUID);

  test('survives a restart for a transfer, until one succeeds', async () => {
    const { phone } = await openStore(server, 0);
    const key = openKeys(phone, 'transferStock').getKey({ quantity: 10 });
    await phone.listProducts();

    await phone.restart();
    const keys = openKeys(phone, 'transferStock');

    expect(keys.getKey({ quantity: 10 })).toBe(key);
    keys.clearKeys();
    expect(keys.getKey({ quantity: 10 })).not.toBe(key);
  });

  test('leaves no password in SQLite', async () => {
    const { phone } = await openStore(server, 0);

    openKeys(phone, 'changePassword').getKey({ password: 'old password', newPassword: 'new password' });

    expect(await phone.session.database.getAllAsync('select * from drafts', [])).toEqual([]);
  });
});
