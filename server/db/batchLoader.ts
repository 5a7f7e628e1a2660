import { setImmediate as waitForNextTurn } from 'node:timers/promises';

export type BatchLoader<Value> = (key: string) => Promise<Value | undefined>;

/**
 * Merges the lookups of one turn of the event loop into one call of `loadValues`. Nothing is cached:
 * that call always starts after the lookups that it answers.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): BatchLoader<Value> {
  const pendingKeys = new Set<string>();
  let pendingValues: Promise<Map<string, Value>> | undefined;

  async function loadPendingKeys(): Promise<Map<string, Value>> {
    await waitForNextTurn();
    const keys = [...pendingKeys];
    pendingKeys.clear();
    pendingValues = undefined;
    return loadValues(keys);
  }

  return async (key) => {
    pendingKeys.add(key);
    pendingValues ??= loadPendingKeys();
    return (await pendingValues).get(key);
  };
}
