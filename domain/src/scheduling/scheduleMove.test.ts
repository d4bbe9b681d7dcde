import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getVenueTime } from '../common/venueTime.ts';
import { createStartMover } from './scheduleMove.ts';

/** Day 1 is Saturday 1 March 2031. */
const getStart = (day) => getVenueTime('2031-02-28T10:00', 0).add(day, 'day');

function moveDays(days, newFirstDay, skippedDays) {
  const starts = days.map(getStart);
  const moveStart = createStartMover({
    previousStart: starts[0],
    newStart: getStart(newFirstDay),
    starts,
    skippedDates: skippedDays.map((day) => getStart(day).format('YYYY-MM-DD')),
  });
  return starts.map((start) => moveStart(start).diff(getStart(0), 'day'));
}

test.each([
  ['a week later takes each next playing date', [1, 8, 22, 29], [15], [8, 22, 29, 36]],
  ['a break of two weeks stays free', [1, 8, 29, 36], [15, 22], [8, 29, 36, 43]],
  ['moving across a skipped date leaves no other week empty', [8, 22, 29], [15], [22, 29, 36]],
  ['two weeks later', [1, 8, 15, 29], [22], [15, 29, 36, 43]],
  ['a week earlier', [8, 22, 29], [15], [1, 8, 22]],
  ['the first start may be put on a skipped date', [8, 22], [15], [15, 29]],
  ['another weekday keeps the free week', [1, 8, 22], [15], [2, 9, 23]],
  ['a new time leaves a game that is on a skipped date', [1, 15], [15], [1, 15]],
  ['weekends stay together', [1, 2, 8, 9, 22, 23], [15, 16], [8, 9, 22, 23, 29, 30]],
  ['a Sunday final stays after the last Saturday', [1, 8, 9], [15], [8, 22, 23]],
  ['a daily schedule takes each next day', [1, 2, 3, 5, 6], [4], [2, 3, 5, 6, 7]],
])('%s', (_name, days, skippedDays, expectedDays) => {
  expect(moveDays(days, expectedDays[0], skippedDays)).toEqual(expectedDays);
});

test('moved days keep their order, and no later one is a skipped date', () => {
  const daysArbitrary = fc.uniqueArray(fc.nat(60), { minLength: 1 });
  fc.assert(
    fc.property(daysArbitrary, fc.nat(60), daysArbitrary, (unsortedDays, newFirstDay, skippedDays) => {
      const days = unsortedDays.toSorted((first, second) => first - second);
      fc.pre(days[0] !== newFirstDay);
      const movedDays = moveDays(days, newFirstDay, skippedDays);
      expect(movedDays[0]).toBe(newFirstDay);
      for (const [index, day] of movedDays.slice(1).entries()) {
        expect(day).toBeGreaterThan(movedDays[index]);
        expect(skippedDays).not.toContain(day);
      }
    }),
  );
});
