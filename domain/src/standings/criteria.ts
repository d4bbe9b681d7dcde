import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { MetricKey } from './metrics.ts';
import type { Tiebreaker } from './standingsRules.ts';
import type { StandingsConfig } from './totals.ts';

export interface Criterion {
  metricKey: MetricKey;
  /** True when only the games between the tied entrants count. */
  isHeadToHead: boolean;
}

export function getTiebreakerCriterion(sport: Sport, tiebreaker: Tiebreaker): Criterion {
  switch (tiebreaker) {
    case 'headToHeadPoints':
      return { metricKey: hasStandingsPoints(sport) ? 'points' : 'wins', isHeadToHead: true };
    case 'headToHeadScoreDifference':
      return { metricKey: 'scoreDifference', isHeadToHead: true };
    case 'headToHeadScoreFor':
      return { metricKey: 'scoreFor', isHeadToHead: true };
    default:
      return { metricKey: tiebreaker, isHeadToHead: false };
  }
}

export function hasStandingsPoints(sport: Sport): boolean {
  return getSportRules(sport).standings.primaryCriterion === 'points';
}

/** True when pointsForWin, pointsForDraw and pointsForLoss apply. */
export function hasOutcomePoints(sport: Sport): boolean {
  return hasStandingsPoints(sport) && !getSportRules(sport).standings.getMaxGameScore;
}

/** The sport's primary criterion, then the league's tiebreakers. */
export function listCriteria({ sport, standingsRules }: StandingsConfig): Criterion[] {
  return [
    { metricKey: getSportRules(sport).standings.primaryCriterion, isHeadToHead: false },
    ...standingsRules.tiebreakers.map((tiebreaker) => getTiebreakerCriterion(sport, tiebreaker)),
  ];
}
