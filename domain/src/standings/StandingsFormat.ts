import type { PeriodScore, ScorePair } from '../results/gameResult.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import type { MetricKey } from './metrics.ts';
import type { Tiebreaker } from './standingsRules.ts';

export type ColumnKey = MetricKey | 'gamesBehind' | 'lastNightPoints';

export interface ColumnLabel {
  heading: string;
  /** In lower case, as it reads after "Ahead on". */
  name: string;
}

/** How a sport's table is ranked and shown. */
export interface StandingsFormat {
  primaryCriterion: 'points' | 'winPercentage' | 'wins';
  /** The primary criterion comes first. */
  columns: readonly ColumnKey[];
  /** Replaces labels that the sport's terms would give. */
  labels?: Partial<Record<ColumnKey, ColumnLabel>>;
  /** Offered in addition to COMMON_TIEBREAKERS. */
  extraTiebreakers?: readonly Tiebreaker[];
  /** When false, the draws column appears only after a draw, and a level live game is not in the live table. */
  hasRegularDraws: boolean;
  /** Present when a game's score is its standings points. Returns the most that one side can take. */
  getMaxGameScore?: (settings: GameSettings) => number;
  /** Present when periods count another unit than the score: rally points, padel games or pins. */
  sumPeriodScores?: (periodScores: PeriodScore[], settings: GameSettings) => ScorePair;
  getNote?: (settings: GameSettings) => string;
}
