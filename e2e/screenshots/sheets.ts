import { readSheetPhoto } from '../../dev/sheets/uploadSheet.ts';
import { BASKETBALL_ENTRIES, confirmSheet, createSheetPhoto, pauseNextCall } from '../../server/test/support/sheets.ts';
import { getVisibleText } from '../support/actions.ts';
import { getButton } from '../support/controls.ts';
import { createTestLeague } from '../support/fixtures.ts';
import { chooseImage } from '../support/images.ts';
import { captureScreen, test } from '../support/screenshots.ts';

const TEAM_NAMES = ['Royal Oak & Railway Tavern Social Club B', 'Ironworks'];

test.describe.configure({ timeout: 300_000 });

const waitForPhoto = (page) => page.getByRole('img', { name: 'Photo of the score sheet' }).waitFor();
const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());

test('score sheets: upload, confirm and apply', async ({ openApp, backend }) => {
  const { staff, addGame } = await createTestLeague(backend, { sport: 'basketball', teamNames: TEAM_NAMES });
  const game = await addGame(...TEAM_NAMES);
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: staff });
  await getButton(page, 'Camera').waitFor();
  await captureScreen(page, 'sheet-source');

  const periods = BASKETBALL_ENTRIES.periods.with(1, [9, { struck: 28, correction: 23 }]);
  await chooseImage(page, await createSheetPhoto(staff, game, { ...BASKETBALL_ENTRIES, periods }));
  await page.getByRole('checkbox', { name: 'Straighten' }).waitFor();
  await getButton(page, 'Rotate').click();
  await captureScreen(page, 'sheet-preview');
  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  await getButton(page, 'Submit sheet').click();
  await page.getByRole('listitem', { name: 'Reading score, in progress' }).waitFor();
  await captureScreen(page, 'sheet-progress');
  pause.resume();

  await waitForPhoto(page);
  await captureScreen(page, 'sheet-confirm');
  await scrollToHeading(page, 'Quarters');
  await captureScreen(page, 'sheet-confirm-periods');
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'sheet-applied');
});

test('score sheets: failures, approval and printing', async ({ openApp, backend }) => {
  const { staff, league, addGame, addResult, addTeamMember } = await createTestLeague(backend, {
    sport: 'bowling',
    teamNames: TEAM_NAMES,
  });
  const game = await addResult(...TEAM_NAMES, 3, 1, { matchday: 1 });
  await addGame(...TEAM_NAMES, { matchday: 2 });
  const captain = await addTeamMember('Ironworks');
  await readSheetPhoto(captain, game.id, await createSheetPhoto(staff, game, {}, { quarterTurnCount: 0 }));
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await getVisibleText(page, 'Score sheet not applied').waitFor();
  await captureScreen(page, 'sheet-game-detail');
  await page.getByRole('button', { name: 'Score sheet not applied' }).click();
  await waitForPhoto(page);
  await captureScreen(page, 'sheet-failed');

  const entries = {
    periods: [
      [1012, 987],
      [875, 890],
      [903, 940],
    ],
  };
  const { parsedResult } = await readSheetPhoto(captain, game.id, await createSheetPhoto(staff, game, entries));
  await confirmSheet(captain, game, parsedResult);
  await getButton(page, 'Decline the change').waitFor();
  await captureScreen(page, 'sheet-approval');
  await scrollToHeading(page, 'Team pins');
  await captureScreen(page, 'sheet-approval-pins');

  await page.goto(`/league/${league.id}/manage/print-sheets`);
  await getButton(page, 'Print Night 2').waitFor();
  await captureScreen(page, 'sheet-print');
});
