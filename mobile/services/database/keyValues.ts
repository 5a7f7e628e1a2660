import type { Account, Language } from '@midmak/domain/contract/accounts';
import type { SqlExecutor } from './localDatabase';

export interface Preferences {
  language: Language;
  appearance: 'navy' | 'light' | 'system';
}

export interface FeedState {
  cursor: string;
  /** The number of products on the server. */
  productCount: number;
  /** When the mirror last equalled the server. Null until the first sync has finished. */
  syncedAt: string | null;
}

interface StoredValues {
  account: Account;
  feed: FeedState;
  preferences: Preferences;
  /** A sign-out that the server has not confirmed yet. */
  isSignOutPending: boolean;
  directionLanguage: Language;
}

export async function readValue<Key extends keyof StoredValues>(
  sql: SqlExecutor,
  key: Key,
): Promise<StoredValues[Key] | null> {
  const [row] = await sql.getAllAsync<{ json: string }>('select json from key_values where key = ?', [key]);
  return row ? (JSON.parse(row.json) as StoredValues[Key] | null) : null;
}

export async function writeValue<Key extends keyof StoredValues>(
  sql: SqlExecutor,
  key: Key,
  value: StoredValues[Key] | null,
): Promise<void> {
  await sql.runAsync('insert or replace into key_values values (?, ?)', [key, JSON.stringify(value)]);
}
