import { expect, test } from 'vitest';
import { formatCountdown } from './countdown.ts';

test.each([
  [0, null],
  [0.5, '1 minute'],
  [60, '1 hour'],
  [125, '2 hours 5 minutes'],
  [28 * 60 + 5, '1 day 4 hours'],
  [9 * 1440 + 300, '9 days'],
])('%d minutes before the start reads %j', (minuteCount, expectedText) => {
  expect(formatCountdown(new Date(minuteCount * 60_000).toISOString(), 0)).toBe(expectedText);
});
