import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@homestand/domain/common/text';
import { formatVenueDate } from '@homestand/domain/common/venueTime';
import type { PlayerGameLog } from '@homestand/domain/statistics/playerStatistics';
import { FORM_STYLES } from '@/components/standings/FormBadges';
import { TeamName } from '@/components/teams/TeamName';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { openGame } from '@/services/navigation';
import { ExpandableRows } from './ExpandableRows';
import { StatTableView } from './StatTableView';

const COLLAPSED_ROW_COUNT = 15;

type GameLogRow = PlayerGameLog['rows'][number];

function formatOpponent({ side, opponent }: GameLogRow): string {
  return `${side === 'home' ? 'vs' : 'at'} ${opponent.name}`;
}

function formatDate({ startAt, utcOffsetMinutes, isKnockout }: GameLogRow, nowMs: number): string {
  const date = startAt && formatVenueDate(startAt, utcOffsetMinutes, nowMs);
  return joinDetails([date, isKnockout && 'Playoff']);
}

function GameCell({ row, nowMs }: { row: GameLogRow; nowMs: number }): ReactNode {
  const style = row.result && FORM_STYLES[row.result];
  return (
    <View style={styles.cell}>
      <TeamName name={formatOpponent(row)} numberOfLines={1} />
      <Text variant="caption" color="secondary" numberOfLines={1}>
        <Text variant="captionStrong" color={style?.color}>
          {style?.letter} {row.scoreFor}–{row.scoreAgainst}
        </Text>
        {'  '}
        {formatDate(row, nowMs)}
      </Text>
    </View>
  );
}

/** A row opens its game. */
export function GameLogTable({ log: { label, columns, rows } }: { log: PlayerGameLog }): ReactNode {
  const nowMs = useNowMs();
  return (
    <Panel>
      <ExpandableRows rowCount={rows.length} collapsedCount={COLLAPSED_ROW_COUNT}>
        {(visibleCount) => (
          <StatTableView
            label={label}
            columns={columns}
            rows={rows.slice(0, visibleCount)}
            rowHeight={50}
            leadingColumn={{
              heading: 'Opponent',
              width: 150,
              getText: (row) =>
                `${formatOpponent(row)}, ${row.result ?? 'no contest'} ${row.scoreFor}–${row.scoreAgainst}, ${formatDate(row, nowMs)}`,
              renderCell: (row) => <GameCell row={row} nowMs={nowMs} />,
            }}
            getRowKey={({ gameId }) => gameId}
            onRowPress={({ gameId }) => openGame(gameId)}
          />
        )}
      </ExpandableRows>
    </Panel>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, paddingLeft: SPACING.gutter } });
