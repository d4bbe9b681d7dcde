import { gamesApi } from '@homestand/domain/api/games';
import { callApi } from '@/services/apiClient';
import { applyLeagueGame, fetchLeagueGames, selectStoredGames } from '@/services/leagueGames';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { MAX_DATA_CHARACTERS } from '@/services/queryStorage';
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

test('a season too large to store keeps the games around today, and is downloaded whole next time', async () => {
  const games = Array.from({ length: 2_000 }, (_value, index) =>
    createGame({ startAt: new Date(Date.now() + (index - 1_000) * 86_400_000).toISOString() }),
  );
  const storedData = selectStoredGames({ games, seasonId: 'season', updatedAt: FIRST_INSTANT });
  expect([0, 999, 1_001, 1_999].map((index) => storedData.games.includes(games[index]))).toEqual([
    false,
    true,
    true,
    false,
  ]);

  cacheGames(storedData.games, storedData.updatedAt);
  callApi.mockResolvedValueOnce(createPage([gameA]));
  expect((await fetchLeagueGames('league')).games).toEqual([gameA]);
  expect(listSentQueries()).toEqual([{}]);
});

test.each([500, 4_000])('a season of %i games with long venue notes is cut to fit one storage entry', (gameCount) => {
  const venue = { id: 'venue', name: 'Park', note: 'x'.repeat(1_500) };
  const games = Array.from({ length: gameCount }, () => createGame({ venue }));
  const storedData = selectStoredGames({ games, seasonId: 'season', updatedAt: FIRST_INSTANT });
  expect(JSON.stringify(storedData).length).toBeLessThanOrEqual(MAX_DATA_CHARACTERS);
  expect(storedData.games.length).toBeGreaterThanOrEqual(250);
  expect(storedData.updatedAt).toBeNull();
});
