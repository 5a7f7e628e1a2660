import type pg from 'pg';
import type { FileStore } from '@midmak/server/services';
import { NEW_SELLER_LOGIN, SELLER_LOGIN } from '../demo/logins';
import { runWithClient } from './database';
import { LaunchError } from './launchError';

/** The database keeps a copy of the seed's uploads, so that it also serves a clone with no `.data`. */
const SEED_TABLES = `
  create schema if not exists demo;
  create table if not exists demo.seed (is_complete boolean not null);
  create table if not exists demo.files (key text primary key, content bytea not null);
`;

type Seed = (fileStore: FileStore) => Promise<void>;

async function listUserEmails(client: pg.Client): Promise<string[]> {
  const { rows } = await client.query<{ email: string }>('select email from users');
  return rows.map(({ email }) => email);
}

async function deleteInterruptedSeed(client: pg.Client): Promise<void> {
  const demoEmails = [SELLER_LOGIN.email, NEW_SELLER_LOGIN.email];
  if ((await listUserEmails(client)).some((email) => !demoEmails.includes(email))) {
    throw new LaunchError(
      `The database "${client.database}" holds an incomplete demo store beside other accounts, and was left unchanged. Set DATABASE_URL to another database.`,
    );
  }
  await client.query('truncate users, demo.seed, demo.files restart identity cascade');
}

async function runSeed(client: pg.Client, fileStore: FileStore, seed: Seed): Promise<void> {
  await client.query('insert into demo.seed values (false)');
  const files = new Map<string, Uint8Array>();
  await seed({ ...fileStore, writeFile: async (key, content) => void files.set(key, content) });
  for (const entry of files) await client.query('insert into demo.files values ($1, $2)', entry);
  await client.query('update demo.seed set is_complete = true');
}

async function restoreSeedFiles(client: pg.Client, fileStore: FileStore): Promise<void> {
  const { rows } = await client.query<{ key: string; content: Buffer }>(
    'select key, content from demo.files',
  );
  for (const { key, content } of rows) {
    const storedFile = await fileStore.readFile(key);
    storedFile?.stream.destroy();
    if (storedFile?.size !== content.length) await fileStore.writeFile(key, content);
  }
}

/**
 * Runs `seed` on a migrated database that has no accounts, or only those of an interrupted seed, and
 * copies the seed's uploads to `fileStore`. Resolves with whether the database holds the demo store.
 */
export function seedDatabaseOnce(databaseUrl: string, fileStore: FileStore, seed: Seed): Promise<boolean> {
  return runWithClient(databaseUrl, async (client) => {
    // Without the lock, a second launcher would take a running seed for an interrupted one.
    await client.query("select pg_advisory_lock(hashtext('midmak_demo_seed'))");
    await client.query(SEED_TABLES);
    const [state] = (await client.query<{ is_complete: boolean }>('select is_complete from demo.seed')).rows;

    if (!state && (await listUserEmails(client)).length > 0) return false;
    if (!state?.is_complete) {
      if (state) await deleteInterruptedSeed(client);
      await runSeed(client, fileStore, seed);
    }
    await restoreSeedFiles(client, fileStore);
    return true;
  });
}
