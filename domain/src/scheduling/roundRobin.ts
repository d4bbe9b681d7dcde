import type { BySide } from '../common/sides.ts';

/**
 * Pairs every entrant with every other once (circle method) and returns the pairings of each matchday.
 * With an odd count each entrant rests once. Home counts differ by at most one.
 */
export function createRoundRobin<Entrant>(entrants: readonly Entrant[]): BySide<Entrant>[][] {
  // With an odd count the fixed index is past the end, so its opponent rests.
  const fixedIndex = entrants.length % 2 === 0 ? entrants.length - 1 : entrants.length;
  return Array.from({ length: Math.max(fixedIndex, 0) }, (_value, roundIndex) => {
    const indexPairs: [number, number][] = [roundIndex % 2 === 0 ? [roundIndex, fixedIndex] : [fixedIndex, roundIndex]];
    for (let offset = 1; offset < fixedIndex / 2; offset++) {
      const forwardIndex = (roundIndex + offset) % fixedIndex;
      const backwardIndex = (roundIndex - offset + fixedIndex) % fixedIndex;
      indexPairs.push(offset % 2 === 1 ? [forwardIndex, backwardIndex] : [backwardIndex, forwardIndex]);
    }
    return indexPairs.flatMap(([homeIndex, awayIndex]) => {
      const [home, away] = [entrants[homeIndex], entrants[awayIndex]];
      return home === undefined || away === undefined ? [] : [{ home, away }];
    });
  });
}
