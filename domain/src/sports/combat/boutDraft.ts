import type { FieldErrors } from '../../api/errors.ts';
import type { Side } from '../../common/sides.ts';
import type { ClockInput } from '../../events/clockInput.ts';
import type { Game } from '../../games/game.ts';
import type { GameResult, PeriodScore, ResultDetails, ScorePair } from '../../results/gameResult.ts';
import { getSportRules } from '../registry.ts';
import type { Sport } from '../sport.ts';
import { decideByJudgeCards, decideByScore } from './decisions.ts';
import { hasWinner, isStoppage, type BoutMethod } from './methods.ts';

const JUDGE_COUNT = 3;

/** How a bout ended, as it is being typed. */
export interface BoutDraft {
  /** In jiu-jitsu, null when the match went its full time. */
  method: BoutMethod | null;
  winner: Side | null;
  round: number | null;
  /** Elapsed in that round. */
  time: ClockInput;
  judgeCards: PeriodScore[];
  advantages: PeriodScore;
  penalties: PeriodScore;
}

/** Adds a blank card for each of JUDGE_COUNT judges who has none. */
export function padJudgeCards(judgeCards: readonly PeriodScore[]): PeriodScore[] {
  const length = Math.max(JUDGE_COUNT, judgeCards.length);
  return Array.from({ length }, (_value, index) => judgeCards[index] ?? [null, null]);
}

/** Skips blank cards. Returns null when a card has only one of its two numbers. */
export function parseJudgeCards(judgeCards: readonly PeriodScore[]): ScorePair[] | null {
  const cards = judgeCards.filter((card) => card.some((value) => value !== null));
  return cards.every((card): card is ScorePair => !card.includes(null)) ? cards : null;
}

export function createBoutDraft({ sport, resultDetails }: Game): BoutDraft {
  const { method = null, winner = null, round = null, elapsedSeconds, judgeCards = [] } = resultDetails;
  return {
    method: getSportRules(sport).isScoreless || isStoppage({ method }) ? method : null,
    winner,
    round,
    time:
      elapsedSeconds === undefined
        ? { minutes: null, seconds: null }
        : { minutes: Math.floor(elapsedSeconds / 60), seconds: elapsedSeconds % 60 },
    judgeCards: padJudgeCards(judgeCards),
    advantages: resultDetails.advantages ?? [null, null],
    penalties: resultDetails.penalties ?? [null, null],
  };
}

/** Once every card is complete, the method and the winner follow the cards. */
export function setJudgeCards(bout: BoutDraft, judgeCards: PeriodScore[]): BoutDraft {
  const cards = parseJudgeCards(judgeCards);
  return { ...bout, judgeCards, ...(cards?.length === judgeCards.length && decideByJudgeCards(cards)) };
}

function buildEnding({ method, winner, round, time: { minutes, seconds } }: BoutDraft): ResultDetails {
  const ending = { method: method ?? undefined, winner: (hasWinner(method) && winner) || undefined };
  if (!isStoppage(ending)) return ending;
  const elapsedSeconds = minutes === null && seconds === null ? undefined : (minutes ?? 0) * 60 + (seconds ?? 0);
  return { ...ending, round: round ?? undefined, elapsedSeconds };
}

function fillBlanks([home, away]: PeriodScore): ScorePair {
  return [home ?? 0, away ?? 0];
}

/** A blank count is 0, and a field that the method hides is left out. */
export function buildBoutResult(
  sport: Sport,
  bout: BoutDraft,
  { homeScore = 0, awayScore = 0 }: Partial<GameResult>,
): Pick<GameResult, 'homeScore' | 'awayScore' | 'resultDetails'> {
  const ending = buildEnding(bout);
  if (getSportRules(sport).isScoreless) {
    const judgeCards = isStoppage(bout) ? null : parseJudgeCards(bout.judgeCards);
    return { homeScore, awayScore, resultDetails: judgeCards?.length ? { ...ending, judgeCards } : ending };
  }
  const resultDetails = { ...ending, advantages: fillBlanks(bout.advantages), penalties: fillBlanks(bout.penalties) };
  const result = { homeScore, awayScore, resultDetails };
  if (isStoppage(bout)) return result;
  const { method, winner } = decideByScore(result);
  return { ...result, resultDetails: { ...resultDetails, method, winner: winner ?? ending.winner } };
}

/** The mistakes that are no longer visible in buildBoutResult's output. */
export function validateBoutDraft(sport: Sport, bout: BoutDraft): FieldErrors {
  if (isStoppage(bout)) {
    return (bout.time.seconds ?? 0) > 59 ? { 'resultDetails.elapsedSeconds': 'Seconds can be from 0 to 59.' } : {};
  }
  if (getSportRules(sport).isScoreless && !bout.method) return { 'resultDetails.method': 'Choose how it ended.' };
  return parseJudgeCards(bout.judgeCards) ? {} : { 'resultDetails.judgeCards': 'Enter both numbers on each card.' };
}
