import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { describeClash } from './clashes.ts';
import { MATCHDAY_ACTIONS, moveGames, selectAffectedGames } from './matchdayChanges.ts';

test('a moved matchday keeps its wall-clock times and the days between its games', () => {
  const games = ['2031-03-22T23:30:00Z', '2031-03-24T09:00:00Z', null].map((startAt) =>
    createGame({ startAt, utcOffsetMinutes: 60 }),
  );
  expect(moveGames(games, '2031-04-06T00:30').map(({ localStartAt }) => localStartAt)).toEqual([
    '2031-04-06T00:30',
    '2031-04-07T10:00',
    '2031-04-06T00:30',
  ]);
});

test('a later first start delays every game by the same wall-clock time, across a clock change', () => {
  const games = [
    createGame({ startAt: '2031-03-29T10:00:30Z', utcOffsetMinutes: 0 }),
    createGame({ startAt: '2031-04-05T09:00:00Z', utcOffsetMinutes: 60 }),
  ];
  expect(moveGames(games, '2031-04-05T10:20').map(({ localStartAt }) => localStartAt)).toEqual([
    '2031-04-05T10:20',
    '2031-04-12T10:20',
  ]);
});

test.each(MATCHDAY_ACTIONS)('%s leaves games with a score alone', (action) => {
  expect(selectAffectedGames([createGame({ status: 'live' }), createGame({ status: 'final' })], action)).toEqual([]);
});

test.each([
  [{ homeTeamId: 'B', localStartAt: '2027-01-09T18:00' }, 'A team is already playing that day: A vs B at 10:00.'],
  [{ localStartAt: '2027-01-09T11:00' }, 'Mill Park is already booked: A vs B at 10:00.'],
  [{ localStartAt: '2027-01-09T12:00' }, null],
  [{ homeTeamId: 'B', localStartAt: '2027-01-10T10:00' }, null],
])('the clash of %j is %j', (fields, expectedClash) => {
  const game = createGame({ venue: { id: 'park', name: 'Mill Park' } });
  expect(describeClash([game], [{ homeTeamId: 'C', awayTeamId: 'D', venueId: 'park', ...fields }], 120)).toBe(
    expectedClash,
  );
});
