import type { FieldErrors } from '../../api/errors.ts';
import { formatCount } from '../../common/text.ts';
import { defineResultRules, getOutcomeByScore } from '../../results/defineResultRules.ts';
import type { GameResult, Outcome, ResultDetails } from '../../results/gameResult.ts';
import {
  allowDetails,
  refuseShootout,
  requireCompletePeriods,
  requirePeriodTotal,
  requireWholeScores,
  type ResultCheck,
} from '../../results/resultChecks.ts';
import { getScorePair } from '../../results/scores.ts';
import { decideByJudgeCards, decideByScore } from './decisions.ts';
import {
  BOUT_METHOD_LABELS,
  hasWinner,
  isStoppage,
  JIUJITSU_METHODS,
  MMA_METHODS,
  type BoutMethod,
} from './methods.ts';

function createDetailError(key: keyof ResultDetails, message: string): FieldErrors {
  return { [`resultDetails.${key}`]: message };
}

function allowMethods(methods: readonly BoutMethod[]): ResultCheck {
  return ({ resultDetails: { method, winner } }) => {
    if (method === undefined) return winner ? createDetailError('method', 'Choose how it was won.') : null;
    if (!methods.includes(method)) return createDetailError('method', 'Choose how it ended.');
    if (!hasWinner(method)) {
      return winner ? createDetailError('winner', 'A draw or a no contest has no winner.') : null;
    }
    return winner ? null : createDetailError('winner', 'Choose the winner.');
  };
}

const checkEndTime: ResultCheck = (
  { periodScores, resultDetails: { round = 1, elapsedSeconds = 0 } },
  { settings },
) => {
  const roundsMessage = `There are at most ${formatCount(settings.periodCount, 'round')}.`;
  if (periodScores.length > settings.periodCount) return { periodScores: roundsMessage };
  if (round > settings.periodCount) return createDetailError('round', roundsMessage);
  return elapsedSeconds > settings.periodMinutes * 60
    ? createDetailError('elapsedSeconds', `A round lasts ${formatCount(settings.periodMinutes, 'minute')}.`)
    : null;
};

const checkJudgeCards: ResultCheck = ({ resultDetails }) => {
  const { judgeCards = [], winner, method } = resultDetails;
  if (judgeCards.length === 0 || isStoppage(resultDetails)) return null;
  const decision = decideByJudgeCards(judgeCards);
  if (decision.method !== method) {
    return createDetailError(
      'judgeCards',
      `These cards make it a ${BOUT_METHOD_LABELS[decision.method].toLowerCase()}.`,
    );
  }
  return decision.winner === (winner ?? null)
    ? null
    : createDetailError('judgeCards', 'These cards favour the other fighter.');
};

function getMmaOutcome(result: GameResult): Outcome {
  const { winner, method } = result.resultDetails;
  return method === 'draw' || method === 'noContest' ? method : (winner ?? getOutcomeByScore(result));
}

const checkBracketWinner: ResultCheck = (result, { isKnockout }) =>
  isKnockout && getMmaOutcome(result) === 'draw'
    ? createDetailError('winner', 'A bout in a bracket needs a winner.')
    : null;

const checkScoreDecision: ResultCheck = (result) => {
  if (isStoppage(result.resultDetails)) return null;
  const decision = decideByScore(result);
  const { winner = decision.winner, method = decision.method } = result.resultDetails;
  const criterion = BOUT_METHOD_LABELS[decision.method].toLowerCase();
  if (winner === null) return createDetailError('winner', "A match can't end level. Choose the referee's winner.");
  if (method !== decision.method)
    return createDetailError('method', `With this score the match is decided by ${criterion}.`);
  return winner === (decision.winner ?? winner)
    ? null
    : createDetailError('winner', `The other competitor wins by ${criterion}.`);
};

const COMBAT_CHECKS = [
  requireWholeScores(199),
  refuseShootout,
  requireCompletePeriods,
  requirePeriodTotal('rounds'),
  checkEndTime,
];

function getRoundName(roundIndex: number): string {
  return `Round ${roundIndex + 1}`;
}

export const mmaResultRules = defineResultRules({
  checks: [
    ...COMBAT_CHECKS,
    allowDetails('winner', 'method', 'round', 'elapsedSeconds', 'judgeCards'),
    allowMethods(MMA_METHODS),
    checkJudgeCards,
    checkBracketWinner,
  ],
  getPlayedOutcome: getMmaOutcome,
  getTotalColumns: ({ resultDetails: { judgeCards = [] } }) =>
    judgeCards.map((values, index) => ({ label: `J${index + 1}`, name: `Judge ${index + 1}`, values })),
  getPeriodName: getRoundName,
});

export const jiujitsuResultRules = defineResultRules({
  checks: [
    ...COMBAT_CHECKS,
    allowDetails('winner', 'method', 'elapsedSeconds', 'advantages', 'penalties'),
    allowMethods(JIUJITSU_METHODS),
    checkScoreDecision,
  ],
  getPlayedOutcome: (result) => result.resultDetails.winner ?? decideByScore(result).winner ?? 'draw',
  getTotalColumns(result) {
    const { advantages, penalties } = result.resultDetails;
    return [
      { label: 'Pts', name: 'Points', values: getScorePair(result) },
      ...(advantages ? [{ label: 'Adv', name: 'Advantages', values: advantages }] : []),
      ...(penalties ? [{ label: 'Pen', name: 'Penalties', values: penalties }] : []),
    ];
  },
  getPeriodName: getRoundName,
});
