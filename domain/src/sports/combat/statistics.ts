import type { Side } from '../../common/sides.ts';
import type { GameResult } from '../../results/gameResult.ts';
import { APPEARANCES, defineTotal, DRAWS, LOSSES, sumCounts, WINS } from '../../statistics/definitions.ts';
import type { StatCounts, StatGroup, StatisticsRules } from '../../statistics/StatisticsRules.ts';

const BOUTS = { ...APPEARANCES, label: 'Bouts', abbreviation: 'B' };
const MATCHES = { ...APPEARANCES, label: 'Matches', abbreviation: 'M' };
const NO_CONTESTS = defineTotal('noContests', 'No contests', 'NC', { isOptional: true });
const KNOCKOUTS = defineTotal('knockouts', 'Knockouts', 'KO');
const SUBMISSIONS = defineTotal('submissions', 'Submissions', 'Sub');
const FINISHES = defineTotal('finishes', 'Finishes', 'Fin', {
  getValue: (games) => sumCounts(games, KNOCKOUTS.key, SUBMISSIONS.key),
});
const POINTS_SCORED = defineTotal('scoreFor', 'Points scored', 'Pts');

function getResultCounts({ resultDetails: { winner, method } }: GameResult, side: Side): StatCounts {
  return {
    knockouts: Number(winner === side && (method === 'knockout' || method === 'technicalKnockout')),
    submissions: Number(winner === side && method === 'submission'),
    noContests: Number(method === 'noContest'),
  };
}

function defineCombatStatistics(
  group: Pick<StatGroup, 'label' | 'seasonColumns' | 'leaderCategories'>,
): StatisticsRules {
  const groups = [{ ...group, key: 'competitors', fields: [], gameColumns: [] }];
  return { getGroups: () => groups, teamStatistics: group.seasonColumns.slice(1), getResultCounts };
}

export const mmaStatistics = defineCombatStatistics({
  label: 'Fighters',
  seasonColumns: [BOUTS, WINS, LOSSES, DRAWS, NO_CONTESTS, KNOCKOUTS, SUBMISSIONS],
  leaderCategories: [WINS, FINISHES, KNOCKOUTS, SUBMISSIONS],
});

export const jiujitsuStatistics = defineCombatStatistics({
  label: 'Competitors',
  seasonColumns: [MATCHES, WINS, LOSSES, SUBMISSIONS, POINTS_SCORED],
  leaderCategories: [WINS, SUBMISSIONS, POINTS_SCORED],
});
