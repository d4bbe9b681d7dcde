import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { chatApi } from '@homestand/domain/api/chat';
import { followingApi } from '@homestand/domain/api/following';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { resultsApi } from '@homestand/domain/api/results';
import { usersApi } from '@homestand/domain/api/users';
import { GUESSES_PER_ACCOUNT, GUESSES_PER_IP } from '../src/pickup/joinCodes.ts';
import { startTestBackend } from './support/backend.ts';
import { createEmail } from './support/leagues.ts';
import { createTestGroup, sendRsvp } from './support/pickup.ts';

const backend = await startTestBackend();
const joinGroup = (user, code) => user.call(pickupGroupsApi.joinGroup, { body: { code } });

test('a code ignores case and spaces, and joining twice adds one player, who takes the name set later', async () => {
  const { group, getGroup } = await createTestGroup(backend);
  const user = await backend.signIn(createEmail());
  await expect(joinGroup(user, 'NOPE00')).rejects.toMatchObject({ status: 404, message: 'Code not found' });
  await joinGroup(user, [...group.code.toLowerCase()].join(' '));
  expect((await joinGroup(user, group.code)).players.map(({ name }) => name)).toEqual(['Olga', 'Player 2']);
  expect(await user.call(usersApi.updateCurrentUser, { body: { displayName: 'Ana' } })).toMatchObject({
    pickupGroupIds: [group.id],
  });
  expect((await getGroup()).players).toMatchObject([
    { name: 'Ana', role: 'member' },
    { name: 'Olga', role: 'organiser' },
  ]);
});

test('a removed member loses every access, and rejoins with the new code as the same player', async () => {
  const { organiser, group, params, addMember, addDate, getGroup } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  await addDate();
  const [{ id: teamId }] = (await ana.call(leaguesApi.getLeague, { params })).teams;
  await ana.call(followingApi.followTeam, { params: { teamId } });
  await organiser.call(pickupGroupsApi.removePlayer, { params: { ...params, playerId: ana.playerId } });

  expect((await ana.call(pickupGroupsApi.listGroups, {})).groups).toEqual([]);
  expect((await ana.call(chatApi.listChannels, {})).channels).toEqual([]);
  expect((await ana.call(followingApi.listFollows, {})).follows).toEqual([]);
  expect(JSON.stringify(await ana.call(followingApi.getFeed, { query: { teamIds: teamId } }))).not.toContain(group.id);
  await expect(ana.call(pickupGroupsApi.getGroup, { params })).rejects.toMatchObject({ status: 403 });
  await expect(joinGroup(ana, group.code)).rejects.toMatchObject({ status: 404 });
  expect((await joinGroup(ana, (await getGroup()).code)).players[0]).toMatchObject({
    id: ana.playerId,
    role: 'member',
  });
});

test('the last organiser can leave only after naming a co-organiser', async () => {
  const { organiser, params, addMember } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  await expect(organiser.call(pickupGroupsApi.leaveGroup, { params })).rejects.toMatchObject({
    code: 'last_organiser',
  });
  await organiser.call(pickupGroupsApi.setRole, {
    params: { ...params, playerId: ana.playerId },
    body: { role: 'organiser' },
  });
  await organiser.call(pickupGroupsApi.leaveGroup, { params });
  expect(await ana.call(pickupGroupsApi.getGroup, { params })).toMatchObject({
    organiserId: ana.userId,
    memberIds: [ana.userId],
  });
});

test("a guest's name is unique, and a removed guest comes back as the same player", async () => {
  const { organiser, params, addGuest } = await createTestGroup(backend);
  const { id } = await addGuest('José');
  await expect(addGuest('jose')).rejects.toMatchObject({ code: 'duplicate' });
  await organiser.call(pickupGroupsApi.removePlayer, { params: { ...params, playerId: id } });
  expect(await addGuest('Jose')).toMatchObject({ id });
});

test("an organiser cannot use another group's player", async () => {
  const { organiser, params, addDate, saveLineups } = await createTestGroup(backend);
  const { playerId } = await (await createTestGroup(backend)).addMember('Ana');
  const gameId = await addDate();
  for (const endpoint of [
    pickupGroupsApi.removePlayer,
    pickupGroupsApi.setRole,
    pickupGroupsApi.renameGuest,
    pickupGamesApi.setPlayerRsvp,
  ]) {
    const input = { params: { ...params, gameId, playerId }, body: { role: 'organiser', name: 'X', answer: 'yes' } };
    expect((await organiser.sendRequest(endpoint, input)).status, endpoint.path).toBe(404);
  }
  await expect(saveLineups(gameId, [{ playerId }], [])).rejects.toMatchObject({ status: 400 });
});

test('a group is in no list and has one public page, which shows only its name', async () => {
  const { organiser, group, addDate } = await createTestGroup(backend, { name: 'Hidden <Five>' });
  const gameId = await addDate();
  expect((await organiser.call(leaguesApi.searchLeagues, { query: { query: 'Hidden' } })).leagues).toEqual([]);
  expect((await organiser.call(leagueSetupApi.listStaffLeagues, {})).leagues).toEqual([]);
  for (const path of [
    `/game/${gameId}`,
    `/previews/game/${gameId}`,
    `/league/${group.id}`,
    `/player/${organiser.playerId}`,
    '/join/NOPE00',
  ]) {
    expect((await fetch(backend.url + path)).status, path).toBe(404);
  }
  const page = await (await fetch(`${backend.url}/join/${group.code.toLowerCase()}`)).text();
  expect(page).toContain('Hidden &lt;Five&gt;');
  expect(page).not.toContain('Olga');
});

test("deleting an account keeps the group's results without the name, and frees the spot", async () => {
  const { organiser, params, addMember, addDate, saveLineups } = await createTestGroup(backend);
  const [ana, ben] = [await addMember('Ana'), await addMember('Ben')];
  const [playedId, gameId] = [await addDate(), await addDate({ capacity: 2 })];
  await saveLineups(playedId, [ana], [ben]);
  await ana.call(resultsApi.recordResult, { params: { gameId: playedId }, body: { homeScore: 2, awayScore: 0 } });
  for (const member of [ana, organiser, ben]) await sendRsvp(member, gameId);

  await ana.call(accountDeletionApi.deleteAccount, {});
  expect((await ben.call(pickupGroupsApi.getStandings, { params })).rows).toMatchObject([
    { playerName: 'Former member', wins: 1 },
    { playerName: 'Ben', losses: 1 },
  ]);
  expect((await ben.call(pickupGamesApi.getAttendance, { params: { gameId } })).rsvps).toMatchObject([
    { status: 'in' },
    { playerId: ben.playerId, status: 'in' },
  ]);

  await organiser.call(leagueSetupApi.deleteLeague, { params });
  expect((await ben.call(usersApi.getCurrentUser, {})).pickupGroupIds).toEqual([]);
});

// Last, because it uses up the limit of this file's IP address.
test('code guesses are limited per account, and per IP address also on the public page', async () => {
  const { group } = await createTestGroup(backend);
  const user = await backend.signIn(createEmail());
  await Promise.allSettled(Array.from({ length: GUESSES_PER_ACCOUNT.maxCount }, () => joinGroup(user, 'NOPE00')));
  await expect(joinGroup(user, group.code)).rejects.toMatchObject({ status: 429 });

  await backend.context.database.execute(sql`
    UPDATE rate_limits SET points = ${GUESSES_PER_IP.maxCount} WHERE starts_with(key, ${GUESSES_PER_IP.name})`);
  await expect(joinGroup(await backend.signIn(createEmail()), group.code)).rejects.toMatchObject({ status: 429 });
  expect((await fetch(`${backend.url}/join/${group.code}`)).status).toBe(429);
});
