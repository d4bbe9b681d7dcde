import { getOpposingSide } from '../../common/sides.ts';
import { getSideIndex } from '../../results/scores.ts';
import {
  checkCountLimits,
  definePerGameRate,
  HIGH_SCORE,
  isLineInGroup,
  sumCounts,
  type CountLimit,
} from '../../statistics/definitions.ts';
import type { ScoreCheck, ScoreCheckInput, StatisticsRules } from '../../statistics/StatisticsRules.ts';
import { battingAverage, battingGroup, homeRuns } from './batting.ts';
import { earnedRunAverage, pitchingGroup } from './pitching.ts';

const GROUPS = [battingGroup, pitchingGroup];

const COUNT_LIMITS: CountLimit[] = [
  { parts: ['hits'], whole: 'atBats', message: "Hits can't be more than at-bats." },
  { parts: ['strikeouts', 'hits'], whole: 'atBats', message: "Hits and strikeouts can't be more than at-bats." },
  {
    parts: ['homeRuns', 'doubles', 'triples'],
    whole: 'hits',
    message: "Doubles, triples and home runs can't be more than hits.",
  },
  { parts: ['earnedRuns'], whole: 'runsAllowed', message: "Earned runs can't be more than runs allowed." },
  { parts: ['homeRunsAllowed'], whole: 'hitsAllowed', message: "Home runs can't be more than hits allowed." },
];

function listScoreChecks({ result, side, lines }: ScoreCheckInput): ScoreCheck[] {
  const candidates = [
    { group: battingGroup, key: 'runs', label: 'runs', resultTotal: result[`${side}Score`] },
    { group: battingGroup, key: 'hits', label: 'hits', resultTotal: result.resultDetails.hits?.[getSideIndex(side)] },
    {
      group: pitchingGroup,
      key: 'runsAllowed',
      label: 'runs allowed',
      resultTotal: result[`${getOpposingSide(side)}Score`],
    },
  ];
  return candidates.flatMap(({ group, key, label, resultTotal }) =>
    resultTotal !== undefined && lines.some((counts) => isLineInGroup(counts, group))
      ? [{ label, lineTotal: sumCounts(lines, key), resultTotal }]
      : [],
  );
}

export const inningsStatistics: StatisticsRules = {
  getGroups: () => GROUPS,
  teamStatistics: [
    definePerGameRate('scoreFor', 'Runs per game', 'R/G'),
    definePerGameRate('scoreAgainst', 'Allowed per game', 'RA/G'),
    HIGH_SCORE,
    battingAverage,
    homeRuns,
    earnedRunAverage,
  ],
  validateCounts: (counts) => checkCountLimits(counts, COUNT_LIMITS),
  listScoreChecks,
};
