import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { mergeGames } from './gameLists.ts';
import { describeMatchday, findCurrentMatchdayIndex, groupByMatchday } from './matchdays.ts';

const createMatchdayGame = (matchday, day, fields = {}) =>
  createGame({ matchday, startAt: `2027-01-${day}T10:00:00.000Z`, ...fields });

const season = [
  ...['02', '02', '27'].map((day) => createMatchdayGame(1, day)),
  ...['09', '09', '09'].map((day) => createMatchdayGame(2, day)),
  ...['16', '16', '16'].map((day) => createMatchdayGame(3, day)),
];

function getCurrentKey(games, day) {
  const matchdays = groupByMatchday(mergeGames([], games));
  return matchdays[findCurrentMatchdayIndex(matchdays, Date.parse(`2027-01-${day}T12:00:00Z`))].key;
}

test('a rescheduled game stays in its matchday and does not reorder the list', () => {
  expect(groupByMatchday(mergeGames([], season)).map(({ key, games }) => [key, games.length])).toEqual([
    ['Matchday 1', 3],
    ['Matchday 2', 3],
    ['Matchday 3', 3],
  ]);
});

test.each([
  ['01', 'Matchday 1'],
  ['09', 'Matchday 2'],
  ['10', 'Matchday 2'],
  ['11', 'Matchday 3'],
  ['27', 'Matchday 1'],
  ['30', 'Matchday 3'],
])('on January %s the current matchday is %s', (day, expectedKey) => {
  expect(getCurrentKey(season, day)).toBe(expectedKey);
});

test('a game in play selects its matchday, unless it was abandoned days ago', () => {
  const createLiveGame = (updatedAt) => createMatchdayGame(1, '02', { status: 'live', updatedAt });
  expect(getCurrentKey([...season, createLiveGame('2027-01-12T11:00:00.000Z')], '12')).toBe('Matchday 1');
  expect(getCurrentKey([...season, createLiveGame('2027-01-02T11:00:00.000Z')], '12')).toBe('Matchday 3');
});

test("games without a matchday are grouped by the venue's date", () => {
  const games = [
    createGame({ startAt: '2027-01-10T02:00:00.000Z', utcOffsetMinutes: -360 }),
    createGame({ startAt: null }),
  ];
  const titles = groupByMatchday(games).map((matchday) => describeMatchday(matchday, Date.parse('2027-01-01')).title);
  expect(titles).toEqual(['Sat 9 Jan', 'No date yet']);
});

test('a final game without a date is never under "No date yet"', () => {
  const describeGames = (fields) =>
    groupByMatchday(
      ['scheduled', 'final'].map((status) => createGame({ sport: 'mma', startAt: null, status, ...fields })),
    ).map((matchday) => [describeMatchday(matchday, 0), matchday.games.map(({ status }) => status)]);
  expect(describeGames({ roundName: 'Semi-finals' })).toEqual([
    [{ title: 'Played', detail: null }, ['final']],
    [{ title: 'No date yet', detail: null }, ['scheduled']],
  ]);
  expect(describeGames({ matchday: 3 })).toEqual([[{ title: 'Event 3', detail: null }, ['scheduled', 'final']]]);
});
