import type { SqlExecutor } from '../database/localDatabase';
import { createObservable } from '../observable';

/** The owner of what is typed before sign-in. */
export const ANONYMOUS_USER_ID = '';

/** One user's unsaved forms. Reads come from memory, so that a form opens with its draft in place. */
export interface Drafts {
  /** Returns the same object until the draft changes. */
  getDraft<Value>(key: string): Value | undefined;
  /** Writes to SQLite in the background. An undefined value deletes the draft. */
  setDraft(key: string, value: unknown): void;
  /** Changes the draft in memory only, for a caller that flushes it in a transaction of its own. */
  stageDraft(key: string, value: unknown): void;
  flushDraft(transaction: SqlExecutor, key: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export async function loadDrafts(database: SqlExecutor, userId: string): Promise<Drafts> {
  const rows = await database.getAllAsync<{ key: string; json: string }>(
    'select key, json from drafts where user_id = ?',
    [userId],
  );
  const drafts = new Map(rows.map(({ key, json }) => [key, { json, value: JSON.parse(json) }]));
  const revision = createObservable(0);

  function stageDraft(key: string, value: unknown): void {
    const json = JSON.stringify(value);
    // Parsing copies the value, which its form goes on mutating.
    if (value === undefined) drafts.delete(key);
    else drafts.set(key, { json, value: JSON.parse(json) });
    revision.setValue(revision.getValue() + 1);
  }

  async function flushDraft(sql: SqlExecutor, key: string): Promise<void> {
    const json = drafts.get(key)?.json;
    if (json) await sql.runAsync('insert or replace into drafts values (?, ?, ?)', [userId, key, json]);
    else await sql.runAsync('delete from drafts where user_id = ? and key = ?', [userId, key]);
  }

  return {
    stageDraft,
    flushDraft,
    subscribe: revision.subscribe,
    getDraft: (key) => drafts.get(key)?.value,
    setDraft(key, value) {
      if (drafts.get(key)?.json === JSON.stringify(value)) return;
      stageDraft(key, value);
      // The values are still in the form, whose own save reports a storage failure.
      flushDraft(database, key).catch(() => undefined);
    },
  };
}
