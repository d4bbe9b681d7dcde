import type { ImportQuestion, RowReport } from '@homestand/domain/imports/importReport';

/** The file is ambiguous until the request supplies `option`. */
export class MissingOptionError extends Error {
  readonly option: ImportQuestion['option'];

  constructor(option: ImportQuestion['option'], message: string) {
    super(message);
    this.option = option;
  }
}

/** Rejects one row. A "problem" blocks the import and a "skipped" row does not. */
export class RowError extends Error {
  readonly status: 'problem' | 'skipped';

  constructor(message: string, status: RowError['status'] = 'problem') {
    super(message);
    this.status = status;
  }
}

export type RowLabel = Pick<RowReport, 'rowNumber' | 'title'>;

/** Maps `rows`, and appends each row whose callback throws a RowError to rejectedRows instead. */
export function mapRows<Row extends { label: RowLabel }, Result>(
  rows: readonly Row[],
  rejectedRows: RowReport[],
  callback: (row: Row) => Result,
): Result[] {
  return rows.flatMap((row) => {
    try {
      return [callback(row)];
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rejectedRows.push({ ...row.label, status: error.status, note: error.message });
      return [];
    }
  });
}

const MAX_EXCERPT_LENGTH = 100;

export function truncateText(text: string): string {
  // A copy, because V8 keeps the whole text in memory while a slice of it exists.
  return text.length > MAX_EXCERPT_LENGTH ? structuredClone(`${text.slice(0, MAX_EXCERPT_LENGTH)}…`) : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}
