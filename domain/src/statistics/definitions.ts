import type { FieldErrors } from '../api/errors.ts';
import type { StatCounts, StatField, StatGroup, Statistic } from './StatisticsRules.ts';

export function sumCounts(games: readonly StatCounts[], ...keys: string[]): number {
  let total = 0;
  for (const key of keys) for (const counts of games) total += counts[key] ?? 0;
  return total;
}

/** Mutates `totals`. */
export function addCounts(totals: Record<string, number>, counts: StatCounts): void {
  for (const [key, count] of Object.entries(counts)) totals[key] = (totals[key] ?? 0) + count;
}

/** Returns null when divisor is 0. */
export function computeRatio(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

export function formatStatistic(statistic: Statistic, value: number | null): string {
  return value === null ? '–' : statistic.formatValue(value);
}

export function isLineInGroup(counts: StatCounts, group: StatGroup): boolean {
  return !group.requiresField || group.fields.some((field) => field.key in counts);
}

/** The sum of the count named `key`. */
export function defineTotal(
  key: string,
  label: string,
  abbreviation: string,
  overrides: Partial<Statistic> = {},
): Statistic {
  return { key, label, abbreviation, getValue: (games) => sumCounts(games, key), formatValue: String, ...overrides };
}

export function defineField(
  key: string,
  label: string,
  abbreviation: string,
  overrides: Partial<StatField> = {},
): StatField {
  return { ...defineTotal(key, label, abbreviation), maximum: 99, ...overrides };
}

export function definePerGameRate(countKey: string, label: string, abbreviation: string, digitCount = 1): Statistic {
  return {
    key: `${countKey}PerGame`,
    label,
    abbreviation,
    isRate: true,
    getValue: (games) => computeRatio(sumCounts(games, countKey), games.length),
    formatValue: (value) => value.toFixed(digitCount),
  };
}

/** The best single game. */
export function defineMaximum(
  key: string,
  label: string,
  abbreviation: string,
  getGameValue: (counts: StatCounts) => number,
): Statistic {
  return defineTotal(key, label, abbreviation, {
    getValue: (games) => games.reduce((maximum, counts) => Math.max(maximum, getGameValue(counts)), 0),
  });
}

export function markOptional<Column extends Statistic>(statistic: Column): Column {
  return { ...statistic, isOptional: true };
}

export const APPEARANCES = defineTotal('appearances', 'Played', 'P', { getValue: (games) => games.length });
export const WINS = defineTotal('wins', 'Wins', 'W');
export const DRAWS = defineTotal('draws', 'Draws', 'D', { isOptional: true });
export const LOSSES = defineTotal('losses', 'Losses', 'L');
export const HIGH_SCORE = defineMaximum('highScore', 'Most in a game', 'High', (counts) => counts.scoreFor ?? 0);
export const WIN_RATE: Statistic = {
  key: 'winRate',
  label: 'Win percentage',
  abbreviation: 'Win%',
  isRate: true,
  getValue: (games) => computeRatio(sumCounts(games, 'wins') + sumCounts(games, 'draws') / 2, games.length),
  formatValue: (value) => `${Math.round(value * 100)}%`,
};

/** The sum of `parts` may not exceed the count named `whole`. The error is keyed by the first non-zero part. */
export interface CountLimit {
  parts: string[];
  whole: string;
  message: string;
}

export function checkCountLimits(counts: StatCounts, limits: readonly CountLimit[]): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { parts, whole, message } of limits) {
    if (parts.some((part) => part in fieldErrors)) continue;
    const key = parts.find((part) => counts[part]);
    if (key && sumCounts([counts], ...parts) > (counts[whole] ?? 0)) fieldErrors[key] = message;
  }
  return fieldErrors;
}
