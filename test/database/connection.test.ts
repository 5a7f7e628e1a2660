import { sql } from 'kysely';
import { createJsonLogger } from '@midmak/server/adapters/jsonLogger';
import { acquireConnection } from '@midmak/server/db/connection';
import { createDatabase } from '@midmak/server/db/database';
import { createRequestPool, DatabaseUnavailableError, REQUEST_POOL_NAME } from '@midmak/server/db/pool';
import { streamBatches } from '@midmak/server/db/streaming';
import { createScratchDatabase, runSql } from '../support/database';
import { waitUntil } from '../support/waitUntil';

const DIVISION_BY_ZERO = { code: '22012' };

let database, pool, db;
beforeAll(async () => {
  database = await createScratchDatabase();
  pool = createRequestPool(database.url, 1, createJsonLogger('error'));
  db = createDatabase(() => acquireConnection(pool));
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function streamSeries(rowCount, value = sql`number`) {
  const series = sql`generate_series(1, ${rowCount}::integer)`.as('number');
  return streamBatches(db.selectFrom(series).select(value.as('value')), 2);
}

/** 40 MB, which is more than the sockets buffer. */
function streamLargeResult() {
  return streamSeries(4000, sql`repeat('x', 10000)`);
}

async function collectValues(batches) {
  const values = [];
  for await (const rows of batches) values.push(rows.map((row) => row.value));
  return values;
}

async function findBlockedBackend() {
  const [backend] = await runSql(
    database.url,
    `select pid from pg_stat_activity
    where datname = current_database() and application_name = $1 and wait_event = 'ClientWrite'`,
    [REQUEST_POOL_NAME],
  );
  return backend;
}

test('rows arrive in order and in batches', async () => {
  expect(await collectValues(streamSeries(5))).toEqual([[1, 2], [3, 4], [5]]);
});

test('a statement that fails after its first rows rejects', async () => {
  await expect(collectValues(streamSeries(5, sql`1 / (number - 5)`))).rejects.toMatchObject(DIVISION_BY_ZERO);
});

test('a consumer that stops early leaves the connection usable', async () => {
  const batches = streamLargeResult();
  await batches.next();
  const backend = await waitUntil(findBlockedBackend);
  await batches.return();

  expect((await sql`select pg_backend_pid() as pid`.execute(db)).rows).toEqual([backend]);
});

test('a connection that is lost while the consumer is behind rejects', async () => {
  const batches = streamLargeResult();
  await batches.next();
  const { pid } = await waitUntil(findBlockedBackend);
  await runSql(database.url, 'select pg_terminate_backend($1)', [pid]);

  await expect(collectValues(batches)).rejects.toBeInstanceOf(DatabaseUnavailableError);
});

test('column names become camel case, and keys inside JSON stay', async () => {
  const { rows } = await sql`select '{"unit_price": 1}'::json as first_order_item`.execute(db);

  expect(rows).toEqual([{ firstOrderItem: { unit_price: 1 } }]);
});

test.each([
  ['2027-01-08 12:30:00+03', '2027-01-08T09:30:00.000Z'],
  ['2027-01-08 09:30:00.25Z', '2027-01-08T09:30:00.250Z'],
  ['2027-01-08 09:30:00.007999Z', '2027-01-08T09:30:00.007Z'],
])('the time %s is read as %s', async (text, time) => {
  expect((await sql`select ${text}::timestamptz as time`.execute(db)).rows).toEqual([{ time }]);
});
