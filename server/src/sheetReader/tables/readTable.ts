import type { Mat } from '@techstark/opencv-js';
import { getOpposingSide, SIDES, type BySide, type Side } from '@homestand/domain/common/sides';
import type { SheetContext } from '@homestand/domain/sheets/assembleResult';
import { decodeColumns, type DecodedSheet, type ObservedCell } from '@homestand/domain/sheets/decodeColumns';
import { getBoundingBox, padRectangle } from '../geometry.ts';
import { mapInSequence } from '../mapInSequence.ts';
import { readNumber } from './numbers.ts';
import { recognizeLine } from './ocr.ts';
import { listOrientations } from './orientation.ts';
import { listTableLayouts, type TableColumn } from './tableLayout.ts';
import { matchTeamName, rankNameBlocks } from './teamNames.ts';
import { findTextBlocks, segmentPage, type SegmentedPage, type TextBlock } from './textBlocks.ts';

/** Bounds the time spent on a page that does not have the teams' names. */
const MAX_NAME_BLOCK_COUNT = 24;
const MAX_MATCH_COUNT_PER_TEAM = 3;
const FINAL_LABEL_PATTERN = /f[il1]na[l1i]|tota[l1i]|score|result|full|^(t|r|ft|tot|runs|sets|pts|points|goals|pins)$/i;

interface TableReading {
  decoded: DecodedSheet;
  /** How many of two signs hold: a column is labelled as the final, and the periods add up to the final. */
  evidenceCount: number;
}

function hasNumbers({ numbers }: TableColumn): boolean {
  return Boolean(numbers.home ?? numbers.away);
}

async function findLabelledFinal(ink: Mat, columns: TableColumn[]): Promise<TableColumn | undefined> {
  for (const column of columns.toReversed()) {
    if (column.label && FINAL_LABEL_PATTERN.test((await recognizeLine(ink, column.label)).text.trim())) return column;
  }
  return undefined;
}

async function observeCell(ink: Mat, { label, numbers }: TableColumn, side: Side): Promise<ObservedCell> {
  const block = numbers[side];
  // An empty cell has no position of its own, so the rest of its column stands for it.
  const bounds = getBoundingBox(
    block ? [block] : [label, numbers[getOpposingSide(side)]].filter((other) => other !== undefined),
  );
  return {
    region: padRectangle(bounds, bounds.height * 0.25),
    candidates: block ? await readNumber(ink, block) : [{ value: null, probability: 1 }],
  };
}

async function readLayout(ink: Mat, columns: TableColumn[], context: SheetContext): Promise<TableReading | null> {
  if (!SIDES.every((side) => columns.some(({ numbers }) => numbers[side]))) return null;
  const labelledFinal = await findLabelledFinal(ink, columns);
  const final = labelledFinal ?? columns.findLast(hasNumbers);
  if (!final) return null;
  const finalIndex = columns.indexOf(final);
  const periods = (finalIndex === 0 ? columns.slice(1) : columns.slice(0, finalIndex)).filter(hasNumbers);
  const observedColumns = await mapInSequence([...periods, final], async (column) => ({
    kind: column === final ? ('final' as const) : ('period' as const),
    cells: { home: await observeCell(ink, column, 'home'), away: await observeCell(ink, column, 'away') },
  }));
  const decoded = decodeColumns(observedColumns, context);
  if (!decoded) return null;

  const { consistency, result, cells } = decoded;
  const isSumChecked = result.periodScores.length > 0 && (consistency === 'verified' || consistency === 'invalid');
  const evidenceCount = Number(labelledFinal !== undefined) + Number(isSumChecked);
  if (consistency === 'verified' || consistency === 'unverified' || context.format.isFinalPeriodTotal)
    return { decoded, evidenceCount };
  // The other columns may be fouls or a half-time score, so only the final is suggested.
  const finalCells = cells.filter(({ path }) => path === 'score');
  return { decoded: { consistency, result: { ...result, periodScores: [] }, cells: finalCells }, evidenceCount };
}

/** Yields each pair of blocks that name the two teams. A name can appear in a title and over a roster too. */
async function* findNamePairs(
  ink: Mat,
  blocks: TextBlock[],
  teamNames: BySide<string>,
): AsyncGenerator<BySide<TextBlock>> {
  const matches: BySide<TextBlock[]> = { home: [], away: [] };
  for (const block of rankNameBlocks(blocks, teamNames).slice(0, MAX_NAME_BLOCK_COUNT)) {
    const side = matchTeamName((await recognizeLine(ink, block)).text, teamNames);
    if (!side || matches[side].length === MAX_MATCH_COUNT_PER_TEAM) continue;
    matches[side].push(block);
    for (const other of matches[getOpposingSide(side)]) yield { home: other, away: other, [side]: block };
  }
}

async function readUprightPage(
  page: SegmentedPage,
  teamNames: BySide<string>,
  context: SheetContext,
): Promise<DecodedSheet | undefined> {
  const blocks = findTextBlocks(page);
  let best: TableReading | undefined;
  for await (const names of findNamePairs(page.textInk, blocks, teamNames)) {
    for (const columns of listTableLayouts(names, blocks)) {
      const reading = await readLayout(page.textInk, columns, context);
      if (reading && reading.evidenceCount >= (best?.evidenceCount ?? 0)) best = reading;
    }
    if (best && best.evidenceCount > 0) break;
  }
  return best?.decoded;
}

/** Reads any table that has the two teams' names. Returns null when it finds none with a score. */
export async function readTable(
  ink: Mat,
  teamNames: BySide<string>,
  context: SheetContext,
): Promise<{ decoded: DecodedSheet; quarterTurnCount: number } | null> {
  for (const { page, quarterTurnCount } of await listOrientations(segmentPage(ink))) {
    const decoded = await readUprightPage(page, teamNames, context);
    if (decoded) return { decoded, quarterTurnCount };
  }
  return null;
}
