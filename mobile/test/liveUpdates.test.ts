import { focusManager, QueryObserver } from '@tanstack/react-query';
import { gamesApi } from '@homestand/domain/api/games';
import { standingsApi } from '@homestand/domain/api/standings';
import { callApi } from '@/services/apiClient';
import { handleLeagueMessage, refreshAfterResume, RESUBSCRIBE_TIMEOUT_MS } from '@/services/liveUpdates';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { SocketClient } from '@/services/SocketClient';
import { usePreferences } from '@/store/preferences';
import { FakeSocketServer } from '../../dev/backend/FakeSocketServer';
import { createGame } from '../../domain/test/createGame';
import { waitUntil } from './support/waitUntil';

jest.mock('@/services/apiClient', () => ({ callApi: jest.fn() }));

const TOPIC = 'league:league';
const LATER_INSTANT = '2027-01-02T00:00:00.000Z';
const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
  queryClient.clear();
});

/** A fresh query that is on screen. */
function observeQuery(name, data, leagueId = 'league') {
  const queryKey = [name, { params: { leagueId } }];
  const queryFn = jest.fn(async () => data);
  cleanups.push(new QueryObserver(queryClient, { queryKey, queryFn, initialData: data }).subscribe(jest.fn()));
  return { queryFn, getData: () => queryClient.getQueryData(queryKey) };
}

function createGameMessage(game, changes) {
  return { type: 'game.updated', topic: TOPIC, game: { ...game, updatedAt: LATER_INSTANT, ...changes } };
}

test('a live score patches every cached copy of the game without a request', () => {
  const [game, otherGame] = [createGame(), createGame()];
  const list = observeQuery('list', { games: [game, otherGame] });
  const detail = observeQuery('detail', { ...game, timeline: [] });

  handleLeagueMessage(createGameMessage(game, { status: 'live', homeScore: 1 }));
  expect(list.getData().games.map(({ homeScore }) => homeScore)).toEqual([1, 0]);
  expect(list.getData().games[1]).toBe(otherGame);
  expect(detail.getData()).toMatchObject({ homeScore: 1, timeline: [] });
  expect(list.queryFn).not.toHaveBeenCalled();
});

test('a message that arrives late does not undo a newer score', () => {
  const game = createGame({ homeScore: 2, updatedAt: '2027-01-03T00:00:00.000Z' });
  const detail = observeQuery('detail', game);
  handleLeagueMessage(createGameMessage(game, { status: 'live', homeScore: 1 }));
  expect(detail.getData().homeScore).toBe(2);
});

test('a response that predates a live score does not undo it', async () => {
  const game = createGame({ status: 'live' });
  const list = observeQuery('list', { games: [game] });
  const refetch = queryClient.refetchQueries();
  handleLeagueMessage(createGameMessage(game, { homeScore: 1 }));
  await refetch;

  expect(list.queryFn).toHaveBeenCalledTimes(1);
  expect(list.getData().games[0].homeScore).toBe(1);
});

test('a live score that arrives during a first request is applied to its response', async () => {
  const game = createGame({ status: 'live' });
  const queryKey = ['detail', { params: { gameId: game.id } }];
  const request = queryClient.query({ queryKey, queryFn: async () => game });
  handleLeagueMessage(createGameMessage(game, { homeScore: 1 }));
  await request;

  expect(queryClient.getQueryData(queryKey).homeScore).toBe(1);
});

test("a final result refetches its own league's table only", async () => {
  const standings = observeQuery('standings', {});
  const otherStandings = observeQuery('standings', {}, 'other-league');
  handleLeagueMessage(createGameMessage(createGame(), { status: 'final' }));
  await waitUntil(() => expect(standings.queryFn).toHaveBeenCalledTimes(1));
  expect(otherStandings.queryFn).not.toHaveBeenCalled();
});

test('changes during a request cause one more request after it', async () => {
  const standings = observeQuery('standings', { points: 0 });
  standings.queryFn.mockResolvedValueOnce({ points: 3 }).mockResolvedValue({ points: 9 });
  for (let messageCount = 0; messageCount < 3; messageCount++) {
    handleLeagueMessage({ type: 'league.updated', topic: TOPIC, updatedAt: LATER_INSTANT });
  }
  await waitUntil(() => expect(standings.getData()).toEqual({ points: 9 }));
  expect(standings.queryFn).toHaveBeenCalledTimes(2);
});

test('after a reconnect the client fetches what it missed, and messages flow again', async () => {
  const server = await FakeSocketServer.start();
  const game = createGame({ status: 'live' });
  const detail = observeQuery('detail', game);
  const client = new SocketClient();
  client.addListener(handleLeagueMessage);
  client.subscribe(TOPIC);
  cleanups.push(client.start({ apiUrl: server.apiUrl, getToken: () => null, onOpen: jest.fn() }), () => server.close());
  await waitUntil(() => expect(detail.queryFn).toHaveBeenCalledTimes(1));

  server.dropConnections();
  detail.queryFn.mockResolvedValue({ ...game, homeScore: 1 });
  await waitUntil(() => expect(detail.getData().homeScore).toBe(1));

  server.publishMessage(createGameMessage(game, { homeScore: 2 }));
  await waitUntil(() => expect(detail.getData().homeScore).toBe(2));
});

test('a resume refreshes each stale query once, whether or not its topic is subscribed again', async () => {
  jest.useFakeTimers();
  queryClient.mount();
  const queries = [observeQuery('standings', {}), observeQuery('standings', {}, 'unsubscribed-league')];
  cleanups.push(
    () => queryClient.unmount(),
    () => jest.useRealTimers(),
  );
  const listRequestCounts = () => queries.map(({ queryFn }) => queryFn.mock.calls.length);
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(3_600_000);

  focusManager.setFocused(true);
  refreshAfterResume();
  await jest.advanceTimersByTimeAsync(100);
  handleLeagueMessage({ type: 'subscribed', topic: TOPIC });
  await jest.advanceTimersByTimeAsync(100);
  expect(listRequestCounts()).toEqual([1, 0]);
  await jest.advanceTimersByTimeAsync(RESUBSCRIBE_TIMEOUT_MS);
  expect(listRequestCounts()).toEqual([1, 1]);
});

describe('stored queries of the Games and Standings tabs that have no observer', () => {
  const getTableKey = (leagueId) =>
    getQueryKey(standingsApi.getStandings, { params: { leagueId }, query: { view: 'overall' } });
  const subscribedMessage = { type: 'subscribed', topic: TOPIC, updatedAt: LATER_INSTANT };
  const resultMessage = { ...createGameMessage(createGame(), { status: 'final' }), updatedAt: LATER_INSTANT };

  async function countRequests(message) {
    callApi.mockClear();
    handleLeagueMessage(message);
    await new Promise((resolve) => setTimeout(resolve));
    return callApi.mock.calls.length;
  }

  beforeEach(() => {
    usePreferences.setState({ leagueId: 'league' });
    queryClient.setQueryData(getTableKey('league'), { points: 0 });
    callApi.mockResolvedValue({ points: 3 });
  });

  test('are fetched after a result, and after a reconnect only if the league has changed', async () => {
    expect(await countRequests(createGameMessage(createGame(), { status: 'live' }))).toBe(0);
    expect(await countRequests(resultMessage)).toBe(1);
    expect(queryClient.getQueryData(getTableKey('league'))).toEqual({ points: 3 });
    expect(await countRequests(subscribedMessage)).toBe(0);
    expect(await countRequests({ ...subscribedMessage, updatedAt: '2027-01-03T00:00:00.000Z' })).toBe(1);
  });

  test('are fetched after a reconnect if their last request failed', async () => {
    callApi.mockRejectedValueOnce(new Error('No response'));
    await countRequests(resultMessage);
    expect(await countRequests(subscribedMessage)).toBe(1);
  });

  test('include the games after a change that sends none', async () => {
    const gamesKey = getQueryKey(gamesApi.listLeagueGames, { params: { leagueId: 'league' } });
    const season = { seasonId: 'season', updatedAt: LATER_INSTANT };
    queryClient.setQueryData(gamesKey, { ...season, games: [] });
    callApi.mockResolvedValue({ ...season, games: [createGame()], deletedIds: [], nextCursor: null });
    await countRequests({ ...subscribedMessage, type: 'league.updated' });
    expect(queryClient.getQueryData(gamesKey).games).toHaveLength(1);
  });

  test('are not fetched for a league other than the chosen one', async () => {
    usePreferences.setState({ leagueId: 'other-league' });
    expect(await countRequests(resultMessage)).toBe(0);
  });
});
