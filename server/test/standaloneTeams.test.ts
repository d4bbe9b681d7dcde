import { expect, test } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { videosApi } from '@homestand/domain/api/videos';
import { startTestBackend } from './support/backend.ts';
import { createEmail } from './support/leagues.ts';
import { createTestStandaloneTeam, getLocalStartAt, getOperator } from './support/pickup.ts';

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
  expect((await admin.sendRequest(leagueSetupApi.deleteLeague, { params })).status).toBe(204);
});
