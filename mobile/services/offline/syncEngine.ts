import { ApiError } from '@midmak/domain/contract/errors';
import type { Product } from '@midmak/domain/contract/products';
import { hasErrorCode, isRejection } from '../api/errors';
import type { ApiClient } from '../api/httpClient';
import { getBackoffDelayMs } from '../backoff';
import type { SqlExecutor } from '../database/localDatabase';
import { createObservable, type Observable } from '../observable';
import type { ChangeFeed } from './changeFeed';
import type { OutboxEntry } from './edits';
import type { LocalFiles } from './localFiles';
import type { Outbox } from './outbox';
import { sendEntry } from './sendEntry';

export interface SyncEngine {
  /** The error that ended the last run, or null. */
  lastError: Observable<unknown>;
  /** Sends the outbox and reads the changes. Resolves when nothing more can be done now, and never rejects. */
  runSync(): Promise<void>;
  /** The same, without waiting out the backoff of entries that failed temporarily. */
  retryNow(): Promise<void>;
}

interface SyncEngineOptions {
  api: ApiClient;
  database: SqlExecutor;
  outbox: Outbox;
  feed: ChangeFeed;
  localFiles: LocalFiles;
  signal: AbortSignal;
}

/** Sends and reads in one loop, never at once, so that an older page cannot overwrite a newer response. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, outbox, feed, signal } = options;
  const lastError = createObservable<unknown>(null);
  /** Products whose first entry failed temporarily. They wait for the retry timer while the others go on. */
  const deferredProductIds = new Set<string>();
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let failureCount = 0;
  let retryAfterMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextEntry(): OutboxEntry | undefined {
    const entries = outbox.entries.getValue();
    const failedProductIds = new Set(entries.filter((entry) => entry.error).map((entry) => entry.product.id));
    return entries.find(
      ({ product }) => !failedProductIds.has(product.id) && !deferredProductIds.has(product.id),
    );
  }

  function fetchProduct(id: string): Promise<Product | null> {
    return api.callRoute('getProduct', { id }).catch((error: unknown) => {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    });
  }

  function recordRetryAfter(error: unknown): void {
    if (error instanceof ApiError) retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
  }

  async function pushEntry(entry: OutboxEntry): Promise<void> {
    try {
      await outbox.prepareEntry(entry);
      await outbox.completeEntry(entry, await sendEntry(options, entry));
    } catch (error) {
      if (isRejection(error))
        return outbox.failEntry(entry, error.toJSON(), await fetchProduct(entry.product.id));
      recordRetryAfter(error);
      deferredProductIds.add(entry.product.id);
    }
  }

  function scheduleRetry(): void {
    if (retryTimer !== undefined || signal.aborted) return;
    failureCount += 1;
    retryTimer = setTimeout(retryNow, Math.max(getBackoffDelayMs(failureCount), retryAfterMs));
    retryAfterMs = 0;
  }

  async function runUntilIdle(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        const entry = findNextEntry();
        if (entry) await pushEntry(entry);
        const hasMorePages = await feed.pullPage();
        lastError.setValue(null);
        if (hasMorePages || findNextEntry()) isRequested = true;
      }
      if (deferredProductIds.size > 0) scheduleRetry();
      else failureCount = 0;
    } catch (error) {
      // The failure is not particular to an entry, so the next run starts again from the oldest.
      deferredProductIds.clear();
      lastError.setValue(error);
      recordRetryAfter(error);
      scheduleRetry();
    }
    currentRun = null;
  }

  function runSync(): Promise<void> {
    isRequested = true;
    currentRun ??= runUntilIdle();
    return currentRun;
  }

  function retryNow(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    deferredProductIds.clear();
    return runSync();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { lastError, runSync, retryNow };
}
