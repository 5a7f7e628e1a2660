import { createHash } from 'node:crypto';

/** A deterministic generator: each value is a hash of the seed and a counter. */
export function createRandom(seed) {
  let counter = 0;

  function pickInteger(min, max) {
    counter += 1;
    return (
      min + (createHash('sha256').update(`${seed}:${counter}`).digest().readUInt32BE() % (max - min + 1))
    );
  }

  return { pickInteger, pickItem: (items) => items[pickInteger(0, items.length - 1)] };
}
