import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { chatApi } from '@homestand/domain/api/chat';
import { membersApi } from '@homestand/domain/api/members';
import { reportsApi } from '@homestand/domain/api/reports';
import { usersApi } from '@homestand/domain/api/users';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { insertGroupChannel } from '../src/chat/channelQueries.ts';
import { announceMessageJob } from '../src/chat/jobs.ts';
import { startTestBackend } from './support/backend.ts';
import { createDirectChat, createPoster, createTeamChat, enablePosting } from './support/chat.ts';
import { createTestLeague } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const operator = await enablePosting(await backend.signIn(TEST_LOGINS.operator));
const listTexts = ({ messages }) => messages.map(({ text }) => text);

async function createGroupChat() {
  const { league, staff } = await createTestLeague(backend);
  const recipient = await createPoster(backend);
  await database.execute(sql`
    INSERT INTO league_members (league_id, user_id, role) VALUES (${league.id}, ${recipient.userId}, 'leagueMember')`);
  await insertGroupChannel(database, league.id);
  return { sender: await enablePosting(staff), recipient, channelId: league.id };
}

describe.each([
  ['team', createTeamChat],
  ['direct', createDirectChat],
  ['group', createGroupChat],
])('a %s channel', (kind, createChat) => {
  test('delivers a message over the socket and counts it until it is read', async () => {
    const { sender, recipient, channelId } = await createChat(backend);
    const socket = await openTestSocket(backend.url, recipient.token);
    await socket.subscribe(`channel:${channelId}`);
    await socket.subscribe(`user:${recipient.userId}`);

    const message = await sender.sendMessage(channelId, 'Kick-off at ten');
    expect((await socket.takeMessage('message.created')).message).toEqual(message);
    expect((await socket.takeMessage('user.updated')).endpointPath).toBe(chatApi.listChannels.path);
    expect(await recipient.listChannels()).toMatchObject([
      { id: channelId, kind, unreadCount: 1, lastMessage: message },
    ]);
    expect(await sender.listChannels()).toMatchObject([{ unreadCount: 0 }]);

    const body = { readUntil: '2100-01-01T00:00:00Z' };
    await recipient.call(chatApi.updateChannelState, { params: { channelId }, body });
    expect(await recipient.listChannels()).toMatchObject([{ unreadCount: 0 }]);
    await sender.sendMessage(channelId, 'Make that eleven');
    expect(await recipient.listChannels()).toMatchObject([{ unreadCount: 1 }]);
  });

  test('lets a non-member neither read, write, subscribe nor report', async () => {
    const { sender, channelId, staff, addTeamMember } = await createChat(backend);
    const message = await sender.sendMessage(channelId, 'Private');
    const leagueUsers = staff ? [await enablePosting(staff), await enablePosting(await addTeamMember('Bravo'))] : [];

    for (const client of [backend.guest, await createPoster(backend), operator, ...leagueUsers]) {
      const params = { channelId, messageId: message.id };
      for (const endpoint of Object.values(chatApi).filter(({ path }) => path.includes(':channelId'))) {
        const response = await client.sendRequest(endpoint, { params, body: endpoint.body && { text: 'Hello' } });
        expect(response.status).toBe(client.token ? 403 : 401);
      }
      const socket = await openTestSocket(backend.url, client.token);
      expect((await socket.subscribe(`channel:${channelId}`)).type).toBe('error');
      const body = { messageId: message.id, reason: 'Spam' };
      expect((await client.sendRequest(reportsApi.createReport, { body })).status).toBe(client.token ? 404 : 401);
    }
    expect(await database.queryRows(sql`SELECT FROM reports WHERE target_id = ${message.id}`)).toEqual([]);
  });
});

test('a removed member stops receiving at once', async () => {
  const { sender, recipient, channelId, league, addGame } = await createTeamChat(backend);
  const socket = await openTestSocket(backend.url, recipient.token);
  await socket.subscribe(`channel:${channelId}`);
  await socket.subscribe(`league:${league.id}`);

  await sender.call(membersApi.removeTeamMember, { params: { teamId: channelId, userId: recipient.userId } });
  await sender.sendMessage(channelId, 'After the removal');
  // Broadcasts keep commit order, so the game arrives after the message would have.
  await addGame('Alpha', 'Bravo');
  await socket.takeMessage('game.updated');
  expect(socket.messages.map(({ type }) => type)).not.toContain('message.created');
  expect(await recipient.listChannels()).toEqual([]);
  await expect(recipient.listMessages(channelId)).rejects.toMatchObject({ status: 403 });
});

test('posting needs a username, then accepted terms', async () => {
  const { addTeamMember, channelId } = await createTeamChat(backend);
  const member = await addTeamMember('Alpha', 'teamMember');
  const sendMessage = () => member.call(chatApi.sendMessage, { params: { channelId }, body: { text: 'Hello' } });
  await expect(sendMessage()).rejects.toMatchObject({ code: 'username_required' });
  await member.call(usersApi.updateCurrentUser, { body: { username: 'newcomer' } });
  await expect(sendMessage()).rejects.toMatchObject({ code: 'terms_required' });
  await member.call(usersApi.updateCurrentUser, { body: { hasAcceptedTerms: true } });
  expect((await sendMessage()).sender.username).toBe('newcomer');
});

test("a repeated id stores one message, never restores a deleted one and never returns another user's", async () => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const id = randomUUID();
  const [message, ...repeats] = await Promise.all([1, 2, 3].map(() => sender.sendMessage(channelId, 'Once', id)));
  expect(repeats).toEqual([message, message]);
  expect(listTexts(await recipient.listMessages(channelId))).toEqual(['Once']);

  const otherChat = await createDirectChat(backend);
  await expect(otherChat.sender.sendMessage(otherChat.channelId, 'Other', id)).rejects.toMatchObject({ status: 409 });

  const params = { channelId, messageId: id };
  await expect(recipient.call(chatApi.deleteMessage, { params })).rejects.toMatchObject({ status: 404 });
  await sender.call(chatApi.deleteMessage, { params });
  await expect(sender.sendMessage(channelId, 'Once', id)).rejects.toMatchObject({ status: 409 });
  expect(listTexts(await recipient.listMessages(channelId))).toEqual([]);
});

test('pages hold every message once, also when messages are sent concurrently', async () => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const expectedTexts = Array.from({ length: 70 }, (_item, index) => `Message ${index}`);
  await Promise.all(expectedTexts.map((text) => sender.sendMessage(channelId, text)));

  const firstPage = await recipient.listMessages(channelId);
  const secondPage = await recipient.listMessages(channelId, { before: firstPage.messages.at(-1).sentAt });
  expect([firstPage.messages.length, firstPage.hasOlder, secondPage.hasOlder]).toEqual([50, true, false]);
  expect([...listTexts(firstPage), ...listTexts(secondPage)].sort()).toEqual(expectedTexts.sort());
});

test('`since` returns new messages and deletions, also after the clock moves back', async () => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  await sender.sendMessage(channelId, 'Kept');
  const { id } = await sender.sendMessage(channelId, 'Deleted');
  const { updatedAt } = await recipient.listMessages(channelId);

  backend.clock.offsetMs = -60_000;
  await sender.sendMessage(channelId, 'New');
  await sender.call(chatApi.deleteMessage, { params: { channelId, messageId: id } });
  const page = await recipient.listMessages(channelId, { since: updatedAt });
  expect([listTexts(page), page.deletedIds]).toEqual([['New'], [id]]);
  expect(await recipient.listMessages(channelId, { since: page.updatedAt })).toMatchObject({
    messages: [],
    deletedIds: [],
  });
});

test('two users share one direct channel, found by username in any case', async () => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const openChannel = (username) => recipient.call(chatApi.openDirectChannel, { body: { username } });
  expect(await openChannel(`@${sender.username.toUpperCase()}`)).toMatchObject({
    id: channelId,
    name: `@${sender.username}`,
  });
  expect(await recipient.listChannels()).toEqual([]);
  await expect(openChannel('nobody_here')).rejects.toMatchObject({ status: 400 });
  await expect(openChannel(recipient.username)).rejects.toMatchObject({ status: 400 });
});

test('a message has 1 to 2,000 characters, and offensive words are masked', async () => {
  const { sender, channelId } = await createDirectChat(backend);
  await expect(sender.sendMessage(channelId, '  ')).rejects.toMatchObject({ status: 400 });
  await expect(sender.sendMessage(channelId, 'a'.repeat(2001))).rejects.toThrow('at most 2000');
  expect((await sender.sendMessage(channelId, '⚽🎉 What a sh1t call')).text).toBe('⚽🎉 What a **** call');
  const sportsText = 'Great assist and pass by Scunthorpe, Arsenal lost 4-55. Dickinson and Analía bowled 455.';
  expect((await sender.sendMessage(channelId, sportsText)).text).toBe(sportsText);
});

test('a member gets one alert per unread run, none when muted or already read, and none for a deleted message', async () => {
  const { sender, recipient, channelId } = await createTeamChat(backend);
  const updateState = (body) => recipient.call(chatApi.updateChannelState, { params: { channelId }, body });
  const listInbox = async () => (await recipient.call(alertsApi.listAlerts, {})).alerts;
  async function countAlerts({ id }) {
    await announceMessageJob.run({ messageId: id }, backend.context);
    return (await database.queryRows(sql`SELECT FROM outgoing_alerts WHERE dedupe_key = ${id}`)).length;
  }

  const first = await sender.sendMessage(channelId, 'First');
  const expectedAlert = { title: 'Alpha', body: `@${sender.username}: First`, path: `/chat/${channelId}` };
  await vi.waitFor(async () => expect(await listInbox()).toMatchObject([expectedAlert]), { timeout: 20_000 });

  // Keeps the worker from running the later jobs before the test does.
  backend.clock.offsetMs = 300_000;
  expect(await countAlerts(await sender.sendMessage(channelId, 'Same run'))).toBe(0);
  const read = await sender.sendMessage(channelId, 'Read in time');
  await updateState({ readUntil: read.sentAt });
  expect(await listInbox()).toMatchObject([{ isRead: true }]);
  expect(await countAlerts(read)).toBe(0);
  await updateState({ isMuted: true });
  expect(await countAlerts(await sender.sendMessage(channelId, 'Muted'))).toBe(0);
  await updateState({ isMuted: false });
  expect(await countAlerts(await sender.sendMessage(channelId, `a${'🎉'.repeat(200)}`))).toBe(1);
  backend.clock.offsetMs += 16 * 60_000;
  expect(await countAlerts(await sender.sendMessage(channelId, 'Still unread'))).toBe(1);

  await sender.call(chatApi.deleteMessage, { params: { channelId, messageId: first.id } });
  expect(await listInbox()).not.toContainEqual(expect.objectContaining(expectedAlert));
});
