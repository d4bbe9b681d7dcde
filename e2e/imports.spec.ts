import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { createEmptyLeague, createImportClient } from '../server/test/support/imports.ts';
import { getVisibleText } from './support/actions.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { chooseFile, chooseOption, previewCells } from './support/imports.ts';

test('staff map a file, answer the date question, import it, and export a file that changes nothing', async ({
  openApp,
  backend,
}) => {
  const league = await createEmptyLeague(backend);
  const page = await openApp({ path: `/league/${league.params.leagueId}/manage`, user: league.staff });
  await page.getByRole('button', { name: /^Import games/ }).click();
  const content = 'Datum;Heim;Gast\n03/04/2027;Nord;Süd\n';
  await chooseFile(page, 'spielplan.csv', content);
  await chooseOption(page, 'Date', 'Datum 03/04/2027');
  await chooseOption(page, 'Home team', 'Heim');
  await chooseOption(page, 'Away team', 'Gast');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('radio', { name: 'Day first' }).waitFor();
  // The mapping carries over to a file with the same columns.
  await page.getByRole('button', { name: 'Change file' }).click();
  await chooseFile(page, 'spielplan.csv', `${content}10/04/2027;Süd;Nord\n`);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(getVisibleText(page, 'Sat 3 Apr 2027')).toBeVisible();
  expect(await league.listGames()).toEqual([]);
  await page.getByRole('button', { name: /^Import 2 / }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  expect(await league.describeGames()).toEqual([
    '2027-04-03T12:00 Nord scheduled Süd',
    '2027-04-10T12:00 Süd scheduled Nord',
  ]);

  await page.getByRole('button', { name: /^Export/ }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /Dates, venues and results/ }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Valley League .* Games\.xlsx$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Import games/ }).click();
  await chooseFile(page, 'games.xlsx', await readFile(await download.path()));
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('staff correct pasted cells and confirm a changed final score', async ({ openApp, backend }) => {
  const testLeague = await createTestLeague(backend);
  await testLeague.addResult('Alpha', 'Bravo', 2, 1, { startAt: '2026-03-07T15:00:00Z' });
  const page = await openApp({ path: `/league/${testLeague.league.id}/import/games`, user: testLeague.staff });
  const cells = 'Date\tHome\tAway\tScore\n7 Mar 2026\talpha\tBRAVO\t2-';
  await previewCells(page, cells);
  await expect(page.getByRole('group', { name: 'Problems' })).toContainText('“2-” is not a score');
  await page.getByRole('button', { name: 'Correct it and try again' }).click();
  await expect(page.getByRole('textbox', { name: 'Cells' })).toHaveValue(cells);

  await previewCells(page, `${cells}3`);
  await expect(getVisibleText(page, 'The result was 2–1.')).toBeVisible();
  await page.getByRole('button', { name: /^Import 1 / }).click();
  await page.getByRole('button', { name: 'Change scores' }).click();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  expect(await createImportClient(testLeague).describeGames()).toEqual(['2026-03-07T15:00 Alpha 2-3 Bravo']);
});

test('staff choose the spelling of a file that is not Unicode, and a double tap imports it once', async ({
  openApp,
  backend,
}) => {
  const league = await createEmptyLeague(backend, { timeZone: 'Europe/Prague' });
  const page = await openApp({ path: `/league/${league.params.leagueId}/import/games`, user: league.staff });
  await chooseFile(page, 'rozpis.csv', iconv.encode('Date;Home;Away\n2027-03-06;Plzeň;Třinec\n', 'windows-1250'));
  await expect(page.getByRole('button', { name: 'Answer to see the preview' })).toBeDisabled();
  await chooseOption(page, 'Spelling', 'Baltic');
  await expect(getVisibleText(page, 'Plzeņ · Tųinec')).toBeVisible();
  await chooseOption(page, 'Spelling', 'Třinec, Plzeň');
  await expect(getVisibleText(page, 'Plzeň · Třinec')).toBeVisible();
  await page.getByRole('button', { name: /^Import 1 / }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getVisibleText(page, /^1 \w+ added\. 2 new teams\.$/)).toBeVisible();
  expect(await league.describeGames()).toEqual(['2027-03-06T11:00 Plzeň scheduled Třinec']);
});

test('a roster without a team column asks for the team', async ({ openApp, backend }) => {
  const { league, staff } = await createTestLeague(backend);
  const page = await openApp({ path: `/league/${league.id}/import/rosters`, user: staff });
  await previewCells(page, 'Jugador\tDorsal\nAna López\t7\nSam Reed\t10');
  await chooseOption(page, 'Team', 'Bravo');
  await page.getByRole('button', { name: 'Import 2 players' }).click();
  await expect(getVisibleText(page, '2 players added.')).toBeVisible();
});
