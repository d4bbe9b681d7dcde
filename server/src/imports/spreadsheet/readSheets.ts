import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '@homestand/domain/api/errors';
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
/** chardet's confidence in UTF-8 for bytes that contain no complete multi-byte sequence. */
const NO_EVIDENCE_CONFIDENCE = 10;
/** Detection on a whole file of the maximum size would block the process for seconds. */
const DETECTION_SAMPLE_LENGTH = 64 * 1024;
const DELIMITER_PATTERN = /[,;\t|]/;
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
  /** The first non-ASCII cell of text that is not Unicode, for the user to check. */
  legacyTextSample?: string;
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

/** Papa Parse averages the field counts of the first lines, so a title line would hide the delimiter of two columns. */
function detectDelimiter(text: string): string {
  const delimitedLines = text
    .slice(0, DETECTION_SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => DELIMITER_PATTERN.test(line));
  const { errors, meta } = Papa.parse(delimitedLines.join('\n'), { preview: 1 });
  if (errors.some((error) => error.type === 'Delimiter') && /[;\t]/.test(text)) {
    throw createValidationError({
      file: "The separator between columns can't be told. Remove any title rows, or save the file as .xlsx.",
    });
  }
  return meta.delimiter;
}

function detectEncoding(file: Buffer): string {
  // The sample starts at the first non-ASCII byte, aligned to a UTF-32 code unit.
  const evidenceOffset = Math.max(0, file.toString('latin1').search(/[\x80-\xff]/));
  const sample = file.subarray(evidenceOffset - (evidenceOffset % 4), evidenceOffset + DETECTION_SAMPLE_LENGTH);
  // Only chardet's Unicode matches are reliable: in short text it ranks single-byte encodings almost at random.
  return (
    chardet
      .analyse(sample)
      .find(({ name, confidence }) => name.startsWith('UTF') && confidence > NO_EVIDENCE_CONFIDENCE)?.name ??
    'windows-1252'
  );
}

function readDelimitedText(file: Buffer): Sheet {
  const encoding = detectEncoding(file);
  const text = iconv.decode(file, encoding).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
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
      if (data.length > MAX_COLUMN_COUNT) throw createColumnLimitError();
      if (rows.push({ rowNumber, cells: data.map(formatCell) }) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
    },
  });
  if (encoding !== 'windows-1252') return { name: '', rows };
  return {
    name: '',
    rows,
    legacyTextSample: rows.flatMap(({ cells }) => cells).find((cell) => /\P{ASCII}/u.test(cell)),
  };
}

/** Returns at least one sheet, and no empty one. Delimited text is one sheet without a name. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  let sheets: Sheet[];
  try {
    sheets = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
      ? await readWorkbook(file)
      : [readDelimitedText(file)];
  } catch (error) {
    throw error instanceof ApiError ? error : createValidationError({ file: UNREADABLE_FILE_MESSAGE });
  }
  const nonEmptySheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (nonEmptySheets.length === 0) throw createValidationError({ file: 'This file is empty.' });
  return nonEmptySheets;
}
