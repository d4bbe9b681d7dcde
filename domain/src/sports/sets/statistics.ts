import type { Side } from '../../common/sides.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import { sumPeriodScores } from '../../results/scores.ts';
import {
  APPEARANCES,
  checkCountLimits,
  defineField,
  definePerGameRate,
  defineTotal,
  DRAWS,
  LOSSES,
  markOptional,
  WIN_RATE,
  WINS,
} from '../../statistics/definitions.ts';
import type { StatCounts, StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';
import { countPadelGames } from './padelGames.ts';

/** A unit is a volleyball point or a padel game. */
function getUnitCounts([home, away]: ScorePair, side: Side): StatCounts {
  return side === 'home' ? { unitsFor: home, unitsAgainst: away } : { unitsFor: away, unitsAgainst: home };
}

const setsWon = defineTotal('scoreFor', 'Sets won', 'SW');
const setsLost = defineTotal('scoreAgainst', 'Sets lost', 'SL');
const straightSetWins = defineTotal('straightSetWins', 'Straight-set wins', 'SSW', {
  getValue: (games) => games.filter((counts) => counts.wins === 1 && counts.scoreAgainst === 0).length,
});

const points = defineField('points', 'Points', 'PTS');
const pointsPerMatch = definePerGameRate('points', 'Points per match', 'PPM');
const skillFields = [
  defineField('kills', 'Kills', 'K'),
  defineField('aces', 'Aces', 'ACE'),
  defineField('blocks', 'Blocks', 'BLK'),
  defineField('digs', 'Digs', 'DIG', { isOptional: true }),
  defineField('assists', 'Assists', 'AST', { isOptional: true }),
];

const VOLLEYBALL_GROUPS: StatGroup[] = [
  {
    key: 'players',
    label: 'Players',
    fields: [points, ...skillFields],
    gameColumns: [points, ...skillFields.map(markOptional)],
    gameSortKey: points.key,
    boardColumnKey: points.key,
    seasonColumns: [APPEARANCES, points, pointsPerMatch, ...skillFields.map(markOptional)],
    leaderCategories: [points, pointsPerMatch, ...skillFields],
  },
];

export const volleyballStatistics: StatisticsRules = {
  getGroups: () => VOLLEYBALL_GROUPS,
  teamStatistics: [
    setsWon,
    setsLost,
    straightSetWins,
    defineTotal('unitsFor', 'Points won', 'PW', { isOptional: true }),
    defineTotal('unitsAgainst', 'Points lost', 'PL', { isOptional: true }),
    WIN_RATE,
  ],
  getResultCounts: ({ periodScores }, side) => getUnitCounts(sumPeriodScores(periodScores), side),
  validateCounts: (counts) =>
    checkCountLimits(counts, [
      {
        parts: ['kills', 'aces', 'blocks'],
        whole: 'points',
        message: "Kills, aces and blocks can't be more than points.",
      },
    ]),
};

const gamesWon = defineTotal('unitsFor', 'Games won', 'GW', { isOptional: true });
const gamesLost = defineTotal('unitsAgainst', 'Games lost', 'GL', { isOptional: true });

// A padel line only names a player. Every count comes from the result.
const PADEL_GROUPS: StatGroup[] = [
  {
    key: 'players',
    label: 'Players',
    fields: [],
    gameColumns: [],
    seasonColumns: [APPEARANCES, WINS, LOSSES, DRAWS, WIN_RATE, setsWon, setsLost, gamesWon, gamesLost],
    leaderCategories: [WINS, WIN_RATE, setsWon, gamesWon],
  },
];

export const padelStatistics: StatisticsRules = {
  getGroups: () => PADEL_GROUPS,
  teamStatistics: [setsWon, setsLost, straightSetWins, gamesWon, gamesLost, WIN_RATE],
  getResultCounts: ({ periodScores }, side, settings) => getUnitCounts(countPadelGames(periodScores, settings), side),
};
