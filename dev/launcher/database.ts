import pg from 'pg';
import { replaceDatabaseName } from '../server/databaseUrl';
import { LaunchError } from './launchError';

const CONNECTION_TIMEOUT_MS = 2500;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

const SETUP_ADVICE = [
  'Start PostgreSQL 15 or later, and set DATABASE_URL to its address, in the environment or in .env.',
  'dev/.env.example shows the format. `npm run dev:fake` needs no PostgreSQL.',
].join('\n');

export async function runWithClient<Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return run(client).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: string, name: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
      client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`),
    );
  }
}

/** Rejects with a LaunchError that names the cause, and never the password. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new LaunchError(`DATABASE_URL is not a PostgreSQL connection URL.\n${SETUP_ADVICE}`);
  }
  const { host, port, database = '' } = new pg.Client(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl, database);
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, which has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new LaunchError(
      `Cannot open the database "${database}" on PostgreSQL at ${host}:${port}: ${message || code}\n${SETUP_ADVICE}`,
    );
  }
}
