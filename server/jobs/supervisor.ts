import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as JobLogger, run, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'winston';

const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Waits for the jobs in flight. */
  stop(): Promise<void>;
}

/**
 * Keeps a graphile-worker runner alive across database outages. A runner shuts down when it cannot record
 * the result of a job, and it caches a failure of its first poll, so it is replaced after either error.
 */
export function superviseRunner(options: RunnerOptions, logger: Logger): JobRunner {
  let events = new EventEmitter();
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilInterrupted(): Promise<void> {
    events = new EventEmitter();
    const interruption = Promise.race([once(events, 'worker:getJob:error'), once(events, 'stopRequested')]);
    const runner = await run({
      ...options,
      events,
      noHandleSignals: true,
      // Without batching, a failure to record a result is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new JobLogger(() => (level: string, message: string) => {
        if (level === 'error' || level === 'warning') logger.warn(message);
      }),
    });
    // `stop` rejects if the runner has already begun to shut down.
    void interruption.then(() => runner.stop()).catch(() => undefined);
    await runner.promise;
  }

  async function restartUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runUntilInterrupted().catch((error: Error) => {
        logger.warn('Job runner failed', { reason: error.message });
      });
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = restartUntilStopped();
  return {
    stop() {
      stopController.abort();
      events.emit('stopRequested');
      return completion;
    },
  };
}
