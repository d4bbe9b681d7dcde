import { Unzip, UnzipInflate } from 'fflate';
import type { ApiError } from '@homestand/domain/api/errors';
import { formatMegabytes, LIMITS } from '@homestand/domain/common/limits';
import { createTooLargeError } from '../../http/errors.ts';

/** The header must be among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_SHEET_ROW_COUNT = LIMITS.importRows + HEADER_SEARCH_ROW_COUNT;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;

/** DEFLATE expands at most about 1,000 times, so one chunk cannot overshoot the limit by much. */
const CHUNK_BYTES = 8 * 1024;
/** The address of a cell element that is not self-closing, which is a cell with a value. */
const CELL_ADDRESS_PATTERN = /<(?:\w{1,9}:)?c\s[^<>]{0,99}?\br="([A-Z]+)(\d+)"[^<>/]{0,99}>/g;

export function createRowLimitError(): ApiError {
  return createTooLargeError(`A file can have at most ${LIMITS.importRows.toLocaleString('en')} rows.`);
}

export function createColumnLimitError(): ApiError {
  return createTooLargeError(`A file can have at most ${MAX_COLUMN_COUNT} columns.`);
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
  const chunks: Uint8Array[] = [];
  let declaredBytes = 0;
  let unpackedBytes = 0;
  const archive = new Unzip((entry) => {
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
  for (const [, columnLetters = '', rowNumber] of Buffer.concat(chunks)
    .toString('latin1')
    .matchAll(CELL_ADDRESS_PATTERN)) {
    if (Number(rowNumber) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
    if (columnLetters.length > 2) throw createColumnLimitError();
  }
}
