import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAdjustableClock } from '@midmak/dev/server/adjustableClock';
import { createMemoryMailer } from '@midmak/dev/server/memoryMailer';
import { createDiskFileStore } from '@midmak/server/adapters/diskFileStore';
import { createJsonLogger } from '@midmak/server/adapters/jsonLogger';
import { attachApplication } from '@midmak/server/application';
import { migrateDatabase } from '@midmak/server/db/migrate';
import { createTestClient } from './client';
import { createScratchDatabase } from './database';

/** Starts the real application in this process, on a scratch database and a free loopback port. */
export async function startTestServer(overrides = {}) {
  const database = await createScratchDatabase();
  await migrateDatabase(database.url);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'midmak-test-'));

  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  const apiUrl = `${origin}/api`;

  const clock = createAdjustableClock();
  const mailer = createMemoryMailer();
  const settings = {
    databaseUrl: database.url,
    databasePoolSize: 5,
    publicUrl: origin,
    appUrl: origin,
    authSecret: randomBytes(24).toString('hex'),
    platformApiKey: randomBytes(24).toString('hex'),
    rateLimitPerMinute: 1_000_000,
    trustedProxyCount: 0,
    webhook: null,
    ...overrides.settings,
  };
  const application = await attachApplication(httpServer, {
    settings,
    webAppDirectory: overrides.webAppDirectory,
    services: {
      getNow: clock.getNow,
      mailer,
      fileStore: createDiskFileStore(filesDirectory),
      logger: createJsonLogger('error'),
      ...overrides.services,
    },
  });

  return {
    origin,
    apiUrl,
    settings,
    clock,
    mailer,
    filesDirectory,
    context: application.context,
    anonymous: createTestClient(apiUrl),
    platform: createTestClient(apiUrl, { accessToken: settings.platformApiKey }),
    async stop() {
      await application.close();
      await database.drop();
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
