import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_VIDEO_SECONDS } from './video.ts';
import { formatVideoTime, maskVideoTime, parseVideoTime } from './videoTime.ts';

test.each([
  ['', '', null],
  ['0', '0', 0],
  ['45', '45', 45],
  ['130', '1:30', 90],
  ['1:300', '13:00', 780],
  ['1.04.05', '1:04:05', 3845],
])('typing %j shows %j', (text, expectedText, expectedSeconds) => {
  expect(maskVideoTime(text)).toBe(expectedText);
  expect(parseVideoTime(expectedText)).toBe(expectedSeconds);
});

test('a formatted time reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.nat(MAX_VIDEO_SECONDS),
      (seconds) => parseVideoTime(maskVideoTime(formatVideoTime(seconds))) === seconds,
    ),
  );
});
