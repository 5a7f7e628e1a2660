import pg from 'pg';
import { runSql } from '../support/database';
import { waitUntil } from '../support/waitUntil';

/** Runs `action` while another connection holds the store's lock. */
export async function holdStoreLock({ server, store }, action) {
  const connection = new pg.Client(server.settings.databaseUrl);
  await connection.connect();
  try {
    await connection.query('begin');
    await connection.query('select from stores where id = $1 for no key update', [store.id]);
    return await action();
  } finally {
    await connection.end();
  }
}

/** Resolves once two transactions wait for a lock. */
export function waitForContention(server) {
  const text = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return waitUntil(async () => (await runSql(server.settings.databaseUrl, text)).length >= 2);
}

/**
 * Starts the writes behind the store's lock and releases it once two transactions are open, so that they
 * overlap on every run. Resolves with the sorted outcomes: an error code, or `success`.
 */
export async function raceWrites(seller, writes) {
  const outcomes = await holdStoreLock(seller, async () => {
    const pending = writes.map((write) =>
      write().then(
        () => 'success',
        (error) => error.code,
      ),
    );
    await waitForContention(seller.server);
    return pending;
  });
  return (await Promise.all(outcomes)).sort();
}
