import { randomUUID } from 'node:crypto';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { getVisibleText } from './support/actions.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 4: a game link opens Game detail on first launch, and Back leads to Games', async ({
  openApp,
  backend,
}) => {
  const { staff, params, addGame, addResult } = await createTestLeague(backend);
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park', note: 'Use gate 2' } });
  await addResult('Bravo', 'Alpha', 1, 3, { startAt: getInstantFromNow(-30) });
  const game = await addGame('Alpha', 'Bravo', { venueId: venue.id, startAt: getInstantFromNow(2) });

  const page = await openApp({ path: `/game/${game.id}` });
  await expect(getGroup(page, 'Alpha vs Bravo')).toContainText(/Alpha1st.*Bravo4th/);
  await expect(getGroup(page, 'Alpha vs Bravo').getByText('0', { exact: true })).toHaveCount(0);
  for (const text of ['Starts in', 'Mill Park', 'Use gate 2', '1 earlier meeting'])
    await expect(getVisibleText(page, text)).toBeVisible();
  await expect(page.getByRole('button', { name: '3–1 away win against Bravo' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/games/);
  await expect(page.getByRole('button', { name: 'Alpha vs Bravo' })).toBeVisible();
});

test("acceptance 4: a link opens another league's game, and an unknown game says so", async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend);
  const { addResult } = await createTestLeague(backend, { sport: 'baseball', teamNames: ['Owls', 'Foxes'] });
  const game = await addResult('Owls', 'Foxes', 3, 1, {
    periodScores: [
      [3, 0],
      [null, 1],
    ],
    resultDetails: { hits: [7, 4], errors: [0, 2] },
  });

  const page = await openApp({ path: `/game/${game.id}`, leagueId: league.id });
  await expect(getGroup(page, 'Foxes 1–3 Owls')).toBeVisible();
  await expect(
    getGroup(page, 'Line score').getByRole('group', { name: /^Owls, .* 3, .* X, Runs 3, Hits 7, Errors 0$/ }),
  ).toBeVisible();
  await page.restartApp(`/game/${randomUUID()}`);
  await expect(getVisibleText(page, 'Game not found')).toBeVisible();
});

test('Game detail takes one request, and draws the score before it answers', async ({ openApp, backend }) => {
  const { league, addResult } = await createTestLeague(backend);
  const game = await addResult('Alpha', 'Bravo', 2, 1);
  const page = await openApp({ leagueId: league.id });
  const card = page.getByRole('button', { name: 'Alpha 2–1 Bravo' });
  await card.waitFor();
  await page.waitForLoadState('networkidle');

  const heldRoutes = [];
  await page.route(`${page.network.url}/**`, (route) => heldRoutes.push(route));
  await card.click();
  await expect(getGroup(page, 'Alpha 2–1 Bravo')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await heldRoutes[0].continue();
  await expect(page.getByRole('heading', { name: 'In the table' })).toBeVisible();
  expect(heldRoutes.map((route) => new URL(route.request().url()).pathname)).toEqual([`/games/${game.id}`]);
});
