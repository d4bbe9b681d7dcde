import { expect, test } from 'vitest';
import { MINUTE_MS } from '../common/durations.ts';
import { formatClockMinute } from './clockMinute.ts';

test.each([
  [false, 21.5, "67'"],
  [false, 46.5, "90+2'"],
  [true, 41.5, '4 min left'],
  [false, 600, null],
])('with isCountdown %s, %d minutes into the period reads %s', (isCountdown, minutes, expectedText) => {
  const clock = {
    isCountdown,
    elapsedMs: 0,
    runningSince: new Date(0).toISOString(),
    durationMs: 45 * MINUTE_MS,
    offsetMs: 45 * MINUTE_MS,
  };
  expect(formatClockMinute(clock, minutes * MINUTE_MS)).toBe(expectedText);
});
