import type { GameResult } from '../results/gameResult.ts';
import type { StatLine } from '../statistics/statLine.ts';
import type { GameEvent } from './gameEvent.ts';
import type { GameState } from './gameState.ts';
import type { LiveStatus } from './liveStatus.ts';
import type { ScoringContext } from './scoringContext.ts';
import type { PeriodRules } from './timedPeriods.ts';
import type { TimelineEntry } from './timelineEntry.ts';

/** One applied event, with the state on both sides of it. */
export interface EventTransition<State extends GameState = GameState> {
  event: GameEvent;
  previousState: State;
  state: State;
}

/** Names of an event's players, by the field that holds their id. */
export type EventPlayerNames = Partial<Record<'playerId' | 'assistId' | 'inPlayerId', string>>;

/** Omitted fields are null, except `side` (the event's) and `isKeyEvent` (false). */
export interface EventDescription extends Partial<Omit<TimelineEntry, 'eventId' | 'realElapsedSeconds'>> {
  kind: TimelineEntry['kind'];
  title: string;
  /** Listed for the scorer, and left out of the public timeline. */
  isLogOnly?: boolean;
}

/** How a sport turns events into a game. Every function is pure, and runs on phone and server alike. */
export interface EventRules<State extends GameState = GameState> {
  initialState: State;
  /** Present in sports that play against a clock. */
  periods?: PeriodRules;
  /** True when the context must carry averagesByPlayerId. */
  requiresAverages?: boolean;
  /** Throws EventRejectionError for an event that cannot happen in `state`. */
  applyGameEvent(state: State, event: GameEvent, context: ScoringContext): State;
  /** The result so far; with isFinal, the result that Finish records. */
  getResult(state: State, context: ScoringContext, isFinal: boolean): GameResult;
  /** Why the game cannot finish yet, in users' words; null when it can. */
  getFinishProblem(state: State, context: ScoringContext): string | null;
  deriveStatLines(state: State, context: ScoringContext): StatLine[];
  getLiveStatus(state: State, context: ScoringContext): LiveStatus;
  describeEvent(transition: EventTransition<State>, names: EventPlayerNames, context: ScoringContext): EventDescription;
}
