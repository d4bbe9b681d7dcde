import { Unzip, UnzipInflate } from 'fflate';
import type { ApiError } from '@homestand/domain/api/errors';
import { sumBy } from '@homestand/domain/common/collections';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { createTooLargeError } from '../../http/errors.ts';

/** The header must be among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_SHEET_ROW_COUNT = LIMITS.importRows + HEADER_SEARCH_ROW_COUNT;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;

/** DEFLATE expands at most about 1,000 times, so one chunk cannot overshoot the limit by much. */
const CHUNK_BYTES = 8 * 1024;
/** The start tag of a cell or row element: its name, then its attributes. */
const START_TAG_PATTERN = /<(?:[^\s<>:]+:)?(c|row)((?=[\s/>])(?:[^<>"']|"[^"]*"|'[^']*')*)>/g;
const ADDRESS_ATTRIBUTE_PATTERN = /\br\s*=\s*["'][^"']*/g;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
/** Spreadsheets write formatted rows far below their data. The parser allocates them, but soon releases them. */
const EMPTY_ROWS_PER_CELL = 10;

export function createRowLimitError(): ApiError {
  return createTooLargeError(`A file can have at most ${LIMITS.importRows.toLocaleString('en')} rows.`);
}

export function createColumnLimitError(): ApiError {
  return createTooLargeError(`A file can have at most ${MAX_COLUMN_COUNT} columns.`);
}

export function checkCellCount(cellCount: number): void {
  if (cellCount > LIMITS.importCells) {
    throw createTooLargeError(
      `A file can have at most ${LIMITS.importCells.toLocaleString('en')} cells, counting the empty ones between its values.`,
    );
  }
}

/** Blank lines do not count as rows, but parsing millions of them takes seconds. */
export function checkLineCount(text: string): void {
  let lineCount = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    if (++lineCount > MAX_EXCEL_ROW_NUMBER) throw createRowLimitError();
  }
}

function countAllocatedCells(xml: string): number {
  let [rowCount, columnCount, lastRowNumber] = [0, 0, 0];
  for (const [, tagName, attributes = ''] of xml.matchAll(START_TAG_PATTERN)) {
    // matchAll would copy the pattern once per tag.
    for (const attribute of attributes.match(ADDRESS_ATTRIBUTE_PATTERN) ?? []) {
      const address = attribute.slice(attribute.search(/["']/) + 1);
      const [, columnLetters = '', rowNumber] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
      if (!rowNumber) throw new SyntaxError(`Attribute r must be a row number or cell address, received "${address}"`);
      lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
      // A self-closing cell has no value.
      if (tagName === 'row' || attributes.endsWith('/')) continue;
      const columnNumber = [...columnLetters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
      [rowCount, columnCount] = [Math.max(rowCount, lastRowNumber), Math.max(columnCount, columnNumber)];
    }
    // A row without a number follows the previous one.
    if (tagName === 'row' && !attributes.includes(' r=')) lastRowNumber++;
    if (rowCount > MAX_SHEET_ROW_COUNT || lastRowNumber > MAX_EXCEL_ROW_NUMBER) throw createRowLimitError();
  }
  if (columnCount > MAX_COLUMN_COUNT) throw createColumnLimitError();
  return rowCount * columnCount + (lastRowNumber - rowCount) / EMPTY_ROWS_PER_CELL;
}

function checkUnpackedSize(byteCount: number): void {
  if (byteCount > LIMITS.importUnpackedBytes) {
    throw createTooLargeError(
      `A workbook can be at most ${formatMegabytes(LIMITS.importUnpackedBytes)} when unpacked.`,
    );
  }
}

/** read-excel-file has no limits: it unpacks everything, and allocates every cell up to the farthest address. */
export function checkWorkbookLimits(file: Buffer): void {
  const chunksByEntry: Uint8Array[][] = [];
  let declaredBytes = 0;
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    chunksByEntry.push(chunks);
    declaredBytes += entry.originalSize ?? 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    archive.push(file.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= file.length);
    checkUnpackedSize(Math.max(declaredBytes, unpackedBytes));
  }
  checkCellCount(sumBy(chunksByEntry, (chunks) => countAllocatedCells(Buffer.concat(chunks).toString('latin1'))));
}
