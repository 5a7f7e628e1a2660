import type { SqlExecutor } from '../database/localDatabase';
import type { OutboxEntry } from './edits';

export async function readEntries(sql: SqlExecutor, userId: string): Promise<OutboxEntry[]> {
  const rows = await sql.getAllAsync<{ sequence: number; json: string }>(
    'select sequence, json from outbox where user_id = ? order by sequence',
    [userId],
  );
  return rows.map((row) => ({ ...(JSON.parse(row.json) as OutboxEntry), sequence: row.sequence }));
}

export async function insertEntry(
  sql: SqlExecutor,
  userId: string,
  entry: Omit<OutboxEntry, 'sequence'>,
): Promise<void> {
  await sql.runAsync('insert into outbox (user_id, json) values (?, ?)', [userId, JSON.stringify(entry)]);
}

export async function updateEntry(sql: SqlExecutor, { sequence, ...entry }: OutboxEntry): Promise<void> {
  await sql.runAsync('update outbox set json = ? where sequence = ?', [JSON.stringify(entry), sequence]);
}

export async function deleteEntries(sql: SqlExecutor, entries: readonly OutboxEntry[]): Promise<void> {
  for (const { sequence } of entries) await sql.runAsync('delete from outbox where sequence = ?', [sequence]);
}
