import type { ColumnMapping, SharedImportOptions } from '@homestand/domain/api/imports';
import { LIMITS } from '@homestand/domain/common/limits';
import { idSchema } from '@homestand/domain/common/schemas';
import { joinDetails } from '@homestand/domain/common/text';
import { GAME_FIELDS, listFields, type ImportFields } from '@homestand/domain/imports/fields';
import type { ImportReport, RowReport } from '@homestand/domain/imports/importReport';
import { createValidationError } from '../../http/errors.ts';
import { getKeyword, isPlaceholder, requireIntactText } from '../cells.ts';
import { isDateText } from '../dates.ts';
import { mapRows, MissingOptionError, quoteText, RowError, truncateText, type RowLabel } from '../errors.ts';
import { createRowLimitError, HEADER_SEARCH_ROW_COUNT } from './limits.ts';
import { mapScoreColumns } from './scoreColumns.ts';
import type { Sheet, SheetRow } from './sheet.ts';

const SAMPLE_COUNT = 3;
/** "# note" and "#---", but neither "# 7" nor "#N/A". */
const COMMENT_PATTERN = /^#(?:$|-| (?!\d+$))/;

const TOTAL_ROW_PATTERN = /^ *total(?:e?s)?:?[\d., ]*$/i;
/** "Total players: 14", "Page 1 of 2". Every value in the row must match, since a team can be called "Total 90". */
const FOOTER_PATTERN =
  /^(?:total(?:e?s)?|not[ae]s?|(?:last )?updated|printed|generated|exported|page|source|actualizado|impreso|generado|p[aá]gina|fuente)\b.*[:\d]/i;

export type Column = ImportReport['columns'][number] & { index: number; keyword: string };

export interface Table<Field extends string> {
  sheetName: string;
  header: SheetRow | undefined;
  titleRows: SheetRow[];
  dataRows: SheetRow[];
  columns: Column[];
  columnsByField: Map<Field, Column>;
}

export interface TableRecord<Field extends string> {
  label: RowLabel;
  /** Blank cells are omitted. */
  values: Partial<Record<Field, string>>;
}

function countValues({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

/** The row with the most known headers, else the first row that is about as wide as the table. */
function findFirstRow(rows: SheetRow[], headers: string[]): { index: number; isHeader: boolean } {
  const keywords = new Set(headers.map(getKeyword).filter(Boolean));
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const width = Math.max(...candidates.map(countValues));
  const matchCounts = candidates.map(
    ({ cells }) => new Set(cells.map(getKeyword).filter((keyword) => keywords.has(keyword))).size,
  );
  const maxMatchCount = Math.max(...matchCounts);
  if (maxMatchCount >= Math.min(2, width)) return { index: matchCounts.indexOf(maxMatchCount), isHeader: true };
  const index = candidates.findIndex((row) => countValues(row) * 2 > width);
  return { index, isHeader: !candidates[index]?.cells.some((cell) => /^\d+$/.test(cell) || isDateText(cell)) };
}

function listColumns(header: SheetRow | undefined, dataRows: SheetRow[]): Column[] {
  const width = header?.cells.length ?? Math.max(...dataRows.map(({ cells }) => cells.length));
  const usedNames = new Set<string>();
  return Array.from({ length: width }, (_value, index) => {
    const heading = truncateText(header?.cells[index] ?? '');
    const name = usedNames.has(heading) ? `${heading} (column ${index + 1})` : heading || `Column ${index + 1}`;
    usedNames.add(name);
    const samples = new Set<string>();
    for (const { cells } of dataRows) {
      if (cells[index] && samples.add(truncateText(cells[index])).size === SAMPLE_COUNT) break;
    }
    return { index, name, keyword: getKeyword(heading), samples: [...samples] };
  }).filter(({ keyword, samples }) => keyword || samples.length > 0);
}

function mapColumns<Field extends string>(
  columns: Column[],
  fields: ImportFields<Field>,
  mapping: ColumnMapping,
): Map<Field, Column> {
  const columnsByField = new Map<Field, Column>();
  for (const { field } of listFields(fields)) {
    const name = mapping[field];
    if (!name) continue;
    const column =
      columns.find((candidate) => candidate.name === name) ??
      columns.find((candidate) => candidate.keyword === getKeyword(name));
    if (column) columnsByField.set(field, column);
  }
  for (const { field, label, aliases } of listFields(fields).filter((definition) => !(definition.field in mapping))) {
    const usedColumns = new Set(columnsByField.values());
    const candidates = [label, ...aliases]
      .map(getKeyword)
      .flatMap((keyword) => columns.filter((column) => column.keyword === keyword && !usedColumns.has(column)));
    // "Fecha" heads dates or matchdays, and "Día" heads dates or weekdays.
    const column = candidates.find(({ samples }) => field === 'date' && samples.some(isDateText)) ?? candidates[0];
    if (column) columnsByField.set(field, column);
  }
  mapScoreColumns(columns, columnsByField, mapping);
  return columnsByField;
}

export function readTable<Field extends string>(
  { name, rows }: Sheet,
  fields: ImportFields<Field>,
  { columnMapping = {}, hasHeaderRow }: SharedImportOptions,
): Table<Field> {
  const knownHeaders = listFields(fields).flatMap(({ field, label, aliases }) => [
    label,
    ...aliases,
    columnMapping[field] ?? '',
  ]);
  const { index, isHeader } = findFirstRow(rows, knownHeaders);
  const header = (hasHeaderRow ?? isHeader) ? rows[index] : undefined;
  const dataRows = header ? rows.slice(index + 1) : rows;
  if (dataRows.length > LIMITS.importRows) throw createRowLimitError();
  const columns = listColumns(header, dataRows);
  return {
    sheetName: name,
    header,
    titleRows: header ? rows.slice(0, index) : [],
    dataRows,
    columns,
    columnsByField: mapColumns(columns, fields, columnMapping),
  };
}

export function listMissingLabels<Field extends string>(
  { columnsByField }: Table<Field>,
  fields: ImportFields<Field>,
): string[] {
  return listFields(fields)
    .filter(({ field, isRequired }) => isRequired && !columnsByField.has(field))
    .map(({ label }) => label);
}

/** Throws unless every required field has a column and no field has two. */
export function checkMapping<Field extends string>(
  table: Table<Field>,
  fields: ImportFields<Field>,
  mapping: ColumnMapping = {},
): void {
  const usedColumns = new Set(table.columnsByField.values());
  const unusedColumns = table.columns.filter((column) => !usedColumns.has(column));
  for (const { field, label } of listFields(fields)) {
    const column = table.columnsByField.get(field);
    const mappedName = mapping[field];
    if (mappedName && !column)
      throw createValidationError({ columnMapping: `The file has no column called ${quoteText(mappedName)}.` });
    if (!mappedName && column?.keyword && unusedColumns.some(({ keyword }) => keyword === column.keyword)) {
      throw new MissingOptionError(
        'columnMapping',
        `Several columns are called ${quoteText(column.name)}. Choose the column for: ${label}.`,
      );
    }
  }
  const missingLabels = listMissingLabels(table, fields);
  if (missingLabels.length > 0)
    throw new MissingOptionError('columnMapping', `No column was recognised for: ${missingLabels.join(', ')}.`);
}

function getRowLabel({ rowNumber, cells }: SheetRow): RowLabel {
  return { rowNumber, title: truncateText(joinDetails(cells)) };
}

/** Every non-empty row except the header is either returned or appended to rejectedRows. */
export function readRecords<Field extends string>(
  { header, titleRows, dataRows, columnsByField }: Table<Field>,
  rejectedRows: RowReport[],
): TableRecord<Field>[] {
  for (const row of titleRows)
    rejectedRows.push({ ...getRowLabel(row), status: 'skipped', note: 'Above the column names.' });
  const idColumnIndex = header?.cells.indexOf(GAME_FIELDS.id.label) ?? -1;
  const labeledRows = dataRows.map((row) => ({ label: getRowLabel(row), cells: row.cells }));
  return mapRows(labeledRows, rejectedRows, ({ label, cells }) => {
    if (COMMENT_PATTERN.test(cells[0] ?? '')) throw new RowError('A comment.', 'skipped');
    if (TOTAL_ROW_PATTERN.test(cells.join(' '))) throw new RowError('A total.', 'skipped');
    if (cells.every((cell) => !cell || FOOTER_PATTERN.test(cell))) throw new RowError('A note.', 'skipped');
    if (header?.cells.every((heading, index) => heading === (cells[index] ?? '')))
      throw new RowError('Repeats the column names.', 'skipped');
    if (header && cells.slice(header.cells.length).some(Boolean)) {
      throw new RowError(
        'This row has more cells than there are columns. Put quotation marks around a name with a comma in it.',
      );
    }
    // Exports write stored names, so "TBD" or "Who?me" beside an exported id is a real name.
    const isExported = Boolean(cells[idColumnIndex]) && idSchema.safeParse(cells[idColumnIndex]).success;
    const values: TableRecord<Field>['values'] = {};
    for (const [field, { index }] of columnsByField) {
      const cell = cells[index];
      if (cell && (isExported || !isPlaceholder(cell))) values[field] = isExported ? cell : requireIntactText(cell);
    }
    return { label, values };
  });
}
