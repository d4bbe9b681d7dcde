import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '@homestand/domain/api/errors';
import type { SharedImportOptions } from '@homestand/domain/api/imports';
import { createValidationError } from '../../http/errors.ts';
import {
  checkWorkbookLimits,
  createColumnLimitError,
  createRowLimitError,
  MAX_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
} from './limits.ts';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 3, 4]);
const UNREADABLE_FILE_MESSAGE = "This file can't be read. Save it as CSV or .xlsx and try again.";
/** chardet takes short Spanish text for Central European, which turns ñ into ń, so any other result is a question. */
const EXPECTED_ENCODING_PATTERN = /^(?:UTF-.+|ISO-8859-1|windows-1252)$/;
const MINUTE_MS = 60_000;
/** A cell with only a time is dated at the workbook's epoch, 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

export interface SheetRow {
  /** As a spreadsheet or a text editor shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
  /** A cell whose letters depend on an encoding that the user has to confirm. */
  ambiguousText?: string;
}

function formatDateCell(value: Date): string {
  const rounded = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const [date = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  if (typeof value !== 'string') return '';
  // A space between the separator and a quoted field leaves the quotes in the value.
  return value
    .normalize()
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
}

async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  checkWorkbookLimits(file);
  return (await readExcelFile(file)).map(({ sheet, data }) => ({
    name: formatCell(sheet),
    rows: data
      .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

function readDelimitedText(file: Buffer, requestedEncoding: SharedImportOptions['encoding']): Sheet {
  const encoding =
    requestedEncoding && requestedEncoding !== 'detected' ? requestedEncoding : (chardet.detect(file) ?? 'UTF-8');
  const text = iconv.decode(file, encoding).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    skipEmptyLines: 'greedy',
    step({ data, errors, meta }) {
      const quoteError = errors.find((error) => error.type === 'Quotes');
      for (; offset < (quoteError?.index ?? meta.cursor) - 1; offset++) if (text[offset] === '\n') rowNumber++;
      if (data.some((cell) => cell.includes('\0')))
        throw createValidationError({
          file: `Row ${rowNumber} is not text. Save the file as CSV or .xlsx and try again.`,
        });
      if (quoteError)
        throw createValidationError({
          file: `Row ${rowNumber} has a quotation mark (") that is not closed at the end of its cell.`,
        });
      if (errors.some((error) => error.type === 'Delimiter') && /[;\t]/.test(text)) {
        throw createValidationError({
          file: "The separator between columns can't be told. Remove any title rows, or save the file as .xlsx.",
        });
      }
      if (data.length > MAX_COLUMN_COUNT) throw createColumnLimitError();
      if (rows.push({ rowNumber, cells: data.map(formatCell) }) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
    },
  });
  if (requestedEncoding || EXPECTED_ENCODING_PATTERN.test(encoding)) return { name: '', rows };
  return { name: '', rows, ambiguousText: rows.flatMap(({ cells }) => cells).find((cell) => /\P{ASCII}/u.test(cell)) };
}

/** Returns at least one sheet, and no empty one. Delimited text is one sheet without a name. */
export async function readSheets(file: Buffer, encoding: SharedImportOptions['encoding']): Promise<Sheet[]> {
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
