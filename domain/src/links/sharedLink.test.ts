import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { buildSharedLink } from './sharedLink.ts';

const league = {
  id: 'l1',
  name: 'Riverside League',
  sport: 'football',
  currentSeasonId: 's1',
  seasons: [{ id: 's1', name: '2025' }],
  divisions: [{ id: 'd1', name: 'Premier', seasonId: 's1' }],
};

test.each([
  [{ utcOffsetMinutes: 60, venue: { name: 'Mill Park' } }, 'A vs B\nSat 9 Jan, 11:00 · Mill Park'],
  [{ startAt: null }, 'A vs B'],
  [{ status: 'postponed' }, 'Postponed: A vs B'],
  [{ status: 'live', homeScore: 1, liveStatus: { periodLabel: '2nd half' } }, 'Live: A 1–0 B (2nd half)'],
  [{ status: 'final', homeScore: 1, awayScore: 1, shootoutScore: [4, 3] }, 'Final: A 1–1 B (4–3 pens)'],
  [{ status: 'final', sport: 'baseball', homeScore: 5, awayScore: 2 }, 'Final: B 2–5 A'],
])('a game with %j reads %j', (fields, expectedText) => {
  const game = createGame({ id: 'g1', league, roundName: 'Semi-final', ...fields });
  expect(buildSharedLink({ type: 'game', game })).toEqual({
    path: '/game/g1',
    message: `${expectedText}\nSemi-final · Riverside League`,
  });
});

test.each([
  [0, 'Rovers\nPremier · Riverside League'],
  [3, 'Rovers\n2nd in Premier · Riverside League'],
])('a team with %i results reads %j', (gamesPlayed, message) => {
  const standing = { rank: 2, divisionName: 'Premier', gamesPlayed };
  const team = { id: 't1', name: 'Rovers', league, division: league.divisions[0], standing };
  expect(buildSharedLink({ type: 'team', team })).toEqual({ path: '/team/t1', message });
});

test('a table link names its division and lists the first three rows', () => {
  const rows = [9, 6, 3, 0].map((points, index) => ({
    rank: index + 1,
    teamName: 'ABCD'[index],
    points,
    gamesPlayed: 3,
  }));
  expect(buildSharedLink({ type: 'standings', league, division: { divisionId: 'd1', rows } })).toEqual({
    path: '/league/l1/standings?divisionId=d1',
    message: 'Standings · Premier · Riverside League\n1. A (9 Pts)\n2. B (6 Pts)\n3. C (3 Pts)',
  });
});

test("a past season's table link names the season", () => {
  const subject = {
    type: 'standings',
    league: { ...league, currentSeasonId: 's2' },
    division: { divisionId: 'd1', rows: [] },
  };
  expect(buildSharedLink(subject).message).toBe('Standings · Premier · 2025 · Riverside League');
});

test('a leader table link keeps its statistic and division', () => {
  const rows = [{ rank: 1, player: { name: 'Ana' }, team: { name: 'Rovers' }, text: '9' }];
  const location = { divisionId: 'd1', statistic: 'goals' };
  expect(
    buildSharedLink({ type: 'leaders', league, location, tables: [{ key: 'goals', label: 'Goals', rows }] }),
  ).toEqual({
    path: '/league/l1/leaders?divisionId=d1&statistic=goals',
    message: 'Leaders: Goals · Premier · Riverside League\n1. Ana, Rovers (9)',
  });
});
