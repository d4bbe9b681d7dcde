import { reportsApi } from '@homestand/domain/api/reports';
import { usersApi } from '@homestand/domain/api/users';
import { findSignInCode } from '../dev/backend/mailbox.ts';
import { TEST_LOGINS } from '../dev/testLogins.ts';
import { createDirectChat, createPoster, createTeamChat } from '../server/test/support/chat.ts';
import { getVisibleText } from './support/actions.ts';
import { getBubble, longPressMessage, submitMessage } from './support/chat.ts';
import { confirmDialog } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

const getAccountStatus = async (client) => (await client.sendRequest(usersApi.getCurrentUser, {})).status;

test('a report reaches the management home, where staff remove the message', async ({ backend, openApp }) => {
  const { sender, recipient, channelId, league, staff } = await createTeamChat(backend);
  const { id: messageId } = await sender.sendMessage(channelId, 'Buy my boots');
  const memberPage = await openApp({ path: `/chat/${channelId}`, user: recipient });
  const page = await openApp({ path: `/league/${league.id}/manage`, user: staff });
  await getBubble(memberPage, 'Buy my boots').waitFor();
  await recipient.call(reportsApi.createReport, { body: { messageId, reason: 'Spam or scam' } });

  await page.getByRole('button', { name: 'Reports to review' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await confirmDialog(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'No open reports' })).toBeVisible();
  await expect(getBubble(memberPage, 'Buy my boots')).toBeHidden();
});

test('an operator suspends a reported user and lifts the suspension', async ({ backend, openApp }) => {
  const { sender, recipient } = await createDirectChat(backend);
  await recipient.call(reportsApi.createReport, { body: { userId: sender.userId, reason: 'Hate speech' } });
  const page = await openApp({ path: '/moderation', user: await backend.signIn(TEST_LOGINS.operator) });
  const card = page.getByRole('group', { name: `Report about @${sender.username}`, exact: true });
  await card.getByRole('button', { name: 'Suspend' }).click();
  await confirmDialog(page, 'Suspend');
  await expect(card).toBeHidden();
  expect(await getAccountStatus(sender)).toBe(401);

  await page.getByRole('tab', { name: 'Suspended' }).click();
  const liftButton = page.getByRole('button', { name: `Lift suspension, @${sender.username}` });
  await liftButton.click();
  await expect(liftButton).toBeHidden();
  expect((await backend.signIn(sender.email)).userId).toBe(sender.userId);
});

test("a block hides messages and refuses the sender's, which can be retried after unblocking", async ({
  backend,
  openApp,
}) => {
  const { sender, recipient, channelId } = await createDirectChat(backend);
  await sender.sendMessage(channelId, 'Go away');
  const page = await openApp({ path: `/chat/${channelId}`, user: recipient });
  const senderPage = await openApp({ path: `/chat/${channelId}`, user: sender });
  await longPressMessage(page, 'Go away');
  await page.getByRole('button', { name: `Block @${sender.username}` }).click();
  await confirmDialog(page, 'Block');
  await expect(page.getByText(`You blocked @${sender.username}`)).toBeVisible();
  await expect(getBubble(page, 'Go away')).toBeHidden();
  await submitMessage(senderPage, 'Sorry');
  await expect(senderPage.getByText("You can't message this person.")).toBeVisible();

  await page.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(getBubble(page, 'Go away')).toBeVisible();
  await getBubble(senderPage, 'Sorry').click();
  await senderPage.getByRole('button', { name: 'Try again' }).click();
  await expect(getBubble(page, 'Sorry')).toBeVisible();
});

test('a last staff member archives the league, then deletes the account in the app', async ({ backend, openApp }) => {
  const { staff, staffEmail, league } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, user: staff });
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await page.getByRole('heading', { name: 'Hand over or archive first' }).waitFor();
  await expect(deleteButton).toBeDisabled();

  await page.getByRole('button', { name: 'Archive' }).click();
  await confirmDialog(page, 'Archive');
  await deleteButton.click();
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'This league is archived')).toBeVisible();
  expect(await getAccountStatus(staff)).toBe(401);
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(staffEmail);
});

test('the web page deletes an account after an emailed code', async ({ backend, page }) => {
  const user = await createPoster(backend);
  await page.goto(`${backend.url}/privacy`);
  await page.getByRole('link', { name: 'on this website' }).click();
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(findSignInCode(backend.mailbox.messages, user.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  expect(await getAccountStatus(user)).toBe(401);
});
