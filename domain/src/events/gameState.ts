import type { Side } from '../common/sides.ts';
import { EMPTY_RESULT, type GameResult, type ScorePair } from '../results/gameResult.ts';
import { isSameScore, sumPeriodScores } from '../results/scores.ts';
import { addCounts } from '../statistics/definitions.ts';
import type { StatLine } from '../statistics/statLine.ts';
import type { GameClock } from './gameClock.ts';

/** The part of the state that every sport has. It is immutable JSON, which the server stores as a snapshot. */
export interface GameState {
  /** From 1. It stays 0 while no event has named or started a period. */
  period: number;
  isPeriodOver: boolean;
  clock: GameClock | null;
  score: ScorePair;
  periodScores: ScorePair[];
  statLines: StatLine[];
}

export const INITIAL_GAME_STATE: GameState = {
  period: 0,
  isPeriodOver: false,
  clock: null,
  score: [0, 0],
  periodScores: [],
  statLines: [],
};

export function addToSide([home, away]: ScorePair, side: Side, amount = 1): ScorePair {
  return side === 'home' ? [home + amount, away] : [home, away + amount];
}

export function padPeriodScores(periodScores: ScorePair[], minimumLength: number): ScorePair[] {
  const length = Math.max(periodScores.length, minimumLength);
  return Array.from({ length }, (_value, index) => periodScores[index] ?? [0, 0]);
}

export function addToPeriod(periodScores: ScorePair[], period: number, side: Side, amount: number): ScorePair[] {
  return padPeriodScores(periodScores, period).map((periodScore, index) =>
    index === period - 1 ? addToSide(periodScore, side, amount) : periodScore,
  );
}

/** Period 0 adds to the total only. */
export function addScore<State extends GameState>(state: State, period: number, side: Side, amount: number): State {
  return {
    ...state,
    score: addToSide(state.score, side, amount),
    periodScores: addToPeriod(state.periodScores, period, side, amount),
  };
}

/** Returns [] unless every score was given a period. */
export function getCompletePeriodScores({ score, period, periodScores }: GameState): ScorePair[] {
  return isSameScore(sumPeriodScores(periodScores), score) ? padPeriodScores(periodScores, period) : [];
}

export function createResult([homeScore, awayScore]: ScorePair, fields: Partial<GameResult> = {}): GameResult {
  return { ...EMPTY_RESULT, homeScore, awayScore, ...fields };
}

export function getPlayerStats(state: GameState, playerId: string | null | undefined): StatLine['stats'] {
  return state.statLines.find((line) => line.playerId === playerId)?.stats ?? {};
}

/** Empty increments record an appearance. Returns `state` unchanged when no player is named. */
export function addPlayerStats<State extends GameState>(
  state: State,
  teamId: string,
  playerId: string | null | undefined,
  increments: StatLine['stats'],
): State {
  if (!playerId) return state;
  const stats = { ...getPlayerStats(state, playerId) };
  addCounts(stats, increments);
  return { ...state, statLines: upsertByPlayerId(state.statLines, { playerId, teamId, stats }) };
}

export function upsertByPlayerId<Item extends { playerId: string }>(items: Item[], newItem: Item): Item[] {
  return items.some((item) => item.playerId === newItem.playerId)
    ? items.map((item) => (item.playerId === newItem.playerId ? newItem : item))
    : [...items, newItem];
}
