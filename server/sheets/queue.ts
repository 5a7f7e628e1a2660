import pLimit from 'p-limit';
import { ApiError } from '@midmak/domain/contract/errors';

const MAX_RUNNING_TASKS = 2;
const MAX_TASKS = 12;
const MAX_TASKS_PER_STORE = 4;

const limit = pLimit(MAX_RUNNING_TASKS);

/** The store of each running or waiting task. */
const storeIds: string[] = [];

/** Bounds the number of sheets in this process's memory, and one store's share of the queue. */
export async function runSheetTask<Result>(storeId: string, task: () => Promise<Result>): Promise<Result> {
  const storeTaskCount = storeIds.filter((id) => id === storeId).length;
  if (storeIds.length >= MAX_TASKS || storeTaskCount >= MAX_TASKS_PER_STORE)
    throw new ApiError('unavailable');
  storeIds.push(storeId);
  try {
    return await limit(task);
  } finally {
    storeIds.splice(storeIds.indexOf(storeId), 1);
  }
}
