const MAX_DELAY_MS = 15_000;

/** One second after the first failure, doubling up to the maximum. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
