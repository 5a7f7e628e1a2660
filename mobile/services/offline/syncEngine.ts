import { ApiError } from '@midmak/domain/contract/errors';
import { getBackoffDelayMs } from '../backoff';
import { createObservable, type Observable } from '../observable';
import type { ChangeFeed } from './changeFeed';
import type { OutboxEntry } from './edits';
import { replayEntry, type Replayer } from './replayEntry';

/** After this many temporary failures of one entry, the entries of other products are sent ahead of it. */
const MAX_BLOCKING_FAILURES = 3;

export interface SyncEngine {
  /** The error that ended the last run, or null. */
  lastError: Observable<unknown>;
  /** Sends the outbox and reads the changes. Resolves when nothing more can be done now, and never rejects. */
  runSync(): Promise<void>;
  /** The same, without waiting for a backoff delay to end. */
  retryNow(): Promise<void>;
}

interface SyncEngineOptions extends Replayer {
  feed: ChangeFeed;
  isOnline: Observable<boolean>;
  signal: AbortSignal;
}

function isRateLimit(error: unknown): boolean {
  return error instanceof ApiError && error.status === 429;
}

/** Sends and reads in one loop, never at once, so that an older page cannot overwrite a newer response. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { outbox, feed, isOnline, signal } = options;
  const lastError = createObservable<unknown>(null);
  /** By idempotency key. */
  const entryFailureCounts = new Map<string, number>();
  /** The keys of the entries that wait for the retry timer. */
  const deferredKeys = new Set<string>();
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isFirstRequest = true;
  let runFailureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextEntry(): OutboxEntry | undefined {
    const blockedProductIds = new Set<string>();
    for (const entry of outbox.entries.getValue()) {
      const { idempotencyKey, product, error } = entry;
      const isDeferred = deferredKeys.has(idempotencyKey);
      if (isDeferred && (entryFailureCounts.get(idempotencyKey) ?? 0) < MAX_BLOCKING_FAILURES) break;
      if (error || isDeferred) blockedProductIds.add(product.id);
      if (!blockedProductIds.has(product.id)) return entry;
    }
    return undefined;
  }

  function scheduleRetry(failureCount: number, error: unknown): void {
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    clearTimeout(retryTimer);
    if (!signal.aborted)
      retryTimer = setTimeout(retryNow, Math.max(getBackoffDelayMs(failureCount), retryAfterMs));
  }

  async function pushEntry(entry: OutboxEntry): Promise<void> {
    try {
      await replayEntry(options, entry);
    } catch (error) {
      if (isRateLimit(error)) throw error;
      const failureCount = (entryFailureCounts.get(entry.idempotencyKey) ?? 0) + 1;
      entryFailureCounts.set(entry.idempotencyKey, failureCount);
      deferredKeys.add(entry.idempotencyKey);
      scheduleRetry(failureCount, error);
    }
  }

  async function runUntilIdle(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        // At the start and offline, the read tests the connection, so that the entries are known to be unsent.
        const entry = !isFirstRequest && isOnline.getValue() && findNextEntry();
        isFirstRequest = false;
        if (entry) await pushEntry(entry);
        const hasMorePages = await feed.pullPage();
        lastError.setValue(null);
        if (hasMorePages || findNextEntry()) isRequested = true;
      }
      runFailureCount = 0;
    } catch (error) {
      // The failure is not particular to an entry, so the next run starts again from the oldest.
      entryFailureCounts.clear();
      deferredKeys.clear();
      runFailureCount += 1;
      lastError.setValue(error);
      scheduleRetry(runFailureCount, error);
    }
    currentRun = null;
  }

  function requestRun(): Promise<void> {
    isRequested = true;
    currentRun ??= runUntilIdle();
    return currentRun;
  }

  function retryNow(): Promise<void> {
    clearTimeout(retryTimer);
    deferredKeys.clear();
    return requestRun();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return {
    lastError,
    retryNow,
    runSync: () => (isRateLimit(lastError.getValue()) && !currentRun ? Promise.resolve() : requestRun()),
  };
}
