import { expect, test } from 'vitest';
import { findMoment } from './moments.ts';

const video = { id: 'full', kind: 'fullGame', periodStartSeconds: [5, 3600, null], eventSeconds: { corrected: 4000 } };

test.each([
  ['15 seconds before the event', { period: 2, realElapsedSeconds: 600 }, 4185],
  ['at 0 for an event in the first seconds', { period: 1, realElapsedSeconds: 3 }, 0],
  ['from a correction', { eventId: 'corrected', period: 2, realElapsedSeconds: 600 }, 3985],
  ['from the correction of an untimed event', { eventId: 'corrected', period: null, realElapsedSeconds: null }, 3985],
  ['nowhere in an unmarked period', { period: 3, realElapsedSeconds: 60 }, undefined],
  ['nowhere for an untimed event', { period: 1, realElapsedSeconds: null }, undefined],
])('playback starts %s', (_name, entry, expectedSeconds) => {
  expect(findMoment([video], { eventId: 'event', ...entry })?.startSeconds).toBe(expectedSeconds);
});

test('a game filmed in parts uses the part that covers the period, and never highlights', () => {
  const videos = [
    { ...video, id: 'highlights', kind: 'highlights' },
    { ...video, id: 'first', periodStartSeconds: [30] },
    { ...video, id: 'second', periodStartSeconds: [null, 20] },
  ];
  expect(findMoment(videos, { eventId: 'event', period: 2, realElapsedSeconds: 100 })).toEqual({
    gameVideoId: 'second',
    startSeconds: 105,
  });
});
