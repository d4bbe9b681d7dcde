import { countPeriodsUntilDecided, defineResultRules } from '../../results/defineResultRules.ts';
import type { PeriodScore } from '../../results/gameResult.ts';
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
import { getLeadingSide, getScorePair, sumPeriodScores } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';

/** Completes a line in which only the scoring half-innings were entered. A home team that leads does not bat last. */
export function fillScorelessInnings(
  periodScores: readonly PeriodScore[],
  { periodCount }: GameSettings,
): PeriodScore[] {
  const inningCount = Math.max(periodCount, periodScores.length);
  const isHomeAhead = getLeadingSide(sumPeriodScores(periodScores)) === 'home';
  return Array.from({ length: inningCount }, (_, index) => {
    const [home, away] = periodScores[index] ?? [];
    return [home ?? (isHomeAhead && index === inningCount - 1 ? null : 0), away ?? 0];
  });
}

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
  getPeriodCount: countPeriodsUntilDecided,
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
