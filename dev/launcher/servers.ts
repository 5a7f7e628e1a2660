import { createServer } from 'node:http';
import { join } from 'node:path';
import type { Settings } from '@midmak/server/settings';
import { createMarketplaceApp } from '../marketplace/app';
import { createApiGateway } from '../server/apiGateway';
import { LOOPBACK_HOSTNAMES, startListening } from '../server/listen';
import { attachLocalPushServer } from '../server/localPushServer';
import { startFakeBackend } from './fakeBackend';
import type { Network } from './network';
import { startPostgresBackend } from './postgresBackend';
import { loadSecrets } from './secrets';

/** High enough for the seed, which makes two months of requests in seconds. */
const RATE_LIMIT_PER_MINUTE = 10_000;

interface DevServerOptions {
  /** Null runs the in-memory fake. */
  databaseUrl: string | null;
  dataDirectory: string;
  network: Network;
}

interface DevServers {
  apiOrigin: string;
  marketplaceOrigin: string;
  hasDemoStore: boolean;
  close(): Promise<void>;
}

/** Starts the backend, and only once it is seeded opens the API and the marketplace page. */
export async function startDevServers({
  databaseUrl,
  dataDirectory,
  network,
}: DevServerOptions): Promise<DevServers> {
  const { ports, listenAddress, publicHostname } = network;
  const settings: Settings = {
    ...loadSecrets(join(dataDirectory, 'secrets.json')),
    databaseUrl: databaseUrl ?? '',
    databasePoolSize: 5,
    publicUrl: `http://${publicHostname}:${ports.api}`,
    appUrl: `http://localhost:${ports.app}`,
    rateLimitPerMinute: RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: 0,
    webhook: null,
  };
  const backend = databaseUrl
    ? await startPostgresBackend(settings, join(dataDirectory, 'files'))
    : await startFakeBackend(settings);

  const appOrigins = [...LOOPBACK_HOSTNAMES, publicHostname].map(
    (hostname) => `http://${hostname}:${ports.app}`,
  );
  const apiGateway = createApiGateway(backend.httpServer, appOrigins);
  const pushServer = attachLocalPushServer(apiGateway);
  const marketplaceServer = createServer(
    createMarketplaceApp({
      apiUrl: backend.apiUrl,
      settings,
      mails: backend.mails,
      sendNotification: async (userId, notification) =>
        pushServer.sendNotification(await backend.listDeviceTokens(userId), notification),
    }),
  );

  return {
    apiOrigin: await startListening(apiGateway, ports.api, listenAddress),
    marketplaceOrigin: await startListening(marketplaceServer, ports.marketplace),
    hasDemoStore: backend.hasDemoStore,
    async close() {
      for (const server of [apiGateway, marketplaceServer]) server.close().closeAllConnections();
      pushServer.close();
      await backend.close();
    },
  };
}
