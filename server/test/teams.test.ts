import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { PLAYER_SEARCH_LIMIT, rostersApi } from '@homestand/domain/api/rosters';
import { teamsApi } from '@homestand/domain/api/teams';
import { TEAM_COLORS } from '@homestand/domain/teams/identity';
import { listGameStatLines } from '../src/results/statLines.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';

const backend = await startTestBackend();
const listPlayers = async (teamId) => (await backend.guest.call(teamsApi.listPlayers, { params: { teamId } })).players;

test('a team has its division, standing, and home and away games of one season', async () => {
  const { teams, addGame, addResult } = await createTestLeague(backend);
  const params = { teamId: teams.Bravo.id };
  const nextGame = await addGame('Bravo', 'Charlie', { startAt: getInstantFromNow(7) });
  const playedGame = await addResult('Alpha', 'Bravo', 0, 2);
  await addGame('Charlie', 'Delta');

  expect(await backend.guest.call(teamsApi.getTeam, { params })).toMatchObject({
    name: 'Bravo',
    division: { name: 'First Division' },
    standing: { rank: 1, wins: 1, form: ['win'] },
  });
  expect((await backend.guest.call(teamsApi.listTeamGames, { params })).games.map(({ id }) => id)).toEqual([
    playedGame.id,
    nextGame.id,
  ]);
  expect(
    (await backend.guest.call(teamsApi.listTeamGames, { params, query: { seasonId: randomUUID() } })).games,
  ).toEqual([]);
});

test('new teams use every colour before any repeats', async () => {
  const { teams } = await createTestLeague(backend, { teamNames: TEAM_COLORS.map((_color, index) => `Team ${index}`) });
  expect(new Set(Object.values(teams).map((team) => team.color))).toEqual(new Set(TEAM_COLORS));
});

test("a captain's rename reaches cached games, and cannot repeat a name in the division", async () => {
  const { params: leagueParams, teams, addGame, addTeamMember } = await createTestLeague(backend);
  const { updatedAt } = await addGame('Alpha', 'Bravo');
  const captain = await addTeamMember('Alpha');
  const updateTeam = (body) => captain.call(teamsApi.updateTeam, { params: { teamId: teams.Alpha.id }, body });

  await expect(updateTeam({ name: 'BRÁVO' })).rejects.toHaveProperty('fieldErrors.name');
  await expect(updateTeam({ color: '#ffffff' })).rejects.toHaveProperty('fieldErrors.color');
  await updateTeam({ name: 'ALPHA' });
  await updateTeam({ color: TEAM_COLORS[4] });
  const { games } = await backend.guest.call(gamesApi.listLeagueGames, {
    params: leagueParams,
    query: { since: updatedAt },
  });
  expect(games).toMatchObject([{ homeTeam: { name: 'ALPHA', color: TEAM_COLORS[4] } }]);
});

test('a removed player keeps their statistics, and the same name restores them', async () => {
  const { staff, teams, addPlayer, addResult } = await createTestLeague(backend);
  const player = await addPlayer('Alpha', 'Ana López', 7);
  const statLines = [{ playerId: player.id, teamId: teams.Alpha.id, stats: { goals: 1 } }];
  const game = await addResult('Alpha', 'Bravo', 1, 0, { statLines });

  await staff.call(rostersApi.removePlayer, { params: { playerId: player.id } });
  expect(await listPlayers(teams.Alpha.id)).toEqual([]);
  expect(await listGameStatLines(backend.context.database, game.id)).toMatchObject(statLines);
  expect((await addPlayer('Bravo', 'Ana López')).id).not.toBe(player.id);
  expect(await addPlayer('Alpha', 'Ana Lopez', 9)).toMatchObject({ id: player.id, number: 9 });
});

test('editing one field of a player keeps the other', async () => {
  const { staff, addPlayer } = await createTestLeague(backend);
  const params = { playerId: (await addPlayer('Alpha', 'Ana', 7)).id };
  expect(await staff.call(rostersApi.updatePlayer, { params, body: { name: 'Anna' } })).toMatchObject({ number: 7 });
  expect(await staff.call(rostersApi.updatePlayer, { params, body: { number: null } })).toMatchObject({
    name: 'Anna',
    number: null,
  });
});

test('a list of players is added whole or not at all', async () => {
  const { staff, teams } = await createTestLeague(backend);
  const addPlayers = (players) =>
    staff.call(rostersApi.createPlayers, { params: { teamId: teams.Alpha.id }, body: { players } });
  await expect(addPlayers([{ name: 'Ana' }, { name: ' ' }])).rejects.toMatchObject({ status: 400 });
  await addPlayers([{ name: 'Bea' }, { name: 'Carla', number: 0 }]);
  expect((await listPlayers(teams.Alpha.id)).map(({ name }) => name)).toEqual(['Carla', 'Bea']);
});

test('player search ignores case, accents and word order, and stays inside the league and category', async () => {
  const { staff, params, teams, addDivision, addPlayer } = await createTestLeague(backend);
  await addDivision('Under 17', ['Echo'], 'Youth');
  await addPlayer('Alpha', 'Adriana Peña');
  await addPlayer('Echo', 'Zoë Ánaya');
  await (await createTestLeague(backend)).addPlayer('Alpha', 'Ana Outside');
  const searchNames = async (query, category) =>
    (await backend.guest.call(rostersApi.searchPlayers, { params, query: { query, category } })).players.map(
      ({ name }) => name,
    );

  expect(await searchNames('ANA')).toEqual(['Zoë Ánaya', 'Adriana Peña']);
  expect(await searchNames('pena adrí')).toEqual(['Adriana Peña']);
  expect(await searchNames('ana', 'Youth')).toEqual(['Zoë Ánaya']);
  expect(await searchNames('%')).toEqual([]);

  const players = Array.from({ length: PLAYER_SEARCH_LIMIT + 1 }, (_value, index) => ({ name: `Sam ${index}` }));
  await staff.call(rostersApi.createPlayers, { params: { teamId: teams.Bravo.id }, body: { players } });
  expect(await searchNames('sam')).toHaveLength(PLAYER_SEARCH_LIMIT);
});
