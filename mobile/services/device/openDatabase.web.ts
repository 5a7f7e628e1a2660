import { openDatabaseAsync } from 'expo-sqlite';
import type { AppServices } from '../appServices';
import { DATABASE_NAME } from '../database/migrations';

/** Long enough for the page that a reload replaces to release the lock. */
const LOCK_TIMEOUT_MS = 1000;
/** Set in the tab's session storage across the reload that releases the database. */
const RELEASED_KEY = 'hasReleasedDatabase';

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

/** Only one tab can open the database file, and it releases the file only by unloading. */
export const openDatabase: AppServices['openDatabase'] = async (options) => {
  // Two tabs that both show a mailed link would otherwise take the database from each other forever.
  const takeOver = options.takeOver && !sessionStorage.getItem(RELEASED_KEY);
  sessionStorage.removeItem(RELEASED_KEY);

  const channel = new BroadcastChannel(DATABASE_NAME);
  const lockRequest = acquireTabLock(takeOver ? undefined : AbortSignal.timeout(LOCK_TIMEOUT_MS));
  if (takeOver) channel.postMessage('release');
  if (!(await lockRequest)) return null;

  channel.addEventListener('message', () => {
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
