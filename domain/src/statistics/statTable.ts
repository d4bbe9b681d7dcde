import { z } from 'zod';
import type { GameSettings } from '../sports/gameSettings.ts';
import { playerSchema } from '../teams/team.ts';
import { formatStatistic } from './definitions.ts';
import type { StatCounts, StatGroup, Statistic } from './StatisticsRules.ts';

const statColumnSchema = z
  .object({ key: z.string(), label: z.string(), abbreviation: z.string(), isLowestFirst: z.boolean() })
  .meta({ id: 'StatColumn' });
export type StatColumn = z.infer<typeof statColumnSchema>;

const statCellSchema = z.object({ value: z.number().nullable(), text: z.string() }).meta({ id: 'StatCell' });
export type StatCell = z.infer<typeof statCellSchema>;

export const figureSchema = z.object({ key: z.string(), label: z.string(), text: z.string() }).meta({ id: 'Figure' });
export type Figure = z.infer<typeof figureSchema>;

/** Extend it with `rows`, each of which extends statRowSchema. */
export const statTableSchema = z.object({ key: z.string(), label: z.string(), columns: z.array(statColumnSchema) });
export const statRowSchema = z.object({ cells: z.array(statCellSchema).describe('One per column') });
export type StatTable<Subject> = z.infer<typeof statTableSchema> & { rows: (Subject & { cells: StatCell[] })[] };

export const playerTableSchema = statTableSchema
  .extend({
    sortKey: z.string().describe('The column that orders the rows'),
    rows: z.array(statRowSchema.extend({ player: playerSchema, note: z.string().nullable() })),
  })
  .meta({ id: 'PlayerTable' });
export type PlayerTable = z.infer<typeof playerTableSchema>;

function computeCell(statistic: Statistic, games: readonly StatCounts[], settings: GameSettings): StatCell {
  const value = statistic.getValue(games, settings);
  return { value, text: formatStatistic(statistic, value) };
}

/** Builds one row per subject from the subject's games. */
export function buildStatTable<Subject extends object>(
  group: StatGroup,
  statistics: readonly Statistic[],
  subjects: readonly { subject: Subject; games: readonly StatCounts[] }[],
  settings: GameSettings,
): StatTable<Subject> {
  const shownStatistics = statistics.filter(
    ({ isOptional, getValue }) => !isOptional || subjects.some(({ games }) => getValue(games, settings)),
  );
  return {
    key: group.key,
    label: group.label,
    columns: shownStatistics.map(({ key, label, abbreviation, isLowestFirst = false }) => ({
      key,
      label,
      abbreviation,
      isLowestFirst,
    })),
    rows: subjects.map(({ subject, games }) => ({
      ...subject,
      cells: shownStatistics.map((statistic) => computeCell(statistic, games, settings)),
    })),
  };
}

/** Omits statistics without a value, and optional ones at zero. */
export function buildFigures(
  statistics: readonly Statistic[],
  games: readonly StatCounts[],
  settings: GameSettings,
): Figure[] {
  return statistics.flatMap((statistic) => {
    const { value, text } = computeCell(statistic, games, settings);
    const isShown = value !== null && (value !== 0 || !statistic.isOptional);
    return isShown ? [{ key: statistic.key, label: statistic.label, text }] : [];
  });
}

/** Best value first and missing values last. The sort is stable, and an unknown columnKey keeps the order. */
export function sortStatTable<Table extends StatTable<object>>(table: Table, columnKey: string): Table {
  const columnIndex = table.columns.findIndex((column) => column.key === columnKey);
  const direction = table.columns[columnIndex]?.isLowestFirst ? 1 : -1;
  const getSortKey = ({ cells }: { cells: StatCell[] }): number =>
    direction * (cells[columnIndex]?.value ?? direction * Number.MAX_SAFE_INTEGER);
  return { ...table, rows: [...table.rows].sort((first, second) => getSortKey(first) - getSortKey(second)) };
}

/** An unknown columnKey keeps the order. */
export function moveColumnFirst<Table extends StatTable<object>>(table: Table, columnKey: string | undefined): Table {
  const columnIndex = table.columns.findIndex((column) => column.key === columnKey);
  const reorderItems = <Item>(items: Item[]): Item[] => [
    ...items.filter((_item, index) => index === columnIndex),
    ...items.filter((_item, index) => index !== columnIndex),
  ];
  const rows = table.rows.map((row) => ({ ...row, cells: reorderItems(row.cells) }));
  return { ...table, columns: reorderItems(table.columns), rows };
}
