import type { Server } from 'node:http';
import type { Context } from './context';
import { acquireConnection } from './db/connection';
import { createDatabase } from './db/database';
import { createBackgroundPool, createRequestPool } from './db/pool';
import { createTransactionRunner } from './db/transaction';
import { trackConnections } from './http/drain';
import { createExpressApp } from './http/expressApp';
import { shareAppPrototypes, type MessageClasses } from './http/messageClasses';
import { startJobRunner } from './jobs/runner';
import { createLiveServer } from './live/liveServer';
import { createPostgresAdapter } from './live/postgresAdapter';
import { createAttemptLimiters } from './modules/accounts/attemptLimits';
import { authenticateUser, createCallerLoader } from './modules/accounts/sessions';
import { handlers } from './modules/handlers';
import type { Services } from './services';
import type { Settings } from './settings';
import { createStoreQueue } from './writes/storeQueue';

/** The two job runners and live updates each hold a listening connection; the rest run their queries. */
const BACKGROUND_POOL_SIZE = 5;

interface ApplicationOptions {
  settings: Settings;
  services: Services;
  /** The built browser app, served at `/` if the directory exists. */
  webAppDirectory?: string;
  /** The classes with which `httpServer` was created, if any. */
  messageClasses?: MessageClasses;
}

export interface Application {
  context: Context;
  /** Closes the HTTP server, and waits for the requests and jobs in flight. */
  close(): Promise<void>;
}

/** Serves the API, live updates and jobs on a migrated database. The caller makes `httpServer` listen. */
export async function attachApplication(
  httpServer: Server,
  options: ApplicationOptions,
): Promise<Application> {
  const { settings, services, webAppDirectory } = options;
  const { logger } = services;
  const requestPool = createRequestPool(settings.databaseUrl, settings.databasePoolSize, logger);
  const backgroundPool = createBackgroundPool(settings.databaseUrl, BACKGROUND_POOL_SIZE, logger);
  const db = createDatabase(() => acquireConnection(requestPool));

  const live = createLiveServer(
    (token) => authenticateUser(context, token),
    createPostgresAdapter(backgroundPool, logger, () => live.reconnectSockets()),
  );
  const context: Context = {
    ...services,
    settings,
    apiUrl: `${settings.publicUrl}/api`,
    db,
    runTransaction: createTransactionRunner(requestPool),
    findCaller: createCallerLoader(db),
    live,
    attemptLimiters: createAttemptLimiters(requestPool),
    storeQueue: createStoreQueue(),
  };

  const backend = { context, handlers, authenticateUser };
  const app = createExpressApp({ backend, settings, logger, webAppDirectory });
  if (options.messageClasses) shareAppPrototypes(app, options.messageClasses);
  httpServer.on('request', app);
  live.attach(httpServer);
  const connections = trackConnections(httpServer);
  const jobRunner = startJobRunner(context, backgroundPool);

  return {
    context,
    async close() {
      await connections.drainRequests();
      connections.destroyConnections();
      await live.close();
      await jobRunner.stop();
      await Promise.all([requestPool.end(), backgroundPool.end()]);
    },
  };
}
