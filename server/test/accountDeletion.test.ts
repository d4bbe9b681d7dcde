import { randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { accountDeletionApi } from '@homestand/domain/api/accountDeletion';
import { authApi } from '@homestand/domain/api/auth';
import { chatApi } from '@homestand/domain/api/chat';
import { eventsApi } from '@homestand/domain/api/events';
import { followingApi } from '@homestand/domain/api/following';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { reportsApi } from '@homestand/domain/api/reports';
import { safetyApi } from '@homestand/domain/api/safety';
import { usersApi } from '@homestand/domain/api/users';
import { findSignInCode } from '../../dev/backend/mailbox.ts';
import { announceMessageJob } from '../src/chat/jobs.ts';
import { insertStaffMember } from '../src/leagues/queries.ts';
import { startTestBackend } from './support/backend.ts';
import { createPoster, createTeamChat } from './support/chat.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';
import { getOperator } from './support/pickup.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const deleteAccount = (client) => client.call(accountDeletionApi.deleteAccount, {});
const hasAccount = async (client) => (await client.sendRequest(usersApi.getCurrentUser, {})).ok;

async function listTablesContaining(text) {
  const tableNames = [];
  for (const { name } of await database.queryRows(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    const rows = await database.queryRows(sql`SELECT FROM ${raw(name)} entry WHERE strpos(entry::text, ${text}) > 0`);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

test('every foreign key that a deletion reaches cascades or becomes null, and none deletes league data', async () => {
  const foreignKeys = await database.queryRows(sql`
    SELECT conname AS name, conrelid::regclass::text AS "childTable", confrelid::regclass::text AS "parentTable",
      CASE confdeltype WHEN 'c' THEN 'cascade' WHEN 'n' THEN 'set null' ELSE 'other' END AS action
    FROM pg_constraint WHERE contype = 'f'`);
  // The loop also visits the tables that it adds.
  const deletedTables = new Set(['users']);
  for (const table of deletedTables) {
    for (const { name, childTable, action } of foreignKeys.filter(({ parentTable }) => parentTable === table)) {
      expect(action, name).not.toBe('other');
      if (action === 'cascade') deletedTables.add(childTable);
    }
  }
  expect(deletedTables).toContain('messages');
  for (const table of ['leagues', 'teams', 'players', 'games', 'stat_lines', 'game_events', 'audit_entries']) {
    expect(deletedTables).not.toContain(table);
  }
});

test('every column that is named after a user has a foreign key', async () => {
  const columnsWithoutKey = await database.queryRows(sql`
    SELECT table_name, column_name FROM information_schema.columns JOIN pg_tables ON tablename = table_name
    WHERE table_schema = 'public' AND column_name ~ '(user|author|sender|reporter|inviter|uploader|organiser)_ids?$'
      AND NOT EXISTS (
        SELECT FROM pg_constraint
        WHERE contype = 'f' AND conrelid::regclass::text = table_name AND ordinal_position = ANY(conkey)
      )`);
  expect(columnsWithoutKey).toEqual([]);
});

test('deletion leaves no personal data in any table, and keeps results', async () => {
  const chat = await createTeamChat(backend);
  const { sender: captain, recipient, channelId } = chat;
  const { email } = await captain.call(usersApi.updateCurrentUser, { body: { displayName: 'Zelda Quill' } });
  const finalGame = await chat.recordResult(
    await chat.addGame('Alpha', 'Bravo'),
    { homeScore: 3, awayScore: 1 },
    captain,
  );
  const liveGame = await captain.call(eventsApi.addEvents, {
    params: { gameId: (await chat.addGame('Alpha', 'Charlie')).id },
    body: { events: [{ id: randomUUID(), type: 'goal', teamId: channelId, minute: 5 }] },
  });
  await captain.call(followingApi.followTeam, { params: { teamId: channelId } });
  const directChannel = await captain.call(chatApi.openDirectChannel, { body: { username: recipient.username } });
  const teamMessage = await captain.sendMessage(channelId, 'My number is 0777');
  for (const { id: messageId } of [teamMessage, await captain.sendMessage(directChannel.id, 'My number is 0777')]) {
    await announceMessageJob.run({ messageId }, backend.context);
    await recipient.call(reportsApi.createReport, { body: { messageId, reason: 'Spam' } });
  }
  const keptMessage = await recipient.sendMessage(channelId, 'Kept');
  await captain.call(reportsApi.createReport, { body: { messageId: keptMessage.id, reason: 'Spam' } });
  await captain.call(safetyApi.blockUser, { params: { userId: recipient.userId } });
  await backend.guest.call(authApi.requestCode, { body: { email } });
  const personalTexts = [captain.userId, email, captain.username, 'Zelda Quill', 'My number is 0777'];
  for (const text of personalTexts) expect(await listTablesContaining(text), text).not.toEqual([]);

  await deleteAccount(captain);
  for (const text of personalTexts) expect(await listTablesContaining(text), text).toEqual([]);
  expect(await hasAccount(captain)).toBe(false);
  for (const { id, status, homeScore } of [finalGame, liveGame]) {
    expect(await backend.guest.call(gamesApi.getGame, { params: { gameId: id } })).toMatchObject({ status, homeScore });
  }
  expect(await recipient.listMessages(channelId, { since: teamMessage.sentAt })).toMatchObject({
    messages: [keptMessage],
    deletedIds: [teamMessage.id],
  });
});

test('a last staff member archives first, and the league stays readable outside the finder', async () => {
  const { staff, params } = await createTestLeague(backend, { name: 'Sunset League' });
  const setArchived = (isArchived) => staff.call(leagueSetupApi.setLeagueArchived, { params, body: { isArchived } });
  const findLeagues = async () =>
    (await backend.guest.call(leaguesApi.searchLeagues, { query: { query: 'Sunset' } })).leagues;
  await setArchived(true);
  await setArchived(false);
  expect(await findLeagues()).toHaveLength(1);
  await expect(deleteAccount(staff)).rejects.toMatchObject({ code: 'last_staff_member' });

  await setArchived(true);
  await deleteAccount(staff);
  expect(await findLeagues()).toEqual([]);
  expect(await backend.guest.call(leaguesApi.getLeague, { params })).toMatchObject({ isArchived: true });
});

test('of two staff members who delete their accounts at once, one is refused', async () => {
  const { staff, league } = await createTestLeague(backend);
  const successor = await backend.signIn(createEmail());
  await insertStaffMember(database, league.id, successor.userId);
  const responses = await Promise.all(
    [staff, successor].map((client) => client.sendRequest(accountDeletionApi.deleteAccount, {})),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

describe('the web page', () => {
  async function submitForm({ path }, fields) {
    const response = await fetch(backend.url + path, { method: 'POST', body: new URLSearchParams(fields) });
    return { status: response.status, text: await response.text() };
  }

  async function requestCode(email) {
    await submitForm(accountDeletionApi.submitEmailForm, { email });
    return findSignInCode(backend.mailbox.messages, email);
  }

  test('deletes only with the emailed deletion code', async () => {
    const user = await createPoster(backend);
    const { email } = user;
    const submitCode = (code) => submitForm(accountDeletionApi.submitCodeForm, { email, code });
    await backend.guest.call(authApi.requestCode, { body: { email } });
    expect((await submitCode(findSignInCode(backend.mailbox.messages, email))).status).toBe(400);

    const code = await requestCode(email);
    await expect(backend.guest.call(authApi.verifyCode, { body: { email, code } })).rejects.toMatchObject({
      status: 400,
    });
    expect((await submitCode('12')).text).toContain('Enter the 6 digits');
    expect(await hasAccount(user)).toBe(true);
    expect((await submitCode(code)).text).toContain('Account deleted');
    expect(await hasAccount(user)).toBe(false);
  });

  test("a suspended user's address stays refused after deletion, until the suspension is lifted", async () => {
    const { userId, email, username } = await createPoster(backend);
    const operator = await getOperator(backend);
    const { id: reportId } = await operator.call(reportsApi.createReport, { body: { userId, reason: 'Spam' } });
    await operator.call(reportsApi.resolveReport, { params: { reportId }, body: { action: 'suspend' } });
    await submitForm(accountDeletionApi.submitCodeForm, { email, code: await requestCode(email) });
    expect(await listTablesContaining(email)).toEqual([]);
    await expect(backend.signIn(email)).rejects.toMatchObject({ code: 'account_suspended' });
    expect((await operator.call(safetyApi.listSuspendedUsers, {})).users).toEqual([{ id: userId, username }]);

    await operator.call(safetyApi.liftSuspension, { params: { userId } });
    expect((await backend.signIn(email)).userId).not.toBe(userId);
  });

  test('asks a last staff member before it archives their league', async () => {
    const { staff, staffEmail: email, params } = await createTestLeague(backend, { name: 'Dusk League' });
    const fields = { email, code: await requestCode(email) };
    expect((await submitForm(accountDeletionApi.submitCodeForm, fields)).text).toContain(
      'Nobody else runs Dusk League',
    );
    expect(await hasAccount(staff)).toBe(true);

    await submitForm(accountDeletionApi.submitCodeForm, { ...fields, archivesLeagues: 'true' });
    expect(await hasAccount(staff)).toBe(false);
    expect(await backend.guest.call(leaguesApi.getLeague, { params })).toMatchObject({ isArchived: true });
  });
});
