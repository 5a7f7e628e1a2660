import { Logger as JobLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { deleteExpiredData } from './cleanup';
import { sendMail } from './mail';
import { sendPush } from './push';
import type { JobPayloads } from './queue';
import { sendWebhook } from './webhooks';

const JOB_CONCURRENCY = 4;

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

export function startJobRunner(context: Context, pool: pg.Pool): Promise<Runner> {
  const tasks: Tasks = {
    sendMail: (payload) => sendMail(context, payload),
    sendWebhook: (payload) => sendWebhook(context, payload),
    sendPush: (payload) => sendPush(context, payload),
    deleteExpiredData: () => deleteExpiredData(context),
  };
  const logger = new JobLogger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') context.logger.warn(message);
  });

  return run({
    pgPool: pool,
    taskList: tasks as TaskList,
    crontab: '17 0 * * * deleteExpiredData ?fill=1d',
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger,
  });
}
