import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import cv, { type Mat } from '@techstark/opencv-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Side } from '@homestand/domain/common/sides';
import { listNumberCandidates } from '@homestand/domain/sheets/candidates';
import type { ObservedCell, ObservedColumn } from '@homestand/domain/sheets/decodeColumns';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { parseSheetCode, type SheetCode } from '@homestand/domain/sheets/sheetCode';
import {
  getCellRegion,
  GRID_REGION,
  QR_REGION,
  splitIntoBoxes,
  type RowKind,
  type SheetColumn,
} from '@homestand/domain/sheets/sheetLayout';
import { padRectangle, translateRectangle } from './geometry.ts';
import { classifyGlyph } from './glyphs.ts';
import { computeInk } from './ink.ts';
import { mapInSequence } from './mapInSequence.ts';
import { convertToPixels, PIXELS_PER_MM } from './markers.ts';
import { computeMat, convertToGray, cropMat, encodeJpeg, resizeMat } from './opencv.ts';

/** How far, in pixels, a box on curled paper can be from where the markers put it. */
const MAX_BOX_OFFSET = 7;
/** Caps each pixel's weight when aligning, so that handwriting counts no more than the printed outline. */
const OUTLINE_INK = 35;
const QR_SHARPENING = 1.5;
const BOX_INSET_MM = 0.6;
const MIN_STRUCK_PROBABILITY = 0.25;
/** Ink is computed here only. The margin covers MAX_BOX_OFFSET and the reach of computeInk's kernels. */
const INK_REGION = convertToPixels(padRectangle(GRID_REGION, 7));

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
// Without wasmBinary, the module downloads itself from a CDN.
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

async function readQrText(rgb: Mat): Promise<string | undefined> {
  const [barcode] = await readBarcodes(await encodeJpeg(rgb), { formats: ['QRCode'] });
  return barcode?.text;
}

function sharpenImage(image: Mat): Mat {
  const blurred = computeMat((output) => cv.GaussianBlur(image, output, new cv.Size(0, 0), 5));
  return computeMat((output) => cv.addWeighted(image, 1 + QR_SHARPENING, blurred, -QR_SHARPENING, 0, output));
}

/** `page` is a straightened printed sheet in RGB. Returns null when its QR code is unreadable. */
export async function readSheetCode(page: Mat): Promise<SheetCode | null> {
  const crop = cropMat(page, convertToPixels(padRectangle(QR_REGION, 5)));
  const enlarged = resizeMat(crop, crop.cols * 2, crop.rows * 2);
  const text = (await readQrText(enlarged)) ?? (await readQrText(sharpenImage(enlarged)));
  return text === undefined ? null : parseSheetCode(text);
}

/** Moves `cell` to where the outlines of its boxes are. */
function alignCell({ data, cols }: Mat, cell: Rectangle, boxCount: number): Rectangle {
  const listSteps = (length: number): number[] => Array.from({ length: length / 3 }, (_value, index) => index * 3);
  const getIndex = (x: number, y: number): number => Math.round(y) * cols + Math.round(x);
  const outlineIndexes = splitIntoBoxes(cell, boxCount).flatMap(({ x, y, width, height }) => [
    ...listSteps(width).flatMap((step) => [getIndex(x + step, y), getIndex(x + step, y + height)]),
    ...listSteps(height).flatMap((step) => [getIndex(x, y + step), getIndex(x + width, y + step)]),
  ]);
  let best = { region: cell, score: -Infinity };
  for (let offsetY = -MAX_BOX_OFFSET; offsetY <= MAX_BOX_OFFSET; offsetY++) {
    for (let offsetX = -MAX_BOX_OFFSET; offsetX <= MAX_BOX_OFFSET; offsetX++) {
      let totalInk = 0;
      for (const index of outlineIndexes)
        totalInk += Math.min(OUTLINE_INK, data[index + offsetY * cols + offsetX] ?? 0);
      // The penalty keeps the cell in place when its outline is too faint to see.
      const score = totalInk / outlineIndexes.length - Math.hypot(offsetX, offsetY) * 0.3;
      if (score > best.score) best = { region: translateRectangle(cell, offsetX, offsetY), score };
    }
  }
  return best.region;
}

/** `ink` covers INK_REGION. The returned region is in pixels of the page. */
async function observeRow(ink: Mat, column: SheetColumn, teamIndex: number, rowKind: RowKind): Promise<ObservedCell> {
  const cell = convertToPixels(getCellRegion(column, teamIndex, rowKind));
  const region = alignCell(ink, translateRectangle(cell, -INK_REGION.x, -INK_REGION.y), column.digitCount);
  const glyphs = await mapInSequence(splitIntoBoxes(region, column.digitCount), (box) =>
    classifyGlyph(cropMat(ink, padRectangle(box, -BOX_INSET_MM * PIXELS_PER_MM))),
  );
  return {
    region: padRectangle(translateRectangle(region, INK_REGION.x, INK_REGION.y), PIXELS_PER_MM),
    candidates: listNumberCandidates(glyphs),
    isAmended: glyphs.some(({ struck }) => struck >= MIN_STRUCK_PROBABILITY),
  };
}

/** A number in the correction row replaces the one above it. */
async function observeCell(ink: Mat, column: SheetColumn, teamIndex: number): Promise<ObservedCell> {
  const correction = await observeRow(ink, column, teamIndex, 'correction');
  if (correction.candidates[0]?.value !== null) return { ...correction, isAmended: true };
  const original = await observeRow(ink, column, teamIndex, 'score');
  const hasCorrectionMark = correction.candidates.length > 1;
  return { ...original, isAmended: original.isAmended || hasCorrectionMark };
}

/** `page` is a straightened printed sheet in RGB. rowSides lists the sides from the top row down. */
export function observePrintedColumns(
  page: Mat,
  columns: SheetColumn[],
  rowSides: readonly Side[],
): Promise<ObservedColumn[]> {
  const ink = computeInk(convertToGray(cropMat(page, INK_REGION)));
  return mapInSequence(columns, async (column) => ({
    kind: column.kind,
    cells: {
      home: await observeCell(ink, column, rowSides.indexOf('home')),
      away: await observeCell(ink, column, rowSides.indexOf('away')),
    },
  }));
}
