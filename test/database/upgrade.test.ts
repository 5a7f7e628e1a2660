import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { getMigrations, migrateDatabase } from '@midmak/server/db/migrate';
import { hashPassword } from '@midmak/server/modules/accounts/passwords';
import { startSession } from '../support/actions';
import { createScratchDatabase, runSql } from '../support/database';
import { startTestServer } from '../support/server';

const CREDENTIALS = { email: 'seller@example.com', password: 'a long password' };

/** A store in the schema of the migration `007_previews`. */
const EARLIER_ROWS = `
  insert into users (id, email, language, created_at)
  values (gen_random_uuid(), '${CREDENTIALS.email}', 'ar', '2026-11-01Z');

  insert into stores (id, owner_uid, name, cr_number, city, currency, balance, created_at)
  select gen_random_uuid(), id, 'متجر', '7001234567', 'الرياض', 'SAR', 768, created_at from users;

  insert into products (
    id, store_id, revision, name_ar, category, unit, price, sku, description, photo_ids, status,
    sku_key, search_text, display_status, is_low_stock, available_quantity, updated_at
  )
  select gen_random_uuid(), id, 0, 'أسمنت', 'cement', 'bag', 15, 'CEM', '', '{}', 'draft',
    'cem', 'اسمنت cem', 'draft', false, 0, created_at
  from stores;

  insert into orders (
    id, store_id, revision, external_id, number, buyer_name, buyer_city, address_text, status,
    item_count, subtotal, delivery_fee, total, commission, search_text, created_at
  )
  select gen_random_uuid(), id, 0, '1', '1001', 'نورة', city, city, 'rejected', 1, 15, 0, 15, 0, '#1001 نوره', created_at
  from stores;

  insert into ledger_entries (id, store_id, type, amount, created_at, available_at)
  select gen_random_uuid(), id, 'adjustment', entries.* from stores, (values
    (300, '2026-11-02 10:00Z'::timestamptz, '2026-11-09 10:00Z'::timestamptz),
    (-7, '2026-12-31 20:59Z', '2027-01-07 20:59Z'),
    (75, '2026-12-31 21:00Z', '2027-01-07 21:00Z'),
    (400, '2027-01-01 00:00Z', '2027-01-08 00:00Z')
  ) as entries;

  insert into daily_product_sales (store_id, product_id, date, quantity, amount)
  select store_id, id, date, 2, 30 from products, unnest('{2026-12-01,2027-01-01,2027-01-07}'::date[]) as date;
`;

async function createEarlierDatabase() {
  const database = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await new Migrator({ db, provider: { getMigrations } }).migrateTo('007_previews');
  await db.destroy();
  await runSql(database.url, EARLIER_ROWS);
  await runSql(database.url, 'update users set password_hash = $1', [
    await hashPassword(CREDENTIALS.password),
  ]);
  return database;
}

let database, server, seller;
beforeAll(async () => {
  database = await createEarlierDatabase();
  await migrateDatabase(database.url);
  server = await startTestServer({
    settings: { databaseUrl: database.url },
    services: { getNow: () => '2027-01-07T20:59:00.000Z' },
  });
  seller = await startSession({ server, credentials: CREDENTIALS });
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('the summary counts earlier entries that are on hold', async () => {
  expect(await seller.callRoute('getFinanceSummary')).toMatchObject({
    balance: '768.00',
    onHold: '475.00',
    withdrawable: '293.00',
  });
});

test.each([
  ['2026-10', '0.00', '0.00'],
  ['2026-12', '300.00', '293.00'],
  ['2027-01', '293.00', '768.00'],
])('the statement of %s opens at %s and closes at %s', async (month, openingBalance, closingBalance) => {
  expect(await seller.callRoute('getStatement', { month })).toMatchObject({ openingBalance, closingBalance });
});

test('a search finds an earlier product', async () => {
  expect(await seller.listAll('listProducts', { q: 'سمن' })).toMatchObject([{ sku: 'CEM' }]);
});

test('a search finds an earlier order', async () => {
  expect(await seller.listAll('listOrders', { q: 'نورة' })).toMatchObject([{ number: '1001' }]);
});

test('the sales report ranks earlier sales', async () => {
  const { bestSellers } = await seller.callRoute('getSalesReport', { days: '7' });

  expect(bestSellers).toMatchObject([{ nameAr: 'أسمنت', soldQuantity: 4, amount: '60.00' }]);
});
