import pg from 'pg';
import { runSql } from '../support/database';
import { createProduct, createSeller } from '../support/factories';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const WRITE_COUNT = 100;

let server, lockHolder;
beforeAll(async () => {
  server = await startTestServer();
  lockHolder = new pg.Client(server.settings.databaseUrl);
  await lockHolder.connect();
});
afterAll(async () => {
  await lockHolder.end();
  await server.stop();
});

async function countBlockedConnections() {
  const text = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return (await runSql(server.settings.databaseUrl, text)).length;
}

test("a store whose writes pile up behind its lock does not stall another store's reads or writes", async () => {
  const [busySeller, otherSeller] = [await createSeller(server), await createSeller(server)];
  await lockHolder.query('begin');
  await lockHolder.query('select from stores where id = $1 for no key update', [busySeller.store.id]);
  const writes = Promise.all(Array.from({ length: WRITE_COUNT }, () => createProduct(busySeller)));
  await waitUntil(async () => (await countBlockedConnections()) >= 2);

  const product = await createProduct(otherSeller);
  expect(await otherSeller.listAll('listProducts')).toEqual([product]);
  expect(await countBlockedConnections()).toBe(2);

  await lockHolder.query('commit');
  await writes;
  expect(await busySeller.listAll('listProducts')).toHaveLength(WRITE_COUNT);
});
