import { DateTime } from 'luxon';
import { DEFAULT_POST_LIMIT, postsApi } from '@homestand/domain/api/posts';
import { LIMITS } from '@homestand/domain/common/limits';
import { drawCrest } from '../dev/demo/drawCrest.ts';
import { TEST_LOGINS } from '../dev/testLogins.ts';
import { getOfflineBar, getVisibleText, openTab, scrollUntilVisible } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createEmail, createTestLeague, expect, test } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';
import { getScheduledNotifications, stubNotifications } from './support/notifications.ts';
import { routeYouTube, waitForPlayer } from './support/youtube.ts';

const image = await drawCrest({ name: 'Harbour', color: '#0369a1' }, 0);
const clickButton = (page, name) => getButton(page, name).click();

test('staff write, pin, edit and delete a post, and a fan sees each change', async ({ openApp, backend }) => {
  const { league, staff } = await createTestLeague(backend);
  const page = await openApp({ path: '/content', leagueId: league.id, user: staff, prepare: routeYouTube });
  const fanPage = await openApp({ path: '/content', leagueId: league.id, prepare: routeYouTube });
  await clickButton(page, 'Write a post');
  await page.getByRole('textbox', { name: 'Text' }).fill('Bring boots.');
  await page.getByRole('textbox', { name: 'YouTube link' }).fill('https://youtu.be/aqz-KE-bpKQ');
  await chooseImage(page, image);
  await page.getByRole('button', { name: 'Remove picture' }).waitFor();
  await clickButton(page, 'Publish');
  await expect(getVisibleText(page, 'Enter a title.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Finals day');
  await clickButton(page, 'Publish');

  await clickButton(page, /^Finals day/);
  await clickButton(page, 'Pin');
  await expect(fanPage.getByRole('button', { name: /^Finals day/ }).locator('img[src*="/images/"]')).toBeVisible();
  await openTab(fanPage, 'Teams');
  await clickButton(fanPage, 'Pinned: Finals day');
  await clickButton(fanPage, 'Play Video');
  await waitForPlayer(fanPage);

  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Text' }).fill('Bring trainers.');
  await clickButton(page, 'Save changes');
  await expect(getVisibleText(fanPage, 'Bring trainers.')).toBeVisible();
  await clickButton(page, 'Edit');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Bring trainers.');
  await clickButton(page, 'Delete post');
  await clickButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Write a post' })).toBeVisible();
  await expect(getVisibleText(page, 'Finals day')).toBeHidden();
  await expect(fanPage.getByRole('heading', { name: 'Post not found' })).toBeVisible();
});

test('older posts that fail to load show a message, and load on a retry', async ({ openApp, backend }) => {
  const { league, staff, params } = await createTestLeague(backend);
  for (let index = 0; index <= DEFAULT_POST_LIMIT; index++)
    await staff.call(postsApi.createPost, { params, body: { title: `Bulletin ${index}` } });
  const page = await openApp({ path: '/content', leagueId: league.id });
  const failureMessage = getVisibleText(page, "Older posts didn't load.");
  await getButton(page, /^Bulletin 20/).hover();
  // Requests fail until the first click, because scrolling and reconnecting also repeat them.
  await page.evaluate(() => addEventListener('click', () => (window.hasClicked = true), { capture: true }));
  await page.route('**/posts?*', async (route) =>
    (await page.evaluate(() => window.hasClicked)) ? route.fallback() : route.fulfill({ status: 500 }),
  );
  await scrollUntilVisible(failureMessage, 1500);

  await clickButton(page, 'Try again');
  await expect(getButton(page, /^Bulletin 0/)).toBeVisible();
  await expect(failureMessage).toBeHidden();
});

test("an operator's post shows in a league until its staff choose their own posts only", async ({
  openApp,
  backend,
}) => {
  const { league, staff } = await createTestLeague(backend);
  const operatorPage = await openApp({ leagueId: league.id, user: await backend.signIn(TEST_LOGINS.operator) });
  await clickButton(operatorPage, /^Account/);
  await clickButton(operatorPage, 'Posts for every league');
  await clickButton(operatorPage, 'Write a post');
  await operatorPage.getByRole('textbox', { name: 'Title' }).fill('Planned downtime');
  await clickButton(operatorPage, 'Publish');
  await expect(operatorPage.getByRole('button', { name: /^Planned downtime/ })).toBeVisible();

  const page = await openApp({ path: `/league/${league.id}/manage`, user: staff });
  await clickButton(page, /^News/);
  await expect(getVisibleText(page, 'Planned downtime')).toBeVisible();
  await page.getByRole('switch', { name: 'Only our own posts' }).click();
  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
});

test("pinned news hidden offline leaves the user's other device, and a guest's stays hidden after a restart", async ({
  openApp,
  backend,
}) => {
  const { league, staff, params } = await createTestLeague(backend);
  const pinPost = (title) => staff.call(postsApi.createPost, { params, body: { title, pinned: true } });
  const getPinnedPost = (page) => page.getByRole('button', { name: /^Pinned: / });
  await pinPost('Pitch closed');
  const fan = await backend.signIn(createEmail());
  const [phone, tablet, guestPage] = await Promise.all(
    [fan, fan, undefined].map((user) => openApp({ path: '/teams', leagueId: league.id, user })),
  );
  for (const page of [phone, tablet]) await expect(getPinnedPost(page)).toBeVisible();

  phone.network.setOffline(true);
  await clickButton(phone, 'Hide pinned news');
  await expect(getPinnedPost(phone)).toBeHidden();
  await expect(getOfflineBar(phone)).toBeVisible();
  phone.network.setOffline(false);
  await phone.restartApp('/games');
  await expect(getPinnedPost(tablet)).toBeHidden();

  await clickButton(guestPage, 'Hide pinned news');
  await guestPage.restartApp('/teams');
  await expect(getVisibleText(guestPage, 'Alpha')).toBeVisible();
  await expect(getPinnedPost(guestPage)).toBeHidden();
  await pinPost('Pitch open');
  await expect(getPinnedPost(guestPage)).toContainText('Pitch open');
});

test('a sponsor and a payment that staff set up reach a captain, and the first game stays on a small screen', async ({
  openApp,
  backend,
}) => {
  const { league, staff, addGame, addDivision, addTeamMember } = await createTestLeague(backend);
  await addDivision('Second Division', []);
  await addGame('Alpha', 'Bravo', { matchday: 1 });
  const captainPage = await openApp({
    leagueId: league.id,
    user: await addTeamMember('Alpha'),
    viewport: { width: 320, height: 568 },
    prepare: stubNotifications('granted'),
  });
  const page = await openApp({ path: `/league/${league.id}/manage`, user: staff, timezoneId: 'UTC' });
  await clickButton(page, /^Sponsors/);
  await clickButton(page, 'Add sponsor');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bakery');
  await chooseImage(page, image);
  await page.getByRole('textbox', { name: 'Website' }).fill('http://example.com');
  await clickButton(page, 'Save sponsor');
  await expect(getVisibleText(page, 'Enter an https address')).toBeVisible();
  await page.getByRole('textbox', { name: 'Website' }).fill('example.com');
  await clickButton(page, 'Save sponsor');
  await page.getByRole('button', { name: 'Edit Bakery' }).waitFor();

  const dueDate = DateTime.utc({ locale: 'en-US' }).plus({ days: 2 });
  const title = `Payment due ${dueDate.toFormat('ccc d LLL')}`;
  await clickButton(page, 'Back');
  await clickButton(page, /^Payment due/);
  await page.getByRole('switch', { name: 'The league charges for the app' }).click();
  await clickButton(page, 'Due date: not chosen');
  if (dueDate.month !== DateTime.utc().month) await clickButton(page, 'Next month');
  await page.getByRole('radio', { name: dueDate.toFormat('d LLLL yyyy'), exact: true }).click();
  const noteInput = page.getByRole('textbox', { name: 'Amount and how to pay' });
  await noteInput.fill('x'.repeat(LIMITS.noteLength - 1));
  await noteInput.pressSequentially('yz');
  await expect(noteInput).toHaveValue(`${'x'.repeat(LIMITS.noteLength - 1)}y`);
  await noteInput.fill('25 a team: https://pay.example/league');
  await clickButton(page, 'Save');
  await clickButton(captainPage, title);
  await expect(captainPage.getByRole('dialog', { name: title })).toContainText('25 a team');
  await expect(captainPage.getByRole('link', { name: 'https://pay.example/league' })).toBeVisible();
  await clickButton(captainPage, 'Close');
  await expect
    .poll(() => getScheduledNotifications(captainPage))
    .toContainEqual(
      expect.objectContaining({ title, triggerAtMs: dueDate.startOf('day').plus({ hours: 9 }).toMillis() }),
    );

  const banner = captainPage.getByRole('link', { name: 'Sponsor: Bakery' });
  const card = captainPage.getByRole('button', { name: /^Alpha vs Bravo/ });
  await expect(banner).toBeVisible();
  const tabBarBox = await captainPage.getByRole('tablist', { name: 'Main' }).boundingBox();
  expect((await card.boundingBox()).y).toBeLessThan(tabBarBox.y - 44);
  await card.click();
  await expect(captainPage.getByRole('button', { name: 'Board mode' })).toBeVisible();
  await expect(banner).toBeVisible();
  for (const tab of ['Standings', 'Teams', 'Content']) {
    await openTab(captainPage, tab);
    await expect(captainPage).toHaveURL(`/${tab.toLowerCase()}`);
    await expect(banner).toBeVisible();
  }
});
