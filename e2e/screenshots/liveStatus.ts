import { createScorer } from '../../server/test/support/events.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('live status: demo games in play', async ({ openApp, demo }) => {
  for (const sport of ['football', 'basketball', 'volleyball']) {
    const page = await openApp({ leagueId: demo.getLeague(sport).league.id });
    const card = page.getByRole('button', { name: /, Live/ }).first();
    await card.waitFor();
    await captureScreen(page, `live-status-${sport}`);
    await card.click();
    await page.getByRole('heading', { name: 'Timeline' }).waitFor();
    await captureScreen(page, `live-status-${sport}-detail`);
  }
});

test('live status: longest labels', async ({ openApp, backend }) => {
  const { league, staff, addGame } = await createTestLeague(backend);
  for (const events of [
    [
      { type: 'clockStart', period: 4, elapsedMs: 16 * 60_000 },
      { type: 'addedTime', value: 12 },
    ],
    [{ type: 'periodStart', period: 4 }, { type: 'periodEnd' }],
    [{ type: 'shootout', side: 'home', scored: true }],
    [{ type: 'clockStart', ageMs: 3 * 86_400_000 }],
  ]) {
    await createScorer(staff, await addGame('Alpha', 'Bravo', { isKnockout: true })).addEvents(...events);
  }
  const page = await openApp({ leagueId: league.id });
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'live-status-labels');
});
