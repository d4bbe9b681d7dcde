import { useWindowDimensions } from 'react-native';
import { formatColumnValue, listStandingsColumns, type ColumnValues } from '@homestand/domain/standings/columns';
import { listCriteria } from '@homestand/domain/standings/criteria';
import type { StandingsConfig } from '@homestand/domain/standings/totals';
import type { DataColumn } from '@/components/ui/DataTable';
import { useFontScale } from '@/contexts/fontScale';

const NARROW_SCREEN_WIDTH = 360;
const MIN_COLUMN_WIDTH = 26;
const CHARACTER_WIDTH = 7;
const CELL_PADDING = 9;

/** The sport's columns, each as wide as its longest value. On a narrow screen the deciding ones come first. */
export function useStandingsColumns<Row extends ColumnValues>(
  config: StandingsConfig,
  rows: readonly Row[],
): { columns: DataColumn<Row>[]; leadingWidth: number } {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const decidingKeys: string[] = listCriteria(config).flatMap(({ metricKey, isHeadToHead }) =>
    isHeadToHead ? [] : metricKey,
  );
  const columns = listStandingsColumns(config.sport, rows).map(({ key, heading, name }): DataColumn<Row> => {
    const getText = (row: Row): string => formatColumnValue(key, row);
    const characterCount = Math.max(heading.length, ...rows.map((row) => getText(row).length));
    return {
      key,
      heading,
      title: name,
      width: Math.max(MIN_COLUMN_WIDTH, characterCount * CHARACTER_WIDTH + CELL_PADDING),
      isEmphasized: key === decidingKeys[0],
      getText,
    };
  });
  if (width / fontScale >= NARROW_SCREEN_WIDTH) return { columns, leadingWidth: 166 };
  const getPriority = ({ key }: DataColumn<Row>): number => Number(decidingKeys.includes(key));
  return { columns: [...columns].sort((first, second) => getPriority(second) - getPriority(first)), leadingWidth: 152 };
}
