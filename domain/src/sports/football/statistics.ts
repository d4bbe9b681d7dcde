import type { FieldErrors } from '../../api/errors.ts';
import {
  APPEARANCES,
  defineField,
  definePerGameRate,
  defineTotal,
  HIGH_SCORE,
  sumCounts,
} from '../../statistics/definitions.ts';
import type { StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';

const goals = defineField('goals', 'Goals', 'G', { maximum: 30 });
const assists = defineField('assists', 'Assists', 'A', { maximum: 30 });
const yellowCards = defineField('yellowCards', 'Yellow cards', 'YC', { maximum: 2 });
const redCards = defineField('redCards', 'Red cards', 'RC', { maximum: 1 });
const ownGoals = defineField('ownGoals', 'Own goals', 'OG', { maximum: 30, isOptional: true });
const fields = [goals, assists, yellowCards, redCards, ownGoals];

const GROUPS: StatGroup[] = [
  {
    key: 'players',
    label: 'Players',
    fields,
    gameColumns: fields,
    gameSortKey: goals.key,
    seasonColumns: [APPEARANCES, ...fields],
    leaderCategories: [
      goals,
      assists,
      defineTotal('goalsAndAssists', 'Goals and assists', 'G+A', {
        getValue: (games) => sumCounts(games, 'goals', 'assists'),
      }),
      definePerGameRate('goals', 'Goals per game', 'G/P', 2),
      yellowCards,
      redCards,
    ],
  },
];

export const footballStatistics: StatisticsRules = {
  getGroups: () => GROUPS,
  teamStatistics: [
    defineTotal('scoreFor', 'Goals scored', 'GF'),
    defineTotal('scoreAgainst', 'Goals conceded', 'GA'),
    defineTotal('cleanSheets', 'Clean sheets', 'CS', {
      getValue: (games) => games.filter((counts) => counts.scoreAgainst === 0).length,
    }),
    definePerGameRate('scoreFor', 'Scored per game', 'GF/P'),
    definePerGameRate('scoreAgainst', 'Conceded per game', 'GA/P'),
    HIGH_SCORE,
  ],
  validateCounts: (counts): FieldErrors =>
    counts.yellowCards === 2 && !counts.redCards ? { redCards: 'A second yellow card is also a red card.' } : {},
  getSanctionReason: (counts) => (counts.redCards ? 'Red card' : null),
  listScoreChecks: ({ result, side, lines, opposingLines }) => [
    {
      label: 'goals',
      lineTotal: sumCounts(lines, 'goals') + sumCounts(opposingLines, 'ownGoals'),
      resultTotal: result[`${side}Score`],
    },
  ],
};
