import writeExcelFile, { type Cell } from 'write-excel-file/node';

const MIN_COLUMN_WIDTH = 6;
const MAX_COLUMN_WIDTH = 40;
const DATE_FORMAT = 'yyyy-mm-dd';
const TEXT_FORMAT = '@';

export type CellValue = string | number | Date | null | undefined;

export interface Worksheet {
  name: string;
  headers: string[];
  rows: CellValue[][];
}

/** Strings are typed and formatted as text, so neither "=1+1" nor "2-1" is evaluated, even after an edit. */
function createCell(value: CellValue): Cell {
  if (value instanceof Date) return { type: Date, value, format: DATE_FORMAT };
  if (typeof value === 'number') return { type: Number, value };
  return value ? { type: String, value, format: TEXT_FORMAT } : null;
}

function getColumnWidth(values: CellValue[]): number {
  const textLength = values.reduce<number>(
    (maximum, value) => Math.max(maximum, String(value instanceof Date ? DATE_FORMAT : (value ?? '')).length),
    0,
  );
  return Math.min(Math.max(textLength + 2, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

export function writeWorkbook({ name, headers, rows }: Worksheet): Promise<Buffer> {
  const headerCells = headers.map((value): Cell => ({ type: String, value, fontWeight: 'bold' }));
  return writeExcelFile([headerCells, ...rows.map((row) => row.map(createCell))], {
    sheet: name,
    stickyRowsCount: 1,
    columns: headers.map((header, index) => ({ width: getColumnWidth([header, ...rows.map((row) => row[index])]) })),
  }).toBuffer();
}
