import { expect, test } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { standingsApi } from '@homestand/domain/api/standings';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { teamsApi } from '@homestand/domain/api/teams';
import { usersApi } from '@homestand/domain/api/users';
import { getStandingsPath } from '@homestand/domain/links/paths';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createTestLeague } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const { guest } = backend;
const getLeague = (params, query) => guest.call(leaguesApi.getLeague, { params, query });
const listGames = (params, query) => guest.call(gamesApi.listLeagueGames, { params, query });

async function listPoints(params, query) {
  const { divisions } = await guest.call(standingsApi.getStandings, { params, query });
  return divisions.map(({ rows }) => Object.fromEntries(rows.map((row) => [row.teamName, row.points])));
}

/** Alpha beat Bravo 2-0 at a venue, with both goals by Ana, and has an unplayed return game. Staff follow Alpha. */
async function createPlayedLeague() {
  const testLeague = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo'] });
  const { staff, params, teams } = testLeague;
  const secondDivision = await testLeague.addDivision('Second Division', ['Echo']);
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park' } });
  const player = await testLeague.addPlayer('Alpha', 'Ana');
  const statLines = [{ playerId: player.id, teamId: teams.Alpha.id, stats: { goals: 2 } }];
  await testLeague.addResult('Alpha', 'Bravo', 2, 0, { venueId: venue.id, statLines, startAt: '2021-01-09T10:00:00Z' });
  await testLeague.addGame('Bravo', 'Alpha', { startAt: '2031-07-05T10:00:00Z' });
  await staff.call(followingApi.followTeam, { params: { teamId: teams.Alpha.id } });
  return { ...testLeague, secondDivision, venue, player, since: (await listGames(params)).updatedAt };
}

test('divisions are added, renamed and ordered together, and a repeated name is refused beside it', async () => {
  const { staff, params, division } = await createTestLeague(backend);
  const saveDivisions = (divisions) => staff.call(leagueSetupApi.saveDivisions, { params, body: { divisions } });
  await saveDivisions([
    { name: 'Premier', category: 'Women' },
    { ...division, name: 'Premier' },
  ]);
  expect((await getLeague(params)).divisions).toMatchObject([
    { category: 'Women' },
    { id: division.id, name: 'Premier' },
  ]);
  await expect(saveDivisions(['Élite', 'elite'].map((name) => ({ name, category: '' })))).rejects.toMatchObject({
    fieldErrors: { 'divisions.1.name': 'This name is already in the list.' },
  });
});

test('a list of teams is added all or none', async () => {
  const { staff, params, division } = await createTestLeague(backend, { teamNames: ['Alpha'] });
  const teams = ['Zulu', 'ALPHA'].map((name) => ({ name, divisionId: division.id }));
  await expect(staff.call(leagueSetupApi.createTeams, { params, body: { teams } })).rejects.toThrow('ALPHA');
  expect((await getLeague(params)).teams).toHaveLength(1);
});

test.each([
  [false, ['2021-01-09T10:00:00.000Z', '2031-07-05T10:00:00.000Z']],
  [true, ['2021-01-09T09:00:00.000Z', '2031-07-05T08:00:00.000Z']],
])('a new time zone with keepsLocalTimes %s rewrites every offset', async (keepsLocalTimes, expectedStarts) => {
  const { staff, params, since } = await createPlayedLeague();
  await staff.call(leagueSetupApi.updateLeague, { params, body: { timeZone: 'Europe/Madrid', keepsLocalTimes } });
  expect((await listGames(params, { since })).games).toMatchObject([
    { startAt: expectedStarts[0], utcOffsetMinutes: 60, status: 'final' },
    { startAt: expectedStarts[1], utcOffsetMinutes: 120 },
  ]);
});

test('the sport changes, with its rules, only until the first score', async () => {
  const changeSport = ({ staff, params }) =>
    staff.call(leagueSetupApi.updateLeague, { params, body: { sport: 'basketball' } });
  const newLeague = await createTestLeague(backend);
  await changeSport(newLeague);
  expect(await getLeague(newLeague.params)).toMatchObject({ sport: 'basketball', settings: { periodCount: 4 } });
  await expect(changeSport(await createPlayedLeague())).rejects.toThrow("can't change");
});

test('the sport changes between teams and competitors only while the league has no teams', async () => {
  const changeSport = ({ staff, params }, sport) =>
    staff.call(leagueSetupApi.updateLeague, { params, body: { sport } });
  await expect(changeSport(await createTestLeague(backend), 'mma')).rejects.toThrow('MMA has no teams');
  const combatLeague = await createCombatLeague(backend, 'mma', { Ana: 'North' });
  await expect(changeSport(combatLeague, 'football')).rejects.toThrow('Football has no academies');
  await changeSport(combatLeague, 'jiujitsu');
  await combatLeague.staff.call(leagueSetupApi.deleteTeam, {
    params: { teamId: combatLeague.competitors.Ana.team.id },
  });
  await changeSport(combatLeague, 'football');
  expect(await getLeague(combatLeague.params)).toMatchObject({ sport: 'football', teams: [] });
});

test('a moved team takes its results along, and its unplayed games go only on request', async () => {
  const { staff, params, teams, division, secondDivision, since } = await createPlayedLeague();
  const moveTeam = (body) => staff.call(leagueSetupApi.moveTeam, { params: { teamId: teams.Alpha.id }, body });
  await expect(moveTeam({ divisionId: null, deletesUnplayedGames: true })).rejects.toThrow('Withdraw it');
  await moveTeam({ divisionId: secondDivision.id });
  expect(await listPoints(params)).toEqual([{ Bravo: 0 }, { Alpha: 3, Echo: 0 }]);
  expect((await listGames(params, { since })).games).toMatchObject([
    { divisionId: secondDivision.id, awayDivisionId: division.id },
    { divisionId: division.id, awayDivisionId: secondDivision.id },
  ]);
  await moveTeam({ divisionId: division.id, deletesUnplayedGames: true });
  expect((await listGames(params)).games).toHaveLength(2);
  await moveTeam({ divisionId: secondDivision.id, deletesUnplayedGames: true });
  expect((await listGames(params)).games).toMatchObject([{ status: 'final' }]);
});

test('a transferred player keeps the goals scored for the former team, also when the new team is deleted', async () => {
  const { staff, params, teams, player } = await createPlayedLeague();
  const teamId = teams.Echo.id;
  await staff.call(leagueSetupApi.transferPlayer, { params: { playerId: player.id }, body: { teamId, number: 9 } });
  expect((await guest.call(teamsApi.listPlayers, { params: { teamId } })).players).toMatchObject([
    { id: player.id, number: 9 },
  ]);
  await staff.call(leagueSetupApi.deleteTeam, { params: { teamId } });
  const { tables } = await guest.call(statisticsApi.getLeaders, { params });
  expect(tables[0].rows).toMatchObject([{ player: { name: 'Ana' }, team: { name: 'Alpha' } }]);
});

test.each([
  ['team', leagueSetupApi.deleteTeam, { playerCount: 1 }, 2],
  ['division', leagueSetupApi.deleteDivision, { teamCount: 2 }, 3],
])(
  'deleting a %s is counted first and reaches `since` requests',
  async (kind, endpoint, expectedCounts, expectedTeamCount) => {
    const { staff, params, teams, division, since } = await createPlayedLeague();
    const ids = { teamId: teams.Alpha.id, divisionId: division.id };
    expect(
      await staff.call(leagueSetupApi.getDeletionImpact, { params, query: { id: ids[`${kind}Id`] } }),
    ).toMatchObject({
      gameCount: 2,
      resultCount: 1,
      ...expectedCounts,
    });
    await staff.call(endpoint, { params: { ...params, ...ids } });
    expect((await listGames(params, { since })).deletedIds).toHaveLength(2);
    expect((await getLeague(params)).teams).toHaveLength(expectedTeamCount);
  },
);

test("a venue's new note and its deletion both reach `since` requests", async () => {
  const { staff, params, venue, since } = await createPlayedLeague();
  await staff.call(leagueSetupApi.saveVenues, { params, body: { venues: [{ ...venue, note: 'North gate' }] } });
  const { games, updatedAt } = await listGames(params, { since });
  expect(games).toMatchObject([{ venue: { note: 'North gate' } }]);
  await staff.call(leagueSetupApi.deleteVenue, { params: { ...params, venueId: venue.id } });
  expect((await listGames(params, { since: updatedAt })).games).toMatchObject([{ venue: null, status: 'final' }]);
});

test("another league's rows can be neither changed nor deleted", async () => {
  const { staff, params, player } = await createPlayedLeague();
  await staff.call(seasonsApi.startSeason, { params, body: { name: 'Next' } });
  const { league, division, venue, teams } = await createPlayedLeague();
  const responses = await Promise.all([
    staff.sendRequest(leagueSetupApi.saveDivisions, { params, body: { divisions: [division] } }),
    staff.sendRequest(leagueSetupApi.saveVenues, { params, body: { venues: [venue] } }),
    staff.sendRequest(leagueSetupApi.moveTeam, {
      params: { teamId: player.teamId },
      body: { divisionId: division.id },
    }),
    staff.sendRequest(leagueSetupApi.transferPlayer, {
      params: { playerId: player.id },
      body: { teamId: teams.Alpha.id },
    }),
    staff.sendRequest(leagueSetupApi.deleteDivision, { params: { ...params, divisionId: division.id } }),
    staff.sendRequest(leagueSetupApi.deleteVenue, { params: { ...params, venueId: venue.id } }),
    staff.sendRequest(seasonsApi.deleteSeason, { params: { ...params, seasonId: league.currentSeasonId } }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400, 404, 404, 404]);
});

test("deleting a league notifies subscribers and removes its users' roles and follows", async () => {
  const { staff, params } = await createPlayedLeague();
  const socket = await openTestSocket(backend.url);
  await socket.subscribe(`league:${params.leagueId}`);
  await staff.call(leagueSetupApi.deleteLeague, { params });
  await socket.takeMessage('league.updated');
  await expect(getLeague(params)).rejects.toMatchObject({ status: 404 });
  const { roles, followedTeamIds } = await staff.call(usersApi.getCurrentUser, {});
  expect([roles, followedTeamIds]).toEqual([{}, []]);
});

test('a new season moves teams, keeps follows and the past, and deleting it restores the previous one', async () => {
  const { staff, league, params, teams, division, secondDivision } = await createPlayedLeague();
  const pastPoints = await listPoints(params);
  const moves = [
    { teamId: teams.Bravo.id, divisionId: secondDivision.id },
    { teamId: teams.Echo.id, divisionId: null },
  ];
  const season = await staff.call(seasonsApi.startSeason, { params, body: { name: 'Next', moves } });
  await expect(staff.call(seasonsApi.startSeason, { params, body: { name: 'next' } })).rejects.toMatchObject({
    status: 409,
  });
  expect(await listPoints(params)).toEqual([{ Alpha: 0 }, { Bravo: 0 }]);
  expect((await listGames(params)).games).toEqual([]);
  expect((await staff.call(usersApi.getCurrentUser, {})).followedTeamIds).toEqual([teams.Alpha.id]);
  expect(await listPoints(params, { seasonId: league.currentSeasonId })).toEqual(pastPoints);
  expect(await (await fetch(backend.url + getStandingsPath(league.id, division.id))).text()).toContain('Bravo');

  const body = { name: 'echo', divisionId: (await getLeague(params)).divisions[0].id };
  expect((await staff.call(teamsApi.createTeam, { params, body })).id).toBe(teams.Echo.id);

  const deleteSeason = (seasonId) => staff.call(seasonsApi.deleteSeason, { params: { ...params, seasonId } });
  await deleteSeason(season.id);
  expect(await listPoints(params)).toEqual(pastPoints);
  await expect(deleteSeason(league.currentSeasonId)).rejects.toMatchObject({ code: 'last_season' });
});
