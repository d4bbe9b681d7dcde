import type { FieldErrors } from '../../api/errors.ts';
import {
  APPEARANCES,
  defineField,
  definePerGameRate,
  HIGH_SCORE,
  markOptional,
  sumCounts,
} from '../../statistics/definitions.ts';
import type { StatCounts, StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';

const points = defineField('points', 'Points', 'PTS', { maximum: 200 });
const threePointers = defineField('threePointers', 'Three-pointers', '3PM');
const rebounds = defineField('rebounds', 'Rebounds', 'REB');
const assists = defineField('assists', 'Assists', 'AST');
const fouls = defineField('fouls', 'Fouls', 'PF', { maximum: 20 });
const steals = defineField('steals', 'Steals', 'STL', { isOptional: true });
const blocks = defineField('blocks', 'Blocks', 'BLK', { isOptional: true });
const twoPointers = defineField('twoPointers', 'Two-pointers', '2PM', { isOptional: true });
const freeThrows = defineField('freeThrows', 'Free throws', 'FTM', { isOptional: true });

const pointsPerGame = definePerGameRate('points', 'Points per game', 'PPG');
const reboundsPerGame = definePerGameRate('rebounds', 'Rebounds per game', 'RPG');
const assistsPerGame = definePerGameRate('assists', 'Assists per game', 'APG');
const optionalRates = [
  reboundsPerGame,
  assistsPerGame,
  definePerGameRate('steals', 'Steals per game', 'SPG'),
  definePerGameRate('blocks', 'Blocks per game', 'BPG'),
].map(markOptional);

const GROUPS: StatGroup[] = [
  {
    key: 'players',
    label: 'Players',
    fields: [points, threePointers, rebounds, assists, fouls, steals, blocks, twoPointers, freeThrows],
    gameColumns: [
      points,
      ...[rebounds, assists, threePointers, twoPointers, freeThrows, steals, blocks, fouls].map(markOptional),
    ],
    gameSortKey: points.key,
    boardColumnKey: points.key,
    seasonColumns: [APPEARANCES, pointsPerGame, ...optionalRates, points, ...[threePointers, fouls].map(markOptional)],
    leaderCategories: [pointsPerGame, points, ...optionalRates, threePointers],
  },
];

function validateCounts(counts: StatCounts): FieldErrors {
  const basketPoints = (counts.freeThrows ?? 0) + 2 * (counts.twoPointers ?? 0) + 3 * (counts.threePointers ?? 0);
  return basketPoints > (counts.points ?? 0)
    ? { points: `Points must be at least ${basketPoints} with these baskets.` }
    : {};
}

export const basketballStatistics: StatisticsRules = {
  getGroups: () => GROUPS,
  teamStatistics: [
    definePerGameRate('scoreFor', 'Points per game', 'PPG'),
    definePerGameRate('scoreAgainst', 'Allowed per game', 'OPPG'),
    HIGH_SCORE,
    ...[reboundsPerGame, assistsPerGame, definePerGameRate('threePointers', 'Threes per game', '3PG')].map(
      markOptional,
    ),
  ],
  validateCounts,
  listScoreChecks: ({ result, side, lines }) => [
    { label: 'points', lineTotal: sumCounts(lines, 'points'), resultTotal: result[`${side}Score`] },
  ],
};
