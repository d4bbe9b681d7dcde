import { expect, test } from 'vitest';
import { formatUtcOffset, formatVenueDate, formatVenueTime, getVenueDate } from './venueTime.ts';

const NOW_MS = Date.parse('2027-01-07T22:00:00Z');

test("formats an instant in the venue's offset, not the process's", () => {
  expect(formatVenueTime('2027-01-09T03:30:00Z', -360)).toBe('21:30');
  expect(getVenueDate('2027-01-09T03:30:00Z', -360)).toBe('2027-01-08');
});

test.each([
  ['2027-01-08T03:00:00Z', -360, 'Today'],
  ['2027-01-08T03:00:00Z', 0, 'Tomorrow'],
  ['2027-01-07T10:00:00Z', 330, 'Yesterday'],
  ['2027-01-16T10:00:00Z', 0, 'Sat 16 Jan'],
  ['2022-11-20T16:00:00Z', 0, '20 Nov 2022'],
])('formats the date of %s at offset %i as %s', (instant, utcOffsetMinutes, expected) => {
  expect(formatVenueDate(instant, utcOffsetMinutes, NOW_MS)).toBe(expected);
});

test('formats whole and fractional UTC offsets', () => {
  expect([0, 60, -210].map(formatUtcOffset)).toEqual(['UTC', 'UTC+1', 'UTC−3:30']);
});
