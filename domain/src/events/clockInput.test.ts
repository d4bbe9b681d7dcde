import { expect, test } from 'vitest';
import { createClockInput, parseClockInput } from './clockInput.ts';

const SECOND_HALF = { durationMs: 2_700_000, offsetMs: 2_700_000, isCountdown: false };
const QUARTER = { durationMs: 600_000, offsetMs: 0, isCountdown: true };

test.each([
  [SECOND_HALF, { minutes: 67, seconds: 12 }, 1_332_000],
  [QUARTER, { minutes: 8, seconds: 30 }, 90_000],
  [QUARTER, { minutes: null, seconds: null }, null],
])('a displayed time converts to elapsedMs and back: %j %j', (timing, input, elapsedMs) => {
  expect(parseClockInput(timing, input)).toEqual({ elapsedMs, problem: null });
  expect(createClockInput(timing, elapsedMs)).toEqual(input);
});

test.each([
  [SECOND_HALF, 44, 59, "This period's clock runs from 45:00 to 120:00."],
  [QUARTER, 10, 1, "This period's clock runs from 10:00 to 0:00."],
  [QUARTER, 1, 60, 'Seconds can be from 0 to 59.'],
])('a time outside the period is refused: %j %i:%i', (timing, minutes, seconds, expectedProblem) => {
  expect(parseClockInput(timing, { minutes, seconds }).problem).toBe(expectedProblem);
});
