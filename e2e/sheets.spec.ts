import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { gamesApi } from '@homestand/domain/api/games';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { applySheetJob } from '@homestand/server/sheets/applySheetJob';
import { readSheetJob } from '@homestand/server/sheets/readSheetJob';
import { renderPdfPages } from '../dev/sheets/Paper.ts';
import { readSheetPhoto, waitForSheet } from '../dev/sheets/uploadSheet.ts';
import {
  BASKETBALL_ENTRIES,
  BASKETBALL_RESULT,
  confirmSheet,
  createSheetPhoto,
  createTablePhoto,
  pauseNextCall,
} from '../server/test/support/sheets.ts';
import { getVisibleText } from './support/actions.ts';
import { getButton, pressButtons } from './support/controls.ts';
import { createTestLeague, expect as baseExpect, test } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';
import { chooseGameAction, fillScores, getScoreInput } from './support/resultForm.ts';

// The first photo starts the reader's process.
const expect = baseExpect.configure({ timeout: 60_000 });

async function createFixture(backend) {
  const testLeague = await createTestLeague(backend, { sport: 'basketball' });
  const game = await testLeague.addGame('Alpha', 'Bravo', { matchday: 1 });
  return { ...testLeague, game, getGame: () => backend.guest.call(gamesApi.getGame, { params: { gameId: game.id } }) };
}

async function expectActiveStep(page, label) {
  await expect(page.getByRole('listitem', { name: `${label}, in progress` })).toBeVisible();
  await expect(page.getByRole('heading', { name: "Don't close the app" })).toBeVisible();
}

test('acceptance 6: a sideways photo is rotated in the preview, passes all four steps and is applied', async ({
  backend,
  openApp,
}) => {
  const { staff, game, getGame } = await createFixture(backend);
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await chooseGameAction(page, 'Upload score sheet');
  await chooseImage(page, await createTablePhoto(game, BASKETBALL_ENTRIES, 'boxes', { quarterTurnCount: 3 }));
  await expect(getButton(page, 'Submit sheet')).toBeEnabled();
  await getButton(page, 'Rotate').click();

  const pauses = {
    Uploading: pauseNextCall(readSheetJob, 'run'),
    'Reading sheet': pauseNextCall(backend.sheetReader, 'straightenPhoto'),
    'Reading score': pauseNextCall(backend.sheetReader, 'readScore'),
  };
  await getButton(page, 'Submit sheet').click();
  await pauses.Uploading.reached;
  const uploadedPhoto = await staff.sendRequest(sheetsApi.getSheetPhoto, { params: { gameId: game.id } });
  const { width, height } = await sharp(await uploadedPhoto.arrayBuffer()).metadata();
  expect(width).toBeGreaterThan(height);
  for (const [label, pause] of Object.entries(pauses)) {
    await expectActiveStep(page, label);
    pause.resume();
  }

  await expect(getScoreInput(page, 'Quarter 2', 'Bravo')).toHaveValue('23');
  expect((await getGame()).status).toBe('scheduled');
  const applying = pauseNextCall(applySheetJob, 'run');
  await getButton(page, 'Confirm 72–68').click();
  await expectActiveStep(page, 'Applying');
  applying.resume();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: 'Score sheet applied' })).toBeVisible();
  expect(await getGame()).toMatchObject({ ...BASKETBALL_RESULT, status: 'final' });
});

test('acceptance 7: a captain uploads the same sheet again after the game is final', async ({ backend, openApp }) => {
  const { game, addTeamMember, getGame } = await createFixture(backend);
  const captain = await addTeamMember('Alpha');
  const photo = await createSheetPhoto(captain, game, BASKETBALL_ENTRIES, { quarterTurnCount: 1 });
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: captain });
  for (const isRepeat of [false, true]) {
    if (isRepeat) await page.getByRole('button', { name: 'Upload again' }).click();
    await chooseImage(page, photo);
    await getButton(page, 'Submit sheet').click();
    await expect(getScoreInput(page, 'Quarter 2', 'Bravo')).toHaveValue('23');
    await getButton(page, 'Confirm 72–68').click();
    await expect(getVisibleText(page, 'Score sheet applied')).toBeVisible();
    expect(await getGame()).toMatchObject({ ...BASKETBALL_RESULT, status: 'final', sheetStatus: 'done' });
  }
});

test('the score as read includes a shootout, whose numbers are marked for checking', async ({ backend, openApp }) => {
  const { staff, addGame } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo', { isKnockout: true });
  const periods = [
    [1, 0],
    [0, 1],
    [0, 0],
    [0, 0],
  ];
  const photo = await createSheetPhoto(staff, game, { periods, final: [1, 1], shootout: [4, 3] });
  await readSheetPhoto(staff, game.id, photo);
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: staff });
  await expect(getVisibleText(page, 'Check 2 marked numbers')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Alpha 1–1 Bravo' })).toContainText('4–3 pens');
  await pressButtons(page, 'Confirm 1–1');
  await expect(getVisibleText(page, 'Score sheet applied')).toBeVisible();
});

test('a captain corrects an applied sheet without another photo, and staff approve', async ({ backend, openApp }) => {
  const { staff, game, addTeamMember, recordResult, getGame } = await createFixture(backend);
  const captain = await addTeamMember('Alpha');
  await readSheetPhoto(captain, game.id, await createSheetPhoto(captain, game, BASKETBALL_ENTRIES));
  await confirmSheet(captain, game, { homeScore: 12, awayScore: 68 });
  await waitForSheet(captain, game.id);
  await recordResult(game, BASKETBALL_RESULT);

  const path = `/game/${game.id}/sheet`;
  const page = await openApp({ path, user: captain });
  await pressButtons(page, 'Correct a mistake');
  await expect(getScoreInput(page, 'Final score', 'Alpha')).toHaveValue('72');
  await getScoreInput(page, 'Quarter 4', 'Bravo').fill('16');
  await pressButtons(page, 'Add player statistics', 'Add players');
  await page.getByRole('textbox', { name: 'Names and numbers' }).fill('7 Ana');
  await pressButtons(page, 'Add 1 player');
  await page.getByRole('checkbox', { name: 'Ana played' }).click();
  await pressButtons(page, 'Confirm 72–69');
  await expect(getButton(page, 'Withdraw the change')).toBeVisible();
  expect((await getGame()).awayScore).toBe(68);

  await pressButtons(await openApp({ path, user: staff }), 'Approve 72–69');
  await expect(getVisibleText(page, 'Score sheet applied')).toBeVisible();
  expect((await getGame()).awayScore).toBe(69);
});

test('reading goes on with the app closed, and a failed sheet is typed beside its photo', async ({
  backend,
  openApp,
}) => {
  const { staff, game, getGame } = await createFixture(backend);
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: staff });
  await chooseImage(page, await createSheetPhoto(staff, game, {}));
  await expect(getButton(page, 'Submit sheet')).toBeEnabled();
  page.network.setOffline(true);
  await getButton(page, 'Submit sheet').click();
  await expect(getVisibleText(page, "Can't reach Homestand")).toBeVisible();
  page.network.setOffline(false);

  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  await getButton(page, 'Submit sheet').click();
  await expectActiveStep(page, 'Reading score');
  await page.goto('about:blank');
  pause.resume();
  await waitForSheet(staff, game.id);
  await page.goto(`/game/${game.id}`);
  await page.getByRole('button', { name: 'No score is written on this sheet' }).click();
  await expect(page.getByRole('img', { name: 'Photo of the score sheet' })).toBeVisible();
  await fillScores(page, game, { 'Final score': [61, 59] });
  await getButton(page, 'Confirm 61–59').click();
  await expect.poll(getGame).toMatchObject({ homeScore: 61, awayScore: 59, sheetStatus: 'done' });
});

test("staff approve a captain's change and print a matchday from the management home", async ({ backend, openApp }) => {
  const { staff, league, game, addGame, addTeamMember, recordResult, getGame } = await createFixture(backend);
  await recordResult(game, { homeScore: 50, awayScore: 40 });
  await addGame('Alpha', 'Charlie', { matchday: 2 });
  await addGame('Bravo', 'Delta', { matchday: 2 });
  const captain = await addTeamMember('Bravo');
  const { parsedResult } = await readSheetPhoto(
    captain,
    game.id,
    await createSheetPhoto(captain, game, BASKETBALL_ENTRIES),
  );
  await confirmSheet(captain, game, parsedResult);

  const page = await openApp({ path: `/league/${league.id}/manage`, user: staff });
  await page.getByRole('button', { name: 'Print a whole matchday' }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Print Matchday 2').click();
  expect(await renderPdfPages(await readFile(await (await download).path()))).toHaveLength(2);
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Score sheets to approve' }).click();
  await page.getByRole('button', { name: /Alpha.*Bravo/ }).click();
  await getButton(page, 'Approve 72–68').click();
  await expect.poll(getGame).toMatchObject(BASKETBALL_RESULT);
});
