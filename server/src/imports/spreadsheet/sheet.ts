import { HOUR_MS, MINUTE_MS } from '@homestand/domain/common/durations';
import type { ImportReport } from '@homestand/domain/imports/importReport';

/** A cell with a time or a duration counts from the workbook's epoch, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const EPOCH_1899_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(LAST_EPOCH_YEAR, 0, 1);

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
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    // Spreadsheets store the score "78:55" as a duration, so the hours must not wrap at 24.
    const epochMs = rounded.getTime() < EPOCH_1904_MS ? EPOCH_1899_MS : EPOCH_1904_MS;
    return String(Math.floor((rounded.getTime() - epochMs) / HOUR_MS)).padStart(2, '0') + time.slice(2);
  }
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
    .replace(/^ "([^"]*)" ?$/, '$1')
    .trim();
}
