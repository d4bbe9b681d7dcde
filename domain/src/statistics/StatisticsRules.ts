import type { FieldErrors } from '../api/errors.ts';
import type { Side } from '../common/sides.ts';
import type { GameResult } from '../results/gameResult.ts';
import type { GameSettings } from '../sports/gameSettings.ts';

/** The counts of one player, or one team, in one game. A missing key is 0. */
export type StatCounts = Readonly<Record<string, number>>;

export interface Statistic {
  /** Unique within the sport. */
  key: string;
  label: string;
  abbreviation: string;
  /** Takes one element per game. Returns null when the value is undefined, as for a zero divisor. */
  getValue: (games: readonly StatCounts[], settings: GameSettings) => number | null;
  formatValue: (value: number) => string;
  /** A rate's leaders must qualify by appearances. */
  isRate?: boolean;
  isLowestFirst?: boolean;
  /** Its column is omitted while every value is zero. */
  isOptional?: boolean;
}

/** A count that is stored in stat lines. */
export interface StatField extends Statistic {
  maximum: number;
  /** Set when the count is not typed as a whole number. */
  notation?: { parseText: (text: string) => number | null; errorMessage: string };
}

/** The statistics that share a table, such as batting. */
export interface StatGroup {
  key: string;
  label: string;
  /** The editor shows the fields that are not optional first. */
  fields: readonly StatField[];
  /** A line belongs to the group only when it has one of the group's fields. */
  requiresField?: boolean;
  gameColumns: readonly Statistic[];
  /** The count that orders a box score, highest first. Default: the order of entry, such as the batting order. */
  gameSortKey?: string;
  /** The game column whose leaders the board lists. */
  boardColumnKey?: string;
  seasonColumns: readonly Statistic[];
  /** The first one also orders a team's players. */
  leaderCategories: readonly [Statistic, ...Statistic[]];
}

export interface ScoreCheck {
  /** A plural noun as users see it: "runs allowed". */
  label: string;
  lineTotal: number;
  resultTotal: number;
}

export interface ScoreCheckInput {
  result: GameResult;
  side: Side;
  lines: readonly StatCounts[];
  opposingLines: readonly StatCounts[];
}

export interface StatisticsRules {
  getGroups: (settings: GameSettings) => readonly StatGroup[];
  /** Computed from the result's counts and the sum of the team's stat lines. */
  teamStatistics: readonly Statistic[];
  /** Decides the player of the night, in a sport that has one. listParts gives the numbers that make up the value. */
  nightAward?: { statistic: Statistic; listParts: (counts: StatCounts) => number[] };
  /** Counts that the result gives to a side and its players, beyond the score and the outcome. */
  getResultCounts?: (result: GameResult, side: Side, settings: GameSettings) => StatCounts;
  /** Checks the counts of one line against each other. Keys are stat keys. */
  validateCounts?: (counts: StatCounts) => FieldErrors;
  /** The reason that one line's counts suspend its player for a game, or null when they do not. */
  getSanctionReason?: (counts: StatCounts) => string | null;
  listScoreChecks?: (input: ScoreCheckInput) => ScoreCheck[];
}
