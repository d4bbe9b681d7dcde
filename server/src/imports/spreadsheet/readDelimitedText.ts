import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { getItemAt } from '@homestand/domain/common/collections';
import type { Encoding } from '@homestand/domain/imports/encodings';
import { GAME_FIELDS, ROSTER_FIELDS } from '@homestand/domain/imports/fields';
import { createValidationError } from '../../http/errors.ts';
import { getKeyword } from '../cells.ts';
import { getUnicodeEncoding, listEncodingSamples } from './encodings.ts';
import {
  checkCellCount,
  checkLineCount,
  createColumnLimitError,
  createRowLimitError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
} from './limits.ts';
import { formatCell, type Sheet, type SheetRow } from './sheet.ts';

const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** Titles and names contain commas more often than any other delimiter. */
const COMMA_WEIGHT = 0.6;
const HEADER_KEYWORDS = new Set(
  [...Object.values(GAME_FIELDS), ...Object.values(ROSTER_FIELDS)]
    .flatMap(({ label, aliases }) => [label, ...aliases])
    .map(getKeyword),
);

/** Prefers the delimiter that separates known column names, then the one that splits the most rows. */
function selectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, HEADER_SEARCH_ROW_COUNT)
      .filter((cells) => cells.length > 1);
    const hasHeader = rows.some((cells) => cells.filter((cell) => HEADER_KEYWORDS.has(getKeyword(cell))).length > 1);
    return (hasHeader ? HEADER_SEARCH_ROW_COUNT : 0) + rows.length * (delimiter === ',' ? COMMA_WEIGHT : 1);
  });
  return getItemAt(DELIMITERS, scores.indexOf(Math.max(...scores)));
}

/** `encoding` applies only to text that is not Unicode. */
export function readDelimitedText(file: Buffer, encoding: Encoding): Sheet {
  const unicodeEncoding = getUnicodeEncoding(file);
  const text = iconv.decode(file, unicodeEncoding ?? encoding).replace(/\r\n?/g, '\n');
  checkLineCount(text);
  const rows: SheetRow[] = [];
  let rowNumber = 1;
  let offset = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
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
      checkCellCount((cellCount += data.length));
      if (rows.push({ rowNumber, cells: data }) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
    },
  });
  for (const row of rows) row.cells = row.cells.map(formatCell);
  return { name: '', rows, encodingSamples: unicodeEncoding ? [] : listEncodingSamples(file) };
}
