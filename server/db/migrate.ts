import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { accountTables } from './migrations/accounts';
import { catalogueTables } from './migrations/catalogue';
import { financeTables } from './migrations/finance';
import { ledgerTotalTables } from './migrations/ledgerTotals';
import { messageTables } from './migrations/messages';
import { orderTables } from './migrations/orders';
import { previewTables } from './migrations/previews';
import { recoveryTables } from './migrations/recovery';
import { salesBoundTables } from './migrations/salesBounds';
import { searchTables } from './migrations/search';
import { searchKeyFunction } from './migrations/searchKeys';

/**
 * Applied in the order of their names. A released migration is never edited.
 *
 * An index whose predicate says that a required column `is not null` covers every row, but only a query
 * that compares that column can use it. This hides it from foreign key checks and lookups by key: planned
 * while a table is small, they would take any index that begins with `store_id`, and read the whole store.
 */
const MIGRATION_SCRIPTS: Record<string, string> = {
  '001_accounts': accountTables,
  '002_catalogue': catalogueTables,
  '003_orders': orderTables,
  '004_finance': financeTables,
  '005_messages': messageTables,
  '006_recovery': recoveryTables,
  '007_previews': previewTables,
  '008_ledger_totals': ledgerTotalTables,
  '009_search': searchTables,
  '010_sales_bounds': salesBoundTables,
  '011_search_keys': searchKeyFunction,
};

export async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(MIGRATION_SCRIPTS)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(script).execute(db);
      },
    };
  }
  return migrations;
}

async function assertUtf8Encoding(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8')
    throw new Error(`DATABASE_URL must name a UTF8 database; its encoding is ${encoding}`);
}

/** Safe to call from several instances at once: an advisory lock admits one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2, connectionTimeoutMillis: 10_000 });
  // A lost connection rejects the running query, which fails the migration.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const lockClient = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`, { cause: error });
  });
  try {
    await assertUtf8Encoding(lockClient);
    await lockClient.query("select pg_advisory_lock(hashtext('midmak_migrations'))");
    await migrateJobQueue({ pgPool: pool });
    const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
  } finally {
    lockClient.release();
    await pool.end();
  }
}
