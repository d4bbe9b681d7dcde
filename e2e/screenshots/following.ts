import { getOfflineBar } from '../support/actions.ts';
import { stubNotifications } from '../support/notifications.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const TALL_PHONES = [
  { width: 390, height: 2500 },
  { width: 320, height: 2500 },
];

test('following', async ({ openApp, demo }) => {
  const leagueId = demo.getLeague('football').league.id;
  const page = await openApp({ leagueId, user: demo.fan, path: '/following', prepare: stubNotifications('denied') });
  const clickButton = (name) => page.getByRole('button', { name }).last().click();
  await page.getByRole('button', { name: /unread/ }).waitFor();
  await captureScreen(page, 'following');
  await captureScreen(page, 'following-full', TALL_PHONES);
  await clickButton('Account');
  await captureScreen(page, 'following-account');
  await page.restartApp('/alerts');
  await page
    .getByRole('button', { name: /^Unread/ })
    .first()
    .waitFor();
  await captureScreen(page, 'following-inbox');
  await page.restartApp('/followed-teams');
  await clickButton('Reorder');
  await captureScreen(page, 'following-reorder');

  await page.restartApp();
  await page.getByRole('radio', { name: 'My teams' }).click();
  await captureScreen(page, 'following-games');
  page.network.setOffline(true);
  await page.restartApp();
  await getOfflineBar(page).waitFor();
  await page.getByRole('group', { name: 'Followed teams' }).getByRole('button').nth(1).click();
  await captureScreen(page, 'following-preview-offline');
  await clickButton('Open team');
  await clickButton('Add to calendar');
  await captureScreen(page, 'following-calendar');
  await clickButton('Close');
  await clickButton(/^Alerts for/);
  await captureScreen(page, 'following-team-alerts');
});

test('following: empty, loading and error', async ({ openApp, demo }) => {
  const guestPage = await openApp({ leagueId: demo.getLeague('football').league.id, path: '/following' });
  await guestPage
    .getByRole('button', { name: /^Follow / })
    .first()
    .waitFor();
  await captureScreen(guestPage, 'following-empty');

  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await openApp({
    user: demo.fan,
    path: '/following',
    prepare: (newPage) => newPage.route(/\/following\?/, (route) => failure.then(() => route.abort())),
  });
  await page.getByRole('button', { name: 'Edit followed teams' }).waitFor();
  await captureScreen(page, 'following-loading');
  failRequests();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'following-error');
});
