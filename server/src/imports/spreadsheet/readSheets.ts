import readExcelFile from 'read-excel-file/node';
import { ApiError } from '@homestand/domain/api/errors';
import { DEFAULT_ENCODING, type Encoding } from '@homestand/domain/imports/encodings';
import { createValidationError } from '../../http/errors.ts';
import { checkWorkbookLimits } from './limits.ts';
import { readDelimitedText } from './readDelimitedText.ts';
import { formatCell, type Sheet } from './sheet.ts';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 3, 4]);
const UNREADABLE_FILE_MESSAGE = "This file can't be read. Save it as CSV or .xlsx and try again.";

async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  checkWorkbookLimits(file);
  return (await readExcelFile(file)).map(({ sheet, data }) => ({
    name: formatCell(sheet),
    rows: data
      .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
    encodingSamples: [],
  }));
}

/** Returns at least one sheet, and no empty one. Delimited text is one sheet without a name. */
export async function readSheets(file: Buffer, encoding: Encoding = DEFAULT_ENCODING): Promise<Sheet[]> {
  let sheets: Sheet[];
  try {
    sheets = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
      ? await readWorkbook(file)
      : [readDelimitedText(file, encoding)];
  } catch (error) {
    throw error instanceof ApiError ? error : createValidationError({ file: UNREADABLE_FILE_MESSAGE });
  }
  const nonEmptySheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (nonEmptySheets.length === 0) throw createValidationError({ file: 'This file is empty.' });
  return nonEmptySheets;
}
