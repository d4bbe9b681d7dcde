import { defineResultRules } from '../../results/defineResultRules.ts';
import type { PeriodScore, ScorePair } from '../../results/gameResult.ts';
import {
  allowDetails,
  createPeriodError,
  requireCompletePeriods,
  requirePeriodTotal,
  requireWholeScores,
  type ResultCheck,
} from '../../results/resultChecks.ts';
import type { ResultContext } from '../../results/ResultRules.ts';
import { getLeadingSide, sortScorePair, sumPeriodScores } from '../../results/scores.ts';

export const EXTRA_PERIOD_COUNT = 2;
const EXTRA_TIME_MESSAGE = 'Extra time is played only when a knockout game is level.';

/** A shootout stops once it is decided, which bounds the winner's score for each margin. */
const MAX_SHOOTOUT_SCORE_BY_MARGIN: Record<number, number> = { 1: Infinity, 2: 5, 3: 4 };

function isPossibleShootout(shootoutScore: ScorePair): boolean {
  const [higher, lower] = sortScorePair(shootoutScore);
  return higher <= (MAX_SHOOTOUT_SCORE_BY_MARGIN[higher - lower] ?? -1);
}

const checkShootout: ResultCheck = ({ homeScore, awayScore, shootoutScore }, { isKnockout }) => {
  if (!isKnockout || homeScore !== awayScore) {
    return shootoutScore && { shootoutScore: 'Only a drawn knockout game goes to penalties.' };
  }
  if (!shootoutScore) return { shootoutScore: 'A knockout game needs a winner. Enter the penalties.' };
  if (!getLeadingSide(shootoutScore)) return { shootoutScore: "A shootout can't end level." };
  return isPossibleShootout(shootoutScore)
    ? null
    : { shootoutScore: `A shootout is over before it reaches ${shootoutScore.join('–')}.` };
};

function getPeriodCount(
  periodScores: readonly PeriodScore[],
  { settings: { periodCount }, isKnockout }: ResultContext,
): number {
  const isLevelAtFullTime =
    periodScores.length >= periodCount && getLeadingSide(sumPeriodScores(periodScores.slice(0, periodCount))) === null;
  return isKnockout && isLevelAtFullTime ? periodCount + EXTRA_PERIOD_COUNT : periodCount;
}

const checkExtraPeriods: ResultCheck = ({ periodScores }, context) => {
  const periodCount = getPeriodCount(periodScores, context);
  if (periodScores.length <= periodCount) return null;
  return createPeriodError(
    periodCount,
    periodCount > context.settings.periodCount ? 'Extra time has two halves.' : EXTRA_TIME_MESSAGE,
  );
};

const checkExtraTime: ResultCheck = ({ resultDetails }, { isKnockout }) =>
  resultDetails.hasExtraTime && !isKnockout ? { 'resultDetails.hasExtraTime': EXTRA_TIME_MESSAGE } : null;

export const footballResultRules = defineResultRules({
  checks: [
    requireWholeScores(99),
    allowDetails('hasExtraTime'),
    requireCompletePeriods,
    requirePeriodTotal('halves'),
    checkExtraPeriods,
    checkExtraTime,
    checkShootout,
  ],
  getPeriodCount,
  getPeriodLabel(periodIndex, { periodCount }) {
    if (periodIndex >= periodCount) return `ET${periodIndex - periodCount + 1}`;
    return periodCount === 2 ? `${periodIndex + 1}H` : `P${periodIndex + 1}`;
  },
  getPeriodName(periodIndex, { periodCount }) {
    if (periodIndex >= periodCount) return `Extra time ${periodIndex - periodCount + 1}`;
    if (periodCount !== 2) return `Period ${periodIndex + 1}`;
    return periodIndex === 0 ? 'First half' : 'Second half';
  },
});
