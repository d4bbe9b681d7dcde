import { MINUTE_MS } from '../common/durations.ts';
import { getClockElapsedMs, type GameClock } from './gameClock.ts';

/** "23'" or "45+2'". */
export function formatGameMinute(
  { offsetMs, durationMs }: Pick<GameClock, 'offsetMs' | 'durationMs'>,
  elapsedMs: number,
): string {
  const minute = Math.floor((offsetMs + elapsedMs) / MINUTE_MS) + 1;
  const lastMinute = (offsetMs + durationMs) / MINUTE_MS;
  return minute > lastMinute ? `${lastMinute}+${minute - lastMinute}'` : `${minute}'`;
}

/** "67'" or "4 min left", for a display that does not tick. Returns null for a clock that was left running. */
export function formatClockMinute(clock: GameClock, nowMs: number): string | null {
  const elapsedMs = getClockElapsedMs(clock, nowMs);
  if (elapsedMs === null) return null;
  return clock.isCountdown
    ? `${Math.ceil((clock.durationMs - elapsedMs) / MINUTE_MS)} min left`
    : formatGameMinute(clock, elapsedMs);
}
