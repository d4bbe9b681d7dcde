import sql from 'sql-template-tag';
import { membersApi } from '@homestand/domain/api/members';
import { createDirectChat, createPoster, createTeamChat } from '../server/test/support/chat.ts';
import { getVisibleText, scrollUntilVisible, submitSignInForm } from './support/actions.ts';
import { getBubble, longPressMessage, submitMessage } from './support/chat.ts';
import { confirmDialog } from './support/controls.ts';
import { createEmail, expect, test } from './support/fixtures.ts';

const OLDER_PAGE_PATTERN = /\/messages\?.*before/;

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 11: reporting a long-pressed direct message creates a report', async ({ backend, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const message = await sender.sendMessage(channelId, 'You should quit');
  const page = await openApp({ path: '/chats', user: recipient });
  await page.getByRole('button', { name: `@${sender.username}, 1 unread` }).click();

  await longPressMessage(page, 'You should quit');
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Harassment or bullying' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(
    await backend.context.database.queryRows(
      sql`SELECT kind, reporter_id, reason FROM reports WHERE target_id = ${message.id}`,
    ),
  ).toEqual([{ kind: 'message', reporter_id: recipient.userId, reason: 'Harassment or bullying' }]);
});

test('a first direct message asks for a username and the terms, then is sent', async ({ backend, openApp }) => {
  const recipient = await createPoster(backend, 'keeper');
  const page = await openApp({ path: '/new-chat', user: await backend.signIn(createEmail()) });
  await page.getByRole('searchbox').fill(`@${recipient.username}`);
  await page.getByRole('button', { name: `@${recipient.username}` }).click();

  await page.getByRole('textbox', { name: 'Username' }).fill(recipient.username.toUpperCase());
  await page.getByRole('button', { name: 'Save username' }).click();
  await expect(page.getByText('That username is taken.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Username' }).fill(`${recipient.username}_fan`);
  await page.getByRole('button', { name: 'Save username' }).click();

  await submitMessage(page, 'Good game');
  await page.getByRole('button', { name: 'Accept the terms' }).click();
  await expect.poll(recipient.listChannels).toMatchObject([{ lastMessage: { text: 'Good game' } }]);
});

test('a link in a message opens from a tap', async ({ backend, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const url = 'https://maps.example/pitch?gate=2';
  const { text } = await sender.sendMessage(channelId, `Meet here: ${url}.`);
  const page = await openApp({ path: `/chat/${channelId}`, user: recipient });
  await page.context().route('https://maps.example/**', (route) => route.fulfill({ body: '' }));
  await getBubble(page, text).click();
  const openedPage = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Open link' }).click();
  await expect(await openedPage).toHaveURL(url);
});

test('team chat counts unread messages, pages, delivers live and closes on removal', async ({ backend, openApp }) => {
  const { sender, recipient, channelId, league } = await createTeamChat(backend);
  const page = await openApp({ leagueId: league.id, user: recipient });
  await sender.sendMessage(channelId, 'Oldest');
  await expect(page.getByRole('button', { name: 'Chats, 1 unread' })).toBeVisible();
  for (let index = 1; index <= 55; index++) await sender.sendMessage(channelId, `Drill ${index}`);

  await page.route(OLDER_PAGE_PATTERN, (route) => route.abort());
  await page.goto(`/team/${channelId}`);
  await page.getByRole('button', { name: 'Team chat, 56 unread' }).click();
  await getBubble(page, 'Drill 55').waitFor();
  await sender.sendMessage(channelId, 'Newest');
  await expect(getBubble(page, 'Newest')).toBeInViewport();
  await expect.poll(recipient.listChannels).toMatchObject([{ unreadCount: 0 }]);
  await getBubble(page, 'Newest').hover();
  await scrollUntilVisible(page.getByText("Earlier messages didn't load."), -1500);
  await page.unroute(OLDER_PAGE_PATTERN);
  await page.getByRole('button', { name: 'Try again' }).click();
  await scrollUntilVisible(getBubble(page, 'Oldest'), -1500);

  await sender.call(membersApi.removeTeamMember, { params: { teamId: channelId, userId: recipient.userId } });
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mute chat' })).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('"text\\":\\"Drill 30');
});

test('unsent messages survive a restart, arrive once and in order, and missed ones are fetched', async ({
  backend,
  openApp,
}) => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  const path = `/chat/${channelId}`;
  const page = await openApp({ path, user: sender });
  await page.getByRole('heading', { name: 'No messages yet' }).waitFor();

  page.network.setOffline(true);
  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');
  await recipient.sendMessage(channelId, 'Missed');
  await page.restartApp(path);
  await expect(getVisibleText(page, 'Sending…')).toHaveCount(2);

  page.network.setOffline(false);
  await expect(getBubble(page, 'Missed')).toBeVisible({ timeout: 30_000 });
  await expect(getVisibleText(page, 'Sending…')).toHaveCount(0);
  await expect(getBubble(page, 'First')).toHaveCount(1);
  expect((await recipient.listMessages(channelId)).messages.map(({ text }) => text)).toEqual([
    'Second',
    'First',
    'Missed',
  ]);

  await longPressMessage(page, 'Second');
  await page.getByRole('button', { name: 'Delete message' }).click();
  await confirmDialog(page, 'Delete');
  await expect(getBubble(page, 'Second')).toBeHidden();
});

test('an unsent message is never sent as the next user, and sign-out erases the chat', async ({ backend, openApp }) => {
  const { sender, recipient, channelId, league } = await createTeamChat(backend);
  const nextUser = await createPoster(backend);
  const { database } = backend.context;
  await database.execute(sql`INSERT INTO team_members VALUES (${channelId}, ${nextUser.userId}, 'teamMember')`);
  await recipient.sendMessage(channelId, 'Secret tactics');
  const page = await openApp({ path: `/chat/${channelId}`, leagueId: league.id, user: sender });
  await getBubble(page, 'Secret tactics').waitFor();
  page.network.setOffline(true);
  await submitMessage(page, 'Never sent');
  await database.execute(sql`DELETE FROM sessions WHERE user_id = ${sender.userId}`);

  page.network.setOffline(false);
  await page.getByRole('heading', { name: 'Talk to your team' }).waitFor();
  await page.restartApp(`/chat/${channelId}`);
  expect(await readStorage(page)).toContain('Never sent');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(page, backend, nextUser.email);
  await submitMessage(page, 'From the next user');
  const listTexts = async () => (await recipient.listMessages(channelId)).messages.map(({ text }) => text);
  await expect.poll(listTexts).toEqual(['From the next user', 'Secret tactics']);

  await page.getByRole('textbox', { name: 'Message' }).fill('Half a draft');
  await expect.poll(() => readStorage(page)).toContain('Secret tactics');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => readStorage(page)).not.toMatch(/Secret tactics|From the next user|Half a draft|Never sent/);
});
