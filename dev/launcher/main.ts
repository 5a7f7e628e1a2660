import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readDatabaseUrl } from '../server/databaseUrl';
import { ensureDatabase } from './database';
import { startExpo } from './expo';
import { LaunchError } from './launchError';
import { resolveNetwork } from './network';
import { formatSummary } from './summary';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url));
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function readOptions(): { fake: boolean; phone: boolean } {
  const flag = { type: 'boolean', default: false } as const;
  try {
    return parseArgs({ options: { fake: flag, phone: flag } }).values;
  } catch (error) {
    throw new LaunchError(`${(error as Error).message}\nThe options are --phone and --fake.`);
  }
}

/** The listeners stay, because the terminal and npm each deliver the same Ctrl-C. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}

/** Resolves with the exit code once everything has stopped. */
async function runLauncher(): Promise<number> {
  const options = readOptions();
  const databaseUrl = options.fake ? null : readDatabaseUrl();
  if (databaseUrl) await ensureDatabase(databaseUrl);
  const network = await resolveNetwork(options.phone);

  console.log(
    databaseUrl
      ? 'Starting the server. A new database gets the demo store first.'
      : 'Starting the in-memory fake. Its data lasts until it stops.',
  );
  // Loading the server takes seconds, which must not delay the errors above.
  const { startDevServers } = await import('./servers');
  const servers = await startDevServers({ databaseUrl, network, dataDirectory: DATA_DIRECTORY });

  const expo = startExpo(network);
  void expo.ready.then(() => console.log(formatSummary(network, servers.hasDemoStore)));
  const exitCode = await Promise.race([expo.exited, waitForStopSignal().then(() => 0)]);
  await Promise.all([expo.stop(), servers.close()]);
  return exitCode;
}

try {
  process.exit(await runLauncher());
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
}
