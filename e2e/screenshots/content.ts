import { TEST_LOGINS } from '../../dev/testLogins.ts';
import { getOfflineBar, openTab } from '../support/actions.ts';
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
