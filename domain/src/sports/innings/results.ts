import { defineResultRules } from '../../results/defineResultRules.ts';
import {
  allowDetails,
  createPeriodError,
  refuseShootout,
  requireKnockoutWinner,
  requireLevelBeforeExtraPeriods,
  requirePeriodTotal,
  requireWholeScores,
  type ResultCheck,
} from '../../results/resultChecks.ts';
import { getScorePair } from '../../results/scores.ts';

// The home team need not be ahead: a game can be called in the middle of an inning.
const checkUnplayedHalfInnings: ResultCheck = ({ periodScores }) =>
  createPeriodError(
    periodScores.findIndex(
      ([home, away], index) => away === null || (home === null && index < periodScores.length - 1),
    ),
    'Enter the runs for both teams. Only the bottom of the last inning can be unplayed.',
  );

export const inningsResultRules = defineResultRules({
  checks: [
    requireWholeScores(99),
    requireKnockoutWinner,
    refuseShootout,
    allowDetails('hits', 'errors'),
    checkUnplayedHalfInnings,
    requirePeriodTotal('innings'),
    requireLevelBeforeExtraPeriods('An extra inning is played only when the game is tied.'),
  ],
  getPeriodName: (periodIndex) => `Inning ${periodIndex + 1}`,
  getTotalColumns(result) {
    const { hits, errors } = result.resultDetails;
    return [
      { label: 'R', name: 'Runs', values: getScorePair(result) },
      ...(hits ? [{ label: 'H', name: 'Hits', values: hits }] : []),
      ...(errors ? [{ label: 'E', name: 'Errors', values: errors }] : []),
    ];
  },
});
