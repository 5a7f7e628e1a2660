import type { TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { acquireConnection } from '../db/connection';
import { createDatabase } from '../db/database';
import { deleteExpiredData } from './cleanup';
import { sendMail } from './mail';
import { sendPush } from './push';
import type { JobPayloads } from './queue';
import { watchStaleLocks } from './staleLocks';
import { superviseRunner, type JobRunner } from './supervisor';
import { sendWebhook } from './webhooks';

const MAIL_CONCURRENCY = 2;
const OTHER_JOB_CONCURRENCY = 5;
/** Daily at 00:17 UTC, or at the next start if no instance was running then. */
const CRONTAB = '17 0 * * * deleteExpiredData ?fill=1d';

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

export function startJobRunner(context: Context, pgPool: pg.Pool): JobRunner {
  const tasks: Tasks = {
    sendMail: (payload) => sendMail(context, payload),
    sendWebhook: (payload) => sendWebhook(context, payload),
    sendPush: (payload) => sendPush(context, payload),
    deleteExpiredData: () => deleteExpiredData(context),
  };
  // Mail has its own workers, so that a mail server that hangs delays no webhook, and the reverse.
  const { sendMail: mailTask, ...otherTasks } = tasks as TaskList;
  const { logger } = context;
  const runners = [
    superviseRunner({ pgPool, taskList: { sendMail: mailTask }, concurrency: MAIL_CONCURRENCY }, logger),
    superviseRunner(
      { pgPool, taskList: otherTasks, concurrency: OTHER_JOB_CONCURRENCY, crontab: CRONTAB },
      logger,
    ),
    watchStaleLocks({ ...context, db: createDatabase(() => acquireConnection(pgPool)) }),
  ];
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
