import { readSheetPhoto } from '../dev/sheets/uploadSheet.ts';
import { BASKETBALL_ENTRIES, createSheetPhoto, pauseNextCall } from '../server/test/support/sheets.ts';
import { getVisibleText } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';
import { chooseGameAction } from './support/resultForm.ts';

const REPLACED_MESSAGE = 'Someone has uploaded a newer sheet';

async function createFixture(backend) {
  const { staff, addGame, addTeamMember } = await createTestLeague(backend, { sport: 'basketball' });
  const game = await addGame('Alpha', 'Bravo');
  const photo = await createSheetPhoto(staff, game, BASKETBALL_ENTRIES);
  return { staff, game, photo, captain: await addTeamMember('Alpha') };
}

test('a stalled preview or upload can be cancelled without losing the photo', async ({ backend, openApp }) => {
  const { captain, game, photo } = await createFixture(backend);
  const page = await openApp({ path: `/game/${game.id}`, user: captain });
  await chooseGameAction(page, 'Upload score sheet');
  let isStalled = true;
  await page.route(/\/games\/.*\/sheet/, async (route) => {
    if (!isStalled || route.request().method() !== 'POST') await route.continue();
  });
  await chooseImage(page, photo);
  await expect(getButton(page, 'Use as it is')).toBeVisible();
  await expect(getButton(page, 'Rotate')).toBeHidden();
  await getButton(page, 'Use as it is').click();

  const isUpload = (request) => request.method() === 'POST' && request.url().endsWith('/sheet');
  await Promise.all([page.waitForRequest(isUpload), getButton(page, 'Submit sheet').click()]);
  await Promise.all([page.waitForEvent('requestfailed', isUpload), getButton(page, 'Cancel').click()]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getVisibleText(page, 'Offline')).toBeHidden();

  isStalled = false;
  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  await getButton(page, 'Submit sheet').click();
  await getButton(page, 'Check later').click();
  pause.resume();
  await page.getByRole('button', { name: 'Score sheet ready to confirm' }).click();
  await expect(getButton(page, 'Confirm 72–68')).toBeVisible();
});

test("a replacement by another user is announced, and the user's own is not", async ({ backend, openApp }) => {
  const { staff, captain, game, photo } = await createFixture(backend);
  await readSheetPhoto(captain, game.id, photo);
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: captain });
  await page.getByRole('button', { name: 'Upload again' }).click();
  await chooseImage(page, photo);
  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  await getButton(page, 'Submit sheet').click();
  await getButton(page, 'Check later').waitFor();
  await pause.reached;
  expect(await getVisibleText(page, REPLACED_MESSAGE).count()).toBe(0);
  pause.resume();
  await getButton(page, 'Confirm 72–68').waitFor();

  await Promise.all([
    expect(getVisibleText(page, REPLACED_MESSAGE)).toBeVisible(),
    readSheetPhoto(staff, game.id, photo),
  ]);
});

test('a reading in which most cells are doubtful offers a retake', async ({ backend, openApp }) => {
  const { captain, game } = await createFixture(backend);
  await readSheetPhoto(
    captain,
    game.id,
    await createSheetPhoto(captain, game, { ...BASKETBALL_ENTRIES, final: [350, 404] }),
  );
  const page = await openApp({ path: `/game/${game.id}/sheet`, user: captain });
  await expect(getVisibleText(page, 'Most of these numbers are uncertain')).toBeVisible();
  await getButton(page, 'Retake').click();
  await expect(getButton(page, 'Camera')).toBeVisible();
});
