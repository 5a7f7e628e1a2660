import { createDiskFileStore } from '@midmak/server/adapters/diskFileStore';
import { attachApplication } from '@midmak/server/application';
import { migrateDatabase } from '@midmak/server/db/migrate';
import type { FileStore } from '@midmak/server/services';
import type { Settings } from '@midmak/server/settings';
import { seedDemoStore } from '../demo/seedDemoStore';
import { startBackendHost, type DevBackend, type SeededBackend } from './backend';
import { seedDatabaseOnce } from './seedOnce';

async function startServer(settings: Settings, fileStore: FileStore): Promise<DevBackend> {
  const host = await startBackendHost(settings);
  const services = { ...host.services, fileStore };
  const { context, close } = await attachApplication(host.httpServer, { settings, services });
  return {
    ...host,
    close,
    async listDeviceTokens(userId) {
      const devices = await context.db
        .selectFrom('devices')
        .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
        .select('devices.token')
        .where('sessions.userId', '=', userId)
        .execute();
      return devices.map(({ token }) => token);
    },
  };
}

export async function startPostgresBackend(
  settings: Settings,
  filesDirectory: string,
): Promise<SeededBackend> {
  const fileStore = createDiskFileStore(filesDirectory);
  await migrateDatabase(settings.databaseUrl);
  const hasDemoStore = await seedDatabaseOnce(settings.databaseUrl, fileStore, async (seedFileStore) => {
    const seedServer = await startServer(settings, seedFileStore);
    await seedDemoStore(seedServer).finally(seedServer.close);
  });
  return { ...(await startServer(settings, fileStore)), hasDemoStore };
}
