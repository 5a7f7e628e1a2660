import type { RawBuilder } from 'kysely';
import type pg from 'pg';
import { acquireConnection, type Connection } from './connection';
import { createDatabase, type Database } from './database';

/** Statements are pipelined: each is sent without waiting for earlier replies, and runs after them. */
export interface Transaction {
  db: Database;
  /** For a statement whose result nobody reads. If it fails, the transaction fails with its error. */
  sendStatement(statement: RawBuilder<unknown>): void;
}

export type TransactionRunner = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

async function commitTransaction(connection: Connection): Promise<void> {
  const { command } = await connection.query('commit');
  if (command !== 'COMMIT') throw new Error(`COMMIT ended as ${command}, because a statement had failed`);
}

/** Kysely's own transactions wait for each reply before they send the next statement. */
export function createTransactionRunner(pool: pg.Pool): TransactionRunner {
  return async (work) => {
    const connection = await acquireConnection(pool);
    let isOpen = true;
    let statementError: unknown;

    function getOpenConnection(): Connection {
      // A branch of a rejected Promise.all can outlive `work`.
      if (!isOpen) throw new Error('The transaction has already ended');
      return connection;
    }
    const borrowedConnection: Connection = {
      query: (text, values) => getOpenConnection().query(text, values),
      stream: (text, values) => getOpenConnection().stream(text, values),
      release: () => undefined,
    };
    const db = createDatabase(async () => borrowedConnection);

    function sendStatement(statement: RawBuilder<unknown>): void {
      const { sql, parameters } = statement.compile(db);
      borrowedConnection.query(sql, parameters).catch((error: unknown) => {
        statementError ??= error;
      });
    }

    try {
      await connection.query('begin');
      const result = await work({ db, sendStatement }).finally(() => {
        isOpen = false;
      });
      await commitTransaction(connection);
      connection.release();
      return result;
    } catch (error) {
      await connection.query('rollback').then(
        () => connection.release(),
        () => connection.release(true),
      );
      throw statementError ?? error;
    }
  };
}
