export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal seeds give equal sequences. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)]! };
}
