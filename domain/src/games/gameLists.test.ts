import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { mergeGames, selectNearestGames } from './gameLists.ts';

test('a merge keeps the newest copy whatever the arrival order, and applies deletions', () => {
  const [older, deleted] = [createGame(), createGame()];
  const newer = { ...older, homeScore: 1, updatedAt: '2027-01-02T00:00:00.000Z' };
  expect(mergeGames([older, deleted], [newer], [deleted.id])).toEqual([newer]);
  expect(mergeGames([newer], [older, { ...newer }])[0]).toBe(newer);
  const games = [newer];
  expect(mergeGames(games, [])).toBe(games);
});

test("a bracket's undated games are in the order of its rounds", () => {
  const games = [1, 3, 5].map((bracketSlot) => createGame({ id: `game-${bracketSlot}`, bracketSlot, startAt: null }));
  expect(mergeGames([], games).map(({ bracketSlot }) => bracketSlot)).toEqual([5, 3, 1]);
});

test('the nearest games surround the current time and stop at the ends of the season', () => {
  const games = [1, 2, 3, 4, 5, 6].map((day) =>
    createGame({ matchday: day, startAt: `2027-01-0${day}T10:00:00.000Z` }),
  );
  const selectMatchdays = (date) => selectNearestGames(games, Date.parse(date), 2).map((game) => game.matchday);
  expect(['2026-12-01', '2027-01-04', '2027-03-01'].map(selectMatchdays)).toEqual([
    [1, 2],
    [3, 4],
    [5, 6],
  ]);
});
