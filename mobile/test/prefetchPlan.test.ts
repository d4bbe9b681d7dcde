import { isStartingSoon, selectPrefetchGames } from '@/services/scoring/prefetchPlan';

const NOW_MS = Date.parse('2027-01-09T10:00:00Z');
const games = Array.from({ length: 50 }, (_value, index) => ({ id: String(index), updatedAt: '1' }));

function countRequests({ ageMs, leagueUpdatedAt = '2', gameUpdatedAt = '1' }) {
  const record = { log: { updatedAt: gameUpdatedAt, leagueUpdatedAt }, fetchedAtMs: NOW_MS - ageMs };
  const findRecord = () => (ageMs === undefined ? undefined : record);
  return selectPrefetchGames(games, { nowMs: NOW_MS, findRecord, getLeagueUpdatedAt: () => '2' }).length;
}

test.each([
  ['no stored logs', {}, 20],
  ['an unchanged league', { ageMs: 86_400_000 }, 0],
  ['changed games', { ageMs: 0, gameUpdatedAt: '0' }, 20],
  ['a changed league and recent logs', { ageMs: 60_000, leagueUpdatedAt: '1' }, 0],
  ['a changed league and old logs', { ageMs: 600_000, leagueUpdatedAt: '1' }, 20],
])('request count with %s', (_name, stored, expectedCount) => {
  expect(countRequests(stored)).toBe(expectedCount);
});

test('a game starts soon from a week before its time until six hours after it', () => {
  const isSoon = (leadHours, status = 'scheduled') =>
    isStartingSoon({ status, startAt: new Date(NOW_MS + leadHours * 3_600_000).toISOString() }, NOW_MS);
  expect([-7, -1, 160, 170].map((leadHours) => isSoon(leadHours))).toEqual([false, true, true, false]);
  expect(isSoon(1, 'cancelled')).toBe(false);
});
