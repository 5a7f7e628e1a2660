import type pg from 'pg';
import { classifyQueryError, DatabaseUnavailableError, isConnectionUnusable } from './pool';
import { streamRows } from './streaming';

export interface Connection {
  query(text: string, values?: readonly unknown[]): Promise<pg.QueryResult>;
  stream(text: string, values: readonly unknown[]): AsyncIterable<unknown>;
  /** Returns the connection to the pool, or closes it if `isBroken`. */
  release(isBroken?: boolean): void;
}

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  let name = statementNames.get(text);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

/**
 * Names every statement, so that PostgreSQL parses and plans it once per connection. The set of SQL
 * texts must therefore stay finite: pass a list as one array or JSON parameter, never as `in (...)`.
 */
export async function acquireConnection(pool: pg.Pool): Promise<Connection> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let fatalError: DatabaseUnavailableError | undefined;

  function classifyError(error: unknown): unknown {
    if (isConnectionUnusable(error)) fatalError = new DatabaseUnavailableError(error);
    return fatalError ?? classifyQueryError(error);
  }

  return {
    async query(text, values = []) {
      if (fatalError) throw fatalError;
      try {
        return await client.query({ name: getStatementName(text), text }, [...values]);
      } catch (error) {
        throw classifyError(error);
      }
    },
    async *stream(text, values) {
      if (fatalError) throw fatalError;
      try {
        yield* streamRows(client, { name: getStatementName(text), text, values: [...values] });
      } catch (error) {
        throw classifyError(error);
      }
    },
    release: (isBroken) => client.release(fatalError ?? isBroken),
  };
}
