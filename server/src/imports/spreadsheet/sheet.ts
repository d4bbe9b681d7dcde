import type { ImportReport } from '@homestand/domain/imports/importReport';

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
  encodingSamples: ImportReport['encodingSamples'];
}

function formatDateCell(value: Date): string {
  const rounded = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  const [date = '', time = ''] = rounded.toISOString().slice(0, 16).split('T');
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

export function formatCell(value: unknown): string {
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
