import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { assertWritableDirectory, createDiskFileStore } from './adapters/diskFileStore';
import { createJsonLogger } from './adapters/jsonLogger';
import { createSmtpMailer } from './adapters/smtpMailer';
import { attachApplication } from './application';
import { migrateDatabase } from './db/migrate';
import { createMessageClasses } from './http/messageClasses';
import type { Services } from './services';
import { readSettings } from './settings';

/** Longer than the usual 60 s of a proxy, which would otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface ServeOptions extends Pick<Services, 'getNow' | 'pushSender'> {
  webAppDirectory?: string;
}

/** The listeners stay registered, so a repeated signal does not interrupt the shutdown. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Runs one instance with the settings of the environment, until SIGTERM or SIGINT. */
export async function runServer({ getNow, pushSender, webAppDirectory }: ServeOptions): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createJsonLogger('info');
  if (settings.publicUrl.startsWith('https:') && settings.trustedProxyCount === 0) {
    logger.warn('TRUSTED_PROXY_COUNT is 0, so all clients behind the TLS proxy share its sign-in limits');
  }
  await assertWritableDirectory(settings.filesDirectory);
  await migrateDatabase(settings.databaseUrl);

  const messageClasses = createMessageClasses();
  const httpServer = createServer({ ...messageClasses, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const application = await attachApplication(httpServer, {
    settings,
    webAppDirectory,
    messageClasses,
    services: {
      getNow,
      pushSender,
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      fileStore: createDiskFileStore(settings.filesDirectory),
      logger,
    },
  });
  const stopSignal = waitForStopSignal();
  await once(httpServer.listen(settings.port, settings.host), 'listening');
  logger.info('Server started', { host: settings.host, port: (httpServer.address() as AddressInfo).port });

  await stopSignal;
  logger.info('Server stopping');
  const outcome = await Promise.race([application.close(), sleep(SHUTDOWN_TIMEOUT_MS, 'timeout')]);
  if (outcome === 'timeout') logger.warn(`Work still in flight after ${SHUTDOWN_TIMEOUT_MS} ms was aborted`);
  logger.info('Server stopped');
}
