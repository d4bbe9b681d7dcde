import { createTestBracket } from '../../server/test/support/brackets.ts';
import { createCombatLeague } from '../../server/test/support/combat.ts';
import { getVisibleText } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('playoffs and their form', async ({ openApp, demo }) => {
  const { league } = demo.getLeague('volleyball');
  const page = await openApp({ path: `/league/${league.id}/bracket`, user: demo.staff });
  await page.getByRole('tab', { name: 'Viertelfinale' }).click();
  await captureScreen(page, 'bracket');
  await page
    .getByRole('button', { name: /^Halbfinale/ })
    .first()
    .click();
  await captureScreen(page, 'bracket-series');
  await page.getByRole('dialog').getByRole('button', { name: /vs/ }).first().click();
  await page.getByRole('button', { name: /^View bracket/ }).waitFor();
  await captureScreen(page, 'bracket-game');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit bracket' }).click();
  await page.getByRole('heading', { name: 'Seeds' }).waitFor();
  await captureScreen(page, 'bracket-form');
  await page.getByRole('button', { name: /^Halbfinale/ }).click();
  await page.getByRole('button', { name: /^Pokalfinale/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bracket-form-rounds');
});

test('flash tournament', async ({ openApp, demo }) => {
  const page = await openApp({ path: '/leagues?sport=football', user: demo.staff });
  await page.getByRole('button', { name: /^Towpath/ }).waitFor();
  await captureScreen(page, 'flash-finder');
  await page.getByRole('button', { name: /^Towpath/ }).click();
  await page.getByRole('button', { name: 'Bracket' }).click();
  await page.getByRole('button', { name: /^Semi-finals.*Live/ }).waitFor();
  await captureScreen(page, 'flash-bracket');
  await page.goto('/new-tournament');
  await page.getByRole('textbox', { name: 'Teams' }).fill('Harbour\nIronworks\nKingfisher\nWeavers\nLarkhill\nweavers');
  await captureScreen(page, 'flash-form');
  await page.getByRole('radio', { name: 'Groups' }).click();
  await getVisibleText(page, 'Final', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'flash-form-timetable');
});

test('bracket: empty, loading and champion', async ({ openApp, backend }) => {
  const teamNames = [
    'Royal Oak & Railway Tavern Social Club B',
    'Deportivo Atlético San Martín',
    'Ironworks',
    'Weavers',
  ];
  const testLeague = await createTestLeague(backend, { teamNames });
  const page = await openApp({ path: `/league/${testLeague.league.id}/bracket`, user: testLeague.staff });
  await page.getByText('No bracket yet').waitFor();
  await captureScreen(page, 'bracket-empty');
  await page.route('**/brackets/*', () => {});
  const { recordScore } = await createTestBracket(testLeague, { thirdPlaceName: 'Third place' });
  for (const slot of [2, 3, 0, 1]) await recordScore(slot, 3, 1);
  await captureScreen(page, 'bracket-loading');
  await page.unrouteAll();
  await page.reload();
  await page.getByRole('heading', { name: 'Podium' }).waitFor();
  await captureScreen(page, 'bracket-champion');
});

test('bracket: competitors with long names', async ({ openApp, backend }) => {
  const testLeague = await createCombatLeague(backend, 'jiujitsu', {
    'Maximiliana Featherstonehaugh': 'Harbour Grappling Club',
    'Kit Sato': 'Academia Fénix de los Andes',
    'Valentina Fernández-Etxeberria': 'Ironworks',
    'Aleksandra Wojciechowska': 'Ironworks',
  });
  const { findGame } = await createTestBracket(
    { ...testLeague, teams: testLeague.competitors },
    { divisionId: testLeague.light.id },
  );
  await testLeague.recordEnding(await findGame(2), { winner: 'home', method: 'points' }, [12, 4]);
  const page = await openApp({ path: `/league/${testLeague.league.id}/bracket` });
  await page.getByText('Kit Sato').first().waitFor();
  await captureScreen(page, 'bracket-competitors');
});
