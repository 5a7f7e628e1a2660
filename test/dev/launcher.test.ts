import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ensureDatabase } from '@midmak/dev/launcher/database';
import { choosePorts } from '@midmak/dev/launcher/ports';
import { createScratchDatabase, runSql } from '../support/database';

const LAUNCHER_PATH = fileURLToPath(new URL('../../dev/launcher/main.ts', import.meta.url));

/** Accepts connections and never answers. */
const silentServer = createServer((socket) => socket.resume());

beforeAll(() => once(silentServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(silentServer.close(), 'close'));

test('with no PostgreSQL answering, the launcher fails and says what to set', async () => {
  const address = `127.0.0.1:${silentServer.address().port}`;
  const env = { ...process.env, DATABASE_URL: `postgres://user:secret-password@${address}/midmak` };
  const { code, stderr } = await promisify(execFile)(process.execPath, ['--import', 'tsx', LAUNCHER_PATH], {
    env,
  }).catch((error) => error);

  expect(code).toBe(1);
  expect(stderr).toContain(`PostgreSQL at ${address}`);
  expect(stderr).toContain('set DATABASE_URL');
  expect(stderr).toContain('`npm run dev:fake` needs no PostgreSQL');
  expect(stderr).not.toContain('secret-password');
});

test.each(['localhost:5432/midmak', 'postgres://user:pass#word@/midmak'])(
  '%s is named as an invalid DATABASE_URL',
  async (databaseUrl) => {
    await expect(ensureDatabase(databaseUrl)).rejects.toThrow('is not a PostgreSQL connection URL');
  },
);

test('a missing database is created', async () => {
  const database = await createScratchDatabase();
  await database.drop();
  await ensureDatabase(database.url);
  const rows = await runSql(database.url, 'show server_encoding').finally(database.drop);
  expect(rows).toEqual([{ server_encoding: 'UTF8' }]);
});

test('a chosen port that is in use is named with its variable', async () => {
  const { port } = silentServer.address();
  await expect(choosePorts('127.0.0.1', { DEV_APP_PORT: String(port) })).rejects.toThrow(
    `Port ${port} is in use or reserved. Set DEV_APP_PORT`,
  );
});

test('a port that is not a number is named with its variable', async () => {
  await expect(choosePorts('127.0.0.1', { DEV_APP_PORT: 'web' })).rejects.toThrow(
    'DEV_APP_PORT must be a port',
  );
});
