import { APPEARANCES, computeRatio, defineField, sumCounts } from '../../statistics/definitions.ts';
import type { StatGroup, Statistic } from '../../statistics/StatisticsRules.ts';

const OUTS_PER_INNING = 3;

/** The digit after the point counts outs: 10 outs is "3.1". */
export function formatInningsPitched(outCount: number): string {
  return `${Math.floor(outCount / OUTS_PER_INNING)}.${outCount % OUTS_PER_INNING}`;
}

/** Returns the number of outs, or null for invalid text. Accepts a comma, which some keypads have for the point. */
export function parseInningsPitched(text: string): number | null {
  const match = /^(\d*)(?:[.,]([012])?)?$/.exec(text);
  return match ? Number(match[1]) * OUTS_PER_INNING + Number(match[2] ?? 0) : null;
}

const inningsPitched = defineField('outsPitched', 'Innings pitched', 'IP', {
  maximum: 30 * OUTS_PER_INNING,
  formatValue: formatInningsPitched,
  notation: { parseText: parseInningsPitched, errorMessage: 'Write innings as 3, 3.1 or 3.2: the last digit is outs.' },
});
const strikeouts = defineField('strikeoutsPitched', 'Strikeouts', 'K');
const allowedFields = [
  defineField('hitsAllowed', 'Hits allowed', 'H'),
  defineField('runsAllowed', 'Runs allowed', 'R'),
  defineField('earnedRuns', 'Earned runs', 'ER'),
  defineField('walksAllowed', 'Walks allowed', 'BB'),
];
const homeRunsAllowed = defineField('homeRunsAllowed', 'Home runs allowed', 'HR', { isOptional: true });

export const earnedRunAverage: Statistic = {
  key: 'earnedRunAverage',
  label: 'Earned run average',
  abbreviation: 'ERA',
  isRate: true,
  isLowestFirst: true,
  getValue: (games, { periodCount }) =>
    computeRatio(sumCounts(games, 'earnedRuns') * periodCount * OUTS_PER_INNING, sumCounts(games, 'outsPitched')),
  formatValue: (value) => value.toFixed(2),
};

const whip: Statistic = {
  ...earnedRunAverage,
  key: 'whip',
  label: 'Walks and hits per inning',
  abbreviation: 'WHIP',
  getValue: (games) =>
    computeRatio(sumCounts(games, 'walksAllowed', 'hitsAllowed') * OUTS_PER_INNING, sumCounts(games, 'outsPitched')),
};
const fields = [inningsPitched, ...allowedFields, strikeouts, homeRunsAllowed];
const gamesPitched = { ...APPEARANCES, label: 'Games pitched', abbreviation: 'G' };

export const pitchingGroup: StatGroup = {
  key: 'pitching',
  label: 'Pitching',
  fields,
  requiresField: true,
  gameColumns: fields,
  seasonColumns: [gamesPitched, earnedRunAverage, inningsPitched, strikeouts, whip, ...allowedFields, homeRunsAllowed],
  leaderCategories: [earnedRunAverage, strikeouts, whip, inningsPitched],
};
