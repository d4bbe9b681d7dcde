import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { membersApi } from '@homestand/domain/api/members';
import { getLeagueTopic } from '@homestand/domain/api/socketMessages';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { teamsApi } from '@homestand/domain/api/teams';
import { startTestBackend } from './support/backend.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import { getOperator } from './support/pickup.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const createUser = () => backend.signIn(createEmail());
const acceptInvitation = (user, { token }) => user.call(invitationsApi.acceptInvitation, { params: { token } });
const getPreview = ({ token }) => backend.guest.call(invitationsApi.getInvitation, { params: { token } });

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const { staff, params } = testLeague;
  const teamParams = { teamId: testLeague.teams.Alpha.id };
  const createInvitation = (role, inviter = staff) =>
    role === 'staff'
      ? inviter.call(invitationsApi.createLeagueInvitation, { params })
      : inviter.call(invitationsApi.createTeamInvitation, { params: teamParams, body: { role } });
  async function addMember(role) {
    const user = await createUser();
    await acceptInvitation(user, await createInvitation(role));
    return user;
  }
  const removeStaff = (caller, { userId }) =>
    caller.call(membersApi.removeLeagueMember, { params: { ...params, userId } });
  const removeFromTeam = (caller, { userId }) =>
    caller.call(membersApi.removeTeamMember, { params: { ...teamParams, userId } });
  return { ...testLeague, teamParams, createInvitation, addMember, removeStaff, removeFromTeam };
}

test('a captain link admits exactly one of several concurrent users, who can repeat the request', async () => {
  const { league, teams, createInvitation } = await createFixture();
  const invitation = await createInvitation('captain');
  expect(invitation.url).toBe(`${backend.url}/invite/${invitation.token}`);
  expect(await getPreview(invitation)).toMatchObject({ status: 'open', role: 'captain', team: { name: 'Alpha' } });

  const users = [await createUser(), await createUser(), await createUser()];
  const results = await Promise.allSettled(users.map((user) => acceptInvitation(user, invitation)));
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['invitation_used', 'invitation_used']);
  const captain = users[results.findIndex((result) => result.status === 'fulfilled')];
  expect(await acceptInvitation(captain, invitation)).toMatchObject({
    roles: { [league.id]: 'captain' },
    captainTeamIds: [teams.Alpha.id],
    followedTeamIds: [teams.Alpha.id],
  });
});

test('expired, revoked and unknown links each say so', async () => {
  const { staff, teamParams, createInvitation } = await createFixture();
  const [expired, revoked, user] = [
    await createInvitation('captain'),
    await createInvitation('captain'),
    await createUser(),
  ];
  await staff.call(invitationsApi.revokeTeamInvitation, { params: { ...teamParams, invitationId: revoked.id } });
  backend.clock.offsetMs = 7 * 86_400_000;
  for (const [status, invitation] of Object.entries({ expired, revoked })) {
    expect(await getPreview(invitation)).toMatchObject({ status });
    await expect(acceptInvitation(user, invitation)).rejects.toMatchObject({
      status: 410,
      code: `invitation_${status}`,
    });
  }
  await expect(getPreview({ token: 'unknown' })).rejects.toMatchObject({ status: 404 });
  expect((await staff.call(membersApi.listTeamMembers, { params: teamParams })).invitations).toEqual([]);
});

test('the database holds no token, and no list or preview holds an email address', async () => {
  const { staff, params, teamParams, createInvitation, addMember } = await createFixture();
  const otherStaff = await addMember('staff');
  await addMember('captain');
  const invitation = await createInvitation('captain');
  const rows = await backend.context.database.queryRows(sql`SELECT invitations::text FROM invitations`);
  expect(JSON.stringify(rows)).not.toContain(invitation.token);

  const ownList = await staff.call(membersApi.listTeamMembers, { params: teamParams });
  const otherList = await otherStaff.call(membersApi.listLeagueMembers, { params });
  expect([...ownList.invitations, ...otherList.invitations].map(({ url }) => url)).toEqual([invitation.url, null]);
  expect(otherList.members.map(({ role }) => role).sort()).toEqual(['captain', 'staff', 'staff']);
  expect(JSON.stringify([ownList, otherList, await getPreview(invitation)])).not.toContain('@');
});

test("a team's link admits many, demotes no captain, and is replaced by the next one", async () => {
  const { staff, teamParams, createInvitation, addMember } = await createFixture();
  const captain = await addMember('captain');
  const link = await createInvitation('teamMember', captain);
  const member = await createUser();
  for (const user of [member, await createUser(), captain]) await acceptInvitation(user, link);
  const { members, invitations } = await member.call(membersApi.listTeamMembers, { params: teamParams });
  expect(members.map(({ role }) => role).sort()).toEqual(['captain', 'teamMember', 'teamMember']);
  expect(invitations).toEqual([]);
  await createInvitation('teamMember', staff);
  expect(await getPreview(link)).toMatchObject({ status: 'revoked' });
});

test('staff who open their own staff link leave it unused', async () => {
  const { staff, createInvitation } = await createFixture();
  const invitation = await createInvitation('staff');
  await acceptInvitation(staff, invitation);
  expect(await getPreview(invitation)).toMatchObject({ status: 'open' });
});

test('a captain manages members only, and a member only leaves', async () => {
  const { teamParams, createInvitation, addMember, removeFromTeam } = await createFixture();
  const [captain, otherCaptain] = [await addMember('captain'), await addMember('captain')];
  const [member, otherMember] = [await addMember('teamMember'), await addMember('teamMember')];
  const revokeAsCaptain = ({ id }) =>
    captain.call(invitationsApi.revokeTeamInvitation, { params: { ...teamParams, invitationId: id } });

  await expect(createInvitation('captain', captain)).rejects.toMatchObject({ status: 403 });
  await expect(revokeAsCaptain(await createInvitation('captain'))).rejects.toMatchObject({ status: 403 });
  await expect(revokeAsCaptain(await (await createFixture()).createInvitation('teamMember'))).rejects.toMatchObject({
    status: 404,
  });
  await expect(removeFromTeam(captain, otherCaptain)).rejects.toMatchObject({ status: 403 });
  await expect(removeFromTeam(member, otherMember)).rejects.toMatchObject({ status: 403 });

  const link = await createInvitation('teamMember');
  await removeFromTeam(member, member);
  expect(await getPreview(link)).toMatchObject({ status: 'open' });
  await removeFromTeam(captain, otherMember);
  await expect(acceptInvitation(otherMember, link)).rejects.toMatchObject({ code: 'invitation_revoked' });
});

test("a removed captain's next request is refused", async () => {
  const { staff, teamParams, addMember, removeFromTeam } = await createFixture();
  const captain = await addMember('captain');
  const addPlayer = () => captain.call(teamsApi.createPlayer, { params: teamParams, body: { name: 'Ana' } });
  await addPlayer();
  await removeFromTeam(staff, captain);
  await expect(addPlayer()).rejects.toMatchObject({ status: 403 });
});

test('removing staff revokes their links and ends their subscription to a private league', async () => {
  const { staff, league, createInvitation, addMember, removeStaff } = await createFixture();
  const otherStaff = await addMember('staff');
  const invitation = await createInvitation('staff', otherStaff);
  await backend.context.database.execute(sql`UPDATE leagues SET is_private = true WHERE id = ${league.id}`);
  const socket = await openTestSocket(backend.url, otherStaff.token);
  expect(await socket.subscribe(getLeagueTopic(league.id))).toMatchObject({ type: 'subscribed' });

  await removeStaff(staff, otherStaff);
  expect(await socket.takeMessage('error')).toMatchObject({ code: 'forbidden' });
  await expect(acceptInvitation(otherStaff, invitation)).rejects.toMatchObject({ code: 'invitation_revoked' });
});

test('a league keeps one staff member, even when the last two leave at once', async () => {
  const { staff, addMember, removeStaff } = await createFixture();
  await addMember('captain');
  const otherStaff = await addMember('staff');
  const results = await Promise.allSettled([removeStaff(staff, staff), removeStaff(otherStaff, otherStaff)]);
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['last_staff_member']);
});

test('a create that is repeated after a lost response returns the first link, still open', async () => {
  const { staff, params: leagueParams, teams } = await createTestLeague(backend);
  const params = { ...leagueParams, teamId: teams.Alpha.id };
  const countInvitations = () => backend.context.database.execute(sql`SELECT FROM invitations`);
  for (const [client, endpoint, body] of [
    [staff, invitationsApi.createLeagueInvitation],
    [staff, invitationsApi.createTeamInvitation, { role: 'captain' }],
    [staff, invitationsApi.createTeamInvitation, { role: 'teamMember' }],
    [await getOperator(backend), standaloneTeamsApi.createInvitation],
  ]) {
    const idempotencyKey = randomUUID();
    const invitation = await client.call(endpoint, { params, body }, idempotencyKey);
    const expectedCount = await countInvitations();
    expect(await client.call(endpoint, { params, body }, idempotencyKey)).toEqual(invitation);
    expect(await countInvitations()).toBe(expectedCount);
    expect(await getPreview(invitation)).toMatchObject({ status: 'open' });
  }
});
