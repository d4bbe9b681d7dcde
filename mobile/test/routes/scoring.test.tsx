import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { teamsApi } from '@homestand/domain/api/teams';
import { GameStatus } from '@/components/games/GameStatus';
import { callApi } from '@/services/apiClient';
import { createUuid } from '@/services/uuid';
import { waitUntil } from '../support/waitUntil';
import { DEMO, renderApp, waitUntilLoaded } from './renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// Every render of a card renders its GameStatus, so the mock's calls count the cards' renders.
jest.mock('@/components/games/GameStatus', () => ({
  ...jest.requireActual('@/components/games/GameStatus'),
  GameStatus: jest.fn(() => null),
}));

async function createGames(sport = 'volleyball') {
  await renderApp('/', { session: DEMO.staff });
  const league = await callApi(leaguesApi.createLeague, {
    body: { name: 'Rally', sport, timeZone: 'UTC' },
  });
  const params = { leagueId: league.id };
  const division = await callApi(leaguesApi.createDivision, { params, body: { name: 'Open' } });
  const createTeamId = async (name) =>
    (await callApi(teamsApi.createTeam, { params, body: { name, divisionId: division.id } })).id;
  const games = [];
  for (const number of [1, 2, 3]) {
    const teamIds = {
      homeTeamId: await createTeamId(`Home ${number}`),
      awayTeamId: await createTeamId(`Away ${number}`),
    };
    games.push(
      await callApi(gamesApi.createGame, {
        params,
        body: { ...teamIds, startAt: new Date().toISOString(), matchday: 1 },
      }),
    );
  }
  return games;
}

test('the console keeps the screen awake and sends events without the global crypto', async () => {
  const [{ id: gameId, leagueId }] = await createGames();
  await renderApp(`/game/${gameId}/score`, { leagueId, session: DEMO.staff });
  for (const name of ['Point, Home 1', 'Point, Home 1', 'Point, Away 1']) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  await waitUntil(async () =>
    expect((await callApi(gamesApi.getGame, { params: { gameId } })).periodScores).toEqual([[2, 1]]),
  );
  expect(globalThis.crypto).toBeUndefined();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the sheet that chooses a bowler is titled "Who bowls next?"', async () => {
  const [{ id: gameId, leagueId, homeTeamId }] = await createGames('bowling');
  await callApi(teamsApi.createPlayer, { params: { teamId: homeTeamId }, body: { name: 'Ana' } });
  await renderApp(`/game/${gameId}/score`, { leagueId, session: DEMO.staff });
  expect(screen.queryByText('Who bowls next?')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Choose the bowler' }));
  expect(await screen.findByRole('heading', { name: 'Who bowls next?' })).toBeOnTheScreen();
});

test("a score change re-renders that game's card and no other", async () => {
  const games = await createGames();
  const [, { id: gameId, leagueId }] = games;
  const listRenderedIds = () => new Set(GameStatus.mock.calls.map(([{ game }]) => game.id));
  GameStatus.mockClear();
  await renderApp('/games', { leagueId, session: DEMO.staff });
  expect(listRenderedIds()).toEqual(new Set(games.map(({ id }) => id)));

  GameStatus.mockClear();
  const events = [{ id: createUuid(), type: 'point', side: 'home', value: 25 }];
  await callApi(eventsApi.addEvents, { params: { gameId }, body: { events } });
  await waitUntil(() => screen.getByRole('button', { name: /^Home 2 1–0 Away 2/ }));
  await waitUntilLoaded();
  expect(listRenderedIds()).toEqual(new Set([gameId]));
});
