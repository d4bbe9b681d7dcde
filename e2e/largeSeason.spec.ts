import { createEmptyLeague } from '../server/test/support/imports.ts';
import { expect, getInstantFromNow, test } from './support/fixtures.ts';

const GAME_COUNT = 4_000;
const GAMES_PER_DAY = 50;

test('an unchanged season of 4,000 games is not downloaded again at a cold start', async ({ openApp, backend }) => {
  const { params, importGames } = await createEmptyLeague(backend);
  const rows = Array.from({ length: GAME_COUNT }, (_value, index) => {
    const dayIndex = Math.floor(index / GAMES_PER_DAY);
    const date = getInstantFromNow(dayIndex + 1).slice(0, 10);
    return `${date},10:00,Home ${index % GAMES_PER_DAY},Away ${(index + dayIndex) % GAMES_PER_DAY}`;
  });
  await importGames(['Date,Time,Home,Away', ...rows].join('\n'));
  const page = await openApp(params);
  await page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((entry) => entry.includes(expectedText)),
    `"recordCount":${GAME_COUNT}`,
  );

  const isGamesResponse = (response) => response.url().includes(`/leagues/${params.leagueId}/games`);
  const bodies = [];
  page.on('response', (response) => isGamesResponse(response) && bodies.push(response.body()));
  await Promise.all([page.waitForResponse(isGamesResponse), page.restartApp()]);
  await expect(page.getByRole('button', { name: /Home \d+.*Away/ }).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(Buffer.concat(await Promise.all(bodies)).length).toBeLessThan(1_000);
});
