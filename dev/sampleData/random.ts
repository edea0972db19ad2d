import seedrandom from 'seedrandom';

export interface Random {
  /** From 0 up to, but not including, 1. */
  nextFraction: () => number;
  /** From 0 up to, but not including, `limit`. */
  nextInteger: (limit: number) => number;
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: string): Random {
  const nextFraction = seedrandom.alea(seed);
  const nextInteger = (limit: number): number => Math.floor(nextFraction() * limit);
  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(items.length)] as Item,
  };
}
