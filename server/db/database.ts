import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { classifyQueryError, DatabaseUnavailableError, isConnectionUnusable } from './pool';
import type { DB } from './schema.generated';

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Names every statement, so that PostgreSQL parses and plans it once per connection. The set of SQL
 * texts must therefore stay finite: pass a list as one array or JSON parameter, never as `in (...)`.
 */
function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      let fatalError: DatabaseUnavailableError | undefined;
      const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
        if (fatalError) throw fatalError;
        try {
          return await client.query({ name: getStatementName(text), text, values });
        } catch (error) {
          if (isConnectionUnusable(error)) fatalError = new DatabaseUnavailableError(error);
          throw fatalError ?? classifyQueryError(error);
        }
      };
      // The type's other overload of `query` is for cursors, which the dialect is not configured to use.
      return { query, release: () => client.release(fatalError) } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
