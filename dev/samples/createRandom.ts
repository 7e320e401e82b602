export interface Random {
  /** Returns a number in [0, 1). */
  getFraction: () => number;
  /** Returns an integer in [min, max]. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  getUuid: () => string;
}

/** Returns a deterministic generator: a Weyl sequence mixed by MurmurHash3's finaliser. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    getUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
