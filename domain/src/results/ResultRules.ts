import type { FieldErrors } from '../api/errors.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import type { ForfeitedBy, GameResult, Outcome, PeriodScore, ScorePair } from './gameResult.ts';

export interface ResultContext {
  settings: GameSettings;
  isKnockout: boolean;
}

/** A line score column that follows the periods, such as R, H or Pins. */
export interface TotalColumn {
  label: string;
  name: string;
  values: PeriodScore;
}

/** The part of SportRules that says which results are possible, who won and how the line score reads. */
export interface ResultRules {
  /**
   * Empty when the result is possible. A contradiction between the score and an optional field is keyed by the
   * optional field: resolveResult relies on that to drop what a correction has made stale.
   */
  validateResult(result: GameResult, context: ResultContext): FieldErrors;
  getOutcome(result: GameResult): Outcome;
  createForfeitResult(forfeitedBy: ForfeitedBy, settings: GameSettings): GameResult;
  /** The final score that these periods give. */
  computeScore(periodScores: readonly PeriodScore[], settings: GameSettings): ScorePair;
  /** How many periods a game has that began with periodScores: one more when it needs overtime or another set. */
  getPeriodCount(periodScores: readonly PeriodScore[], context: ResultContext): number;
  /** Column heading: "Q1", "OT", "7", "STB". */
  getPeriodLabel(periodIndex: number, settings: GameSettings): string;
  /** In full: "Quarter 1", "Overtime", "Super tiebreak". */
  getPeriodName(periodIndex: number, settings: GameSettings): string;
  getTotalColumns(result: GameResult): TotalColumn[];
  /** True when each period is won or lost by itself, as a set is. */
  hasPeriodWinners: boolean;
  /** True when a score can end in .5. */
  hasHalfPoints: boolean;
}
