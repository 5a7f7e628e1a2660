import { sql } from 'kysely';
import { createJsonLogger } from '@midmak/server/adapters/jsonLogger';
import { createRequestPool } from '@midmak/server/db/pool';
import { createTransactionRunner } from '@midmak/server/db/transaction';
import { createScratchDatabase, runSql } from '../support/database';

const CHECK_VIOLATION = { code: '23514' };

let database, pool, runTransaction;
beforeAll(async () => {
  database = await createScratchDatabase();
  await runSql(database.url, 'create table amounts (amount integer check (amount > 0))');
  pool = createRequestPool(database.url, 1, createJsonLogger('error'));
  runTransaction = createTransactionRunner(pool);
});
beforeEach(() => runSql(database.url, 'delete from amounts'));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function buildInsert(amount) {
  return sql`insert into amounts values (${amount})`;
}

async function listAmounts() {
  return (await pool.query('select amount from amounts')).rows.map((row) => row.amount);
}

test('a query sees the statements that were sent before it', async () => {
  const { rows } = await runTransaction(({ db, sendStatement }) => {
    sendStatement(buildInsert(1));
    return sql`select amount from amounts`.execute(db);
  });

  expect(rows).toEqual([{ amount: 1 }]);
});

test('a sent statement that fails after the commit was sent rolls everything back', async () => {
  const outcome = runTransaction(async ({ sendStatement }) => {
    for (const amount of [1, -1, 2]) sendStatement(buildInsert(amount));
  });

  await expect(outcome).rejects.toMatchObject(CHECK_VIOLATION);
  expect(await listAmounts()).toEqual([]);
});

test('the error of a sent statement is reported instead of that of the next query', async () => {
  const outcome = runTransaction(({ db, sendStatement }) => {
    sendStatement(buildInsert(-1));
    return sql`select 1`.execute(db);
  });

  await expect(outcome).rejects.toMatchObject(CHECK_VIOLATION);
});

test('a statement that was first sent behind a failed one runs in the next transaction', async () => {
  const insertAndDouble = (amount) =>
    runTransaction(async ({ sendStatement }) => {
      sendStatement(buildInsert(amount));
      sendStatement(sql`update amounts set amount = amount * 2`);
    });
  await expect(insertAndDouble(-1)).rejects.toMatchObject(CHECK_VIOLATION);

  await insertAndDouble(4);

  expect(await listAmounts()).toEqual([8]);
});

test('an ended transaction runs no further query', async () => {
  const { db } = await runTransaction(async (transaction) => transaction);

  await expect(buildInsert(1).execute(db)).rejects.toThrow('The transaction has already ended');
});
