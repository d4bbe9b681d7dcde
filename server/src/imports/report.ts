import { ApiError } from '@homestand/domain/api/errors';
import { groupBy } from '@homestand/domain/common/collections';
import { formatCount } from '@homestand/domain/common/text';
import { listFields, type ImportFields } from '@homestand/domain/imports/fields';
import {
  MAX_REPORTED_ROWS,
  rowStatusSchema,
  type ImportReport,
  type RowReport,
  type RowStatus,
} from '@homestand/domain/imports/importReport';
import { createConflictError, createValidationError } from '../http/errors.ts';
import type { Entity, NameResolver } from './NameResolver.ts';
import type { Table } from './spreadsheet/table.ts';

const MAX_ROWS_IN_MESSAGE = 5;

export function describeTable<Field extends string>(
  table: Table<Field>,
  fields: ImportFields<Field>,
): Pick<ImportReport, 'sheetName' | 'hasHeaderRow' | 'columns' | 'columnMapping'> {
  return {
    sheetName: table.sheetName,
    hasHeaderRow: table.header !== undefined,
    columns: table.columns.map(({ name, samples }) => ({ name, samples })),
    columnMapping: Object.fromEntries(
      listFields(fields).map(({ field }) => [field, table.columnsByField.get(field)?.name ?? null]),
    ),
  };
}

export function summarizeRows(
  rows: RowReport[],
): Pick<ImportReport, 'createdCount' | 'updatedCount' | 'rowCounts' | 'rows'> {
  const rowsByStatus = groupBy(
    rows.toSorted((first, second) => first.rowNumber - second.rowNumber),
    (row) => row.status,
  );
  const rowCounts = Object.fromEntries(
    rowStatusSchema.options.map((status) => [status, rowsByStatus.get(status)?.length ?? 0]),
  ) as Record<RowStatus, number>;
  return {
    createdCount: rowCounts.created,
    updatedCount: rowCounts.updated + rowCounts.scoreChanged,
    rowCounts,
    rows: rowStatusSchema.options.flatMap((status) => rowsByStatus.get(status)?.slice(0, MAX_REPORTED_ROWS) ?? []),
  };
}

export function listNewNames({ newDivisions, newTeams, newVenues }: NameResolver): ImportReport['newNames'] {
  const getName = (entity: Entity): string => entity.name;
  return { divisions: newDivisions.map(getName), teams: newTeams.map(getName), venues: newVenues.map(getName) };
}

function formatNotes(rows: RowReport[]): string {
  return rows
    .slice(0, MAX_ROWS_IN_MESSAGE)
    .map((row) => `Row ${row.rowNumber}: ${row.note}`)
    .join(' ');
}

/** Throws for an open question, a row's problem or an unconfirmed change of a final score. */
export function requireImportable(
  { question, rowCounts, rows }: ImportReport,
  areScoreChangesConfirmed: boolean,
): void {
  if (question) throw createValidationError({ [question.option]: question.message });
  if (rowCounts.problem > 0) {
    const problemRows = rows.filter((row) => row.status === 'problem');
    throw new ApiError(400, {
      code: 'invalid_rows',
      message: `Nothing was imported because of ${formatCount(rowCounts.problem, 'problem')}. ${formatNotes(problemRows)}`,
      fieldErrors: Object.fromEntries(problemRows.map((row) => [`rows.${row.rowNumber}`, row.note ?? ''])),
    });
  }
  if (rowCounts.scoreChanged > 0 && !areScoreChangesConfirmed) {
    const notes = formatNotes(rows.filter((row) => row.status === 'scoreChanged'));
    throw createConflictError(
      'score_changes_unconfirmed',
      `Confirm that this file changes ${formatCount(rowCounts.scoreChanged, 'final score')}. ${notes}`,
    );
  }
}
