import { countPeriodsUntilDecided, defineResultRules } from '../../results/defineResultRules.ts';
import {
  allowDetails,
  refuseShootout,
  requireCompletePeriods,
  requireLevelBeforeExtraPeriods,
  requirePeriodTotal,
  requireWholeScores,
  requireWinner,
} from '../../results/resultChecks.ts';

function getPeriodTerm(periodCount: number): string {
  return { 2: 'Half', 4: 'Quarter' }[periodCount] ?? 'Period';
}

export const basketballResultRules = defineResultRules({
  checks: [
    requireWholeScores(299),
    requireWinner("A basketball game can't end level. Include the overtime."),
    refuseShootout,
    allowDetails(),
    requireCompletePeriods,
    requirePeriodTotal('quarters'),
    requireLevelBeforeExtraPeriods('Overtime is played only when the score is level.'),
  ],
  getPeriodCount: countPeriodsUntilDecided,
  getPeriodLabel(periodIndex, { periodCount }) {
    if (periodIndex < periodCount) return `${getPeriodTerm(periodCount).charAt(0)}${periodIndex + 1}`;
    return periodIndex === periodCount ? 'OT' : `${periodIndex - periodCount + 1}OT`;
  },
  getPeriodName(periodIndex, { periodCount }) {
    if (periodIndex < periodCount) return `${getPeriodTerm(periodCount)} ${periodIndex + 1}`;
    return periodIndex === periodCount ? 'Overtime' : `Overtime ${periodIndex - periodCount + 1}`;
  },
});
