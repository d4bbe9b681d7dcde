import { MINUTE_MS } from '../common/durations.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { rejectEvent, rejectEventType } from './eventChecks.ts';
import type { EventDescription, EventTransition } from './EventRules.ts';
import { formatClockTime, getClockElapsedMs, type GameClock } from './gameClock.ts';
import type { EventType, GameEvent } from './gameEvent.ts';
import type { GameState } from './gameState.ts';
import { UNTIMED_LIVE_STATUS, type LiveStatus } from './liveStatus.ts';
import type { ScoringContext } from './scoringContext.ts';

/** What differs between the sports that play periods against a clock. */
export interface PeriodRules {
  getLabel(period: number, settings: GameSettings): string;
  /** "Half-time", "End of Q1" */
  getEndLabel(period: number, settings: GameSettings): string;
  getTiming(period: number, settings: GameSettings): Pick<GameClock, 'durationMs' | 'offsetMs' | 'isCountdown'>;
  /** Why `period` cannot be played, in users' words; null when it can. */
  getStartProblem(period: number, state: GameState, context: ScoringContext): string | null;
}

export interface EventTime {
  /** 0 when unknown. */
  period: number;
  elapsedMs: number | null;
}

export function getPeriodDurationMs(period: number, settings: GameSettings): number {
  return (period > settings.periodCount ? settings.extraPeriodMinutes : settings.periodMinutes) * MINUTE_MS;
}

export function getCountdownTiming(period: number, settings: GameSettings): ReturnType<PeriodRules['getTiming']> {
  return { durationMs: getPeriodDurationMs(period, settings), offsetMs: 0, isCountdown: true };
}

/** The time that the event carries, or else what the game's clock showed when it occurred. */
export function getEventTime(state: GameState, event: GameEvent): EventTime {
  const period = event.period ?? state.period;
  const clock = period === state.period && !state.isPeriodOver ? state.clock : null;
  return { period, elapsedMs: event.elapsedMs ?? (clock && getClockElapsedMs(clock, Date.parse(event.occurredAt))) };
}

/** Returns `state` unchanged for the current period or an earlier one. */
export function advanceToPeriod<State extends GameState>(
  state: State,
  period: number,
  context: ScoringContext,
  rules: PeriodRules,
): State {
  if (period <= state.period) return state;
  const problem = rules.getStartProblem(period, state, context);
  return problem ? rejectEvent('period', problem) : { ...state, period, isPeriodOver: false, clock: null };
}

/** The current period's clock, or a paused one at its start. */
export function getPeriodClock(state: GameState, settings: GameSettings, rules: PeriodRules): GameClock {
  return (
    state.clock ?? { ...rules.getTiming(state.period, settings), elapsedMs: 0, runningSince: null, addedMinutes: 0 }
  );
}

export function requirePeriodInPlay(state: GameState): void {
  if (state.period === 0) rejectEvent('type', 'Play has not started yet.');
  if (state.isPeriodOver) rejectEvent('type', 'This period has already ended.');
}

function updateClock(clock: GameClock, event: GameEvent, isRunning: boolean): GameClock {
  const elapsedMs = event.elapsedMs ?? getClockElapsedMs(clock, Date.parse(event.occurredAt)) ?? clock.durationMs;
  return { ...clock, elapsedMs, runningSince: isRunning ? event.occurredAt : null };
}

/** Applies a period or clock event, and rejects every other type. */
export function applyTimingEvent<State extends GameState>(
  state: State,
  event: GameEvent,
  context: ScoringContext,
  rules: PeriodRules,
): State {
  if (!(event.type in TIMING_TITLES)) rejectEventType();
  const isInPlay = state.period > 0 && !state.isPeriodOver;
  const startsNextPeriod =
    event.type === 'periodStart' || (!isInPlay && (event.type === 'clockStart' || event.type === 'clockSet'));
  const period = event.period ?? state.period + Number(startsNextPeriod);
  if (period < state.period) rejectEvent('period', 'That period has already ended.');

  const current = advanceToPeriod(state, period, context, rules);
  requirePeriodInPlay(current);
  const clock = getPeriodClock(current, context.settings, rules);
  switch (event.type) {
    case 'periodStart':
      return current;
    case 'periodEnd':
      return { ...current, isPeriodOver: true, clock: null };
    case 'clockSet':
      if (typeof event.elapsedMs !== 'number') rejectEvent('elapsedMs', 'Enter the time on the clock.');
      return { ...current, clock: updateClock(clock, event, clock.runningSince !== null) };
    default:
      return { ...current, clock: updateClock(clock, event, event.type === 'clockStart') };
  }
}

export function getTimedLiveStatus(state: GameState, settings: GameSettings, rules: PeriodRules): LiveStatus {
  const { period, isPeriodOver, clock } = state;
  if (period === 0) return UNTIMED_LIVE_STATUS;
  const periodLabel = isPeriodOver ? rules.getEndLabel(period, settings) : rules.getLabel(period, settings);
  return { period, periodLabel, clock, detail: null };
}

export function describeTime(
  { period, elapsedMs }: EventTime,
  settings: GameSettings,
  rules: PeriodRules,
): Partial<EventDescription> {
  if (period === 0) return {};
  const periodLabel = rules.getLabel(period, settings);
  if (elapsedMs === null) return { period, periodLabel };
  const timeLabel = formatClockTime(rules.getTiming(period, settings), elapsedMs);
  return { period, periodLabel, timeLabel, elapsedSeconds: Math.floor(elapsedMs / 1000) };
}

const TIMING_TITLES: Partial<Record<EventType, string>> = {
  periodStart: 'Period started',
  periodEnd: 'Period ended',
  clockStart: 'Clock started',
  clockPause: 'Clock paused',
  clockSet: 'Clock corrected',
};

export function describeTimingEvent(
  { event, state }: EventTransition,
  settings: GameSettings,
  rules: PeriodRules,
): EventDescription {
  const time = describeTime(getEventTime(state, { ...event, elapsedMs: null }), settings, rules);
  if (event.type !== 'periodEnd')
    return { ...time, kind: 'play', title: TIMING_TITLES[event.type] ?? '', isLogOnly: true };
  const title = rules.getEndLabel(state.period, settings);
  return { ...time, kind: 'periodEnd', side: null, isKeyEvent: true, title, score: state.score };
}
