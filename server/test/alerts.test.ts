import sql from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { followingApi } from '@homestand/domain/api/following';
import { gamesApi } from '@homestand/domain/api/games';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { usersApi } from '@homestand/domain/api/users';
import { videosApi } from '@homestand/domain/api/videos';
import { enqueueAlerts } from '../src/alerts/enqueueAlerts.ts';
import { deliverAlertsJob } from '../src/alerts/jobs.ts';
import { insertOutgoingAlerts } from '../src/alerts/outboxQueries.ts';
import { writeLeague } from '../src/leagues/writeLeague.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestBracket } from './support/brackets.ts';
import { createScorer } from './support/events.ts';
import { createFollower } from './support/follows.ts';
import { drainJobs } from './support/jobs.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const { database } = backend.context;
afterEach(() => vi.restoreAllMocks());

const getPushLines = ({ userId }) =>
  backend.pushSender.messages.filter(({ token }) => token === userId).map(({ title, body }) => `${title}: ${body}`);
const getAlertMails = ({ email }) =>
  backend.mailbox.messages.filter(({ to, text }) => to === email && text.includes('/unsubscribe/'));

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const game = await testLeague.addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(1) });
  const fan = await createFollower(backend, testLeague.teams.Alpha);
  async function changeGame(endpoint, body) {
    await testLeague.staff.call(endpoint, { params: { gameId: game.id }, body });
    await drainJobs(database);
  }
  return { ...testLeague, game, fan, changeGame };
}

function createAlert(users) {
  const userIds = users.map(({ userId }) => userId);
  return {
    userIds,
    dedupeKey: 'key',
    title: 'Title',
    body: 'Body',
    path: '/games',
    email: { subject: 'Subject', text: 'Text' },
  };
}

test('a result reaches the inbox and socket of each follower who has it switched on, once', async () => {
  const { teams, game, fan, recordResult } = await createFixture();
  const fanOfBoth = await createFollower(backend, teams.Alpha, teams.Bravo);
  const [mutedFan, otherFan] = [await createFollower(backend, teams.Alpha), await createFollower(backend, teams.Delta)];
  await mutedFan.call(followingApi.setMutedKinds, {
    params: { teamId: teams.Alpha.id },
    body: { mutedKinds: ['final'] },
  });
  const socket = await openTestSocket(backend.url, fan.token);
  await socket.subscribe(`user:${fan.userId}`);

  for (let attempt = 0; attempt < 2; attempt++) {
    await recordResult(game, { homeScore: 2, awayScore: 1 });
    await drainJobs(database);
  }
  const expectedLines = ['Final score: Alpha 2–1 Bravo'];
  expect([fan, fanOfBoth, mutedFan, otherFan].map(getPushLines)).toEqual([expectedLines, expectedLines, [], []]);
  expect(getAlertMails(fan)).toEqual([]);

  const { alert } = await socket.takeMessage('alert.created');
  expect(alert).toMatchObject({ path: `/game/${game.id}`, isRead: false });
  await fan.call(alertsApi.markAlertsRead, { body: { until: alert.createdAt } });
  expect(await fan.call(alertsApi.listAlerts, {})).toEqual({ alerts: [{ ...alert, isRead: true }] });
  expect((await fanOfBoth.call(alertsApi.listAlerts, {})).alerts).toMatchObject([{ isRead: false }]);
});

test('live scoring alerts at the start and at the finish only', async () => {
  const { staff, teams, game, fan } = await createFixture();
  const { addEvents, finishGame } = createScorer(staff, game);
  const addGoal = () => addEvents({ type: 'goal', teamId: teams.Alpha.id });
  for (const runStep of [addGoal, addGoal, finishGame, finishGame]) {
    await runStep();
    await drainJobs(database);
  }
  expect(getPushLines(fan)).toEqual(['Under way: Alpha vs Bravo', 'Final score: Alpha 2–0 Bravo']);
});

test('moves, cancellations, videos and deletions alert, and only changes in the coming week are emailed', async () => {
  const { fan, changeGame } = await createFixture();
  await changeGame(scheduleApi.updateGame, { startAt: '2099-01-03T10:00:00Z' });
  await changeGame(scheduleApi.updateGame, { status: 'cancelled' });
  await changeGame(scheduleApi.updateGame, { status: 'scheduled' });
  await changeGame(videosApi.addVideo, { url: 'https://youtu.be/abcdefghijk' });
  await changeGame(gamesApi.deleteGame);
  expect(getPushLines(fan)).toEqual([
    'New time: Alpha vs Bravo · Sat 3 Jan, 10:00',
    'Cancelled: Alpha vs Bravo · Was Sat 3 Jan, 10:00',
    'Back on: Alpha vs Bravo · Sat 3 Jan, 10:00',
    'New video: Alpha vs Bravo',
    'Removed from the schedule: Alpha vs Bravo · Sat 3 Jan, 10:00',
  ]);
  expect(getAlertMails(fan)).toMatchObject([
    { subject: 'New time: Alpha vs Bravo', text: expect.stringContaining('Sat 3 Jan, 10:00') },
  ]);
});

test("a bulk change sends one summary and one email, which name this week's games in date order", async () => {
  const { league, teams, addGame } = await createTestLeague(backend);
  for (const [opponentName, dayCount] of Object.entries({ Bravo: 2, Charlie: 1, Delta: 30 }))
    await addGame('Alpha', opponentName, { startAt: getInstantFromNow(dayCount) });
  const fan = await createFollower(backend, teams.Alpha);
  await writeLeague(backend.context, league.id, ({ transaction, updatedAt }) =>
    transaction.execute(
      sql`UPDATE games SET status = 'postponed', updated_at = ${updatedAt} WHERE league_id = ${league.id}`,
    ),
  );
  await drainJobs(database);
  expect(getPushLines(fan)).toEqual([
    expect.stringMatching(
      /^Test League: 3 schedule changes for your teams\nPostponed: Alpha vs Charlie.*\nPostponed: Alpha vs Bravo.*$/,
    ),
  ]);
  expect(getAlertMails(fan).map(({ text }) => text.match(/^Postponed: /gm).length)).toEqual([2]);
});

test('a run of single requests sends one summary', async () => {
  const { teams, addResult } = await createTestLeague(backend);
  const fan = await createFollower(backend, teams.Alpha);
  // Keeps the debounced job waiting however slowly the requests run.
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
  for (let dayCount = 1; dayCount <= 12; dayCount++)
    await addResult('Alpha', 'Bravo', 1, 0, { startAt: getInstantFromNow(-dayCount) });
  vi.restoreAllMocks();
  await drainJobs(database);
  expect(getPushLines(fan)).toEqual(['Test League: 12 results for your teams']);
});

test('a failed delivery is retried without repeating the others, and a repeated key is ignored', async () => {
  const users = [await createFollower(backend), await createFollower(backend)];
  vi.spyOn(backend.pushSender, 'send').mockRejectedValueOnce(new Error('Simulated push failure'));
  vi.spyOn(backend.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('Simulated SMTP failure'));
  vi.spyOn(backend.context.logger, 'error').mockReturnValue();
  for (let attempt = 0; attempt < 2; attempt++) {
    await enqueueAlerts(database, [createAlert(users)], new Date());
    await drainJobs(database);
  }
  expect(users.map(getPushLines)).toEqual([['Title: Body'], ['Title: Body']]);
  expect(users.map((user) => getAlertMails(user).length)).toEqual([1, 1]);

  const { token, title, body, data } = backend.pushSender.messages.findLast(
    (message) => message.token === users[0].userId,
  );
  await backend.pushSender.send(token, title, body, data);
  expect((await users[0].call(alertsApi.listAlerts, {})).alerts).toHaveLength(1);
});

async function createEmailPayload(users) {
  const rows = await insertOutgoingAlerts(database, [createAlert(users)], new Date('2031-03-22T10:00Z'));
  return { channel: 'email', alertIds: rows.map(({ id }) => id) };
}

test('workers that run one delivery at the same time send its email once', async () => {
  const user = await createFollower(backend);
  const payload = await createEmailPayload([user]);
  await Promise.all([1, 2, 3].map(() => deliverAlertsJob.run(payload, backend.context)));
  expect(getAlertMails(user)).toHaveLength(1);
});

test('an email that SMTP accepted just before a crash is repeated alone, with the same Message-ID and Date', async () => {
  const users = [await createFollower(backend), await createFollower(backend)];
  const payload = await createEmailPayload(users);
  const { mailer } = backend.context;
  const { sendMail } = mailer;
  vi.spyOn(mailer, 'sendMail').mockImplementationOnce(async (mail) => {
    await sendMail(mail);
    await database.execute(sql`
      SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction'`);
  });
  await expect(deliverAlertsJob.run(payload, backend.context)).rejects.toThrow('1 alerts failed');
  await deliverAlertsJob.run(payload, backend.context);

  const listHeaders = (user, name) =>
    getAlertMails(user).map(({ headerLines }) => headerLines.find(({ key }) => key === name).line);
  const [firstHeader, secondHeader] = payload.alertIds.map((id) => `Message-ID: <${id}@127.0.0.1>`);
  expect(users.map((user) => listHeaders(user, 'message-id'))).toEqual([[firstHeader, firstHeader], [secondHeader]]);
  expect(listHeaders(users[0], 'date')).toEqual(Array(2).fill('Date: Sat, 22 Mar 2031 10:00:00 +0000'));
});

test('the unsubscribe link stops emails on POST only, and leaves other alerts on', async () => {
  const { fan, changeGame } = await createFixture();
  await enqueueAlerts(database, [createAlert([fan])], new Date());
  await drainJobs(database);
  const [{ text, headerLines }] = getAlertMails(fan);
  const [unsubscribeUrl] = text.match(/\S+\/unsubscribe\/\S+/);
  expect(headerLines.find(({ key }) => key === 'list-unsubscribe').line).toContain(unsubscribeUrl);

  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<form method="post">');
  expect(await fan.call(usersApi.getCurrentUser, {})).toMatchObject({ acceptsAlertEmails: true });
  expect((await fetch(unsubscribeUrl, { method: 'POST', body: 'List-Unsubscribe=One-Click' })).status).toBe(200);
  await changeGame(scheduleApi.updateGame, { status: 'cancelled' });
  expect([getAlertMails(fan).length, getPushLines(fan).length]).toEqual([1, 2]);

  await fan.call(usersApi.updateCurrentUser, { body: { acceptsAlertEmails: true } });
  await changeGame(scheduleApi.updateGame, { status: 'scheduled' });
  expect(getAlertMails(fan)).toHaveLength(2);
});

test('a league with followed games can be deleted', async () => {
  const { league } = await createFixture();
  expect(await database.execute(sql`DELETE FROM leagues WHERE id = ${league.id}`)).toBe(1);
});

test('a corrected semi-final sends the new pairing to followers of the remaining, removed and added team', async () => {
  const testLeague = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo', 'Charlie', 'Delta'] });
  const { recordScore } = await createTestBracket(testLeague);
  for (const slot of [2, 3]) await recordScore(slot, 1, 0);
  const fans = [];
  for (const teamName of ['Bravo', 'Alpha', 'Delta']) {
    const team = testLeague.teams[teamName];
    const fan = await createFollower(backend, team);
    await fan.call(followingApi.setMutedKinds, { params: { teamId: team.id }, body: { mutedKinds: ['final'] } });
    fans.push(fan);
  }
  await recordScore(2, 0, 1);
  await drainJobs(database);
  const expectedLines = ['Bracket changed: Bravo vs Delta · Date to be confirmed · Was Alpha vs Bravo'];
  expect(fans.map(getPushLines)).toEqual([expectedLines, expectedLines, expectedLines]);
});
