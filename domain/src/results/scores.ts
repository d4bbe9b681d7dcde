import { sumBy } from '../common/collections.ts';
import type { Side } from '../common/sides.ts';
import type { GameResult, PeriodScore, ScorePair } from './gameResult.ts';

export function getScorePair({ homeScore, awayScore }: Pick<GameResult, 'homeScore' | 'awayScore'>): ScorePair {
  return [homeScore, awayScore];
}

/** Returns null when the scores are equal. */
export function getLeadingSide([home, away]: PeriodScore): Side | null {
  if ((home ?? 0) === (away ?? 0)) return null;
  return (home ?? 0) > (away ?? 0) ? 'home' : 'away';
}

export function sumPeriodScores(periodScores: readonly PeriodScore[]): ScorePair {
  return [sumBy(periodScores, ([home]) => home ?? 0), sumBy(periodScores, ([, away]) => away ?? 0)];
}

export function countPeriodWins(periodScores: readonly PeriodScore[]): ScorePair {
  const countWins = (side: Side): number => periodScores.filter((score) => getLeadingSide(score) === side).length;
  return [countWins('home'), countWins('away')];
}

/** [higher, lower]. */
export function sortScorePair([home, away]: PeriodScore): ScorePair {
  return [Math.max(home ?? 0, away ?? 0), Math.min(home ?? 0, away ?? 0)];
}

export function isSameScore(first: ScorePair, second: ScorePair): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** The side's index in a [home, away] pair. */
export function getSideIndex(side: Side): 0 | 1 {
  return side === 'home' ? 0 : 1;
}

export function setSideValue([home, away]: PeriodScore = [null, null], side: Side, value: number | null): PeriodScore {
  return side === 'home' ? [value, away] : [home, value];
}
