import { once } from 'node:events';
import { createServer } from 'node:net';
import { LaunchError } from './launchError';

const PORT_SETTINGS = {
  app: { variable: 'DEV_APP_PORT', defaultPort: 8081 },
  api: { variable: 'DEV_API_PORT', defaultPort: 3000 },
  marketplace: { variable: 'DEV_MARKETPLACE_PORT', defaultPort: 3100 },
};
const MAX_PORT = 65_535;
const FALLBACK_PORT_COUNT = 20;

/** A browser resolves localhost to either loopback address, so a listener on ::1 would shadow ours. */
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

export type Ports = Record<keyof typeof PORT_SETTINGS, number>;

async function isPortAvailable(port: number, host: string): Promise<boolean> {
  for (const address of new Set([host, ...LOOPBACK_ADDRESSES])) {
    const server = createServer();
    try {
      await once(server.listen(port, address), 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      // Any other code means that this machine lacks the address.
      if (['EADDRINUSE', 'EACCES'].includes((error as NodeJS.ErrnoException).code ?? '')) return false;
    }
  }
  return true;
}

async function choosePort(
  name: keyof Ports,
  host: string,
  environment: NodeJS.Dict<string>,
): Promise<number> {
  const { variable, defaultPort } = PORT_SETTINGS[name];
  const value = environment[variable];
  const firstPort = value ? Number(value) : defaultPort;
  if (!Number.isInteger(firstPort) || firstPort < 1 || firstPort > MAX_PORT) {
    throw new LaunchError(`${variable} must be a port from 1 to ${MAX_PORT}; it is "${value}".`);
  }
  const lastPort = value ? firstPort : firstPort + FALLBACK_PORT_COUNT;
  for (let port = firstPort; port <= lastPort; port++) {
    if (await isPortAvailable(port, host)) return port;
  }
  throw new LaunchError(`Port ${firstPort} is in use or reserved. Set ${variable} to a free port.`);
}

/** A port that a variable names must be free. A default port that is in use gives way to the next free one. */
export async function choosePorts(host: string, environment: NodeJS.Dict<string>): Promise<Ports> {
  const ports = {
    app: await choosePort('app', host, environment),
    api: await choosePort('api', host, environment),
    marketplace: await choosePort('marketplace', host, environment),
  };
  const numbers = Object.values(ports);
  if (new Set(numbers).size < numbers.length) {
    const variables = Object.values(PORT_SETTINGS).map(({ variable }) => variable);
    throw new LaunchError(`${variables.join(', ')} must differ; they are ${numbers.join(', ')}.`);
  }
  return ports;
}
