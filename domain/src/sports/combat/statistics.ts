import { APPEARANCES, DRAWS, LOSSES, WIN_RATE, WINS } from '../../statistics/definitions.ts';
import type { StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';

const GROUPS: StatGroup[] = [
  {
    key: 'competitors',
    label: 'Competitors',
    fields: [],
    gameColumns: [],
    seasonColumns: [{ ...APPEARANCES, label: 'Bouts', abbreviation: 'B' }, WINS, LOSSES, DRAWS],
    leaderCategories: [WINS],
  },
];

export const combatStatistics: StatisticsRules = {
  getGroups: () => GROUPS,
  teamStatistics: [WINS, LOSSES, WIN_RATE],
};
