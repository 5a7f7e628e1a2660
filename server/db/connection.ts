import type pg from 'pg';
import { classifyQueryError, DatabaseUnavailableError, isConnectionUnusable } from './pool';
import { getRowMapper, type Row } from './rows';
import { streamRows } from './streaming';

export interface Connection {
  query(
    text: string,
    values?: readonly unknown[],
  ): Promise<Pick<pg.QueryResult<Row>, 'command' | 'rowCount' | 'rows'>>;
  stream(text: string, values: readonly unknown[]): AsyncIterable<Row>;
  /** Returns the connection to the pool, or closes it if `isBroken`. */
  release(isBroken?: boolean): void;
}

const queryConfigs = new Map<string, pg.QueryArrayConfig>();

function getQueryConfig(text: string): pg.QueryArrayConfig {
  let config = queryConfigs.get(text);
  if (!config) {
    config = { name: `statement_${queryConfigs.size}`, text, rowMode: 'array' };
    queryConfigs.set(text, config);
  }
  return config;
}

/** Statements that are pipelined within one tick then leave in one system call. */
function coalesceWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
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
        coalesceWrites(client);
        const { command, rowCount, fields, rows } = await client.query(getQueryConfig(text), [...values]);
        return { command, rowCount, rows: rows.map(getRowMapper(fields)) };
      } catch (error) {
        throw classifyError(error);
      }
    },
    async *stream(text, values) {
      if (fatalError) throw fatalError;
      try {
        yield* streamRows(client, { ...getQueryConfig(text), values: [...values] });
      } catch (error) {
        throw classifyError(error);
      }
    },
    release: (isBroken) => client.release(fatalError ?? isBroken),
  };
}
