import { getOfflineBar } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('games', async ({ openApp, demo }) => {
  const page = await openApp({ leagueId: demo.getLeague('football').league.id });
  await page.getByRole('button', { name: /^Matchday/ }).waitFor();
  await captureScreen(page, 'games');
  await page.getByRole('button', { name: 'Previous matchday' }).click();
  await captureScreen(page, 'games-results');
  await page.getByRole('button', { name: /^Matchday/ }).click();
  await captureScreen(page, 'games-matchday-list');
  page.network.setOffline(true);
  await page.restartApp();
  await getOfflineBar(page).waitFor();
  await captureScreen(page, 'games-offline');
});

test('games: loading, error and empty', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend, {
    name: 'Asociación Metropolitana de Fútbol Amateur y Veteranos del Sur',
  });
  const heldRoutes = [];
  const page = await openApp({
    leagueId: league.id,
    prepare: (newPage) => newPage.route('**/leagues/*/games*', (route) => heldRoutes.push(route)),
  });
  await page.getByRole('button', { name: /change league/ }).waitFor();
  await captureScreen(page, 'games-loading');
  await page.route('**/leagues/*/games*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'games-error');
  await page.unrouteAll();
  await page.restartApp();
  await page.getByText('No games scheduled').waitFor();
  await captureScreen(page, 'games-empty');
});
