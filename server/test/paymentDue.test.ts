import { DateTime } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import { announcePaymentsJob } from '../src/paymentDue/jobs.ts';
import { startTestBackend } from './support/backend.ts';
import { drainJobs } from './support/jobs.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';

const TIME_ZONE = 'Asia/Tokyo';
const backend = await startTestBackend({ LOG_LEVEL: 'silent' });
const { database } = backend.context;
afterEach(() => vi.restoreAllMocks());

const today = DateTime.now().setZone(TIME_ZONE).startOf('day');
const getDate = (days) => today.plus({ days }).toISODate();
const countPushes = ({ userId }) => backend.pushSender.messages.filter(({ token }) => token === userId).length;

async function runJobAt(offset) {
  backend.clock.offsetMs = today.plus(offset).toMillis() - Date.now();
  await announcePaymentsJob.run(undefined, backend.context);
  await drainJobs(database);
}

async function createFixture() {
  const testLeague = await createTestLeague(backend, { timeZone: TIME_ZONE });
  async function saveSettings(days, fields) {
    const body = { chargesForApp: true, paymentDueAt: getDate(days), paymentNote: '25 a team', ...fields };
    await testLeague.staff.call(paymentDueApi.updateSettings, { params: testLeague.params, body });
    await drainJobs(database);
  }
  return { ...testLeague, saveSettings };
}

test("staff and captains get one push and one email, from three days before in the league's zone", async () => {
  const { staff, staffEmail, addTeamMember, saveSettings } = await createFixture();
  const users = [staff, await addTeamMember('Alpha'), await addTeamMember('Alpha', 'teamMember')];
  await saveSettings(6);
  await runJobAt({ days: 3, minutes: -1 });
  expect(users.map(countPushes)).toEqual([0, 0, 0]);
  await runJobAt({ days: 3, minutes: 1 });
  expect(users.map(countPushes)).toEqual([1, 1, 0]);
  await Promise.all([runJobAt({ days: 5 }), runJobAt({ days: 5 })]);
  await saveSettings(6, { paymentNote: '30 a team' });
  expect(users.map(countPushes)).toEqual([1, 1, 0]);
  const mails = backend.mailbox.messages.filter(
    ({ to, subject }) => to === staffEmail && subject.startsWith('Payment due'),
  );
  expect(mails).toMatchObject([{ text: expect.stringContaining('25 a team') }]);
});

test('each new due date alerts once, and a date that has passed or a league that does not charge never does', async () => {
  const { staff, saveSettings } = await createFixture();
  await saveSettings(-1);
  await saveSettings(1, { chargesForApp: false });
  expect(countPushes(staff)).toBe(0);
  for (const days of [1, 3, 1]) await saveSettings(days);
  expect(countPushes(staff)).toBe(2);
});

test('a captain who joins inside the window is alerted at once, and once for two teams', async () => {
  const { staff, teams, saveSettings } = await createFixture();
  await saveSettings(2);
  const captain = await backend.signIn(createEmail());
  for (const { id: teamId } of [teams.Alpha, teams.Bravo]) {
    const { token } = await staff.call(invitationsApi.createTeamInvitation, {
      params: { teamId },
      body: { role: 'captain' },
    });
    await captain.call(invitationsApi.acceptInvitation, { params: { token } });
  }
  await drainJobs(database);
  expect([staff, captain].map(countPushes)).toEqual([1, 1]);
});

test('a failed push does not fail the save, and is retried', async () => {
  const { staff, saveSettings } = await createFixture();
  const send = vi.spyOn(backend.pushSender, 'send').mockRejectedValueOnce(new Error('Push service unavailable'));
  await saveSettings(2);
  expect(send.mock.calls.filter(([token]) => token === staff.userId)).toHaveLength(2);
  expect(countPushes(staff)).toBe(1);
});

test('the league carries the flag and the date, and only staff and captains get the note', async () => {
  const { params, addTeamMember, saveSettings } = await createFixture();
  await expect(saveSettings(0, { paymentDueAt: null })).rejects.toMatchObject({
    fieldErrors: { paymentDueAt: 'Choose the due date.' },
  });
  await saveSettings(10);
  const league = await backend.guest.call(leaguesApi.getLeague, { params });
  expect(league).toMatchObject({ chargesForApp: true, paymentDueAt: getDate(10) });
  expect(JSON.stringify(league)).not.toContain('25 a team');
  const listNotices = async (role) =>
    (await (await addTeamMember('Alpha', role)).call(paymentDueApi.listNotices, {})).notices;
  expect(await listNotices('captain')).toMatchObject([
    { paymentNote: '25 a team', remindAt: `${getDate(10)}T00:00:00.000Z`, endAt: `${getDate(10)}T15:00:00.000Z` },
  ]);
  expect(await listNotices('teamMember')).toEqual([]);
});
