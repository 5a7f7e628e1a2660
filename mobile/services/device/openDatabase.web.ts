import { openDatabaseAsync } from 'expo-sqlite';
import type { AppServices } from '../appServices';
import { DATABASE_NAME } from '../database/migrations';

/** The page that a reload replaces releases the lock within this time. A suspended tab neither answers nor releases it. */
const LOCK_TIMEOUT_MS = 5000;
/** Set in the tab's session storage across the reload that releases the database. */
const RELEASED_KEY = 'hasReleasedDatabase';

type TabMessage = 'query' | 'held' | 'release';

/** Resolves with whether the lock was acquired. It is then held until the page unloads. */
function acquireTabLock(signal?: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const holdLock = (): Promise<never> => {
      resolve(true);
      return new Promise(() => undefined);
    };
    navigator.locks.request(DATABASE_NAME, { signal }, holdLock).catch(() => resolve(false));
  });
}

function listenForMessage(channel: BroadcastChannel, message: TabMessage, listener: () => void): void {
  channel.addEventListener('message', ({ data }) => data === message && listener());
}

/** Returns a signal that aborts when a running tab answers that it holds the lock, or after LOCK_TIMEOUT_MS. */
function detectLockHolder(channel: BroadcastChannel): AbortSignal {
  const controller = new AbortController();
  listenForMessage(channel, 'held', () => controller.abort());
  setTimeout(() => controller.abort(), LOCK_TIMEOUT_MS);
  channel.postMessage('query');
  return controller.signal;
}

/** Only one tab can open the database file, and it releases the file only by unloading. */
export const openDatabase: AppServices['openDatabase'] = async (options) => {
  // Two tabs that both show a mailed link would otherwise take the database from each other forever.
  const takeOver = options.takeOver && !sessionStorage.getItem(RELEASED_KEY);
  sessionStorage.removeItem(RELEASED_KEY);

  const channel = new BroadcastChannel(DATABASE_NAME);
  const lockRequest = acquireTabLock(takeOver ? undefined : detectLockHolder(channel));
  if (takeOver) channel.postMessage('release');
  if (!(await lockRequest)) return null;

  listenForMessage(channel, 'query', () => channel.postMessage('held'));
  listenForMessage(channel, 'release', () => {
    sessionStorage.setItem(RELEASED_KEY, 'true');
    window.location.reload();
  });
  // Asks the browser not to evict the outbox when the disk runs low.
  void navigator.storage.persist();
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A browser's file system has no shared memory, which the write-ahead log needs unless the lock is exclusive.
  await database.execAsync('pragma locking_mode = exclusive');
  return database;
};
