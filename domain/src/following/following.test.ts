import { describe, expect, test } from 'vitest';
import { createGame, createTeamSummary } from '../../test/createGame.ts';
import { findKeyGames, findOverlaps } from './agenda.ts';
import { applyFollowChange, createMergeChanges } from './follows.ts';
import { planGameReminders } from './reminders.ts';

const NOW_MS = Date.parse('2027-01-09T08:00:00Z');
const getInstant = (hourCount) => new Date(NOW_MS + hourCount * 3_600_000).toISOString();
const createFollow = (teamId, mutedKinds = []) => ({ team: createTeamSummary(teamId), mutedKinds });

describe('follow lists', () => {
  test("a merge appends the guest's teams and keeps the account's order and switches", () => {
    const changes = createMergeChanges([createFollow('C', ['reminder']), createFollow('A')]);
    expect(changes.reduce(applyFollowChange, [createFollow('A', ['video']), createFollow('B')])).toEqual([
      createFollow('A', ['video']),
      createFollow('B'),
      createFollow('C', ['reminder']),
    ]);
  });

  test('a stale reorder neither restores nor drops a team', () => {
    const follows = ['A', 'B', 'C'].map((teamId) => createFollow(teamId));
    const reordered = applyFollowChange(follows, { type: 'reorder', teamIds: ['X', 'B', 'A', 'B'] });
    expect(reordered.map(({ team }) => team.id)).toEqual(['B', 'A', 'C']);
  });
});

test('the next game skips unplayed past games, called-off games and advance forfeits', () => {
  const games = [
    createGame({ startAt: getInstant(-200), status: 'final', outcome: 'away' }),
    createGame({ startAt: getInstant(-100), status: 'final', outcome: 'home' }),
    createGame({ startAt: getInstant(-24) }),
    createGame({ startAt: getInstant(2), status: 'cancelled' }),
    createGame({ startAt: getInstant(24), status: 'final', outcome: 'home', forfeitedBy: 'away' }),
    createGame({ startAt: getInstant(30), homeTeamId: 'C' }),
    createGame({ startAt: getInstant(48) }),
  ];
  expect(findKeyGames(games, 'A', NOW_MS)).toEqual({
    lastResult: games[1],
    calledOffGame: games[3],
    nextGame: games[6],
  });
});

test('games overlap while one is in play, but not back to back or when called off', () => {
  const games = [0, 1, 3].map((hourCount) => createGame({ startAt: getInstant(hourCount) }));
  games.push(createGame({ startAt: getInstant(3), status: 'postponed' }));
  expect(Object.fromEntries(findOverlaps(games, () => 120))).toEqual({
    [games[0].id]: [games[1]],
    [games[1].id]: [games[0]],
  });
});

describe('reminders', () => {
  test('a game between two followed teams gets one reminder, an hour before, in venue time', () => {
    const venue = { id: 'venue', name: 'Mill Park', note: 'Gate 2' };
    const game = createGame({ startAt: getInstant(2), utcOffsetMinutes: 60, venue });
    expect(planGameReminders([game], [createFollow('A'), createFollow('B')], NOW_MS)).toEqual([
      {
        id: `reminder:${game.id}`,
        title: 'A vs B',
        body: 'Starts at 11:00 · Mill Park · Gate 2',
        path: `/game/${game.id}`,
        triggerAtMs: NOW_MS + 3_600_000,
      },
    ]);
  });

  test('none is planned in the past, for a called-off game or for a muted team', () => {
    const games = [
      createGame({ startAt: getInstant(1) }),
      createGame({ startAt: getInstant(5), status: 'cancelled' }),
      createGame({ startAt: getInstant(6), homeTeamId: 'C' }),
    ];
    expect(planGameReminders(games, [createFollow('A'), createFollow('C', ['reminder'])], NOW_MS)).toEqual([]);
  });

  test('only the nearest 40 are planned', () => {
    const games = Array.from({ length: 70 }, (_value, index) => createGame({ startAt: getInstant(index + 2) }));
    const paths = planGameReminders(games, [createFollow('A')], NOW_MS).map(({ path }) => path);
    expect(paths).toEqual(games.slice(0, 40).map(({ id }) => `/game/${id}`));
  });
});
