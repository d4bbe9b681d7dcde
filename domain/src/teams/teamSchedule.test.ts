import { expect, test } from 'vitest';
import { splitTeamSchedule } from './teamSchedule.ts';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

function splitGameIds(definitions) {
  const games = definitions.map(([id, status, hoursFromNow]) => ({
    id,
    status,
    homeTeamId: 'team',
    forfeitedBy: null,
    startAt: hoursFromNow === null ? null : new Date(NOW_MS + hoursFromNow * 3_600_000).toISOString(),
  }));
  const { featuredGame, pastGames, upcomingGames } = splitTeamSchedule(games, 'team', NOW_MS);
  return [featuredGame?.id, pastGames.map(({ id }) => id), upcomingGames.map(({ id }) => id)];
}

test('the next game is never one that is cancelled, postponed or long past', () => {
  expect(
    splitGameIds([
      ['played', 'final', -200],
      ['postponed', 'postponed', -100],
      ['unreported', 'scheduled', -24],
      ['cancelled', 'cancelled', 2],
      ['next', 'scheduled', 24],
      ['undated', 'scheduled', null],
    ]),
  ).toEqual(['next', ['unreported', 'played'], ['postponed', 'cancelled', 'undated']]);
});

test('a game that just started stays next, unless another is live', () => {
  expect(splitGameIds([['started', 'scheduled', -1]])).toEqual(['started', [], []]);
  expect(
    splitGameIds([
      ['started', 'scheduled', -1],
      ['live', 'live', 0],
    ]),
  ).toEqual(['live', [], ['started']]);
});
