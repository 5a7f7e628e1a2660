import type { ChangePage } from '@midmak/domain/contract/changes';
import { hasErrorCode } from '../api/errors';
import type { ApiClient } from '../api/httpClient';
import { readValue, writeValue, type FeedState } from '../database/keyValues';
import type { LocalDatabase } from '../database/localDatabase';
import { createObservable, type Observable } from '../observable';
import { hasServerProducts } from './mirrorReads';
import { clearMirror, saveChangePage } from './mirrorWrites';
import type { Outbox } from './outbox';
import { readEntries } from './outboxRows';

const PAGE_TIMEOUT_MS = 45_000;
/** During a long sync the screens read the mirror again at most this often. */
const REPORT_INTERVAL_MS = 1000;
const MIRROR_TABLES = ['products', 'warehouses', 'orders'] as const;

export type MirrorTable = (typeof MIRROR_TABLES)[number];

export interface ChangeFeed {
  /** Null until the first page has arrived. */
  state: Observable<FeedState | null>;
  /** Saves the next page of changes to the mirror. Resolves with whether more pages remain. */
  pullPage(): Promise<boolean>;
}

interface ChangeFeedOptions {
  api: ApiClient;
  database: LocalDatabase;
  outbox: Outbox;
  userId: string;
  onTableChanged: (table: MirrorTable) => void;
}

export async function openChangeFeed({
  api,
  database,
  outbox,
  userId,
  onTableChanged,
}: ChangeFeedOptions): Promise<ChangeFeed> {
  const state = createObservable(await readValue(database, 'feed'));

  const changedTables = new Set<MirrorTable>();
  let lastReportTime = 0;

  function reportChanges(): void {
    changedTables.forEach((table) => onTableChanged(table));
    changedTables.clear();
    lastReportTime = Date.now();
  }

  async function savePage(page: ChangePage): Promise<void> {
    const syncedAt = page.hasMore ? (state.getValue()?.syncedAt ?? null) : new Date().toISOString();
    const nextState = { cursor: page.cursor, productCount: page.productCount, syncedAt };
    const savedPage = await database.runTransaction(async (sql) => {
      // The feed repeats this phone's own edits, for which the screens need not read the mirror again.
      const newChanges = (await hasServerProducts(sql, page.products)) ? { ...page, products: [] } : page;
      await saveChangePage(sql, newChanges, await readEntries(sql, userId));
      await writeValue(sql, 'feed', nextState);
      return newChanges;
    });
    const endsFirstSync = !page.hasMore && !state.getValue()?.syncedAt;
    state.setValue(nextState);
    for (const table of MIRROR_TABLES) {
      if (endsFirstSync || savedPage[table].length > 0) changedTables.add(table);
    }
    if (!page.hasMore || Date.now() - lastReportTime > REPORT_INTERVAL_MS) reportChanges();
  }

  async function restartFeed(): Promise<void> {
    await database.runTransaction(clearMirror);
    state.setValue(null);
    await outbox.loadEntries();
    MIRROR_TABLES.forEach(onTableChanged);
  }

  return {
    state,
    async pullPage() {
      try {
        const page = await api.callRoute(
          'listChanges',
          { cursor: state.getValue()?.cursor },
          { timeoutMs: PAGE_TIMEOUT_MS },
        );
        await savePage(page);
        return page.hasMore;
      } catch (error) {
        reportChanges();
        if (!hasErrorCode(error, 'cursor_expired')) throw error;
        const wasComplete = Boolean(state.getValue()?.syncedAt);
        await restartFeed();
        // A cursor that expires again before the mirror is complete is retried with backoff.
        if (!wasComplete) throw error;
        return true;
      }
    },
  };
}
