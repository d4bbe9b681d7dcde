import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import { getColumnLabel } from './labels.ts';
import { formatMetricValue, formatNumber, getMetric } from './metrics.ts';
import type { StandingsRow } from './standings.ts';
import type { ColumnKey, ColumnLabel } from './StandingsFormat.ts';
import type { Totals } from './totals.ts';

const EMPTY_VALUE = '–';

export type ColumnValues = Totals & Pick<StandingsRow, 'gamesBehind' | 'lastNightPoints'>;

/** The sport's columns, without those for rare outcomes that no row has. */
export function listStandingsColumns(sport: Sport, rows: readonly Totals[]): (ColumnLabel & { key: ColumnKey })[] {
  const { columns, hasRegularDraws } = getSportRules(sport).standings;
  const isUnused = (key: ColumnKey): boolean =>
    (key === 'noContests' || (key === 'draws' && !hasRegularDraws)) && rows.every((row) => row[key] === 0);
  return columns.filter((key) => !isUnused(key)).map((key) => ({ key, ...getColumnLabel(sport, key) }));
}

export function formatColumnValue(key: ColumnKey, row: ColumnValues): string {
  if (key === 'gamesBehind') return row.gamesBehind ? formatNumber(row.gamesBehind) : EMPTY_VALUE;
  if (key === 'lastNightPoints') return String(row.lastNightPoints ?? EMPTY_VALUE);
  return formatMetricValue(key, getMetric(key).getValue(row));
}
