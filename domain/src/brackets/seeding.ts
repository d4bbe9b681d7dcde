import { countRounds } from './slots.ts';

/**
 * Exchanges seeds so that entrants with the same key do not meet in the first round, where that is possible. The
 * worse seed of such a pair moves to the nearest suitable seed; a bye changes hands only when nothing else works.
 */
export function separateEntrants<Item>(entrants: readonly Item[], getKey: (entrant: Item) => unknown): Item[] {
  const seeds = entrants.map((entrant, index) => ({ entrant, index }));
  const lastIndex = 2 ** countRounds(seeds.length) - 1;
  for (const seed of seeds.slice((lastIndex + 1) / 2)) {
    const hasSameKey = (other: typeof seed | undefined): boolean =>
      other !== undefined && getKey(other.entrant) === getKey(seed.entrant);
    if (!hasSameKey(seeds[lastIndex - seed.index])) continue;
    const getCost = ({ index }: typeof seed): number =>
      Math.abs(index - seed.index) + (seeds[lastIndex - index] ? 0 : seeds.length);
    const [target] = seeds
      .filter((other) => !hasSameKey(other) && !hasSameKey(seeds[lastIndex - other.index]))
      .sort((first, second) => getCost(first) - getCost(second) || second.index - first.index);
    if (target) [seed.entrant, target.entrant] = [target.entrant, seed.entrant];
  }
  return seeds.map(({ entrant }) => entrant);
}

/** The top of each table as seeds: all winners, then all runners-up, and so on, avoiding first-round rematches. */
export function selectQualifiers(tables: readonly { entrantIds: string[] }[], countPerTable: number): string[] {
  const qualifiers = tables
    .flatMap(({ entrantIds }, tableIndex) =>
      entrantIds.slice(0, countPerTable).map((id, rowIndex) => ({ id, tableIndex, rowIndex })),
    )
    .sort((first, second) => first.rowIndex - second.rowIndex || first.tableIndex - second.tableIndex);
  return separateEntrants(qualifiers, ({ tableIndex }) => tableIndex).map(({ id }) => id);
}

/** Returns each set of entrants that share a rank in one table and are only partly in selectedIds. */
export function listSplitTies(
  tables: readonly { entrantIds: string[]; ranks: number[] }[],
  selectedIds: readonly string[],
): string[][] {
  const isSelected = (id: string): boolean => selectedIds.includes(id);
  return tables
    .flatMap(({ entrantIds, ranks }) =>
      [...new Set(ranks)].map((rank) => entrantIds.filter((_id, index) => ranks[index] === rank)),
    )
    .filter((tiedIds) => tiedIds.some(isSelected) && !tiedIds.every(isSelected));
}
