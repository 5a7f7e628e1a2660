import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
}
