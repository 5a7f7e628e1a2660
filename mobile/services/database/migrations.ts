import type { LocalDatabase } from './localDatabase';

export const DATABASE_NAME = 'midmak.db';

/**
 * Script n takes the schema from version n to n + 1. Append only: a released script is never edited,
 * and none may drop a row of `outbox`, `drafts` or `uploads`, which exist nowhere else.
 */
export const MIGRATIONS: readonly string[] = [
  `
  create table key_values (key text primary key, json text not null);

  create table outbox (
    sequence integer primary key autoincrement,
    user_id text not null,
    json text not null
  );
  create table drafts (user_id text not null, key text not null, json text not null, primary key (user_id, key));
  create table uploads (file_id text primary key, idempotency_key text not null, upload_id text);

  create table products (
    id text primary key,
    sequence integer not null,
    is_visible integer not null,
    display_status text not null,
    category text not null,
    is_low_stock integer not null,
    search_text text not null,
    quantities_json text not null,
    server_json text,
    edited_json text
  );
  -- Holds every filtered column, so that a search reads no row that it does not return.
  create index products_by_filter on products (
    is_visible, sequence, display_status, category, is_low_stock, search_text, quantities_json
  );

  create table warehouses (id text primary key, sequence integer not null, json text not null);

  create table open_orders (
    sequence integer primary key,
    id text not null unique,
    status text not null,
    search_text text not null,
    json text not null
  );
  create index open_orders_by_status on open_orders (status, sequence);

  create table query_cache (key text primary key, updated_at integer not null, json text not null);
  `,
];

export async function migrateLocalDatabase(database: LocalDatabase, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (const [index, script] of migrations.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.runTransaction((transaction) =>
      transaction.execAsync(`${script}; pragma user_version = ${index + 1}`),
    );
  }
}
