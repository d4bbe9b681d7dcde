import { resultsApi } from '@homestand/domain/api/results';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { getItemAt } from '@homestand/domain/common/collections';
import { getSideIndex } from '@homestand/domain/results/scores';
import { getPaperLayout, type PaperSize } from '@homestand/domain/sheets/paperSize';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { createSheetCode } from '@homestand/domain/sheets/sheetCode';
import { getCellRegion, listSheetColumns, splitIntoBoxes, type RowKind } from '@homestand/domain/sheets/sheetLayout';
import { getSportRules } from '@homestand/domain/sports/registry';
import { scaleRectangle } from '@homestand/server/sheetReader/geometry';
import type { ApiClient } from '../backend/ApiClient.ts';
import type { Random } from '../demo/random.ts';
import type { DigitSet } from './digitSets.ts';
import type { GrayImage } from './grayImage.ts';
import { Paper, renderPdfPages } from './Paper.ts';

/** A number, an empty cell, or a struck-through number with an optional one in the correction row. */
export type CellEntry = number | null | { struck: number; correction?: number };
/** [home, away]. */
type EntryPair = readonly CellEntry[];

export interface SheetEntries {
  periods?: EntryPair[];
  final?: EntryPair;
  shootout?: EntryPair;
}

/** Downloads the game's printed sheet and fills it in with samples of real handwriting. */
export async function fillSheet(
  client: ApiClient,
  gameId: string,
  entries: SheetEntries,
  { digitSet, random, paperSize = 'a4' }: { digitSet: DigitSet; random: Random; paperSize?: PaperSize },
): Promise<GrayImage> {
  const params = { gameId };
  const { game, settings } = await client.call(resultsApi.getResult, { params });
  const { sheet: format, sideOrder } = getSportRules(game.sport);
  if (!format) throw new RangeError(`Sport "${game.sport}" has no printed sheet`);
  const pdf = await (await client.sendRequest(sheetsApi.printSheet, { params, query: { paperSize } })).arrayBuffer();
  const paper = new Paper(getItemAt(await renderPdfPages(new Uint8Array(pdf)), 0), digitSet, random);
  const { scale, offsetY } = getPaperLayout(paperSize);
  const isRightAligned = random.nextFloat() < 0.7;

  for (const [columnIndex, column] of listSheetColumns(format, createSheetCode(game, settings, format)).entries()) {
    const pair = column.kind === 'period' ? entries.periods?.[columnIndex] : entries[column.kind];
    for (const [teamIndex, side] of sideOrder.entries()) {
      const getPaperRegion = (rowKind: RowKind): Rectangle => {
        const region = scaleRectangle(getCellRegion(column, teamIndex, rowKind), scale);
        return { ...region, y: region.y + offsetY };
      };
      const writeNumber = (value: number, rowKind: RowKind): void => {
        const digits = [...String(value)];
        const boxes = splitIntoBoxes(getPaperRegion(rowKind), column.digitCount).slice(
          isRightAligned ? -digits.length : 0,
        );
        digits.forEach((digit, index) => paper.writeDigit(Number(digit), getItemAt(boxes, index)));
      };
      const entry = pair?.[getSideIndex(side)];
      if (typeof entry === 'number') writeNumber(entry, 'score');
      else if (entry) {
        writeNumber(entry.struck, 'score');
        paper.strikeThrough(getPaperRegion('score'));
        if (entry.correction !== undefined) writeNumber(entry.correction, 'correction');
      }
    }
  }
  return paper.image;
}
