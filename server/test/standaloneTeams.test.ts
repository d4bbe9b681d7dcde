import { expect, test } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { videosApi } from '@homestand/domain/api/videos';
import { startTestBackend } from './support/backend.ts';
import { createFollower } from './support/follows.ts';
import { drainJobs } from './support/jobs.ts';
import { createEmail } from './support/leagues.ts';
import { createTestStandaloneTeam, getLocalStartAt, getOperator, listUserAlertBodies } from './support/pickup.ts';

const backend = await startTestBackend();
const operator = await getOperator(backend);
const fetchPage = async (path) => (await fetch(backend.url + path)).text();
const acceptInvitation = async (user, { token }) =>
  (await user.sendRequest(invitationsApi.acceptInvitation, { params: { token } })).status;

test('one invitation creates one team, for basketball only', async () => {
  const user = await backend.signIn(createEmail());
  const createTeam = (sport) =>
    user.call(standaloneTeamsApi.createTeam, { body: { name: 'Hoops', timeZone: 'UTC', sport } });
  await expect(createTeam('basketball')).rejects.toMatchObject({
    status: 403,
    message: expect.stringContaining('invitation'),
  });
  const invitation = await operator.call(standaloneTeamsApi.createInvitation, {});
  expect(await fetchPage(`/invite/${invitation.token}`)).toContain('team administrator');
  await acceptInvitation(user, invitation);
  await expect(createTeam('football')).rejects.toMatchObject({
    fieldErrors: { sport: expect.stringContaining('basketball only') },
  });
  const outcomes = await Promise.allSettled([createTeam('basketball'), createTeam('basketball')]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await acceptInvitation(user, invitation)).toBe(410);
  expect(await user.call(standaloneTeamsApi.listTeams, {})).toMatchObject({
    teams: [{ name: 'Hoops' }],
    canCreateTeam: false,
  });
});

test('a revoked invitation admits nobody, and an open one only one of two simultaneous callers', async () => {
  const users = [await backend.signIn(createEmail()), await backend.signIn(createEmail())];
  const revoked = await operator.call(standaloneTeamsApi.createInvitation, {});
  const open = await operator.call(standaloneTeamsApi.createInvitation, {});
  await operator.call(standaloneTeamsApi.revokeInvitation, { params: { invitationId: revoked.id } });
  expect((await operator.call(standaloneTeamsApi.listInvitations, {})).invitations).toMatchObject([{ url: open.url }]);
  expect(await acceptInvitation(users[0], revoked)).toBe(410);
  const statuses = await Promise.all(users.map((user) => acceptInvitation(user, open)));
  expect(statuses.filter((status) => status === 200)).toHaveLength(1);
});

test('an opponent is matched by name, and can change until there is a score', async () => {
  const { admin, team, addGame } = await createTestStandaloneTeam(backend);
  const game = await addGame('Águilas', { venueName: 'Gym' });
  expect(game).toMatchObject({
    teamId: team.id,
    homeTeamId: team.id,
    opponentName: 'Águilas',
    pickupGroupId: null,
    venue: { name: 'Gym' },
  });
  expect(await addGame('aguilas', { side: 'away' })).toMatchObject({
    homeTeamId: game.awayTeamId,
    opponentName: 'Águilas',
  });
  await expect(addGame(team.name)).rejects.toMatchObject({ status: 400 });

  const params = { gameId: game.id, teamId: team.id };
  const changeOpponent = (opponentName) =>
    admin.call(standaloneTeamsApi.updateGame, {
      params,
      body: { opponentName, side: 'away', localStartAt: getLocalStartAt(-1) },
    });
  expect(await changeOpponent('Bears')).toMatchObject({ awayTeamId: team.id, opponentName: 'Bears' });
  await admin.call(resultsApi.recordResult, { params, body: { homeScore: 50, awayScore: 61 } });
  await expect(changeOpponent('Águilas')).rejects.toMatchObject({ status: 400 });
  expect((await backend.guest.call(teamsApi.getTeam, { params })).standing).toMatchObject({
    record: '1-0',
    form: ['win'],
  });
});

test('a team is public with its videos, but unlisted and without league pages', async () => {
  const { admin, team, params, addGame } = await createTestStandaloneTeam(backend);
  const { id: gameId } = await addGame('Bears');
  await admin.call(videosApi.addVideo, { params: { gameId }, body: { url: 'https://youtu.be/aaaaaaaaaaa' } });
  await admin.call(teamsApi.updateTeam, { params, body: { name: 'Unlisted Five' } });
  expect((await backend.guest.call(leaguesApi.getLeague, { params })).name).toBe('Unlisted Five');

  const query = { query: 'Unlisted' };
  expect((await admin.call(leaguesApi.searchLeagues, { query })).leagues).toEqual([]);
  expect((await admin.call(followingApi.searchTeams, { query })).teams).toEqual([]);
  expect((await admin.call(leagueSetupApi.listStaffLeagues, {})).leagues).toEqual([]);
  expect((await fetch(`${backend.url}/league/${team.leagueId}`)).status).toBe(404);
  expect(await fetchPage(`/game/${gameId}`)).toContain('aaaaaaaaaaa');
  for (const page of [await fetchPage(`/team/${team.id}`), await fetchPage(`/game/${gameId}`)]) {
    expect(page).toContain('Bears');
    expect(page).not.toContain('/league/');
  }
});

test('a new season starts the record again and takes the coming games, which outlive its deletion', async () => {
  const { admin, params, addGame } = await createTestStandaloneTeam(backend);
  const recordResult = ({ id: gameId }, homeScore) =>
    admin.call(resultsApi.recordResult, { params: { gameId }, body: { homeScore, awayScore: 50 } });
  const getRecord = async () => (await admin.call(teamsApi.getTeam, { params })).standing.record;
  const listOpponents = async (seasonId) =>
    (await admin.call(teamsApi.listTeamGames, { params, query: { seasonId } })).games.map(
      ({ opponentName }) => opponentName,
    );
  const firstGame = await recordResult(await addGame('Bears', { localStartAt: getLocalStartAt(-7) }), 60);
  const secondGame = await addGame('Owls');
  await addGame('Foxes', { localStartAt: getLocalStartAt(9) });

  const { id: seasonId } = await admin.call(seasonsApi.startSeason, { params, body: { name: 'Spring' } });
  expect(await listOpponents()).toEqual(['Owls', 'Foxes']);
  expect(await listOpponents(firstGame.seasonId)).toEqual(['Bears']);
  await recordResult(secondGame, 40);
  expect(await getRecord()).toBe('0-1');

  await admin.call(seasonsApi.deleteSeason, { params: { ...params, seasonId } });
  expect(await listOpponents()).toEqual(['Bears', 'Foxes']);
  expect(await getRecord()).toBe('1-0');
});

test("followers are alerted about the administrator's changes, and the administrator is not", async () => {
  const { admin, team, addGame } = await createTestStandaloneTeam(backend);
  const fan = await createFollower(backend, team);
  const { id: gameId } = await addGame('Bears');
  await drainJobs(backend.context.database);
  await admin.call(resultsApi.recordResult, { params: { gameId }, body: { homeScore: 60, awayScore: 50 } });
  await drainJobs(backend.context.database);
  expect(await listUserAlertBodies(backend, fan)).toHaveLength(2);
  expect(await listUserAlertBodies(backend, admin)).toEqual([]);
});

test("an administrator is alerted about another one's change to a game that they have just changed", async () => {
  const { admin, team, params, addGame } = await createTestStandaloneTeam(backend);
  const otherAdmin = await createFollower(backend, team);
  const invitation = await admin.call(invitationsApi.createLeagueInvitation, { params, body: { role: 'staff' } });
  await acceptInvitation(otherAdmin, invitation);
  const { id: gameId } = await addGame('Bears');
  await otherAdmin.call(resultsApi.recordResult, { params: { gameId }, body: { homeScore: 60, awayScore: 50 } });
  await drainJobs(backend.context.database);
  expect(await listUserAlertBodies(backend, admin)).toEqual([expect.stringContaining('60–50')]);
});

test('a deleted team leaves no page, game or follow', async () => {
  const { admin, team, params, addGame } = await createTestStandaloneTeam(backend);
  const { id: gameId } = await addGame('Bears');
  await admin.call(teamsApi.createPlayer, { params, body: { name: 'Ana' } });
  await admin.call(resultsApi.recordResult, { params: { gameId }, body: { homeScore: 60, awayScore: 50 } });
  expect(await admin.call(leagueSetupApi.getDeletionImpact, { params })).toMatchObject({
    playerCount: 1,
    resultCount: 1,
  });
  await admin.call(leagueSetupApi.deleteLeague, { params });
  for (const path of [`/team/${team.id}`, `/game/${gameId}`])
    expect((await fetch(backend.url + path)).status).toBe(404);
  expect((await admin.call(followingApi.listFollows, {})).follows).toEqual([]);
  expect((await admin.call(standaloneTeamsApi.listTeams, {})).teams).toEqual([]);
});
