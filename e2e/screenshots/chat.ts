import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { longPressMessage, submitMessage } from '../support/chat.ts';
import { createEmail, createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('chat', async ({ openApp, backend, demo }) => {
  const leagueId = demo.getLeague('football').league.id;
  const page = await openApp({ leagueId, user: await backend.signIn(TEST_LOGINS.captain) });
  const chatsButton = page.getByRole('button', { name: /Chats, \d+ unread/ });
  await chatsButton.waitFor();
  await captureScreen(page, 'chat-games');
  await chatsButton.click();
  await captureScreen(page, 'chat-list');
  await page.getByRole('button', { name: /^Harbour Rovers, \d+ unread/ }).click();
  await captureScreen(page, 'chat-team');
  await longPressMessage(page, 'Save me a seat');
  await captureScreen(page, 'chat-message-sheet');
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen(page, 'chat-report');
});

test('first message', async ({ openApp, backend }) => {
  const teamName = 'Deportivo Atlético San Martín de los Andes Veteranos B';
  const { teams, addTeamMember } = await createTestLeague(backend, { teamNames: [teamName] });
  const page = await openApp({ path: `/team/${teams[teamName].id}`, user: await addTeamMember(teamName) });
  await page.getByRole('button', { name: 'Team chat' }).waitFor();
  await captureScreen(page, 'chat-team-page');
  await page.getByRole('button', { name: 'Team chat' }).click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('A draft that is long enough to need a second line, and a third on a small phone.');
  await captureScreen(page, 'chat-empty');
  await submitMessage(page, `https://example.com/${'directions'.repeat(8)}`);
  await page.getByRole('textbox', { name: 'Username' }).fill('no');
  await page.getByRole('button', { name: 'Save username' }).click();
  await captureScreen(page, 'chat-username');
  await page.getByRole('textbox', { name: 'Username' }).fill('wwwwwwwwww_mmmmmmmmm');
  await page.getByRole('button', { name: 'Save username' }).click();
  await page.getByRole('button', { name: 'Accept the terms' }).waitFor();
  await captureScreen(page, 'chat-terms');
  await page.getByRole('button', { name: 'Accept the terms' }).click();
  await page.getByRole('button', { name: /^You: .*\d\d:\d\d$/ }).waitFor();
  page.network.setOffline(true);
  await submitMessage(page, 'On my way');
  await captureScreen(page, 'chat-offline');

  const outsiderPage = await openApp({ path: '/chats', user: await backend.signIn(createEmail()) });
  await outsiderPage.getByText('No chats yet').waitFor();
  await captureScreen(outsiderPage, 'chat-list-empty');
  await outsiderPage.goto(`/chat/${teams[teamName].id}`);
  await outsiderPage.getByText('No access').waitFor();
  await captureScreen(outsiderPage, 'chat-no-access');
});

test('safety', async ({ openApp, backend, demo, page: webPage }) => {
  const leagueId = demo.getLeague('football').league.id;
  const operatorPage = await openApp({ path: '/moderation', user: await backend.signIn(TEST_LOGINS.operator) });
  await operatorPage.getByText('Direct chat').waitFor();
  await captureScreen(operatorPage, 'safety-reports');
  await operatorPage.goto('/new-chat');
  await operatorPage.getByRole('searchbox').fill('ma');
  await captureScreen(operatorPage, 'chat-new');

  const page = await openApp({ path: '/delete-account', user: demo.staff });
  await page.getByText('Hand over or archive first').waitFor();
  await captureScreen(page, 'safety-deletion');
  const fanPage = await openApp({ leagueId, user: demo.fan });
  await fanPage.getByRole('button', { name: 'Account' }).click();
  await captureScreen(fanPage, 'safety-account');

  for (const name of ['privacy', 'contact', 'delete-account']) {
    await webPage.goto(`${backend.url}/${name}`);
    await captureScreen(webPage, `safety-page-${name}`);
  }
});
