import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '@midmak/domain/contract/errors';

/** One write holds the store's lock while the next waits for it. The others wait without a connection. */
const CONNECTIONS_PER_STORE = 2;
const MAX_QUEUE_LENGTH = 500;
const MAX_QUEUE_WAIT_MS = 20_000;

export interface StoreQueue {
  runTask<Result>(storeId: string, task: () => Promise<Result>): Promise<Result>;
}

/** Caps the share of the connection pool that the writes of one store can take. */
export function createStoreQueue(): StoreQueue {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return {
    async runTask(storeId, task) {
      const queue = queues.get(storeId) ?? { limit: pLimit(CONNECTIONS_PER_STORE), taskCount: 0 };
      if (queue.taskCount >= MAX_QUEUE_LENGTH) throw new ApiError('unavailable');
      queues.set(storeId, queue);
      queue.taskCount += 1;

      const deadline = performance.now() + MAX_QUEUE_WAIT_MS;
      try {
        return await queue.limit(() => {
          if (performance.now() > deadline) throw new ApiError('unavailable');
          return task();
        });
      } finally {
        queue.taskCount -= 1;
        if (queue.taskCount === 0) queues.delete(storeId);
      }
    },
  };
}
