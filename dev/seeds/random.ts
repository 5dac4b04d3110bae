export interface Random {
  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function getInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  return { getInteger, pickItem: items => items[getInteger(items.length)]! };
}
