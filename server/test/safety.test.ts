import sql from 'sql-template-tag';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { chatApi } from '@homestand/domain/api/chat';
import { reportsApi } from '@homestand/domain/api/reports';
import { safetyApi } from '@homestand/domain/api/safety';
import { INVALID_TOKEN_CLOSE_CODE } from '@homestand/domain/api/socketMessages';
import { usersApi } from '@homestand/domain/api/users';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { insertStaffMember } from '../src/leagues/queries.ts';
import { escalateReportsJob } from '../src/reports/jobs.ts';
import { startTestBackend } from './support/backend.ts';
import { createDirectChat, createPoster, createTeamChat } from './support/chat.ts';
import { createTestLeague } from './support/leagues.ts';
import { createTestGroup } from './support/pickup.ts';
import { openTestSocket } from './support/sockets.ts';
import { HOUR_MS } from './support/stories.ts';

const backend = await startTestBackend({
  OPERATOR_NAME: 'Parks & <Rec>',
  OPERATOR_ADDRESS: '1 Mill Lane',
  CONTACT_EMAIL: 'help@homestand.test',
});
const operator = await backend.signIn(TEST_LOGINS.operator);

const sendReport = (client, target, reason = 'Spam') =>
  client.call(reportsApi.createReport, { body: { ...target, reason } });
const listStaffItems = async ({ staff, params }) => (await staff.call(reportsApi.listLeagueReports, { params })).items;

async function listOperatorItems({ userId }) {
  return (await operator.call(reportsApi.listAllReports, {})).items.filter(({ author }) => author.id === userId);
}

function resolveAsStaff({ staff, params }, reportId, action) {
  return staff.call(reportsApi.resolveLeagueReport, { params: { ...params, reportId }, body: { action } });
}

/** Waits for the email, and returns the HTML of the page that it links to. */
async function fetchEmailedPage(email, expectedSubject) {
  const { text } = await vi.waitUntil(
    () => backend.mailbox.messages.find(({ to, subject }) => to === email && subject === expectedSubject),
    { timeout: 15_000 },
  );
  return (await fetch(backend.url + new URL(/Open in Homestand: (\S+)/.exec(text)[1]).pathname)).text();
}

describe('usernames', () => {
  const saveUsername = (client, username) => client.call(usersApi.updateCurrentUser, { body: { username } });

  test('refuses a wrong length, other characters and offensive words', async () => {
    const client = await createPoster(backend);
    for (const username of ['', 'ab', 'a'.repeat(21), 'two words', 'josé', 'a-b-c', 'fuck_you']) {
      await expect(saveUsername(client, username), username).rejects.toHaveProperty('fieldErrors.username');
    }
  });

  test('the word filter also covers the display name', async () => {
    const client = await createPoster(backend);
    const saveName = (displayName) => client.call(usersApi.updateCurrentUser, { body: { displayName } });
    await expect(saveName('Hijo de puta')).rejects.toHaveProperty('fieldErrors.displayName');
    expect((await saveName('Kike Fagundes')).displayName).toBe('Kike Fagundes');
  });

  test('are unique regardless of case, and keep the case typed', async () => {
    const [owner, other] = [await createPoster(backend), await createPoster(backend)];
    expect((await saveUsername(owner, ' @Keeper_9 ')).username).toBe('Keeper_9');
    await expect(saveUsername(other, 'kEEPER_9')).rejects.toMatchObject({
      fieldErrors: { username: 'That username is taken.' },
    });
    expect((await saveUsername(owner, 'KEEPER_9')).username).toBe('KEEPER_9');
    const response = await other.sendRequest(safetyApi.searchUsers, { query: { query: '@keep' } });
    expect(await response.json()).toEqual({ users: [{ id: owner.userId, username: 'KEEPER_9' }] });
  });
});

describe('reports', () => {
  test("the league's staff see a team message once, and removing it resolves all its reports", async () => {
    const chat = await createTeamChat(backend);
    const { sender, recipient, channelId, staff } = chat;
    const { id: messageId } = await sender.sendMessage(channelId, 'Buy my boots');
    const report = await sendReport(recipient, { messageId });
    expect(report).toMatchObject({ kind: 'message', messageId, reporterId: recipient.userId, reason: 'Spam' });
    expect((await sendReport(recipient, { messageId })).id).toBe(report.id);
    await sendReport(await chat.addTeamMember('Alpha', 'teamMember'), { messageId });

    const expectedItem = { text: 'Buy my boots', sourceName: 'Alpha chat', reasons: ['Spam', 'Spam'] };
    expect(await listStaffItems(chat)).toMatchObject([expectedItem]);
    await vi.waitFor(
      async () =>
        expect((await staff.call(alertsApi.listAlerts, {})).alerts[0].path).toBe(`/league/${chat.league.id}/reports`),
      { timeout: 15_000 },
    );
    await expect(resolveAsStaff(await createTestLeague(backend), report.id, 'remove')).rejects.toMatchObject({
      status: 404,
    });
    await expect(resolveAsStaff(chat, report.id, 'suspend')).rejects.toMatchObject({ status: 400 });

    await resolveAsStaff(chat, report.id, 'remove');
    expect((await recipient.listMessages(channelId)).messages).toEqual([]);
    expect(await listOperatorItems(sender)).toEqual([]);
  });

  test("a group's organiser is emailed a link to the queue, which members cannot read", async () => {
    const { organiser, group, params, addMember } = await createTestGroup(backend);
    const [author, reporter] = [await addMember('Ana'), await addMember('Ben')];
    const channelParams = { channelId: group.id };
    const message = await author.call(chatApi.sendMessage, { params: channelParams, body: { text: 'Buy my boots' } });
    const report = await sendReport(reporter, { messageId: message.id });

    const { email } = await organiser.call(usersApi.getCurrentUser, {});
    expect(await fetchEmailedPage(email, 'A message was reported')).toContain(`homestand://league/${group.id}/reports`);
    await expect(listStaffItems({ staff: reporter, params })).rejects.toMatchObject({ status: 403 });
    await resolveAsStaff({ staff: organiser, params }, report.id, 'remove');
    expect((await reporter.call(chatApi.listMessages, { params: channelParams })).messages).toEqual([]);
  });

  test('operators are alerted once to a report that staff leave open for 12 hours', async () => {
    const { sender, recipient, channelId } = await createTeamChat(backend);
    await sendReport(recipient, { messageId: (await sender.sendMessage(channelId, 'Ignored')).id });
    onTestFinished(() => {
      backend.clock.offsetMs = 0;
    });
    for (const [hourCount, expectedCount] of [
      [11, 0],
      [13, 1],
      [14, 1],
    ]) {
      backend.clock.offsetMs = hourCount * HOUR_MS;
      await escalateReportsJob.run({}, backend.context);
      const alerts = await backend.context.database.queryRows(sql`SELECT FROM outgoing_alerts WHERE title ~ 'waited'`);
      expect(alerts, `after ${hourCount} hours`).toHaveLength(expectedCount);
    }
    expect(await fetchEmailedPage(TEST_LOGINS.operator, 'A report has waited 12 hours')).toContain(
      'homestand://moderation',
    );
  });

  test('dismissing keeps the message', async () => {
    const chat = await createTeamChat(backend);
    const message = await chat.sender.sendMessage(chat.channelId, 'Fine');
    await resolveAsStaff(chat, (await sendReport(chat.recipient, { messageId: message.id })).id, 'dismiss');
    expect(await listStaffItems(chat)).toEqual([]);
    expect((await chat.recipient.listMessages(chat.channelId)).messages).toEqual([message]);
  });

  test('staff can neither see nor dismiss a report of their own message', async () => {
    const chat = await createTeamChat(backend);
    await insertStaffMember(backend.context.database, chat.league.id, chat.sender.userId);
    const message = await chat.sender.sendMessage(chat.channelId, 'From staff');
    const report = await sendReport(chat.recipient, { messageId: message.id });
    const asAuthor = { ...chat, staff: chat.sender };
    expect(await listStaffItems(asAuthor)).toEqual([]);
    await expect(resolveAsStaff(asAuthor, report.id, 'dismiss')).rejects.toMatchObject({ status: 404 });
    expect(await listStaffItems(chat)).toHaveLength(1);
  });

  test('only operators see a direct message, only that one, and also after its author deletes it', async () => {
    const chat = await createTeamChat(backend);
    const { sender, recipient } = chat;
    const { id: channelId } = await sender.call(chatApi.openDirectChannel, { body: { username: recipient.username } });
    await sender.sendMessage(channelId, 'Unreported');
    const { id: messageId } = await sender.sendMessage(channelId, 'Reported');
    const report = await sendReport(recipient, { messageId });
    await sender.call(chatApi.deleteMessage, { params: { channelId, messageId } });

    expect(await listStaffItems(chat)).toEqual([]);
    await expect(resolveAsStaff(chat, report.id, 'dismiss')).rejects.toMatchObject({ status: 404 });
    expect(await listOperatorItems(sender)).toMatchObject([{ text: 'Reported', sourceName: 'Direct chat' }]);
    const responseText = await (await operator.sendRequest(reportsApi.listAllReports, {})).text();
    expect(responseText).not.toMatch(new RegExp(`Unreported|${recipient.userId}`));
  });

  test("a report names exactly one target, which is not the reporter's own", async () => {
    const { sender, recipient, channelId } = await createDirectChat(backend);
    const { id: messageId } = await sender.sendMessage(channelId, 'Hello');
    await expect(sendReport(recipient, {})).rejects.toMatchObject({ status: 400 });
    await expect(sendReport(recipient, { messageId, userId: sender.userId })).rejects.toMatchObject({ status: 400 });
    await expect(sendReport(sender, { messageId })).rejects.toMatchObject({ code: 'own_content' });
  });

  test('a suspension ends sessions and sockets at once, and can be lifted', async () => {
    const { sender, recipient } = await createDirectChat(backend);
    const socket = await openTestSocket(backend.url, sender.token);
    await socket.subscribe(`user:${sender.userId}`);
    const { id: reportId } = await sendReport(recipient, { userId: sender.userId });

    await operator.call(reportsApi.resolveReport, { params: { reportId }, body: { action: 'suspend' } });
    expect(await socket.closeCode).toBe(INVALID_TOKEN_CLOSE_CODE);
    await expect(sender.listChannels()).rejects.toMatchObject({ status: 401 });
    await expect(backend.signIn(sender.email)).rejects.toThrow(/suspended.*help@homestand.test/);
    expect((await operator.call(safetyApi.listSuspendedUsers, {})).users).toMatchObject([{ id: sender.userId }]);

    await operator.call(safetyApi.liftSuspension, { params: { userId: sender.userId } });
    expect((await backend.signIn(sender.email)).userId).toBe(sender.userId);
  });
});

describe('blocks', () => {
  test('stop direct messages both ways until they are removed', async () => {
    const { sender, recipient, channelId } = await createDirectChat(backend);
    await sender.sendMessage(channelId, 'Before');
    const params = { userId: sender.userId };
    await recipient.call(safetyApi.blockUser, { params });

    for (const client of [sender, recipient]) {
      await expect(client.sendMessage(channelId, 'Blocked')).rejects.toMatchObject({ code: 'user_unreachable' });
    }
    expect(await recipient.listChannels()).toEqual([]);
    expect((await sender.call(safetyApi.searchUsers, { query: { query: recipient.username } })).users).toEqual([]);

    await recipient.call(safetyApi.unblockUser, { params });
    await sender.sendMessage(channelId, 'After');
    expect(await recipient.listChannels()).toMatchObject([{ unreadCount: 2 }]);
  });

  test("hide a team-mate's messages from the blocker's history, socket and unread count", async () => {
    const { sender, recipient, channelId } = await createTeamChat(backend);
    await recipient.call(safetyApi.blockUser, { params: { userId: sender.userId } });
    const socket = await openTestSocket(backend.url, recipient.token);
    await socket.subscribe(`channel:${channelId}`);

    await sender.sendMessage(channelId, 'Hidden');
    const ownMessage = await recipient.sendMessage(channelId, 'Visible');
    expect((await socket.takeMessage('message.created')).message).toEqual(ownMessage);
    expect((await recipient.listMessages(channelId)).messages).toEqual([ownMessage]);
    expect(await recipient.listChannels()).toMatchObject([{ unreadCount: 0 }]);
    expect((await sender.listMessages(channelId)).messages).toHaveLength(2);
  });
});

test.each(['/terms', '/privacy', '/contact'])("%s shows the operator's details from the settings", async (path) => {
  const page = await (await fetch(backend.url + path)).text();
  expect(page).toContain('Parks &amp; &lt;Rec&gt;');
  expect(page).toContain('mailto:help@homestand.test');
  expect(page).not.toContain(TEST_LOGINS.operator);
  if (path === '/contact') expect(page).toContain('1 Mill Lane');
});
