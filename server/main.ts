import { fileURLToPath } from 'node:url';
import { runServer } from './runServer';

/** Relative to the bundle, `server/dist/main.js`. */
const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  await runServer({ getNow: () => new Date().toISOString(), webAppDirectory: WEB_APP_DIRECTORY });
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
