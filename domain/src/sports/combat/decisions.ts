import type { Side } from '../../common/sides.ts';
import type { GameResult, ScorePair } from '../../results/gameResult.ts';
import { countPeriodWins, getLeadingSide, getScorePair, sortScorePair } from '../../results/scores.ts';
import type { BoutMethod } from './methods.ts';

/** The verdict of a bout that went its full time. */
export interface Decision {
  /** Null for a draw, and when the referee must choose. */
  winner: Side | null;
  method: BoutMethod;
}

/** A fighter needs more than half of the cards. */
export function decideByJudgeCards(judgeCards: readonly ScorePair[]): Decision {
  const cardWins = countPeriodWins(judgeCards);
  const [winnerCardCount, loserCardCount] = sortScorePair(cardWins);
  if (winnerCardCount * 2 <= judgeCards.length) return { winner: null, method: 'draw' };
  const winner = getLeadingSide(cardWins);
  if (winnerCardCount === judgeCards.length) return { winner, method: 'unanimousDecision' };
  return { winner, method: loserCardCount > 0 ? 'splitDecision' : 'majorityDecision' };
}

/** Jiu-jitsu: points, then advantages, then fewer penalties, then the referee. */
export function decideByScore(result: Pick<GameResult, 'homeScore' | 'awayScore' | 'resultDetails'>): Decision {
  const { advantages = [0, 0], penalties: [homePenalties, awayPenalties] = [0, 0] } = result.resultDetails;
  const decisions: Decision[] = [
    { method: 'points', winner: getLeadingSide(getScorePair(result)) },
    { method: 'advantages', winner: getLeadingSide(advantages) },
    { method: 'penalties', winner: getLeadingSide([awayPenalties, homePenalties]) },
  ];
  return decisions.find(({ winner }) => winner) ?? { method: 'refereeDecision', winner: null };
}
