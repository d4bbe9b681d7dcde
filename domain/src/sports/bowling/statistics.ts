import { sumBy } from '../../common/collections.ts';
import { getSideIndex, sumPeriodScores } from '../../results/scores.ts';
import { defineField, defineMaximum, defineTotal, sumCounts } from '../../statistics/definitions.ts';
import type { StatCounts, StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';
import { BASE_GAME_SETTINGS, type GameSettings } from '../gameSettings.ts';
import {
  computeAverage,
  computeHandicap,
  computeNightResult,
  computeSeasonAverage,
  getBowledGames,
  getGameKey,
  MAX_GAME_PINS,
  sumPins,
} from './night.ts';

function sumBowledPins(counts: StatCounts): number {
  return sumPins(getBowledGames(counts));
}

function countBowledGames(nights: readonly StatCounts[]): number {
  return sumBy(nights, (counts) => getBowledGames(counts).length);
}

const handicap = defineField('handicap', 'Handicap per game', 'HCP', { maximum: MAX_GAME_PINS, isOptional: true });
const flagFields = [
  defineField('isAbsent', 'Absent', 'ABS', { maximum: 1, isOptional: true }),
  defineField('isHandicapManual', 'Handicap set by hand', 'MH', { maximum: 1, isOptional: true }),
  defineField('isAbsentScoreManual', 'Absent score set by hand', 'MA', { maximum: 1, isOptional: true }),
];
const markFields = [
  defineField('strikes', 'Strikes', 'X', { maximum: 200, isOptional: true }),
  defineField('spares', 'Spares', 'SP', { maximum: 200, isOptional: true }),
];

// A box score adds an absent bowler's score too, since it counts for the team.
const series = defineTotal('series', 'Series', 'SER', {
  getValue: (nights) => sumBy(nights, (counts) => sumBowledPins({ ...counts, isAbsent: 0 })),
});
const handicapSeries = defineTotal('handicapSeries', 'Series with handicap', 'TOT', {
  getValue: (nights, settings) =>
    sumPeriodScores(computeNightResult({ home: nights, away: [] }, settings).periodScores)[0],
});

const average = defineTotal('average', 'Average', 'AVG', { isRate: true, getValue: computeSeasonAverage });
const highGame = defineMaximum('highGame', 'High game', 'HG', (counts) => Math.max(0, ...getBowledGames(counts)));
const highSeries = defineMaximum('highSeries', 'High series', 'HS', sumBowledPins);
const totalPins = defineTotal('pins', 'Total pins', 'PINS', { getValue: (nights) => sumBy(nights, sumBowledPins) });
const currentHandicap = defineTotal('currentHandicap', 'Handicap', 'HCP', {
  isOptional: true,
  getValue: (nights, settings) => computeHandicap(computeSeasonAverage(nights), settings),
});
const gameCount = defineTotal('gameCount', 'Games', 'G', { getValue: countBowledGames });

function getGroups({ periodCount, handicapPercent }: GameSettings): StatGroup[] {
  const gameFields = Array.from({ length: periodCount }, (_value, index) => {
    const key = getGameKey(index);
    return defineField(key, `Game ${index + 1}`, `G${index + 1}`, {
      maximum: MAX_GAME_PINS,
      getValue: (nights) => (nights.some((counts) => key in counts) ? sumCounts(nights, key) : null),
    });
  });
  return [
    {
      key: 'bowlers',
      label: 'Bowlers',
      fields: [...gameFields, handicap, ...flagFields, ...markFields],
      gameColumns: [...gameFields, series, handicap, ...(handicapPercent > 0 ? [handicapSeries] : []), ...markFields],
      boardColumnKey: series.key,
      seasonColumns: [average, highGame, highSeries, currentHandicap, gameCount, totalPins, ...markFields],
      leaderCategories: [average, highGame, highSeries, totalPins, ...markFields],
    },
  ];
}

export const bowlingStatistics: StatisticsRules = {
  getGroups,
  teamStatistics: [
    defineTotal('scoreFor', 'Points won', 'PW'),
    defineTotal('scoreAgainst', 'Points lost', 'PL'),
    defineTotal('teamPins', 'Total pins', 'PINS'),
    defineTotal('teamAverage', 'Pins per game', 'AVG', {
      getValue: (nights) => computeAverage(sumCounts(nights, 'teamPins'), sumCounts(nights, 'teamGameCount')),
    }),
    defineMaximum('teamHighGame', 'High game', 'HG', (counts) => counts.teamHighGame ?? 0),
    defineMaximum('teamHighSeries', 'High series', 'HS', (counts) => counts.teamPins ?? 0),
  ],
  nightAward: { statistic: series, listParts: getBowledGames },
  getResultCounts({ periodScores }, side) {
    const games = periodScores.map((pins) => pins[getSideIndex(side)] ?? 0);
    return { teamPins: sumPins(games), teamGameCount: games.length, teamHighGame: Math.max(0, ...games) };
  },
  listScoreChecks({ result: { periodScores }, side, lines }) {
    const settings = { ...BASE_GAME_SETTINGS, periodCount: periodScores.length };
    const lineScores = computeNightResult({ home: lines, away: [] }, settings).periodScores;
    return periodScores.map((pins, index) => ({
      label: `pins in game ${index + 1}`,
      lineTotal: lineScores[index]?.[0] ?? 0,
      resultTotal: pins[getSideIndex(side)] ?? 0,
    }));
  },
};
