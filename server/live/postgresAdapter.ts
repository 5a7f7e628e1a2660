import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { ServerOptions } from 'socket.io';
import type { Logger } from 'winston';

/** Carries hints and disconnections to the sockets of other instances. */
export function createPostgresAdapter(pool: pg.Pool, logger: Logger): ServerOptions['adapter'] {
  return createAdapter(pool, {
    errorHandler: (error) => logger.warn('Live update was not relayed', { reason: error.message }),
  });
}
