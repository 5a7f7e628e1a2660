import { createTaskQueue } from '../taskQueue';

/** With a write-ahead log, one flush makes a commit durable. The cache, in KiB, holds a large catalogue's indexes. */
export const CONNECTION_SETTINGS =
  'pragma journal_mode = wal; pragma synchronous = full; pragma cache_size = -32000';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqliteDriver {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
}

/** The database or one of its transactions. */
export type SqlExecutor = Pick<SqliteDriver, 'runAsync' | 'getAllAsync'>;

export interface LocalDatabase extends SqlExecutor {
  runTransaction<Result>(work: (transaction: SqliteDriver) => Promise<Result>): Promise<Result>;
}

/** Runs statements and transactions one at a time: they share a connection, so they must not overlap. */
export function createLocalDatabase(driver: SqliteDriver): LocalDatabase {
  const enqueueTask = createTaskQueue();
  return {
    runAsync: (statement, params) => enqueueTask(() => driver.runAsync(statement, params)),
    getAllAsync: (statement, params) => enqueueTask(() => driver.getAllAsync(statement, params)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await driver.execAsync('begin');
        try {
          const result = await work(driver);
          await driver.execAsync('commit');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await driver.execAsync('rollback').catch(() => undefined);
          throw error;
        }
      }),
  };
}
