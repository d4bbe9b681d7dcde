import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinPhrases } from '@homestand/domain/common/text';
import type { StatCell, StatColumn } from '@homestand/domain/statistics/statTable';
import type { Player } from '@homestand/domain/teams/team';
import { DataTable, type DataColumn, type DataTableProps } from '@/components/ui/DataTable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { StatScopeContext } from '@/contexts/statScope';
import { openPlayer } from '@/services/navigation';

const MIN_COLUMN_WIDTH = 34;
const CHARACTER_WIDTH = 7;
const CELL_PADDING = 16;

interface StatTableViewProps<Row> extends Omit<DataTableProps<Row>, 'columns'> {
  columns: readonly StatColumn[];
  emphasizedColumnKey?: string;
}

export function StatTableView<Row extends { cells: StatCell[] }>({
  columns,
  emphasizedColumnKey,
  ...tableProps
}: StatTableViewProps<Row>): ReactNode {
  const dataColumns = columns.map(({ key, label, abbreviation }, columnIndex): DataColumn<Row> => {
    const getText = (row: Row): string => row.cells[columnIndex]?.text ?? '';
    const characterCount = Math.max(abbreviation.length, ...tableProps.rows.map((row) => getText(row).length));
    const width = Math.max(MIN_COLUMN_WIDTH, characterCount * CHARACTER_WIDTH + CELL_PADDING);
    return { key, heading: abbreviation, title: label, width, getText, isEmphasized: key === emphasizedColumnKey };
  });
  return <DataTable columns={dataColumns} isRowHighlighted={(_row, rowIndex) => rowIndex % 2 === 1} {...tableProps} />;
}

interface PlayerStatRow {
  /** Null in a totals row. */
  player: Player | null;
  note: string | null;
  cells: StatCell[];
}

function PlayerCell({ player, note }: PlayerStatRow): ReactNode {
  return (
    <View style={styles.playerCell}>
      <Text variant={player ? 'body' : 'bodyStrong'} numberOfLines={note ? 1 : 2}>
        {player?.name ?? 'Total'}
      </Text>
      {note !== null && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {note}
        </Text>
      )}
    </View>
  );
}

type PlayerStatTableProps = { heading: string } & Pick<
  StatTableViewProps<PlayerStatRow>,
  'label' | 'columns' | 'rows' | 'emphasizedColumnKey'
>;

/** A row opens its player. */
export function PlayerStatTable({ heading, ...tableProps }: PlayerStatTableProps): ReactNode {
  const scope = use(StatScopeContext);
  return (
    <StatTableView
      {...tableProps}
      leadingColumn={{
        heading,
        width: 124,
        getText: ({ player, note }) => joinPhrases([player?.name ?? 'Total', note]),
        renderCell: (row) => <PlayerCell {...row} />,
      }}
      getRowKey={({ player }) => player?.id ?? 'total'}
      isRowEmphasized={({ player }) => player === null}
      isRowPressable={({ player }) => player !== null}
      onRowPress={({ player }) => player && openPlayer(player.id, scope)}
    />
  );
}

export function StatLegend({ columns }: { columns: readonly Pick<StatColumn, 'abbreviation' | 'label'>[] }): ReactNode {
  if (columns.length === 0) return null;
  // No-break spaces keep each abbreviation on one line with its meaning.
  const entries = columns.map(({ abbreviation, label }) => `${abbreviation} ${label}`.replaceAll(' ', '\u00a0'));
  return (
    <Text aria-hidden variant="caption" color="tertiary">
      {[...new Set(entries)].join('\u00a0· ')}
    </Text>
  );
}

const styles = StyleSheet.create({ playerCell: { flex: 1, paddingLeft: SPACING.gutter, paddingRight: SPACING.tight } });
