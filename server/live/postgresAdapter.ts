import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { ServerOptions } from 'socket.io';
import type { Logger } from 'winston';

/**
 * Carries hints and disconnections to the sockets of other instances. `onResume` is called when the
 * adapter listens again after a lost connection; what was published in between never arrives.
 */
export function createPostgresAdapter(
  pool: pg.Pool,
  logger: Logger,
  onResume: () => void,
): ServerOptions['adapter'] {
  let attemptCount = 0;

  async function connectListener(): Promise<pg.PoolClient> {
    attemptCount += 1;
    const client = await pool.connect();
    // The adapter replaces a lost connection without releasing it, which would exhaust the pool.
    client.once('end', () => client.release(true));
    // The client's first query is the adapter's LISTEN.
    if (attemptCount > 1) client.once('drain', onResume);
    return client;
  }

  return createAdapter({ connect: connectListener, query: pool.query.bind(pool) } as pg.Pool, {
    errorHandler: (error) => logger.warn('Live update was not relayed', { reason: error.message }),
  });
}
