import { getItemAt, sumBy } from '../common/collections.ts';
import { countRounds } from './slots.ts';

/** Two seeds that can meet, as indexes with the worse seed first. `weight` is the cost of their keys being equal. */
interface Pairing {
  indexes: [number, number];
  weight: number;
}

/** Each exceeds the sum of all lower weights that one exchange can affect. */
const PAIRING_WEIGHTS = { firstRound: 100, twoByes: 10, oneBye: 1 };

function countByes(entrantCount: number): number {
  return 2 ** countRounds(entrantCount) - entrantCount;
}

function listFirstRoundPairings(entrantCount: number): Pairing[] {
  const slotCount = 2 ** (countRounds(entrantCount) - 1);
  return Array.from({ length: entrantCount - slotCount }, (_value, offset) => ({
    indexes: [slotCount + offset, slotCount - 1 - offset],
    weight: PAIRING_WEIGHTS.firstRound,
  }));
}

/** Each seed that has a bye, with each of its possible second-round opponents. */
function listByePairings(entrantCount: number): Pairing[] {
  const byeCount = countByes(entrantCount);
  const slotCount = (entrantCount + byeCount) / 2;
  return Array.from({ length: byeCount }, (_value, index): Pairing[] => {
    const opponentIndexes = [slotCount + index, slotCount - 1 - index];
    return opponentIndexes
      .filter((opponentIndex) => opponentIndex > index && opponentIndex < entrantCount)
      .map((opponentIndex) => ({
        indexes: [opponentIndex, index],
        weight: opponentIndex < byeCount ? PAIRING_WEIGHTS.twoByes : PAIRING_WEIGHTS.oneBye,
      }));
  }).flat();
}

/**
 * Exchanges seeds for as long as that lowers the total weight of the pairings with equal keys. The worse seed of such
 * a pairing moves to the nearest suitable seed; a bye is reassigned only when no other single exchange helps.
 */
function separateEntrants<Item>(
  entrants: readonly Item[],
  getKey: (entrant: Item) => unknown,
  pairings: readonly Pairing[],
): Item[] {
  const seeds = [...entrants];
  const byeCount = countByes(seeds.length);
  const pairingsByIndex = seeds.map((_entrant, index) => pairings.filter(({ indexes }) => indexes.includes(index)));
  const getCost = ({ indexes: [first, second], weight }: Pairing): number =>
    getKey(getItemAt(seeds, first)) === getKey(getItemAt(seeds, second)) ? weight : 0;

  function swapSeeds(first: number, second: number): void {
    [seeds[first], seeds[second]] = [getItemAt(seeds, second), getItemAt(seeds, first)];
  }

  function isImprovement(source: number, target: number): boolean {
    const affectedPairings = [...getItemAt(pairingsByIndex, source), ...getItemAt(pairingsByIndex, target)];
    swapSeeds(source, target);
    const swappedCost = sumBy(affectedPairings, getCost);
    swapSeeds(source, target);
    return swappedCost < sumBy(affectedPairings, getCost);
  }

  function findExchange({ indexes }: Pairing): [number, number] | undefined {
    for (const movesBye of [false, true]) {
      for (const source of indexes) {
        const target = [...seeds.keys()]
          .filter((index) => (index < byeCount !== source < byeCount) === movesBye)
          .sort((first, second) => Math.abs(first - source) - Math.abs(second - source) || second - first)
          .find((index) => isImprovement(source, index));
        if (target !== undefined) return [source, target];
      }
    }
    return undefined;
  }

  let previousCost: number;
  do {
    previousCost = sumBy(pairings, getCost);
    for (const pairing of pairings) {
      const exchange = getCost(pairing) > 0 && findExchange(pairing);
      if (exchange) swapSeeds(...exchange);
    }
  } while (sumBy(pairings, getCost) < previousCost);
  return seeds;
}

/** Reorders seeds so that no entrant's first opponent can have the same key, whenever such an order exists. */
export function separateTeammates<Item>(entrants: readonly Item[], getKey: (entrant: Item) => unknown): Item[] {
  const pairings = [...listFirstRoundPairings(entrants.length), ...listByePairings(entrants.length)];
  return separateEntrants(entrants, getKey, pairings);
}

/** The top of each table as seeds: all winners, then all runners-up, and so on, avoiding first-round rematches. */
export function selectQualifiers(tables: readonly { entrantIds: string[] }[], countPerTable: number): string[] {
  const qualifiers = tables
    .flatMap(({ entrantIds }, tableIndex) =>
      entrantIds.slice(0, countPerTable).map((id, rowIndex) => ({ id, tableIndex, rowIndex })),
    )
    .sort((first, second) => first.rowIndex - second.rowIndex || first.tableIndex - second.tableIndex);
  const pairings = listFirstRoundPairings(qualifiers.length);
  return separateEntrants(qualifiers, ({ tableIndex }) => tableIndex, pairings).map(({ id }) => id);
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
