import { z } from 'zod';
import { getSportRules } from '../sports/registry.ts';
import type { RankedEntrant, StandingsEntrant } from './computeStandings.ts';
import { getMetric } from './metrics.ts';
import type { StandingsConfig, StandingsGame, Totals } from './totals.ts';

export const rankRangeSchema = z.object({ best: z.number(), worst: z.number() });
export type RankRange = z.infer<typeof rankRangeSchema>;

/** Bounds of the primary criterion at the season's end. They also hold when remaining games are cancelled. */
function getPrimaryBounds(
  totals: Totals,
  remainingCount: number,
  { sport, settings, standingsRules }: StandingsConfig,
): { minimum: number; maximum: number } {
  const { primaryCriterion, getMaxGameScore } = getSportRules(sport).standings;
  const { getValue } = getMetric(primaryCriterion);
  const maxGamePoints = getMaxGameScore?.(settings) ?? standingsRules.pointsForWin;
  const afterLosses = { ...totals, gamesPlayed: totals.gamesPlayed + remainingCount };
  const afterWins = {
    ...afterLosses,
    wins: totals.wins + remainingCount,
    points: (totals.points ?? 0) + remainingCount * maxGamePoints,
  };
  return { minimum: getValue(afterLosses), maximum: getValue(afterWins) };
}

/**
 * For each row, a range that contains every position in which it can finish. The range is conservative: while games
 * remain, it assumes that any tie can go either way and that all rivals can win at once.
 */
export function computeRankRanges(
  rows: readonly RankedEntrant<StandingsEntrant>[],
  remainingGames: readonly Pick<StandingsGame, 'homeId' | 'awayId'>[],
  config: StandingsConfig,
): RankRange[] {
  const remainingCounts = new Map<string, number>();
  for (const { homeId, awayId } of remainingGames) {
    for (const id of [homeId, awayId]) remainingCounts.set(id, (remainingCounts.get(id) ?? 0) + 1);
  }
  if (!rows.some((row) => remainingCounts.has(row.entrant.id))) {
    return rows.map(({ rank }) => ({ best: rank, worst: rows.filter((row) => row.rank <= rank).length }));
  }
  const allBounds = rows.map((row) => getPrimaryBounds(row.totals, remainingCounts.get(row.entrant.id) ?? 0, config));
  return allBounds.map(({ minimum, maximum }) => ({
    best: allBounds.filter((bounds) => bounds.minimum > maximum).length + 1,
    worst: allBounds.filter((bounds) => bounds.maximum >= minimum).length,
  }));
}
