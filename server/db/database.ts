import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Connection } from './connection';
import type { DB } from './schema.generated';

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;

const plugins = [new CamelCasePlugin()];

/** `connect` is called for each query. Whoever owns the connections closes them. */
export function createDatabase(connect: () => Promise<Connection>): Database {
  // The type's other overload of `query` is for cursors, which the dialect is not configured to use.
  const pool = { connect, end: () => Promise.resolve() } as unknown as PostgresPool;
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins });
}
