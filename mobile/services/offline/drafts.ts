import type { SqlExecutor } from '../database/localDatabase';

/** The owner of what is typed before sign-in. */
export const ANONYMOUS_USER_ID = '';

/** One user's unsaved forms. Reads come from memory, so that a form opens with its draft in place. */
export interface Drafts {
  getDraft<Value>(key: string): Value | undefined;
  /** Writes to SQLite in the background. An undefined value deletes the draft. */
  setDraft(key: string, value: unknown): void;
}

export async function loadDrafts(sql: SqlExecutor, userId: string): Promise<Drafts> {
  const rows = await sql.getAllAsync<{ key: string; json: string }>(
    'select key, json from drafts where user_id = ?',
    [userId],
  );
  const drafts = new Map<string, string | undefined>(rows.map((row) => [row.key, row.json]));

  return {
    getDraft(key) {
      const json = drafts.get(key);
      return json && JSON.parse(json);
    },
    setDraft(key, value) {
      const json = value === undefined ? undefined : JSON.stringify(value);
      if (drafts.get(key) === json) return;
      drafts.set(key, json);
      const write = json
        ? sql.runAsync('insert or replace into drafts values (?, ?, ?)', [userId, key, json])
        : sql.runAsync('delete from drafts where user_id = ? and key = ?', [userId, key]);
      // The values are still in the form, whose own save reports a storage failure.
      write.catch(() => undefined);
    },
  };
}
