export interface Random {
  /** Uniform in [0, 1). */
  nextFloat(): number;
  /** Uniform in [minimum, maximum]. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded linear congruential generator, so that demo data is the same on every run. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;
  const nextFloat = (): number => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const nextInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  return {
    nextFloat,
    nextInteger,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
