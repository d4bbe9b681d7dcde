import { getItemAt, sumBy } from '../common/collections.ts';
import type { BySide } from '../common/sides.ts';
import type { Totals } from '../standings/totals.ts';

export type Lineups = BySide<string[]>;

type PlayerRecord = Pick<Totals, 'gamesPlayed' | 'wins' | 'draws'> & { playerId: string };

/** A smaller gain is rounding error. */
const MIN_SWAP_GAIN = 1e-9;

/** Side sizes differ by at most one. getRandom returns a value in [0, 1). */
export function buildRandomTeams(playerIds: readonly string[], getRandom: () => number): Lineups {
  const shuffledIds = playerIds
    .map((id) => ({ id, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
  const homeCount = Math.ceil(playerIds.length / 2);
  return { home: shuffledIds.slice(0, homeCount), away: shuffledIds.slice(homeCount) };
}

/** Win share minus one half, with one win and one loss added so that a single result counts for little. */
function computeRating({ gamesPlayed, wins, draws }: PlayerRecord): number {
  return (wins + draws / 2 + 1) / (gamesPlayed + 2) - 0.5;
}

/** Starts from random teams, and applies the best swap until none narrows the gap between the sides' rating sums. */
export function buildBalancedTeams(
  playerIds: readonly string[],
  records: readonly PlayerRecord[],
  getRandom: () => number,
): Lineups {
  const ratingsById = new Map(records.map((record) => [record.playerId, computeRating(record)]));
  const getRating = (playerId: string): number => ratingsById.get(playerId) ?? 0;
  const { home, away } = buildRandomTeams(playerIds, getRandom);
  for (;;) {
    const gap = sumBy(home, getRating) - sumBy(away, getRating);
    let bestSwap = { gap: Math.abs(gap) - MIN_SWAP_GAIN, homeIndex: -1, awayIndex: -1 };
    for (const [homeIndex, homeId] of home.entries()) {
      for (const [awayIndex, awayId] of away.entries()) {
        const swappedGap = Math.abs(gap - 2 * (getRating(homeId) - getRating(awayId)));
        if (swappedGap < bestSwap.gap) bestSwap = { gap: swappedGap, homeIndex, awayIndex };
      }
    }
    const { homeIndex, awayIndex } = bestSwap;
    if (homeIndex < 0) return { home, away };
    [home[homeIndex], away[awayIndex]] = [getItemAt(away, awayIndex), getItemAt(home, homeIndex)];
  }
}
