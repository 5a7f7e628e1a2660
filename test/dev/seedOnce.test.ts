import { rm } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import { SELLER_LOGIN } from '@midmak/dev/demo/logins';
import { seedAccount } from '@midmak/dev/demo/seedAccount';
import { seedDatabaseOnce } from '@midmak/dev/launcher/seedOnce';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import { createSeller } from '../support/factories';

const server = setUpServer();

beforeEach(() =>
  runSql(server.settings.databaseUrl, 'drop schema if exists demo cascade; truncate users cascade'),
);

function seedOnce(seed) {
  return seedDatabaseOnce(server.settings.databaseUrl, server.context.fileStore, seed);
}

async function seedStore(name) {
  const account = await seedAccount({ ...server, ...server.settings }, SELLER_LOGIN);
  await account.callRoute('createStore', { name, crNumber: '1010123456', city: 'الرياض' });
}

async function interruptSeed() {
  const seeding = seedOnce(async () => {
    await seedStore('Partial');
    throw new Error('Interrupted');
  });
  await expect(seeding).rejects.toThrow('Interrupted');
}

async function listStoreNames() {
  return (await server.platform.listAll('listPlatformStores')).map(({ name }) => name);
}

test('a complete seed is not repeated', async () => {
  await seedOnce(() => seedStore('First'));
  expect(await seedOnce(() => seedStore('Second'))).toBe(true);
  expect(await listStoreNames()).toEqual(['First']);
});

test('two launchers at once run one seed', async () => {
  const seed = jest.fn(() => seedStore('Only'));
  await Promise.all([seedOnce(seed), seedOnce(seed)]);
  expect(seed).toHaveBeenCalledTimes(1);
});

test('an interrupted seed is replaced on the next start', async () => {
  await interruptSeed();
  await seedOnce(() => seedStore('Complete'));
  expect(await listStoreNames()).toEqual(['Complete']);
});

test('the test login does not open the store of an interrupted seed', async () => {
  await interruptSeed();
  expect((await server.anonymous.captureError('signIn', SELLER_LOGIN)).code).toBe('invalid_credentials');
});

test('an interrupted seed is not deleted once another account exists', async () => {
  await interruptSeed();
  await createSeller(server, { name: 'Entered' });
  await expect(seedOnce(() => seedStore('Complete'))).rejects.toThrow('was left unchanged');
  expect(await listStoreNames()).toEqual(['Entered', 'Partial']);
});

test('a database that already has accounts is not seeded', async () => {
  await createSeller(server, { name: 'Entered' });
  expect(await seedOnce(() => seedStore('Demo'))).toBe(false);
  expect(await listStoreNames()).toEqual(['Entered']);
});

test("the seed's files are restored to an empty files directory", async () => {
  const seed = (fileStore) => fileStore.writeFile('photo.full', Buffer.from('content'));
  await seedOnce(seed);
  await rm(server.filesDirectory, { recursive: true });
  await seedOnce(seed);
  expect(await text((await server.context.fileStore.readFile('photo.full')).stream)).toBe('content');
});
