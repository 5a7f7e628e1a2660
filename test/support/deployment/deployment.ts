import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase, runSql } from '../database';
import { buildInstallation } from './installation';
import { spawnServer, waitUntilStarted } from './instance';
import { startSmtpInbox } from './smtpInbox';
import { startWebhookReceiver } from './webhookReceiver';

/** What the instances of one installation share: build, database, files, mail server and webhook receiver. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'midmak-test-'));
  await buildInstallation(directory);
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const receiver = await startWebhookReceiver();
  const serverProcesses = [];
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://sellers.example.com',
    AUTH_SECRET: randomBytes(24).toString('hex'),
    PLATFORM_API_KEY: randomBytes(24).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'sellers@example.com',
    FILES_DIR: join(directory, 'files'),
    RATE_LIMIT_PER_MINUTE: '1000000',
    TRUSTED_PROXY_COUNT: '1',
    WEBHOOK_URL: receiver.url,
    WEBHOOK_SECRET: receiver.secret,
  };

  function spawnInstance(overrides = {}, entryFile = join(directory, 'server/dist/main.js')) {
    const serverProcess = spawnServer({ ...environment, ...overrides }, entryFile);
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  function killInstances() {
    return Promise.all(serverProcesses.splice(0).map((serverProcess) => serverProcess.kill('SIGKILL')));
  }

  return {
    environment,
    databaseName: database.name,
    directory,
    inbox,
    receiver,
    spawnInstance,
    killInstances,
    startInstance: (overrides, entryFile) => waitUntilStarted(spawnInstance(overrides, entryFile)),
    runSql: (text, values) => runSql(database.url, text, values),
    terminateConnections: () =>
      runSql(
        database.url,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
      ),
    async stop() {
      await killInstances();
      await Promise.all([inbox.stop(), receiver.stop(), database.drop()]);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
