import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAdjustableClock } from '@midmak/dev/server/adjustableClock';
import { createMemoryMailer } from '@midmak/dev/server/memoryMailer';
import { createJsonLogger } from '@midmak/server/adapters/jsonLogger';
import { createTestClient } from './client';

/** What either backend attaches to: an HTTP server on a free loopback port, settings and services. */
export async function startBackendHost(overrides) {
  // On a busy machine, a client can reuse a connection just as an idle timeout closes it.
  const httpServer = createServer({ keepAliveTimeout: 0 });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  const apiUrl = `${origin}/api`;

  const clock = createAdjustableClock();
  const mailer = createMemoryMailer();
  const settings = {
    publicUrl: origin,
    appUrl: origin,
    authSecret: randomBytes(24).toString('hex'),
    platformApiKey: randomBytes(24).toString('hex'),
    rateLimitPerMinute: 1_000_000,
    trustedProxyCount: 0,
    webhook: null,
    ...overrides.settings,
  };

  return {
    httpServer,
    origin,
    apiUrl,
    settings,
    services: { getNow: clock.getNow, mailer, logger: createJsonLogger('error'), ...overrides.services },
    clock,
    mailer,
    anonymous: createTestClient(apiUrl),
    platform: createTestClient(apiUrl, { accessToken: settings.platformApiKey }),
  };
}
