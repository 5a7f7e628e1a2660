import Database from 'better-sqlite3';
import type { SqliteDriver, SqlValue } from '../../services/database/localDatabase';

/** An in-memory SQLite database behind the interface that expo-sqlite has on a device. */
export function createSqliteDriver(): SqliteDriver {
  const database = new Database(':memory:');
  return {
    execAsync: async (script) => void database.exec(script),
    runAsync: async (statement, params) => database.prepare(statement).run(params),
    getAllAsync: async <Row>(statement: string, params: SqlValue[]) =>
      database.prepare(statement).all(params) as Row[],
  };
}
