import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createDiskFileStore } from './adapters/diskFileStore';
import { createJsonLogger } from './adapters/jsonLogger';
import { createSmtpMailer } from './adapters/smtpMailer';
import { attachApplication } from './application';
import { migrateDatabase } from './db/migrate';
import { readSettings } from './settings';

/** Relative to the bundle, `server/dist/main.js`. */
const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createJsonLogger('info');
  await migrateDatabase(settings.databaseUrl);

  const httpServer = createServer();
  const application = await attachApplication(httpServer, {
    settings,
    webAppDirectory: WEB_APP_DIRECTORY,
    services: {
      getNow: () => new Date().toISOString(),
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      fileStore: createDiskFileStore(settings.filesDirectory),
      logger,
    },
  });
  await once(httpServer.listen(settings.port, settings.host), 'listening');
  logger.info('Server started', { host: settings.host, port: settings.port });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await application.close();
  logger.info('Server stopped');
}

try {
  await startServer();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
