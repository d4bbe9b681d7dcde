import { randomInt, randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { gamesApi } from '@homestand/domain/api/games';
import { callApi } from '@/services/apiClient';
import { applyLeagueGame, fetchLeagueGames, shrinkLeagueGames } from '@/services/leagueGames';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { QueryStorage } from '@/services/queryStorage';
import { createGame } from '../../domain/test/createGame';

jest.mock('@/services/apiClient');

const QUERY_KEY = getQueryKey(gamesApi.listLeagueGames, { params: { leagueId: 'league' } });
const [FIRST_INSTANT, SECOND_INSTANT, THIRD_INSTANT] = [1, 2, 3].map((day) => `2027-01-0${day}T00:00:00.000Z`);
const [gameA, gameB, gameC] = ['a', 'b', 'c'].map((id) => createGame({ id, updatedAt: FIRST_INSTANT }));

function createPage(games, fields = {}) {
  return { games, deletedIds: [], seasonId: 'season', updatedAt: SECOND_INSTANT, nextCursor: null, ...fields };
}

function cacheGames(games, updatedAt = FIRST_INSTANT) {
  queryClient.setQueryData(QUERY_KEY, { games, seasonId: 'season', updatedAt });
}

function listSentQueries() {
  return callApi.mock.calls.map(([, input]) => input.query);
}

afterEach(() => {
  queryClient.clear();
  callApi.mockReset();
});

test('the first download follows every page of one season', async () => {
  callApi.mockResolvedValueOnce(createPage([gameA], { nextCursor: 'next' })).mockResolvedValueOnce(createPage([gameB]));
  expect(await fetchLeagueGames('league')).toEqual({
    games: [gameA, gameB],
    seasonId: 'season',
    updatedAt: SECOND_INSTANT,
  });
  expect(listSentQueries()).toEqual([{}, { seasonId: 'season', cursor: 'next' }]);
});

test('a later request sends since, and merges changes and deletions', async () => {
  cacheGames([gameA, gameB, gameC]);
  const changedGame = { ...gameB, homeScore: 3, updatedAt: SECOND_INSTANT };
  callApi.mockResolvedValueOnce(createPage([changedGame], { deletedIds: ['c'] }));
  expect(await fetchLeagueGames('league')).toMatchObject({ games: [gameA, changedGame], updatedAt: SECOND_INSTANT });
  expect(listSentQueries()).toEqual([{ since: FIRST_INSTANT }]);
});

test('a socket message that arrives during the request outlives the older response', async () => {
  cacheGames([gameA]);
  callApi.mockResolvedValueOnce(createPage([{ ...gameA, homeScore: 1, updatedAt: SECOND_INSTANT }]));
  const request = fetchLeagueGames('league');
  queryClient.setQueryData(QUERY_KEY, (data) =>
    applyLeagueGame(data, { ...gameA, homeScore: 2, updatedAt: THIRD_INSTANT }),
  );
  expect(await request).toMatchObject({ games: [{ homeScore: 2 }], updatedAt: SECOND_INSTANT });
});

test('a new season is downloaded whole and replaces the cached one', async () => {
  cacheGames([gameA]);
  callApi
    .mockResolvedValueOnce(createPage([gameC], { seasonId: 'next-season' }))
    .mockResolvedValueOnce(createPage([gameB, gameC], { seasonId: 'next-season' }));
  expect(await fetchLeagueGames('league')).toMatchObject({ games: [gameB, gameC], seasonId: 'next-season' });
  expect(listSentQueries()).toEqual([{ since: FIRST_INSTANT }, {}]);
});

function createSeason(gameCount) {
  const teams = Array.from({ length: 200 }, (_value, index) => ({
    id: randomUUID(),
    name: `Águilas del Distrito ${index}`,
    color: '#224466',
    logoUrl: `/images/${randomUUID()}`,
  }));
  const venues = teams.slice(0, 30).map(({ name }) => ({ id: randomUUID(), name, note: 'x'.repeat(300) }));
  return Array.from({ length: gameCount }, (_value, index) => {
    const [homeTeam, awayTeam] = [teams[randomInt(teams.length)], teams[randomInt(teams.length)]];
    const venue = venues[randomInt(venues.length)];
    const startAt = new Date(Date.now() + (index - gameCount / 2) * 3_600_000).toISOString();
    return createGame({
      id: randomUUID(),
      homeTeam,
      awayTeam,
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam.id,
      venue,
      venueId: venue.id,
      startAt,
      updatedAt: startAt,
      homeScore: randomInt(120),
      awayScore: randomInt(120),
      periodScores: Array.from({ length: 4 }, () => [randomInt(30), randomInt(30)]),
    });
  });
}

/** Stores `games`, empties the cache and restores it. Returns the restored games. */
async function restartWithGames(games) {
  await AsyncStorage.clear();
  queryClient.setQueryDefaults(QUERY_KEY, { meta: { shrinkStoredData: shrinkLeagueGames } });
  const stopStoring = await new QueryStorage(queryClient).start();
  cacheGames(games);
  stopStoring();
  await flushPromises();
  queryClient.clear();
  (await new QueryStorage(queryClient).start())();
  return queryClient.getQueryData(QUERY_KEY).games;
}

test('a season of 4,000 games is stored whole in under 1 MB, so a cold start asks only for changes', async () => {
  const games = createSeason(4_000);
  expect(JSON.stringify(await restartWithGames(games))).toBe(JSON.stringify(games));
  const [[, entry]] = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(entry)).toBeLessThan(1_000_000);

  callApi.mockResolvedValueOnce(createPage([]));
  expect((await fetchLeagueGames('league')).games).toHaveLength(4_000);
  expect(listSentQueries()).toEqual([{ since: FIRST_INSTANT }]);
});

test('a season too large to store keeps the games around today, and is downloaded whole next time', async () => {
  const games = createSeason(8_000);
  const restoredIds = (await restartWithGames(games)).map(({ id }) => id);
  expect([0, 3_999, 4_001, 7_999].filter((index) => restoredIds.includes(games[index].id))).toEqual([3_999, 4_001]);

  callApi.mockResolvedValueOnce(createPage([gameA], { updatedAt: games.at(-1).updatedAt }));
  expect((await fetchLeagueGames('league')).games).toEqual([gameA]);
  expect(listSentQueries()).toEqual([{}]);
});
