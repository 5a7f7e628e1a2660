import fc from 'fast-check';

export function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: 20_270_108, numRuns: 200 });
}

/** Formats a count of cents with integer arithmetic, independently of the money rules. */
export function formatCents(cents) {
  const magnitude = cents < 0n ? -cents : cents;
  return `${cents < 0n ? '-' : ''}${magnitude / 100n}.${String(magnitude % 100n).padStart(2, '0')}`;
}

/** Returns what `action` throws, or undefined. */
export function captureError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}
