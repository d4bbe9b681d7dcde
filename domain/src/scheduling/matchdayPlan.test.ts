import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { groupByMatchday } from '../games/matchdays.ts';
import { planMatchdayEdit } from './matchdayPlan.ts';

const games = ['01', '08'].flatMap((day, index) =>
  ['east', 'west'].map((divisionId) =>
    createGame({
      divisionId,
      awayDivisionId: divisionId,
      matchday: index + 1,
      startAt: `2031-03-${day}T10:00:00.000Z`,
    }),
  ),
);
const [matchday, ...laterMatchdays] = groupByMatchday(games);
const context = {
  league: { brackets: [{ id: 'playoffs', divisionId: 'west', hasEntrants: false }] },
  matchday,
  laterMatchdays,
  schedules: [{ divisionIds: ['east'], skippedDates: ['2031-03-15'] }],
};
const MOVE = { action: 'move', divisionId: null, localStartAt: '2031-03-08T10:00', movesLaterGames: true };

test.each([
  [{}, ['08', '08', '22', '22'], 'playoffs'],
  [{ divisionId: 'east' }, ['08', '22'], undefined],
  [{ divisionId: 'west' }, ['08', '15'], 'playoffs'],
  [{ movesLaterGames: false }, ['08', '08'], 'playoffs'],
])('a move with %j puts its games on the days %j', (fields, expectedDays, expectedBracketId) => {
  const { movedGames, pendingBracketId } = planMatchdayEdit(context, { ...MOVE, ...fields });
  expect(movedGames.map(({ localStartAt }) => localStartAt.slice(8, 10))).toEqual(expectedDays);
  expect(pendingBracketId).toBe(expectedBracketId);
});

test('only a move affects later games', () => {
  expect(planMatchdayEdit(context, { ...MOVE, action: 'cancel' }).affectedGames).toEqual(matchday.games);
});
