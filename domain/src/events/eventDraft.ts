import { getSportRules } from '../sports/registry.ts';
import { findEventSide } from './eventChecks.ts';
import { getClockElapsedMs } from './gameClock.ts';
import type { GameEvent } from './gameEvent.ts';
import type { GameState } from './gameState.ts';
import type { ScoringContext } from './scoringContext.ts';

/** An event while a scorer enters it. `side` names its team. */
export type EventDraft = Omit<GameEvent, 'id' | 'occurredAt' | 'teamId'>;

/** In a timed sport, adds the period and the clock's time at nowMs, so that the event keeps them however late it arrives. */
export function addGameTime(draft: EventDraft, state: GameState, context: ScoringContext, nowMs: number): EventDraft {
  if (!getSportRules(context.sport).events.periods || state.period === 0) return draft;
  return { period: state.period, elapsedMs: state.clock && getClockElapsedMs(state.clock, nowMs), ...draft };
}

export function createEvent(draft: EventDraft, context: ScoringContext, id: string, nowMs: number): GameEvent {
  const teamId = draft.side ? context[`${draft.side}TeamId`] : undefined;
  return { ...draft, id, teamId, occurredAt: new Date(nowMs).toISOString() };
}

export function createDraft(event: GameEvent, context: ScoringContext): EventDraft {
  const { id, occurredAt, teamId, ...fields } = event;
  return { ...fields, side: findEventSide(event, context) };
}
