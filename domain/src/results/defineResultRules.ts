import type { FieldErrors } from '../api/errors.ts';
import { getOpposingSide } from '../common/sides.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { EMPTY_RESULT, type GameResult, type Outcome, type PeriodScore, type ScorePair } from './gameResult.ts';
import type { ResultCheck } from './resultChecks.ts';
import type { ResultContext, ResultRules } from './ResultRules.ts';
import { getLeadingSide, getScorePair, sumPeriodScores } from './scores.ts';

interface ResultDefinition
  extends
    Pick<ResultRules, 'getPeriodName'>,
    Partial<
      Pick<
        ResultRules,
        'computeScore' | 'getPeriodCount' | 'getPeriodLabel' | 'getTotalColumns' | 'hasPeriodWinners' | 'hasHalfPoints'
      >
    > {
  /** Run on played games only. The first message for each field is kept. */
  checks: ResultCheck[];
  /** What the team that did not forfeit is awarded. */
  getForfeitAward?: (settings: GameSettings) => { score: number; periodScores: number[] };
  getPlayedOutcome?: (result: GameResult) => Outcome;
}

export function getOutcomeByScore(result: GameResult): Outcome {
  return getLeadingSide(result.shootoutScore ?? getScorePair(result)) ?? 'draw';
}

/** For sports that add one period at a time while the score is level. */
export function countPeriodsUntilDecided(periodScores: readonly PeriodScore[], { settings }: ResultContext): number {
  const isLevel = getLeadingSide(sumPeriodScores(periodScores)) === null;
  return Math.max(settings.periodCount, periodScores.length + Number(isLevel));
}

/** Adds what all sports share, forfeits above all, to one sport's definition. */
export function defineResultRules({
  checks,
  getForfeitAward = ({ forfeitScore }) => ({ score: forfeitScore, periodScores: [] }),
  getPlayedOutcome = getOutcomeByScore,
  ...periodRules
}: ResultDefinition): ResultRules {
  return {
    computeScore: sumPeriodScores,
    getPeriodCount: (_periodScores, { settings }) => settings.periodCount,
    getPeriodLabel: (periodIndex) => String(periodIndex + 1),
    getTotalColumns: (result) => [{ label: 'T', name: 'Total', values: getScorePair(result) }],
    hasPeriodWinners: false,
    hasHalfPoints: false,
    ...periodRules,
    validateResult(result, context) {
      if (result.forfeitedBy) return {};
      return checks.reduce<FieldErrors>((fieldErrors, check) => ({ ...check(result, context), ...fieldErrors }), {});
    },
    getOutcome(result) {
      if (result.forfeitedBy === null) return getPlayedOutcome(result);
      return result.forfeitedBy === 'both' ? 'doubleLoss' : getOpposingSide(result.forfeitedBy);
    },
    createForfeitResult(forfeitedBy, settings) {
      if (forfeitedBy === 'both') return { ...EMPTY_RESULT, forfeitedBy };
      const createPair = (score: number): ScorePair => (forfeitedBy === 'home' ? [0, score] : [score, 0]);
      const award = getForfeitAward(settings);
      const [homeScore, awayScore] = createPair(award.score);
      return { ...EMPTY_RESULT, homeScore, awayScore, periodScores: award.periodScores.map(createPair), forfeitedBy };
    },
  };
}
