import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { getOfflineBar, getVisibleText, openTab } from './support/actions.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';

const getCard = (page, name) => page.getByRole('button', { name });

test('Games opens on the current matchday, with venue notes, and reaches the others in a tap', async ({
  openApp,
  backend,
}) => {
  const { league, staff, params, addGame, addDivision } = await createTestLeague(backend);
  await addDivision('Women', ['Echo', 'Foxtrot']);
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park', note: 'Use gate 2' } });
  await addGame('Alpha', 'Bravo', { matchday: 1, startAt: getInstantFromNow(-7) });
  await addGame('Alpha', 'Charlie', { matchday: 2, venueId: venue.id });
  await addGame('Echo', 'Foxtrot', { matchday: 3, startAt: getInstantFromNow(7) });

  const page = await openApp({ path: `/league/${league.id}`, viewport: { width: 320, height: 568 } });
  await expect(getCard(page, 'Alpha vs Charlie')).toBeInViewport();
  await expect(getCard(page, 'Alpha vs Charlie')).toContainText(/Mill Park.*Use gate 2/);
  await expect(getCard(page, 'Alpha vs Bravo')).toBeHidden();
  await page.getByRole('button', { name: 'Previous matchday' }).click();
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();
  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(getCard(page, / vs /)).toHaveText([/Echo.*Foxtrot/]);
});

test('a tablet shows games in two columns, and pressing the open tab scrolls to the top', async ({
  openApp,
  backend,
}) => {
  const { league, addGame } = await createTestLeague(backend);
  await addGame('Alpha', 'Bravo', { matchday: 1, startAt: getInstantFromNow(1) });
  for (let matchday = 1; matchday <= 9; matchday++)
    await addGame('Charlie', 'Delta', { matchday, startAt: getInstantFromNow(matchday) });
  const page = await openApp({ leagueId: league.id, viewport: { width: 820, height: 700 } });
  const getCardTop = async (name) => (await getCard(page, name).first().boundingBox()).y;
  await expect.poll(async () => (await getCardTop('Alpha vs Bravo')) - (await getCardTop('Charlie vs Delta'))).toBe(0);

  const title = page.getByRole('button', { name: /change league/ });
  await title.hover();
  await page.mouse.wheel(0, 800);
  await expect(title).not.toBeInViewport();
  await openTab(page, 'Games');
  await expect(title).toBeInViewport();
});

test('acceptance 12: an offline start shows cached games under the offline bar', async ({ openApp, backend }) => {
  const { league, addGame } = await createTestLeague(backend);
  await addGame('Alpha', 'Bravo');
  const page = await openApp({ leagueId: league.id });
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();

  page.network.setOffline(true);
  await page.restartApp();
  await expect(getOfflineBar(page)).toBeVisible();
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();
});

test('after a lost connection the app reconnects and catches up by since', async ({ openApp, backend }) => {
  const { league, staff, addGame } = await createTestLeague(backend);
  const deletedGame = await addGame('Alpha', 'Bravo');
  const page = await openApp({ leagueId: league.id });
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();

  page.network.setOffline(true);
  await addGame('Charlie', 'Delta');
  await staff.call(gamesApi.deleteGame, { params: { gameId: deletedGame.id } });
  const catchUpResponse = page.waitForResponse(/\/games\?since=/);
  page.network.setOffline(false);
  await catchUpResponse;
  await expect(getCard(page, / vs /)).toHaveText([/Charlie.*Delta/]);
  await expect(getOfflineBar(page)).toBeHidden();
});

test('a slow refresh shows cached games under a shimmer, then "Updated"', async ({ openApp, backend }) => {
  const { league, addGame } = await createTestLeague(backend);
  await addGame('Alpha', 'Bravo');
  const page = await openApp({ leagueId: league.id });
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();

  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(`${page.network.url}/leagues/**`, (route) => release.then(() => route.continue()));
  await page.restartApp();
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Refreshing' })).toBeVisible();
  releaseResponses();
  await expect(getVisibleText(page, 'Updated', { exact: true })).toBeVisible();
});

test('an empty league says so, shows a new game with no refresh, and downloads no other league', async ({
  openApp,
  backend,
}) => {
  const [{ league, addGame }, other] = [await createTestLeague(backend), await createTestLeague(backend)];
  const requestedUrls = [];
  const page = await openApp({
    leagueId: league.id,
    prepare: (newPage) => newPage.on('request', (request) => requestedUrls.push(request.url())),
  });
  await expect(getVisibleText(page, 'No games scheduled')).toBeVisible();
  await addGame('Alpha', 'Bravo');
  await expect(getCard(page, 'Alpha vs Bravo')).toBeVisible();
  expect(requestedUrls.join()).not.toContain(other.league.id);
});
