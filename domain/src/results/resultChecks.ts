import type { FieldErrors } from '../api/errors.ts';
import { SIDES } from '../common/sides.ts';
import type { GameResult, ResultDetails } from './gameResult.ts';
import type { ResultContext } from './ResultRules.ts';
import { getLeadingSide, getScorePair, isSameScore, sumPeriodScores } from './scores.ts';

/** Returns null when the result passes. */
export type ResultCheck = (result: GameResult, context: ResultContext) => FieldErrors | null;

/** Returns null when periodIndex is -1, so that it accepts the result of findIndex. */
export function createPeriodError(periodIndex: number, message: string): FieldErrors | null {
  return periodIndex < 0 ? null : { [`periodScores.${periodIndex}`]: message };
}

export function requireWholeScores(maxScore: number): ResultCheck {
  return (result) => {
    const invalidSide = SIDES.find(
      (side) => !Number.isInteger(result[`${side}Score`]) || result[`${side}Score`] > maxScore,
    );
    return invalidSide ? { [`${invalidSide}Score`]: `Enter a whole number from 0 to ${maxScore}.` } : null;
  };
}

export const requireCompletePeriods: ResultCheck = ({ periodScores }) =>
  createPeriodError(
    periodScores.findIndex((score) => score.includes(null)),
    'Enter both scores.',
  );

export function requirePeriodTotal(periodsTerm: string): ResultCheck {
  return (result) =>
    result.periodScores.length === 0 || isSameScore(sumPeriodScores(result.periodScores), getScorePair(result))
      ? null
      : { periodScores: `The ${periodsTerm} don't add up to the final score.` };
}

/** Each period after regulation needs a level score before it. */
export function requireLevelBeforeExtraPeriods(message: string): ResultCheck {
  return ({ periodScores }, { settings }) =>
    createPeriodError(
      periodScores.findIndex(
        (_score, index) =>
          index >= settings.periodCount && getLeadingSide(sumPeriodScores(periodScores.slice(0, index))),
      ),
      message,
    );
}

export function requireWinner(message: string): ResultCheck {
  return ({ homeScore, awayScore }) => (homeScore === awayScore ? { awayScore: message } : null);
}

export const requireKnockoutWinner: ResultCheck = (result, context) =>
  context.isKnockout ? requireWinner('A knockout game needs a winner.')(result, context) : null;

export const refuseShootout: ResultCheck = ({ shootoutScore }) =>
  shootoutScore ? { shootoutScore: 'This sport has no shootout.' } : null;

export function allowDetails(...allowedKeys: (keyof ResultDetails)[]): ResultCheck {
  return ({ resultDetails }) => {
    const keys = Object.keys(resultDetails) as (keyof ResultDetails)[];
    const unknownKey = keys.find((key) => resultDetails[key] !== undefined && !allowedKeys.includes(key));
    return unknownKey ? { [`resultDetails.${unknownKey}`]: "This sport doesn't record this." } : null;
  };
}
