import { randomUUID } from 'node:crypto';
import { gamesApi } from '@homestand/domain/api/games';
import { getOfflineBar } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';
import { routeYouTube, waitForPlayer } from '../support/youtube.ts';

const isRecorded = (game) => game.status === 'final' && game.videoIds.length > 0;

async function openDemoGame({ openApp, demo }, sport, predicate, options = {}) {
  const { games } = await demo.fan.call(gamesApi.listLeagueGames, {
    params: { leagueId: demo.getLeague(sport).league.id },
  });
  const page = await openApp({ path: `/game/${games.find(predicate).id}`, prepare: routeYouTube, ...options });
  await page.getByRole('heading', { name: 'Head-to-head' }).waitFor();
  return page;
}

function scrollToSection(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('game detail: video and timeline', async ({ openApp, demo }) => {
  const page = await openDemoGame({ openApp, demo }, 'football', isRecorded);
  await captureScreen(page, 'game-final');
  await page
    .getByRole('button', { name: /^Watch/ })
    .first()
    .click();
  await waitForPlayer(page);
  await scrollToSection(page, 'Timeline');
  await captureScreen(page, 'game-playing');
  page.network.setOffline(true);
  await page.restartApp(page.url());
  await getOfflineBar(page).waitFor();
  await captureScreen(page, 'game-offline');
});

test('game detail: preview', async ({ openApp, demo }) => {
  const page = await openDemoGame({ openApp, demo }, 'basketball', (game) => game.matchday === 9);
  await captureScreen(page, 'game-preview');
  await scrollToSection(page, 'In the table');
  await captureScreen(page, 'game-form');
});

test('game detail: live', async ({ openApp, demo }) => {
  const page = await openDemoGame({ openApp, demo }, 'football', (game) => game.status === 'live', {
    user: demo.staff,
  });
  await captureScreen(page, 'game-live');
  await page.getByRole('button', { name: /^Play/ }).click();
  await captureScreen(page, 'game-live-playing');
});

for (const sport of ['basketball', 'baseball', 'volleyball', 'bowling']) {
  test(`game detail: ${sport}`, async ({ openApp, demo }) => {
    const page = await openDemoGame({ openApp, demo }, sport, isRecorded);
    await page.getByRole('group', { name: 'Line score' }).evaluate((table) => table.parentElement.scrollIntoView());
    await captureScreen(page, `game-${sport}`);
  });
}

test('game detail: editing videos', async ({ openApp, demo }) => {
  const page = await openDemoGame({ openApp, demo }, 'football', isRecorded, { user: demo.staff });
  await page.getByRole('button', { name: 'Edit videos' }).click();
  await captureScreen(page, 'videos-edit');
  await page.getByRole('button', { name: 'Mark halves' }).click();
  await page
    .getByRole('button', { name: /^Play from/ })
    .first()
    .click();
  await captureScreen(page, 'videos-marks');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add video' }).click();
  await page.getByRole('textbox', { name: 'YouTube link' }).fill('https://www.youtube.com/@riverside');
  await captureScreen(page, 'videos-add-error');
  await page.getByRole('textbox', { name: 'YouTube link' }).fill('https://youtu.be/R6MlUcmOul8?t=3m20s');
  await captureScreen(page, 'videos-add');
});

test('game detail: long names, loading, error and not found', async ({ openApp, backend }) => {
  const teamNames = ['Asociación Deportiva Atlético San Martín de los Andes U17', 'Wolverhampton Wanderers Veterans'];
  const { league, addResult } = await createTestLeague(backend, { sport: 'basketball', teamNames });
  const game = await addResult(...teamNames, 104, 112);
  const page = await openApp({ leagueId: league.id });
  const heldRoutes = [];
  await page.route(`**/games/${game.id}`, (route) => heldRoutes.push(route));
  await page.getByRole('button', { name: /104–112/ }).click();
  await captureScreen(page, 'game-loading');
  await page.route(`**/games/${game.id}`, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'game-error');
  await page.restartApp(`/game/${randomUUID()}`);
  await page.getByText('Game not found').waitFor();
  await captureScreen(page, 'game-not-found');
});

test("videos: a card's mark and a team's list", async ({ openApp, demo }) => {
  const page = await openApp({ leagueId: demo.getLeague('football').league.id });
  await page
    .getByRole('button', { name: /has video/ })
    .first()
    .waitFor();
  await captureScreen(page, 'videos-cards');
  await page
    .getByRole('button', { name: /has video/ })
    .first()
    .click();
  await page.getByRole('link').first().click();
  await page.getByRole('tab', { name: 'Videos' }).click();
  await captureScreen(page, 'videos-team');
});
