import { sql } from 'kysely';
import type { Context } from '../context';
import type { JobRunner } from './supervisor';

/** Longer than the timeouts of a mail and of a webhook. graphile-worker's own timeout is four hours. */
const LOCK_TIMEOUT = '2 minutes';
const CHECK_INTERVAL_MS = 30_000;

async function releaseStaleLocks({ db, logger }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${LOCK_TIMEOUT}::interval
    having count(*) > 0
  `
    .execute(db)
    .catch((error: Error) => logger.warn('Stale job locks were not released', { reason: error.message }));
}

/** Returns to the queue the jobs of an instance that was killed or lost its database connection. */
export function watchStaleLocks(context: Context): JobRunner {
  let lastCheck = releaseStaleLocks(context);
  const timer = setInterval(() => {
    lastCheck = releaseStaleLocks(context);
  }, CHECK_INTERVAL_MS);
  return {
    stop() {
      clearInterval(timer);
      return lastCheck;
    },
  };
}
