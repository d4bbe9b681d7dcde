import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { alertsApi } from '@homestand/domain/api/alerts';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { createSourceReader } from '../../dev/backend/createSourceReader.ts';
import { readSheetPhoto, uploadSheet, waitForSheet } from '../../dev/sheets/uploadSheet.ts';
import { applySheetJob } from '../src/sheets/applySheetJob.ts';
import { readSheetJob } from '../src/sheets/readSheetJob.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import {
  BASKETBALL_ENTRIES,
  BASKETBALL_RESULT,
  confirmSheet,
  createSheetPhoto,
  pauseNextCall,
} from './support/sheets.ts';

const POLL_OPTIONS = { timeout: 50_000 };
const backend = await startTestBackend();
const { database } = backend.context;
const blankPhoto = await sharp({ create: { width: 300, height: 40, channels: 3, background: '#fff' } })
  .jpeg()
  .toBuffer();

const listAlertTitles = async (client) =>
  (await client.call(alertsApi.listAlerts, {})).alerts.map(({ title }) => title);

async function createFixture(sport = 'basketball') {
  const testLeague = await createTestLeague(backend, { sport });
  const { staff } = testLeague;
  const game = await testLeague.addGame('Alpha', 'Bravo');
  const input = { params: { gameId: game.id } };
  return {
    ...testLeague,
    game,
    input,
    captain: await testLeague.addTeamMember('Bravo'),
    getGame: () => staff.call(gamesApi.getGame, input),
    getSheet: () => staff.call(sheetsApi.getSheet, input),
    async applySheet(client, body) {
      await confirmSheet(client, game, body);
      return waitForSheet(client, game.id);
    },
  };
}

test('nothing is applied until a person confirms, and a captain can upload the same sheet again', async () => {
  const { staff, captain, game, input, getGame, applySheet } = await createFixture();
  const photo = await createSheetPhoto(captain, game, BASKETBALL_ENTRIES);
  expect(await captain.call(sheetsApi.getSheet, input)).toMatchObject({ status: 'none', parsedResult: null });
  expect((await captain.sendRequest(sheetsApi.uploadSheet, { ...input, file: new Blob([photo]) })).status).toBe(202);
  const { status, parsedResult } = await waitForSheet(captain, game.id);
  expect({ status, parsedResult }).toMatchObject({ status: 'scoring', parsedResult: BASKETBALL_RESULT });

  await expect(confirmSheet(captain, game, { homeScore: 70, awayScore: 70 })).rejects.toMatchObject({ status: 400 });
  expect(await getGame()).toMatchObject({ status: 'scheduled', sheetStatus: 'scoring' });
  expect((await confirmSheet(captain, game, parsedResult)).status).toBe('applying');
  await waitForSheet(captain, game.id);
  expect(await getGame()).toMatchObject({ ...BASKETBALL_RESULT, status: 'final', sheetStatus: 'done' });

  const secondSheet = await readSheetPhoto(captain, game.id, photo);
  expect((await applySheet(captain, secondSheet.parsedResult)).status).toBe('done');
  expect((await staff.call(resultsApi.getResultHistory, input)).entries).toMatchObject([{ source: 'sheet' }]);
});

test("a captain's change to a final score waits for staff, who approve or decline it", async () => {
  const { staff, captain, params, game, input, getGame, recordResult, applySheet } = await createFixture();
  const listProposals = async () => (await staff.call(sheetsApi.listProposals, { params })).games.map(({ id }) => id);
  await recordResult(game, { homeScore: 50, awayScore: 40 });
  await readSheetPhoto(captain, game.id, blankPhoto);

  expect(await applySheet(captain, BASKETBALL_RESULT)).toMatchObject({
    status: 'scoring',
    proposal: { input: BASKETBALL_RESULT },
  });
  expect(await listProposals()).toEqual([game.id]);
  await expect.poll(() => listAlertTitles(staff), POLL_OPTIONS).toContain('Score sheet to approve');
  expect(await staff.call(sheetsApi.rejectProposal, input)).toMatchObject({
    proposal: null,
    failure: { code: 'rejected' },
  });
  await expect.poll(() => listAlertTitles(captain), POLL_OPTIONS).toContain('Score sheet declined');

  const { proposal } = await applySheet(captain, BASKETBALL_RESULT);
  expect(await getGame()).toMatchObject({ homeScore: 50, awayScore: 40 });
  expect((await applySheet(staff, proposal.input)).status).toBe('done');
  expect(await getGame()).toMatchObject(BASKETBALL_RESULT);
  expect(await listProposals()).toEqual([]);
});

test.each([
  ['uploads another sheet', (client, game) => readSheetPhoto(client, game.id, blankPhoto)],
  ['deletes the sheet', (client, game) => client.call(sheetsApi.deleteSheet, { params: { gameId: game.id } })],
  ['confirms the saved result', (client, game) => confirmSheet(client, game, { homeScore: 50, awayScore: 40 })],
])("a proposal's author is alerted when the other captain %s", async (_action, overwriteProposal) => {
  const { captain, game, addTeamMember, recordResult, getSheet } = await createFixture();
  await recordResult(game, { homeScore: 50, awayScore: 40 });
  await readSheetPhoto(captain, game.id, blankPhoto);
  await confirmSheet(captain, game, BASKETBALL_RESULT);
  await overwriteProposal(await addTeamMember('Alpha'), game);
  expect((await getSheet()).proposal).toBeNull();
  await expect.poll(() => listAlertTitles(captain), POLL_OPTIONS).toContain('Score change withdrawn');
});

test('a slow earlier job never overwrites a newer upload', async () => {
  const { staff, game, getSheet } = await createFixture();
  const photo = await createSheetPhoto(staff, game, BASKETBALL_ENTRIES);
  const jobRuns = vi.spyOn(readSheetJob, 'run');
  onTestFinished(() => jobRuns.mockRestore());
  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  const { uploadId } = await uploadSheet(staff, game.id, photo);
  await pause.reached;
  expect(await getSheet()).toMatchObject({ status: 'scoring', parsedResult: null });
  await expect(confirmSheet(staff, game, BASKETBALL_RESULT)).rejects.toMatchObject({ code: 'sheet_busy' });

  const newerSheet = await readSheetPhoto(staff, game.id, blankPhoto);
  pause.resume();
  await jobRuns.mock.results[0].value;
  expect(await getSheet()).toEqual(newerSheet);
  await expect(confirmSheet(staff, game, BASKETBALL_RESULT, { uploadId })).rejects.toMatchObject({
    code: 'sheet_replaced',
  });
});

test('a delayed confirmation never overwrites a result entered meanwhile', async () => {
  const { captain, game, getGame, recordResult } = await createFixture();
  await readSheetPhoto(captain, game.id, blankPhoto);
  const pause = pauseNextCall(applySheetJob, 'run');
  await confirmSheet(captain, game, BASKETBALL_RESULT);
  await recordResult(game, { homeScore: 50, awayScore: 40 });
  pause.resume();
  expect(await waitForSheet(captain, game.id)).toMatchObject({ status: 'failed', failure: { code: 'not_applied' } });
  expect(await getGame()).toMatchObject({ homeScore: 50, awayScore: 40 });
});

test('the photo is private, and goes when its sheet is replaced, deleted or reset', async () => {
  const { staff, captain, game, input, getSheet, applySheet } = await createFixture();
  const urls = [];
  async function uploadPhoto() {
    await readSheetPhoto(captain, game.id, blankPhoto);
    urls.push((await database.queryRow(sql`SELECT photo_url FROM game_sheets WHERE game_id = ${game.id}`)).photo_url);
  }

  await uploadPhoto();
  expect((await captain.sendRequest(sheetsApi.getSheetPhoto, input)).headers.get('cache-control')).toBe(
    'private, no-store',
  );
  expect((await fetch(backend.url + urls[0])).status).toBe(404);
  await captain.call(sheetsApi.deleteSheet, input);
  await uploadPhoto();
  await uploadPhoto();
  await applySheet(captain, BASKETBALL_RESULT);
  await staff.call(resultsApi.resetGame, input);
  expect((await getSheet()).status).toBe('none');
  expect(await database.queryRows(sql`SELECT url FROM images WHERE url = ANY(${urls})`)).toEqual([]);
});

test('a captain can neither delete nor overwrite the photo that the result came from', async () => {
  const { staff, captain, game, input, getSheet, applySheet } = await createFixture();
  await readSheetPhoto(captain, game.id, blankPhoto);
  const appliedSheet = await applySheet(captain, BASKETBALL_RESULT);
  await expect(captain.call(sheetsApi.deleteSheet, input)).rejects.toMatchObject({ status: 403 });

  await readSheetPhoto(captain, game.id, blankPhoto);
  await applySheet(captain, BASKETBALL_RESULT);
  expect(await readSheetPhoto(captain, game.id, blankPhoto)).toMatchObject({ hasEarlierSheet: true });
  await captain.call(sheetsApi.deleteSheet, input);
  expect(await getSheet()).toEqual(appliedSheet);
  expect((await captain.sendRequest(sheetsApi.getSheetPhoto, input)).status).toBe(200);

  const { url } = await database.queryRow(sql`SELECT photo_url AS url FROM game_sheets WHERE game_id = ${game.id}`);
  await readSheetPhoto(staff, game.id, blankPhoto);
  expect(await applySheet(staff, { homeScore: 70, awayScore: 68 })).toMatchObject({ hasEarlierSheet: false });
  expect(await database.queryRows(sql`SELECT url FROM images WHERE url = ${url}`)).toEqual([]);
  await staff.call(sheetsApi.deleteSheet, input);
  expect((await getSheet()).status).toBe('none');
});

test("an applied sheet comes back when a captain's correction of it is withdrawn or declined", async () => {
  const { staff, captain, game, input, getSheet, applySheet } = await createFixture();
  await readSheetPhoto(captain, game.id, blankPhoto);
  const appliedSheet = await applySheet(captain, BASKETBALL_RESULT);
  for (const [client, endpoint] of [
    [captain, sheetsApi.deleteSheet],
    [staff, sheetsApi.rejectProposal],
  ]) {
    const { proposal } = await applySheet(captain, { homeScore: 70, awayScore: 68 });
    expect(proposal.input.homeScore).toBe(70);
    await client.call(endpoint, input);
    expect(await getSheet()).toEqual(appliedSheet);
    expect((await captain.sendRequest(sheetsApi.getSheetPhoto, input)).status).toBe(200);
  }
});

test("a bout's sheet is attached, and its result is typed", async () => {
  const { staff, game, input, getGame, applySheet } = await createFixture('jiujitsu');
  await expect(staff.call(sheetsApi.printSheet, input)).rejects.toMatchObject({ code: 'no_printed_sheet' });
  expect((await readSheetPhoto(staff, game.id, blankPhoto)).failure.code).toBe('attachment_only');
  await applySheet(staff, { homeScore: 0, awayScore: 8, resultDetails: { winner: 'home', method: 'submission' } });
  expect(await getGame()).toMatchObject({ outcome: 'home', sheetStatus: 'done' });
});

test('a reader that dies fails its sheet, and the next sheet starts another', async () => {
  const { staff, game } = await createFixture();
  const pause = pauseNextCall(backend.sheetReader, 'readScore');
  await uploadSheet(staff, game.id, blankPhoto);
  await pause.reached;
  process.kill(backend.sheetReader.processId, 'SIGKILL');
  pause.resume();
  expect((await waitForSheet(staff, game.id)).failure.code).toBe('reader_error');
  expect((await readSheetPhoto(staff, game.id, blankPhoto)).failure.code).toBe('no_table');
});

test('a request that exceeds the timeout ends the reader', async () => {
  const reader = createSourceReader(1);
  await expect(reader.straightenPhoto(blankPhoto)).rejects.toThrow('SIGKILL');
  expect(reader.processId).toBeUndefined();
});
