import iconv from 'iconv-lite';
import { getVisibleText } from '../support/actions.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { chooseFile, chooseOption, previewCells } from '../support/imports.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const TEAM_NAMES = ['Royal Oak & Railway Tavern Social Club B', 'Ironworks FC'];
const CELLS = `Date,Time,Home,Away,Score,Venue,Referee
07/03/2026,15:00,${TEAM_NAMES.join(',')},2-2,Mill Park,P. Shah
04/04/2026,11:00,Ironworks FC,Deportivo Atlético San Martín,0-1,Mill Park,
11/04/2026,,Harbour Town,Ironworks FC,,Quayside,`;

test('imports: source, columns, question, preview and export', async ({ openApp, backend }) => {
  const { league, staff, addResult } = await createTestLeague(backend, { teamNames: TEAM_NAMES });
  await addResult(...TEAM_NAMES, 2, 1, { startAt: '2026-03-07T15:00:00Z' });
  const page = await openApp({ path: `/league/${league.id}/import/games`, user: staff });
  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
  await captureScreen(page, 'import-source');
  await chooseFile(
    page,
    'Spielplan_Kreisliga_Hinrunde_und_Rueckrunde_2026.csv',
    'Datum;Heim;Gast\n19.09.2026, 14:30;Nord;Ost\n26.09.2026, 16:00;Ost;Nord',
  );
  await chooseOption(page, 'Date', 'Datum');
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: 'Change file' }).click();
  await previewCells(page, CELLS.replace('0-1', '01-Feb').replace('Harbour Town', ''));
  await page.getByRole('radio', { name: 'Day first' }).waitFor();
  await captureScreen(page, 'import-question');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByRole('group', { name: 'Problems' }).waitFor();
  await captureScreen(page, 'import-problems');

  await page.getByRole('button', { name: 'Correct it and try again' }).click();
  page.network.setOffline(true);
  await previewCells(page, CELLS.replace('11/04', '18/04'));
  await getVisibleText(page, /^Can't reach/).waitFor();
  await captureScreen(page, 'import-offline');
  page.network.setOffline(false);
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: /^Import 3 / }).waitFor();
  await captureScreen(page, 'import-preview');
  await page.getByRole('button', { name: /^Import 3 / }).click();
  await page.getByRole('button', { name: 'Change scores' }).click();
  await page.getByRole('heading', { name: 'Imported' }).waitFor();
  await captureScreen(page, 'import-done');

  const rosterPage = await openApp({ path: `/league/${league.id}/import/rosters`, user: staff });
  const roster = 'Nombre;Primer apellido;Segundo apellido;Dorsal\nJosé María;Muñoz;Fernández;7\nRaúl;García;;10';
  await chooseFile(rosterPage, 'plantilla.csv', iconv.encode(roster, 'macintosh'));
  await rosterPage.getByRole('button', { name: /^Spelling:/ }).waitFor();
  await captureScreen(rosterPage, 'import-spelling');
  await rosterPage.getByRole('button', { name: /^Spelling:/ }).click();
  await captureScreen(rosterPage, 'import-spelling-options');
  await rosterPage.getByRole('radio', { name: '(Mac)' }).click();
  await chooseOption(rosterPage, 'Team', TEAM_NAMES[0]);
  await rosterPage.getByRole('button', { name: /^Import 2 / }).waitFor();
  await captureScreen(rosterPage, 'import-roster');

  const exportPage = await openApp({ path: `/league/${league.id}/export`, user: staff });
  await exportPage.getByRole('heading', { name: 'Save or share' }).waitFor();
  await captureScreen(exportPage, 'export');
});
