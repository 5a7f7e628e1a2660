import { createServer, type Server } from 'node:http';
import { createJsonLogger } from '@midmak/server/adapters/jsonLogger';
import type { Mail, Services } from '@midmak/server/services';
import type { Settings } from '@midmak/server/settings';
import type { SeedTarget } from '../demo/seedAccount';
import { createAdjustableClock } from '../server/adjustableClock';
import { startListening } from '../server/listen';
import { createMemoryMailer } from '../server/memoryMailer';

interface BackendHost extends SeedTarget {
  httpServer: Server;
  services: Omit<Services, 'fileStore'>;
  mails: Mail[];
}

/** The running server or fake. */
export interface DevBackend extends BackendHost {
  listDeviceTokens(userId: string): Promise<string[]>;
  close(): Promise<void>;
}

export interface SeededBackend extends DevBackend {
  hasDemoStore: boolean;
}

/** Listens on a free loopback port. The app reaches the backend through the API gateway alone. */
export async function startBackendHost({ platformApiKey }: Settings): Promise<BackendHost> {
  const httpServer = createServer();
  const apiUrl = `${await startListening(httpServer)}/api`;
  const clock = createAdjustableClock();
  const mailer = createMemoryMailer();
  const services = { getNow: clock.getNow, mailer, logger: createJsonLogger('warn') };
  return { httpServer, apiUrl, platformApiKey, clock, services, mails: mailer.mails };
}
