import { getOfflineBar, openTab } from './support/actions.ts';
import { getButtonContaining } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

test('a result reaches the hidden Standings tab without rendering it, and shows after the signal drops', async ({
  openApp,
  backend,
}) => {
  const { league, addGame, recordResult } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const page = await openApp({ path: '/content', leagueId: league.id });
  const staleRow = page.getByLabel(/Alpha, points 0/);
  await staleRow.waitFor({ state: 'attached' });
  // Games, which preloads last, reads the table too. It stays subscribed for a short delay after its response.
  await page.getByLabel('Alpha vs Bravo').waitFor({ state: 'attached' });
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));

  const [response] = await Promise.all([
    page.waitForResponse(/\/standings\?/),
    recordResult(game, { homeScore: 2, awayScore: 0 }),
  ]);
  await response.finished();
  await page.context().setOffline(true);
  page.network.setOffline(true);
  await getOfflineBar(page).first().waitFor();
  await expect(staleRow).toBeAttached();
  await openTab(page, 'Standings');
  await expect(getButtonContaining(page, 'Alpha, points 3, played 1')).toBeVisible();
});
