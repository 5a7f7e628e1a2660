import {
  CamelCasePlugin,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type KyselyPlugin,
} from 'kysely';
import type { Connection } from './connection';
import type { DB } from './schema.generated';

/** The connection pool or a transaction. */
export type Database = Kysely<DB>;

type DriverConnection = DatabaseConnection & Pick<Connection, 'release'>;

const camelCasePlugin = new CamelCasePlugin();

/** Rows arrive from the connection with camel-case keys, so only queries are converted. */
const snakeCaseQueries: KyselyPlugin = {
  transformQuery: (args) => camelCasePlugin.transformQuery(args),
  transformResult: async ({ result }) => result,
};

function adaptConnection(connection: Connection): DriverConnection {
  return {
    async executeQuery({ sql, parameters }) {
      const { rows, rowCount } = await connection.query(sql, parameters);
      return { rows: rows as never[], numAffectedRows: BigInt(rowCount ?? 0) };
    },
    async *streamQuery({ sql, parameters }) {
      for await (const row of connection.stream(sql, parameters)) yield { rows: [row as never] };
    },
    release: connection.release,
  };
}

function rejectTransaction(): never {
  throw new Error("Kysely's transactions are not supported; use context.runTransaction");
}

/** `connect` is called for each query. Whoever owns the connections closes them. */
export function createDatabase(connect: () => Promise<Connection>): Database {
  const driver: Driver = {
    init: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    acquireConnection: async () => adaptConnection(await connect()),
    releaseConnection: async (connection: DriverConnection) => connection.release(),
    beginTransaction: rejectTransaction,
    commitTransaction: rejectTransaction,
    rollbackTransaction: rejectTransaction,
  };
  return new Kysely<DB>({
    plugins: [snakeCaseQueries],
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
}
