import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDiskFileStore } from '@midmak/server/adapters/diskFileStore';
import { attachApplication } from '@midmak/server/application';
import { migrateDatabase } from '@midmak/server/db/migrate';
import { startBackendHost } from './backendHost';
import { createScratchDatabase } from './database';

/** Copies the template that Jest's global setup has migrated, if there is one. */
async function createMigratedDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const database = await createScratchDatabase(templateName);
  if (!templateName) await migrateDatabase(database.url);
  return database;
}

/** Starts the real application in this process, on a scratch database and a free loopback port. */
export async function startTestServer({ createFileStore = createDiskFileStore, ...overrides } = {}) {
  const database = await createMigratedDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'midmak-test-'));

  const host = await startBackendHost({
    settings: { databaseUrl: database.url, databasePoolSize: 5, ...overrides.settings },
    services: { fileStore: createFileStore(filesDirectory), ...overrides.services },
  });
  const application = await attachApplication(host.httpServer, {
    settings: host.settings,
    services: host.services,
    webAppDirectory: overrides.webAppDirectory,
  });

  return {
    ...host,
    filesDirectory,
    context: application.context,
    async stop() {
      await application.close();
      await database.drop();
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
