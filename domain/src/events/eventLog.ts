import { getSportRules } from '../sports/registry.ts';
import { catchRejection, EventRejectionError, rejectEvent, requirePlayerId, requireTeam } from './eventChecks.ts';
import type { EventTransition } from './EventRules.ts';
import type { GameEvent } from './gameEvent.ts';
import { addPlayerStats, type GameState } from './gameState.ts';
import type { ScoringContext } from './scoringContext.ts';

/** A correction voids or replaces an earlier event. */
export function isCorrection(event: GameEvent): boolean {
  return event.type === 'void' || Boolean(event.targetId);
}

/** True for a correction or an insertion, which need a replay of the log. */
export function changesHistory(event: GameEvent): boolean {
  return isCorrection(event) || Boolean(event.beforeId);
}

interface EventSlot {
  original: GameEvent;
  current: GameEvent | null;
}

/**
 * The events that count, in order of play. A replacement takes the id, position and occurredAt of its target, and
 * restores a target that was voided. An insertion takes the occurredAt of the event that it precedes.
 */
export function resolveEvents(log: readonly GameEvent[]): GameEvent[] {
  const slots: EventSlot[] = [];
  const slotsByEventId = new Map<string, EventSlot>();
  for (const event of log) {
    const slot = slotsByEventId.get(event.targetId ?? '');
    if (slot) {
      const { id, occurredAt } = slot.original;
      slot.current = event.type === 'void' ? null : { ...event, id, occurredAt, targetId: null };
    } else if (!isCorrection(event) && !slotsByEventId.has(event.id)) {
      const nextSlot = slotsByEventId.get(event.beforeId ?? '');
      const original = nextSlot ? { ...event, occurredAt: nextSlot.original.occurredAt } : event;
      const newSlot = { original, current: original };
      slots.splice(nextSlot ? slots.indexOf(nextSlot) : slots.length, 0, newSlot);
      slotsByEventId.set(event.id, newSlot);
    }
  }
  return slots.flatMap((slot) => slot.current ?? []);
}

/** An appearance means the same in every sport: the player took part, with or without any count. */
function applyEvent(state: GameState, event: GameEvent, context: ScoringContext): GameState {
  return event.type === 'appearance'
    ? addPlayerStats(state, requireTeam(event, context).teamId, requirePlayerId(event), {})
    : getSportRules(context.sport).events.applyGameEvent(state, event, context);
}

/** A console replays its log after every tap. Events, states and contexts are immutable, so their identity is the key. */
const cachedTransitions = new WeakMap<GameEvent, { context: ScoringContext; transition: EventTransition }>();

function getTransition(previousState: GameState, event: GameEvent, context: ScoringContext): EventTransition {
  const cached = cachedTransitions.get(event);
  if (cached?.context === context && cached.transition.previousState === previousState) return cached.transition;
  const transition = { event, previousState, state: applyEvent(previousState, event, context) };
  cachedTransitions.set(event, { context, transition });
  return transition;
}

export interface LogReplay {
  state: GameState;
  transitions: EventTransition[];
  /** Events that were skipped, as happens after a change of the league's settings. */
  rejectionsByEventId: Map<string, EventRejectionError>;
}

export function replayLog(log: readonly GameEvent[], context: ScoringContext): LogReplay {
  const { initialState } = getSportRules(context.sport).events;
  const replay: LogReplay = { state: initialState, transitions: [], rejectionsByEventId: new Map() };
  for (const event of resolveEvents(log)) {
    const transition = catchRejection(() => getTransition(replay.state, event, context));
    if (transition instanceof EventRejectionError) {
      replay.rejectionsByEventId.set(event.id, transition);
    } else {
      replay.transitions.push(transition);
      replay.state = transition.state;
    }
  }
  return replay;
}

function applyCorrection(log: readonly GameEvent[], correction: GameEvent, context: ScoringContext): GameState {
  const field = isCorrection(correction) ? 'targetId' : 'beforeId';
  if (!log.some((event) => event.id === correction[field] && !isCorrection(event))) {
    rejectEvent(field, 'The event to change is not in this game.');
  }
  const { state, rejectionsByEventId } = replayLog([...log, correction], context);
  if (rejectionsByEventId.size === 0) return state;

  const earlierRejections = replayLog(log, context).rejectionsByEventId;
  for (const [eventId, rejection] of rejectionsByEventId) {
    if (eventId === (correction.targetId ?? correction.id)) throw rejection;
    if (!earlierRejections.has(eventId)) {
      const conflict = field === 'targetId' ? 'depends on this one' : 'would become impossible';
      rejectEvent(field, `A later event ${conflict}, so change that first. ${rejection.message}`);
    }
  }
  return state;
}

/**
 * The state after appending `event` to a log that replays to `state`; throws EventRejectionError. `log` is read only
 * when changesHistory(event), so any other event costs the same however long the game is.
 */
export function appendEvent(
  state: GameState,
  log: readonly GameEvent[],
  event: GameEvent,
  context: ScoringContext,
): GameState {
  return changesHistory(event) ? applyCorrection(log, event, context) : applyEvent(state, event, context);
}
