import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { detectGameAlerts } from './gameAlerts.ts';

const NOW_MS = Date.parse('2027-01-08T10:00:00Z');
const FINAL = { status: 'final', outcome: 'home', homeScore: 2, awayScore: 1 };
const NEXT_MONTH = { startAt: '2027-02-06T10:00:00.000Z' };
const LAST_YEAR = { startAt: '2026-01-10T10:00:00.000Z' };
const VENUE = { venueId: 'venue', venue: { id: 'venue', name: 'Mill Park', note: '' } };

test.each([
  ['a start', {}, { status: 'live' }, ['normal | Under way | A vs B']],
  ['a live score', { status: 'live' }, { status: 'live', homeScore: 1 }, []],
  ['a result', { status: 'live' }, FINAL, ['normal | Final score | A 2–1 B']],
  ['the same result again', FINAL, FINAL, []],
  ['a correction', FINAL, { ...FINAL, homeScore: 3 }, ['normal | Result corrected | A 3–1 B']],
  ['an old result', LAST_YEAR, { ...LAST_YEAR, ...FINAL }, ['summaryOnly | Final score | A 2–1 B']],
  ['a move out of the coming week', {}, NEXT_MONTH, ['urgent | New time | A vs B · Sat 6 Feb, 10:00']],
  [
    'a move into the coming week',
    NEXT_MONTH,
    VENUE,
    ['urgent | New time and venue | A vs B · Sat 9 Jan, 10:00 · Mill Park'],
  ],
  [
    'a distant venue change',
    NEXT_MONTH,
    { ...NEXT_MONTH, ...VENUE },
    ['normal | New venue | A vs B · Sat 6 Feb, 10:00 · Mill Park'],
  ],
  ['a change to a past game', LAST_YEAR, { ...LAST_YEAR, ...VENUE }, []],
  ['a cancellation', {}, { status: 'cancelled' }, ['urgent | Cancelled | A vs B · Was Sat 9 Jan, 10:00']],
  ['a reinstatement', { status: 'postponed' }, {}, ['urgent | Back on | A vs B · Sat 9 Jan, 10:00']],
  ['a new game', undefined, {}, ['normal | New game | A vs B · Sat 9 Jan, 10:00']],
  ['a deletion', {}, undefined, ['urgent | Removed from the schedule | A vs B · Sat 9 Jan, 10:00']],
  ['a new video', { videoIds: ['a'] }, { videoIds: ['a', 'b'] }, ['normal | New video | A vs B']],
  ['reordered videos', { videoIds: ['a', 'b'] }, { videoIds: ['b', 'a'] }, []],
])('alerts for %s', (_name, previous, current, expectedLines) => {
  const change = {
    previous: previous && createGame({ id: 'game', ...previous }),
    current: current && createGame({ id: 'game', ...current }),
  };
  const lines = detectGameAlerts(change, NOW_MS).map(({ priority, title, body }) => `${priority} | ${title} | ${body}`);
  expect(lines).toEqual(expectedLines);
});
