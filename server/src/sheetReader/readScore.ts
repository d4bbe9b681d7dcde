import type { Mat } from '@techstark/opencv-js';
import { getOpposingSide } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import type { SheetContext } from '@homestand/domain/sheets/assembleResult';
import { decodeColumns, type DecodedSheet } from '@homestand/domain/sheets/decodeColumns';
import type { SheetReading } from '@homestand/domain/sheets/sheet';
import { compareSides, createSheetCode } from '@homestand/domain/sheets/sheetCode';
import { listSheetColumns } from '@homestand/domain/sheets/sheetLayout';
import { getSportRules } from '@homestand/domain/sports/registry';
import { computeInk } from './ink.ts';
import { convertToGray, decodeRgb, encodeJpeg, rotateMat } from './opencv.ts';
import { observePrintedColumns, readSheetCode } from './printedSheet.ts';
import type { ReadFailure, ReadScore, ScoreRequest } from './SheetReader.ts';
import { readTable } from './tables/readTable.ts';

/** `image` is `page` as a JPEG. */
function createOutput(
  page: Mat,
  image: Buffer,
  { result, cells }: DecodedSheet,
  source: SheetReading['source'],
): ReadScore {
  // Without the QR code, nothing shows that the numbers are this game's.
  const checkedCells = cells.map((cell) => ({
    ...cell,
    isDoubtful: cell.isDoubtful || (source !== 'printedSheet' && ['score', 'periodTotal'].includes(cell.path)),
  }));
  return {
    parsedResult: result,
    reading: { source, cells: checkedCells, photoWidth: page.cols, photoHeight: page.rows },
    image,
  };
}

async function readPrintedSheet(
  page: Mat,
  image: Buffer,
  game: Game,
  context: SheetContext,
): Promise<ReadScore | ReadFailure> {
  const printedCode = await readSheetCode(page);
  const code = printedCode ?? createSheetCode(game, context.settings, context.format);
  if (code.gameId !== game.id) return { failureCode: 'other_game', gameId: code.gameId };

  const { sideOrder } = getSportRules(game.sport);
  const sideComparison = compareSides(code, game);
  const rowSides = sideComparison === 'swapped' ? sideOrder.map(getOpposingSide) : sideOrder;
  const decoded = decodeColumns(
    await observePrintedColumns(page, listSheetColumns(context.format, code), rowSides),
    context,
  );
  if (!decoded) return { failureCode: 'blank' };
  return createOutput(
    page,
    image,
    decoded,
    printedCode && sideComparison !== 'unknown' ? 'printedSheet' : 'unidentifiedSheet',
  );
}

export async function readScore({
  page: { image, kind },
  game,
  settings,
}: ScoreRequest): Promise<ReadScore | ReadFailure> {
  const { sheet: format, results: rules } = getSportRules(game.sport);
  if (!format) return { failureCode: 'attachment_only' };
  if (kind === 'croppedSheet') return { failureCode: 'cropped' };
  const context = { format, rules, settings, isKnockout: game.isKnockout };
  const page = await decodeRgb(image);
  if (kind === 'printedSheet') return readPrintedSheet(page, image, game, context);

  const ink = computeInk(convertToGray(page));
  const table = await readTable(ink, { home: game.homeTeam.name, away: game.awayTeam.name }, context);
  if (!table) return { failureCode: 'no_table' };
  const uprightPage = rotateMat(page, table.quarterTurnCount);
  return createOutput(uprightPage, await encodeJpeg(uprightPage), table.decoded, 'otherTable');
}
