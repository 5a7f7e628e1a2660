import { REQUEST_POOL_NAME } from '@midmak/server/db/pool';
import { buildStockCount, createReview, orderProduct } from '../support/actions';
import { runSql } from '../support/database';
import { adjustBalance, createSeller, createStockedProduct } from '../support/factories';
import { startTestServer } from '../support/server';

const ADDED_ROW_COUNT = 3000;

/** For each table, the columns in which its added rows differ from an existing one. */
const CHANGED_COLUMNS = {
  products: "'sku_key', copy_number",
  orders: "'number', copy_number",
  ledger_entries: "'type', 'adjustment', 'order_id', null, 'available_at', '2020-01-01'",
};

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

function query(text, values) {
  return runSql(server.settings.databaseUrl, text, values);
}

async function runEverydayRequests(seller) {
  const product = await createStockedProduct(seller);
  await seller.callRoute('setStockLine', buildStockCount(product, 80));
  await orderProduct(seller, product, 1, 'delivered');
  await createReview(server, product, 5);
  await adjustBalance(seller, '10.00');
  await seller.callRoute('listOrders', { status: 'new' });
  for (const routeName of ['getHome', 'listProducts', 'listOrders', 'listLedgerEntries', 'listChanges'])
    await seller.callRoute(routeName);
  for (const routeName of ['listStockMovements', 'listReviews']) await seller.callRoute(routeName);
}

function addRows(table, changedColumns) {
  return query(`
    insert into ${table} overriding system value
    select copy.* from (select * from ${table} limit 1) as original,
      generate_series(1000, 999 + ${ADDED_ROW_COUNT}) as copy_number,
      jsonb_populate_record(
        null::${table},
        to_jsonb(original)
          || jsonb_build_object('id', gen_random_uuid(), 'sequence', copy_number, ${changedColumns})
      ) as copy
  `);
}

async function listFullyReadTables() {
  // A connection reports its counters when it ends.
  await query(
    `select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = $1`,
    [REQUEST_POOL_NAME],
  );
  return query(
    `select name, row_count from (
      select relname, relname as name, seq_tup_read as row_count from pg_stat_user_tables
      union all select relname, indexrelname, idx_tup_read from pg_stat_user_indexes
    ) as scans where relname = any($1) and row_count >= $2`,
    [Object.keys(CHANGED_COLUMNS), ADDED_ROW_COUNT],
  );
}

test.each([
  ['without statistics', 'select'],
  ['with the statistics of a new database', 'analyze'],
])('plans made %s do not read the whole store once it has grown', async (_name, preparation) => {
  const seller = await createSeller(server);
  await runEverydayRequests(seller);
  await query(preparation);
  await runEverydayRequests(seller);

  for (const [table, changedColumns] of Object.entries(CHANGED_COLUMNS)) await addRows(table, changedColumns);
  await runEverydayRequests(seller);

  expect(await listFullyReadTables()).toEqual([]);
});

test('the plan for a large warehouse lists its own products only', async () => {
  const seller = await createSeller(server);
  const product = await createStockedProduct(seller);
  await createStockedProduct(seller);
  await query('update warehouses set product_count = $1', [ADDED_ROW_COUNT]);

  const [{ warehouseId }] = product.stockLines;

  expect(await seller.listAll('listProducts', { warehouseId })).toEqual([product]);
});
