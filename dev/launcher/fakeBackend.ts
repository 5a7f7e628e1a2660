import type { Settings } from '@midmak/server/settings';
import { SELLER_LOGIN } from '../demo/logins';
import { seedDemoStore } from '../demo/seedDemoStore';
import { attachFakeApplication } from '../fake/application';
import { startBackendHost, type SeededBackend } from './backend';

export async function startFakeBackend(settings: Settings): Promise<SeededBackend> {
  const host = await startBackendHost(settings);
  const { context, close } = attachFakeApplication(host.httpServer, {
    settings,
    services: host.services,
    testUserEmail: SELLER_LOGIN.email,
  });
  await seedDemoStore(host);
  host.clock.reset();
  // The seed has used the links in its mails.
  host.mails.length = 0;

  return {
    ...host,
    close,
    hasDemoStore: true,
    listDeviceTokens: async (userId) =>
      context.db.sessions.listRows({ userId }).flatMap(({ device }) => device?.token ?? []),
  };
}
