import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOmittedTies } from '@homestand/domain/common/rankings';
import type { Sport } from '@homestand/domain/sports/sport';
import type { LeaderRow, LeaderTable } from '@homestand/domain/statistics/leaders';
import { Button } from '@/components/ui/Button';
import { ScreenList } from '@/components/ui/Lists';
import { SectionHeading } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { Refresh } from '@/hooks/useRefresh';
import { LeaderCard } from './LeaderCard';

/** A table's heading when `row` is null. */
interface ListItem {
  table: LeaderTable;
  row: LeaderRow | null;
}

interface LeaderTablesProps {
  sport: Sport;
  tables: LeaderTable[];
  /** The button in a table's heading. */
  getAction: (table: LeaderTable) => { label: string; onPress: () => void } | null;
  showsTeams: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  refresh: Refresh;
}

export function LeaderTables({
  sport,
  tables,
  getAction,
  showsTeams,
  header,
  emptyState,
  refresh,
}: LeaderTablesProps): ReactNode {
  function renderHeading(table: LeaderTable): ReactNode {
    const action = getAction(table);
    const note = table.rowCount === 0 ? 'Nobody is in this table yet.' : table.note;
    return (
      <>
        <SectionHeading
          title={table.label}
          action={
            action && (
              <Button variant="text" aria-label={`${action.label}: ${table.label}`} style={styles.action} {...action} />
            )
          }
        />
        {note !== null && (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        )}
      </>
    );
  }

  return (
    <ScreenList<ListItem>
      refresh={refresh}
      data={tables.flatMap((table) => [null, ...table.rows].map((row) => ({ table, row })))}
      keyExtractor={({ table, row }) => `${table.key} ${row?.player.id}`}
      getItemType={({ row }) => (row ? 'row' : 'heading')}
      renderItem={({ item: { table, row } }) => (
        <View style={row ? styles.row : styles.heading}>
          {row ? (
            <LeaderCard sport={sport} row={row} statisticLabel={table.label} showsTeam={showsTeams} />
          ) : (
            renderHeading(table)
          )}
          {row === table.rows.at(-1) && Boolean(table.omittedTieCount) && (
            <Text variant="caption" color="secondary" style={styles.tieNote}>
              {formatOmittedTies(table)}
            </Text>
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  tieNote: { paddingTop: SPACING.inner },
  heading: { gap: SPACING.inner, paddingTop: SPACING.gutter },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.tight },
  row: { paddingTop: SPACING.inner },
});
