import type { GameLog } from '../api/events.ts';
import type { Game } from '../games/game.ts';
import type { ScorePair } from '../results/gameResult.ts';
import { getScorePair, isSameScore } from '../results/scores.ts';
import { getSportRules } from '../sports/registry.ts';
import { replayLog } from './eventLog.ts';
import type { GameEvent } from './gameEvent.ts';
import type { GameState } from './gameState.ts';
import type { ScoringContext } from './scoringContext.ts';

export interface GameProjection {
  game: Game;
  state: GameState;
  events: GameEvent[];
  /** Those that count, in order of play. */
  countedEvents: GameEvent[];
}

/** The score that Finish would publish. */
export function computeFinalScore(events: readonly GameEvent[], context: ScoringContext): ScorePair {
  return getScorePair(getSportRules(context.sport).events.getResult(replayLog(events, context).state, context, true));
}

/** The game as it will be once the server has applied pendingEvents. A final game keeps a typed score. */
export function projectGame(log: GameLog, pendingEvents: readonly GameEvent[]): GameProjection {
  const { context } = log;
  const rules = getSportRules(context.sport).events;
  const events = [...log.events, ...pendingEvents];
  const { state, transitions } = replayLog(events, context);
  const replay = { state, events, countedEvents: transitions.map(({ event }) => event) };
  if (log.status !== 'final') {
    const liveStatus = rules.getLiveStatus(state, context);
    return { ...replay, game: { ...log, ...rules.getResult(state, context, false), status: 'live', liveStatus } };
  }
  const changesResult =
    pendingEvents.length > 0 && isSameScore(computeFinalScore(log.events, context), getScorePair(log));
  return {
    ...replay,
    game: changesResult ? { ...log, ...rules.getResult(state, context, true), outcome: null } : log,
  };
}
