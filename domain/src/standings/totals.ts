import { z } from 'zod';
import { getOpposingSide, SIDES, type Side } from '../common/sides.ts';
import type { League } from '../leagues/league.ts';
import type { Outcome, PeriodScore } from '../results/gameResult.ts';
import { getSportRules } from '../sports/registry.ts';
import { hasStandingsPoints } from './criteria.ts';
import { getFormResult } from './form.ts';

export type StandingsConfig = Pick<League, 'sport' | 'settings' | 'standingsRules'>;

/** A counted game between two entrants, which may be teams or people. */
export interface StandingsGame {
  homeId: string;
  awayId: string;
  homeScore: number;
  awayScore: number;
  periodScores: PeriodScore[];
  outcome: Outcome;
}

export const totalsSchema = z.object({
  gamesPlayed: z.number(),
  wins: z.number(),
  draws: z.number(),
  losses: z.number(),
  noContests: z.number().describe('Not part of gamesPlayed'),
  scoreFor: z.number(),
  scoreAgainst: z.number(),
  periodScoreFor: z.number().describe('Volleyball points, padel games or bowling pins; 0 in other sports'),
  periodScoreAgainst: z.number(),
  points: z.number().optional().describe('Only in sports that rank by points. Includes adjustments.'),
});
export type Totals = z.infer<typeof totalsSchema>;

const RESULT_FIELDS = {
  win: { count: 'wins', points: 'pointsForWin' },
  draw: { count: 'draws', points: 'pointsForDraw' },
  loss: { count: 'losses', points: 'pointsForLoss' },
} as const;

export function createTotals({ sport }: StandingsConfig, adjustmentPoints = 0): Totals {
  return {
    gamesPlayed: 0,
    wins: 0,
    draws: 0,
    losses: 0,
    noContests: 0,
    scoreFor: 0,
    scoreAgainst: 0,
    periodScoreFor: 0,
    periodScoreAgainst: 0,
    points: hasStandingsPoints(sport) ? adjustmentPoints : undefined,
  };
}

/** Adds each game to the totals of its sides. A side that is not in totalsById is skipped. */
export function accumulateTotals(
  totalsById: ReadonlyMap<string, Totals>,
  games: readonly StandingsGame[],
  { sport, settings, standingsRules }: StandingsConfig,
  sides: readonly Side[] = SIDES,
): void {
  const { sumPeriodScores, getMaxGameScore } = getSportRules(sport).standings;
  for (const game of games) {
    const scores = { home: game.homeScore, away: game.awayScore };
    const [home, away] = sumPeriodScores?.(game.periodScores, settings) ?? [0, 0];
    const periodScores = { home, away };
    for (const side of sides) {
      const totals = totalsById.get(side === 'home' ? game.homeId : game.awayId);
      if (!totals) continue;
      const result = getFormResult(game.outcome, side);
      if (result === null) {
        totals.noContests++;
        continue;
      }
      const fields = RESULT_FIELDS[result];
      totals.gamesPlayed++;
      totals[fields.count]++;
      totals.scoreFor += scores[side];
      totals.scoreAgainst += scores[getOpposingSide(side)];
      totals.periodScoreFor += periodScores[side];
      totals.periodScoreAgainst += periodScores[getOpposingSide(side)];
      if (totals.points !== undefined) totals.points += getMaxGameScore ? scores[side] : standingsRules[fields.points];
    }
  }
}
