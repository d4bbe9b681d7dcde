import { postsApi } from '@homestand/domain/api/posts';
import { sponsorsApi } from '@homestand/domain/api/sponsors';
import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { getOfflineBar, openTab } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';
import { routeYouTube } from '../support/youtube.ts';

async function captureAfterClick(page, buttonName, screenshotName) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await page.waitForTimeout(700);
  await captureScreen(page, `content-${screenshotName}`);
}

test('content: as a captain', async ({ openApp, demo, backend }) => {
  const user = await backend.signIn(TEST_LOGINS.captain);
  const page = await openApp({ leagueId: demo.getLeague('football').league.id, user, prepare: routeYouTube });
  await page.getByRole('button', { name: /^Payment due/ }).waitFor();
  await captureScreen(page, 'content-games');
  await captureAfterClick(page, /^Payment due/, 'payment-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  for (const tab of ['Standings', 'Teams', 'Content']) {
    await openTab(page, tab);
    await page.getByRole('link', { name: /^Sponsor/ }).waitFor();
    await captureScreen(page, `content-tab-${tab.toLowerCase()}`);
  }
  await captureAfterClick(page, /^Finals day/, 'reader');
  await page.getByRole('button', { name: 'Back' }).click();
  page.network.setOffline(true);
  await page.getByRole('button', { name: /^Watch/ }).click();
  await getOfflineBar(page).waitFor();
  await captureScreen(page, 'content-reader-offline');
});

test('content: as staff', async ({ openApp, demo }) => {
  const leaguePath = `/league/${demo.getLeague('football').league.id}`;
  const page = await openApp({ path: `${leaguePath}/manage`, user: demo.staff, prepare: routeYouTube });
  await captureAfterClick(page, /^News/, 'manager');
  await captureAfterClick(page, /^Finals day/, 'reader-staff');
  await captureAfterClick(page, 'Edit', 'post-form');
  await page.goto(`${leaguePath}/manage`);
  await captureAfterClick(page, /^Sponsors/, 'sponsors');
  await captureAfterClick(page, /^Edit/, 'sponsor-form');
  await page.goto(`${leaguePath}/manage`);
  await captureAfterClick(page, /^Payment due/, 'payment-form');
});

test('content: loading, error, empty and long names', async ({ openApp, backend }) => {
  const { league, staff, params } = await createTestLeague(backend);
  await staff.call(postsApi.setContentSettings, { params, body: { ownContentOnly: true } });
  const heldRoutes = [];
  const prepare = (newPage) => newPage.route('**/posts?*', (route) => void heldRoutes.push(route));
  const page = await openApp({ path: '/content', leagueId: league.id, prepare });
  await page.getByRole('button', { name: /change league/ }).waitFor();
  await captureScreen(page, 'content-loading');
  const failRoute = (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Failed.' } } });
  await page.route('**/posts?*', failRoute);
  await Promise.all(heldRoutes.map(failRoute));
  await captureScreen(page, 'content-error');
  await page.unrouteAll();
  await captureAfterClick(page, 'Try again', 'empty');

  const name = 'Ferretería y Materiales de Construcción Hermanos Villanueva del Río, Sucursal 2';
  await staff.call(sponsorsApi.createSponsor, { params, body: { name } });
  await staff.call(postsApi.createPost, {
    params,
    body: { title: `Thank you to our new sponsor, ${name}`, pinned: true },
  });
  await openTab(page, 'Teams');
  await page.getByRole('button', { name: /^Pinned/ }).waitFor();
  await captureScreen(page, 'content-long-names');
});

test('content: sponsors on a public page', async ({ page, demo, backend }) => {
  await page.goto(`${backend.url}/league/${demo.getLeague('football').league.id}/standings`);
  await page.locator('footer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'content-public-page');
});
