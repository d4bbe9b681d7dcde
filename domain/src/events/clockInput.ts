import { MINUTE_MS } from '../common/durations.ts';
import { formatClockTime } from './gameClock.ts';
import { MAX_ADDED_MINUTES } from './gameEvent.ts';
import type { PeriodRules } from './timedPeriods.ts';

type Timing = ReturnType<PeriodRules['getTiming']>;

/** A time as the clock displays it. Null is a blank field. */
export interface ClockInput {
  minutes: number | null;
  seconds: number | null;
}

export function createClockInput(timing: Timing, elapsedMs: number | null | undefined): ClockInput {
  const [minutes = null, seconds = null] =
    typeof elapsedMs === 'number' ? formatClockTime(timing, elapsedMs).split(':').map(Number) : [];
  return { minutes, seconds };
}

/** elapsedMs is null when both fields are blank. `problem` is in users' words. */
export function parseClockInput(
  timing: Timing,
  { minutes, seconds }: ClockInput,
): { elapsedMs: number | null; problem: string | null } {
  if (minutes === null && seconds === null) return { elapsedMs: null, problem: null };
  if ((seconds ?? 0) > 59) return { elapsedMs: null, problem: 'Seconds can be from 0 to 59.' };
  const displayedMs = (minutes ?? 0) * MINUTE_MS + (seconds ?? 0) * 1000;
  const elapsedMs = timing.isCountdown ? timing.durationMs - displayedMs : displayedMs - timing.offsetMs;
  const maxElapsedMs = timing.durationMs + (timing.isCountdown ? 0 : MAX_ADDED_MINUTES * MINUTE_MS);
  if (elapsedMs >= 0 && elapsedMs <= maxElapsedMs) return { elapsedMs, problem: null };
  const range = `${formatClockTime(timing, 0)} to ${formatClockTime(timing, maxElapsedMs)}`;
  return { elapsedMs: null, problem: `This period's clock runs from ${range}.` };
}
