import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { SqlExecutor, SqlValue } from '../database/localDatabase';
import { replaceRows } from '../database/rows';
import type { MirrorTable } from './changeFeed';

/** The first part of a query key tells where the data comes from. */
export const SERVER_KEY = 'server';
export const MIRROR_KEY = 'mirror';

export interface MirrorResult<Value> {
  value: Value;
  /** Whether the first sync had finished when the value was read. */
  isComplete: boolean;
}

const MAX_PERSISTED_QUERIES = 200;
const SERVER_STALE_TIME_MS = 60_000;
const SAVE_DELAY_MS = 100;

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would hold a withdrawal made offline, and send it later by itself.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    },
  });
  queryClient.setQueryDefaults([SERVER_KEY], { staleTime: SERVER_STALE_TIME_MS, gcTime: Infinity });
  queryClient.setQueryDefaults([MIRROR_KEY], { staleTime: Infinity, gcTime: 0 });
  return queryClient;
}

/** Responses arrive in bursts. Saving a burst in one statement keeps the database free for the screens' reads. */
function persistResponses(sql: SqlExecutor, queryClient: QueryClient): void {
  const unsavedRows = new Map<string, SqlValue[]>();

  function saveRows(): void {
    // A response is already shown, and an unsaved one is fetched again at the next start.
    replaceRows(sql, 'query_cache', [...unsavedRows.values()]).catch(() => undefined);
    unsavedRows.clear();
  }

  queryClient.getQueryCache().subscribe((event) => {
    const { queryKey, queryHash, state } = event.query;
    if (event.type !== 'updated' || event.action.type !== 'success' || queryKey[0] !== SERVER_KEY) return;
    if (unsavedRows.size === 0) setTimeout(saveRows, SAVE_DELAY_MS);
    unsavedRows.set(queryHash, [queryHash, state.dataUpdatedAt, JSON.stringify(state.data)]);
  });
}

/** A query client that starts with the server responses saved in SQLite, and saves each new one. */
export async function restoreQueryClient(sql: SqlExecutor): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const rows = await sql.getAllAsync<{ key: string; updated_at: number; json: string }>(
    'select * from query_cache order by updated_at desc',
    [],
  );
  for (const row of rows.slice(0, MAX_PERSISTED_QUERIES)) {
    queryClient.setQueryData(JSON.parse(row.key) as QueryKey, JSON.parse(row.json), {
      updatedAt: row.updated_at,
    });
  }
  const newestSurplusRow = rows[MAX_PERSISTED_QUERIES];
  if (newestSurplusRow)
    await sql.runAsync('delete from query_cache where updated_at <= ?', [newestSurplusRow.updated_at]);

  persistResponses(sql, queryClient);
  return queryClient;
}

export function invalidateMirror(queryClient: QueryClient, table: MirrorTable): void {
  const queryKey = [MIRROR_KEY, table];
  // Invalidation alone would not restart a query's first read, which may have begun before the change.
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}
