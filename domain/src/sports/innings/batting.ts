import { APPEARANCES, computeRatio, defineField, markOptional, sumCounts } from '../../statistics/definitions.ts';
import type { StatCounts, StatGroup, Statistic } from '../../statistics/StatisticsRules.ts';

const atBats = defineField('atBats', 'At-bats', 'AB', { maximum: 20 });
const runs = defineField('runs', 'Runs', 'R', { maximum: 20 });
const hits = defineField('hits', 'Hits', 'H');
const runsBattedIn = defineField('runsBattedIn', 'Runs batted in', 'RBI');
const walks = defineField('walks', 'Walks', 'BB', { maximum: 20 });
const strikeouts = defineField('strikeouts', 'Strikeouts', 'SO', { isOptional: true });
const doubles = defineField('doubles', 'Doubles', '2B', { isOptional: true });
const triples = defineField('triples', 'Triples', '3B', { isOptional: true });
export const homeRuns = defineField('homeRuns', 'Home runs', 'HR', { isOptional: true });
const stolenBases = defineField('stolenBases', 'Stolen bases', 'SB', { isOptional: true });
const rareFields = [
  defineField('hitByPitch', 'Hit by pitch', 'HBP'),
  defineField('sacrificeFlies', 'Sacrifice flies', 'SF'),
  defineField('sacrificeBunts', 'Sacrifice bunts', 'SH'),
].map(markOptional);
const detailFields = [walks, strikeouts, doubles, triples, stolenBases, ...rareFields];

function defineAverage(key: string, label: string, abbreviation: string, getValue: Statistic['getValue']): Statistic {
  const formatValue = (value: number): string => value.toFixed(3).replace(/^0/, '');
  return { key, label, abbreviation, isRate: true, getValue, formatValue };
}

function computeOnBasePercentage(games: readonly StatCounts[]): number | null {
  return computeRatio(
    sumCounts(games, 'hits', 'walks', 'hitByPitch'),
    sumCounts(games, 'atBats', 'walks', 'hitByPitch', 'sacrificeFlies'),
  );
}

function computeSlugging(games: readonly StatCounts[]): number | null {
  // `hits` includes the first base of every extra-base hit.
  const totalBases =
    sumCounts(games, 'hits', 'doubles') + 2 * sumCounts(games, 'triples') + 3 * sumCounts(games, 'homeRuns');
  return computeRatio(totalBases, sumCounts(games, 'atBats'));
}

export const battingAverage = defineAverage('battingAverage', 'Batting average', 'AVG', (games) =>
  computeRatio(sumCounts(games, 'hits'), sumCounts(games, 'atBats')),
);
const otherAverages = [
  defineAverage('onBasePercentage', 'On-base percentage', 'OBP', computeOnBasePercentage),
  defineAverage('slugging', 'Slugging', 'SLG', computeSlugging),
  defineAverage('onBasePlusSlugging', 'On-base plus slugging', 'OPS', (games) => {
    const slugging = computeSlugging(games);
    return slugging === null ? null : slugging + (computeOnBasePercentage(games) ?? 0);
  }),
];
const fields = [atBats, runs, hits, runsBattedIn, homeRuns, ...detailFields];

export const battingGroup: StatGroup = {
  key: 'batting',
  label: 'Batting',
  fields,
  requiresField: true,
  gameColumns: fields,
  boardColumnKey: runs.key,
  seasonColumns: [
    { ...APPEARANCES, label: 'Games', abbreviation: 'G' },
    battingAverage,
    hits,
    runsBattedIn,
    homeRuns,
    runs,
    atBats,
    ...otherAverages,
    ...detailFields,
  ],
  leaderCategories: [battingAverage, homeRuns, runsBattedIn, hits, runs, ...otherAverages, stolenBases],
};
