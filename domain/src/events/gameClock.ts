import type { z } from 'zod';
import { MINUTE_MS } from '../common/durations.ts';
import { LIMITS } from '../common/limits.ts';
import type { gameClockSchema } from './liveStatus.ts';

// This module imports no zod at run time, because the board page's script bundles it.
export type GameClock = z.infer<typeof gameClockSchema>;

function getMaxElapsedMs(clock: GameClock): number {
  return clock.durationMs + LIMITS.addedMinutes * MINUTE_MS;
}

/** Returns null once a clock has been left running past the longest possible added time. */
export function getClockElapsedMs(clock: GameClock, nowMs: number): number | null {
  const runningMs = clock.runningSince === null ? 0 : Math.max(0, nowMs - Date.parse(clock.runningSince));
  const elapsedMs = clock.elapsedMs + runningMs;
  if (elapsedMs > getMaxElapsedMs(clock)) return null;
  return clock.isCountdown ? Math.min(elapsedMs, clock.durationMs) : elapsedMs;
}

/** "4:07" */
export function formatClockSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatClockTime(
  { isCountdown, durationMs, offsetMs }: Pick<GameClock, 'isCountdown' | 'durationMs' | 'offsetMs'>,
  elapsedMs: number,
): string {
  return formatClockSeconds(
    isCountdown ? Math.ceil(Math.max(0, durationMs - elapsedMs) / 1000) : Math.floor((offsetMs + elapsedMs) / 1000),
  );
}

/** "67:12" or "46:30 +3". Returns null for a clock that was left running. */
export function formatClock(clock: GameClock, nowMs: number): string | null {
  const elapsedMs = getClockElapsedMs(clock, nowMs);
  if (elapsedMs === null) return null;
  const time = formatClockTime(clock, elapsedMs);
  return clock.addedMinutes > 0 ? `${time} +${clock.addedMinutes}` : time;
}
