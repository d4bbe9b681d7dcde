import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { LIMITS } from '@homestand/domain/common/limits';
import { GRID_REGION, PAGE_SIZE } from '@homestand/domain/sheets/sheetLayout';
import { drawCrest } from '../../dev/demo/drawCrest.ts';
import { renderPdfPages } from '../../dev/sheets/Paper.ts';
import { readSheetPhoto, uploadSheet, waitForSheet } from '../../dev/sheets/uploadSheet.ts';
import { getBoundingBox, scaleRectangle } from '../src/sheetReader/geometry.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { createTestStandaloneTeam, getLocalStartAt } from './support/pickup.ts';
import {
  BASKETBALL_ENTRIES,
  BASKETBALL_RESULT,
  confirmSheet,
  createSheetPhoto,
  createTablePhoto,
} from './support/sheets.ts';

vi.setConfig({ testTimeout: 120_000 });
const backend = await startTestBackend();

async function createFixture(sport = 'basketball', gameFields = {}) {
  const testLeague = await createTestLeague(backend, { sport, teamNames: ['Harbour Rovers', 'Ironworks', 'Elm Park'] });
  const { staff } = testLeague;
  const game = await testLeague.addGame('Harbour Rovers', 'Ironworks', gameFields);
  const readPhoto = (photo) => readSheetPhoto(staff, game.id, photo);
  return {
    ...testLeague,
    game,
    readPhoto,
    readEntries: async (entries, options) => readPhoto(await createSheetPhoto(staff, game, entries, options)),
    getGame: () => staff.call(gamesApi.getGame, { params: { gameId: game.id } }),
    async previewPhoto(photo) {
      const response = await staff.sendRequest(sheetsApi.previewSheet, {
        params: { gameId: game.id },
        file: new Blob([photo]),
      });
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

const listDoubtfulCells = ({ reading }) =>
  reading.cells.filter((cell) => cell.isDoubtful).map(({ path, side }) => `${path} ${side}`);
const parsePeriods = (text) =>
  text.split(' ').map((pair) => pair.split('-').map((value) => (value === 'X' ? null : Number(value))));

describe('a printed sheet', () => {
  test.each([
    ['football', '1-0 2-2', [3, 2], [3, 2]],
    ['softball', '0-1 12-0 0-0 3-2 0-0 1-4 X-0', [16, 7], [16, 7]],
    ['volleyball', '25-23 19-25 31-29 25-8', [3, 1], [3, 1]],
    ['bowling', '1012-987 875-875 903-940', [2790, 2802], [1.5, 2.5]],
  ])('of %s is read', async (sport, periodsText, final, [homeScore, awayScore]) => {
    const periods = parsePeriods(periodsText);
    const sheet = await (await createFixture(sport)).readEntries({ periods, final });
    expect(sheet).toMatchObject({
      status: 'scoring',
      parsedResult: { homeScore, awayScore, periodScores: periods },
      reading: { source: 'printedSheet' },
    });
  });

  test('of a knockout game has extra time and penalties', async () => {
    const periods = parsePeriods('1-0 0-1 0-0 1-1');
    const { readEntries } = await createFixture('football', { isKnockout: true });
    const { parsedResult } = await readEntries({ periods, final: [2, 2], shootout: [4, 3] });
    expect(parsedResult).toEqual({ homeScore: 2, awayScore: 2, periodScores: periods, shootoutScore: [4, 3] });
  });

  test('is previewed upright, and the preview reads after any rotation', async () => {
    const { staff, game, previewPhoto, readPhoto } = await createFixture();
    const preview = sharp(
      await previewPhoto(await createSheetPhoto(staff, game, BASKETBALL_ENTRIES, { quarterTurnCount: 1 })),
    );
    const { width, height } = await preview.metadata();
    expect(width / height).toBeCloseTo(297 / 210);
    const sheet = await readPhoto(await preview.rotate(180).toBuffer());
    expect(sheet).toMatchObject({ parsedResult: BASKETBALL_RESULT, reading: { source: 'printedSheet' } });
  });

  test('gives the region of each cell in pixels of the stored photo', async () => {
    const { staff, game, readEntries } = await createFixture();
    const { reading } = await readEntries(BASKETBALL_ENTRIES);
    const response = await staff.sendRequest(sheetsApi.getSheetPhoto, { params: { gameId: game.id } });
    const { width, height } = await sharp(await response.arrayBuffer()).metadata();
    expect(reading).toMatchObject({ photoWidth: width, photoHeight: height });
    const bounds = getBoundingBox(reading.cells.map(({ region }) => region));
    const { x, y, width: widthMm } = scaleRectangle(bounds, PAGE_SIZE.width / width);
    const toleranceMm = 2;
    expect(Math.abs(x - GRID_REGION.x)).toBeLessThan(toleranceMm);
    expect(Math.abs(y - GRID_REGION.y)).toBeLessThan(toleranceMm);
    expect(Math.abs(x + widthMm - (GRID_REGION.x + GRID_REGION.width))).toBeLessThan(toleranceMm);
  });

  test('with an empty final gets it from the periods, marked doubtful', async () => {
    const sheet = await (await createFixture()).readEntries({ periods: BASKETBALL_ENTRIES.periods });
    expect(sheet.parsedResult).toMatchObject(BASKETBALL_RESULT);
    expect(listDoubtfulCells(sheet)).toEqual(expect.arrayContaining(['score home', 'score away']));
  });

  test('uses the correction row, and never trusts a struck-through number', async () => {
    const { readEntries } = await createFixture('football');
    const corrected = await readEntries({
      periods: [
        [{ struck: 2, correction: 3 }, 0],
        [1, 1],
      ],
      final: [{ struck: 3, correction: 4 }, 1],
    });
    expect(corrected.parsedResult).toMatchObject({ homeScore: 4, periodScores: parsePeriods('3-0 1-1') });
    const struck = await readEntries({
      periods: [
        [{ struck: 2 }, 0],
        [1, 1],
      ],
      final: [{ struck: 3 }, 1],
    });
    expect(listDoubtfulCells(struck)).toEqual(expect.arrayContaining(['periodScores.0 home', 'score home']));
  });

  test('of another game is refused by name, unless that game is in another league', async () => {
    const { staff, game, addGame, readPhoto } = await createFixture();
    const otherGame = await addGame('Elm Park', 'Ironworks', { matchday: 4, startAt: '2020-03-07T10:00:00Z' });
    const photo = await createSheetPhoto(staff, otherGame, BASKETBALL_ENTRIES);
    const sheet = await readPhoto(photo);
    expect(sheet).toMatchObject({ status: 'failed', parsedResult: null });
    expect(sheet.failure.message).toContain('This sheet is for Elm Park vs Ironworks (Matchday 4 · 7 Mar 2020).');
    await expect(confirmSheet(staff, game, BASKETBALL_RESULT)).rejects.toMatchObject({ code: 'other_game' });
    expect((await (await createFixture()).readPhoto(photo)).failure.message).toContain(
      "a game that isn't in this league",
    );
  });

  test('keeps each score with its team when the sides are swapped, before or after the upload', async () => {
    const { admin, addGame } = await createTestStandaloneTeam(backend);
    const game = await addGame('Bears');
    const photo = await createSheetPhoto(admin, game, BASKETBALL_ENTRIES);
    const changeGame = (side, opponentName) =>
      admin.call(standaloneTeamsApi.updateGame, {
        params: { gameId: game.id },
        body: { opponentName, side, localStartAt: getLocalStartAt(0) },
      });
    await changeGame('away', 'Bears');
    expect(await readSheetPhoto(admin, game.id, photo)).toMatchObject({
      parsedResult: { homeScore: 68, awayScore: 72 },
      reading: { source: 'printedSheet' },
    });
    await changeGame('home', 'Wolves');
    expect((await waitForSheet(admin, game.id)).parsedResult).toMatchObject(BASKETBALL_RESULT);
  });

  test('on Letter stays clear of the unprintable margins, and is read', async () => {
    const { staff, game, readEntries } = await createFixture();
    const query = { paperSize: 'letter' };
    const response = await staff.sendRequest(sheetsApi.printSheet, { params: { gameId: game.id }, query });
    const [{ pixels, width, height }] = await renderPdfPages(new Uint8Array(await response.arrayBuffer()));
    expect(width / height).toBeCloseTo(11 / 8.5);
    const marginPixels = 0.4 * (width / 11);
    const isInMargin = (x, y) => Math.min(x, y, width - x, height - y) < marginPixels;
    expect(pixels.some((level, index) => level < 200 && isInMargin(index % width, index / width))).toBe(false);
    expect(await readEntries(BASKETBALL_ENTRIES, query)).toMatchObject({
      parsedResult: BASKETBALL_RESULT,
      reading: { source: 'printedSheet' },
    });
  });

  test('of a matchday is one page per game, each with its own QR code', async () => {
    const { staff, params, game, addGame, addPlayer, readPhoto } = await createFixture();
    await addPlayer('Ironworks', 'Łukasz Ñandú 🏀', 0);
    const laterGame = await addGame('Elm Park', 'Ironworks');
    const printSheets = (gameIds) => staff.sendRequest(sheetsApi.printSheets, { params, body: { gameIds } });
    const pages = await renderPdfPages(
      new Uint8Array(await (await printSheets([laterGame.id, game.id])).arrayBuffer()),
    );
    const failureCodes = [];
    for (const { pixels, ...size } of pages) {
      failureCodes.push(
        (
          await readPhoto(
            await sharp(pixels, { raw: { ...size, channels: 1 } })
              .png()
              .toBuffer(),
          )
        ).failure.code,
      );
    }
    expect(failureCodes).toEqual(['blank', 'other_game']);
    expect((await printSheets([(await createFixture()).game.id])).status).toBe(400);
  });
});

describe("a league's own table", () => {
  test.each([
    ['grid', { quarterTurnCount: 2 }],
    ['columns', { quarterTurnCount: 3 }],
    ['underlined', { quarterTurnCount: 0 }],
    ['boxes', { quarterTurnCount: 1, pageShare: 1.05 }],
  ])('in the %s layout is read from its preview as a suggestion (%o)', async (layout, photoOptions) => {
    const { game, previewPhoto, readPhoto } = await createFixture();
    const sheet = await readPhoto(
      await previewPhoto(await createTablePhoto(game, BASKETBALL_ENTRIES, layout, photoOptions)),
    );
    expect(sheet).toMatchObject({ parsedResult: { homeScore: 72, awayScore: 68 }, reading: { source: 'otherTable' } });
    expect(listDoubtfulCells(sheet)).toEqual(expect.arrayContaining(['score home', 'score away']));
  });

  test('with widely spaced digits keeps its periods', async () => {
    const { game, previewPhoto, readPhoto } = await createFixture();
    const preview = await previewPhoto(
      await createTablePhoto(game, BASKETBALL_ENTRIES, 'boxes', { quarterTurnCount: 3 }),
    );
    expect((await readPhoto(await sharp(preview).rotate(90).toBuffer())).parsedResult).toMatchObject(BASKETBALL_RESULT);
  });

  test('with an empty final column is added up', async () => {
    const { game, readPhoto } = await createFixture();
    const sheet = await readPhoto(await createTablePhoto(game, { ...BASKETBALL_ENTRIES, final: [null, null] }, 'grid'));
    expect(sheet.parsedResult).toMatchObject(BASKETBALL_RESULT);
  });
});

test('a photo without a score says what to try and leaves the result unchanged', async () => {
  const { game, readPhoto, readEntries, recordResult, getGame } = await createFixture();
  await recordResult(game, { homeScore: 50, awayScore: 40 });
  const createImage = (width, height, content) =>
    sharp({ create: { width, height, channels: 3, background: '#888', ...content } })
      .jpeg()
      .toBuffer();
  const otherTeams = { homeTeam: { name: 'Valley Wolves' }, awayTeam: { name: 'Old Town' } };
  for (const [sheet, code] of [
    [await readEntries({}), 'blank'],
    [await readEntries(BASKETBALL_ENTRIES, { pageShare: 1.6 }), 'no_table'],
    [await readPhoto(await drawCrest(game.homeTeam, 0)), 'no_table'],
    [await readPhoto(await createTablePhoto(otherTeams, BASKETBALL_ENTRIES, 'grid')), 'no_table'],
    [await readPhoto(await createImage(800, 600, { noise: { type: 'gaussian', mean: 128, sigma: 60 } })), 'no_table'],
    [await readPhoto(await createImage(1, 1)), 'no_table'],
    [await readPhoto(await createImage(4000, 2)), 'no_table'],
  ]) {
    expect(sheet).toMatchObject({ status: 'failed', parsedResult: null, failure: { code } });
    expect(sheet.failure.message).toMatch(/or type the result\.$/);
  }
  expect(await getGame()).toMatchObject({ homeScore: 50, awayScore: 40, sheetStatus: 'failed' });
});

test('a sheet with one edge out of the frame is reported as cut off', async () => {
  const { staff, game, readPhoto } = await createFixture();
  const photo = await createSheetPhoto(staff, game, BASKETBALL_ENTRIES, { quarterTurnCount: 0 });
  const sheet = await readPhoto(await sharp(photo).extract({ left: 0, top: 0, width: 1200, height: 1500 }).toBuffer());
  expect(sheet.failure.code).toBe('cropped');
});

test('a truncated JPEG, a HEIC file and an oversized image are refused, and the earlier sheet stays', async () => {
  const { staff, game, readPhoto, getGame } = await createFixture();
  const photo = await createSheetPhoto(staff, game, BASKETBALL_ENTRIES);
  const sheet = await readPhoto(photo);
  for (const [file, status, message] of [
    [photo.subarray(0, photo.length / 2), 415, /damaged or incomplete/],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 415, /HEIC/],
    [Buffer.concat([photo, Buffer.alloc(LIMITS.imageBytes)]), 413, /20 MB/],
  ]) {
    const expectedError = { status, message: expect.stringMatching(message) };
    await expect(uploadSheet(staff, game.id, file)).rejects.toMatchObject(expectedError);
    await expect(
      staff.call(sheetsApi.previewSheet, { params: { gameId: game.id }, file: new Blob([file]) }),
    ).rejects.toMatchObject(expectedError);
  }
  expect(await staff.call(sheetsApi.getSheet, { params: { gameId: game.id } })).toEqual(sheet);
  expect((await getGame()).status).toBe('scheduled');
});
