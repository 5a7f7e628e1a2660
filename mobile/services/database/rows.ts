import { splitIntoChunks } from '@midmak/domain/rules/collections';
import type { SqlExecutor, SqlValue } from './localDatabase';

const ROWS_PER_STATEMENT = 200;

/** Runs a query whose rows have a column named `json`, and parses it. */
export async function selectJson<Value>(
  sql: SqlExecutor,
  query: string,
  params: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await sql.getAllAsync<{ json: string }>(query, params);
  return rows.map((row) => JSON.parse(row.json) as Value);
}

/** Each row lists a value for every column of the table. One statement is many times faster than one per row. */
export async function replaceRows(
  sql: SqlExecutor,
  table: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const placeholders = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    await sql.runAsync(`insert or replace into ${table} values ${placeholders}`, chunk.flat());
  }
}

export async function deleteRows(
  sql: SqlExecutor,
  table: string,
  records: readonly { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const ids = JSON.stringify(records.map((record) => record.id));
  await sql.runAsync(`delete from ${table} where id in (select value from json_each(?))`, [ids]);
}
