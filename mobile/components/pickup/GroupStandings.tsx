import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText, formatOrdinal } from '@homestand/domain/common/text';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import type { PlayerStanding } from '@homestand/domain/pickup/playerStandings';
import { describeRankingOrder } from '@homestand/domain/standings/labels';
import type { StandingsConfig } from '@homestand/domain/standings/totals';
import { RankCell } from '@/components/standings/RankCell';
import { FORM_COLUMN } from '@/components/standings/StandingsTable';
import { useStandingsColumns } from '@/components/standings/useStandingsColumns';
import { StatLegend } from '@/components/statistics/StatTableView';
import { Avatar } from '@/components/ui/Avatar';
import { DataTable } from '@/components/ui/DataTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useLeague } from '@/hooks/useLeague';
import { useOwnPlayer, usePlayerStandings } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { openPlayer } from '@/services/navigation';
import { GroupSeasonStrip, usePastSeasonId } from './GroupSeasonStrip';

interface PlayerStandingsTableProps {
  config: StandingsConfig;
  rows: PlayerStanding[];
  ownPlayerId: string | undefined;
  seasonId: string | undefined;
}

function PlayerStandingsTable({ config, rows, ownPlayerId, seasonId }: PlayerStandingsTableProps): ReactNode {
  const { columns, leadingWidth } = useStandingsColumns(config, rows);
  return (
    <View style={layout.stack}>
      <DataTable
        label="Player standings"
        rows={rows}
        getRowKey={(row) => row.playerId}
        leadingColumn={{
          heading: 'Player',
          width: leadingWidth,
          getText: ({ rank, playerName }) => `${formatOrdinal(rank)}, ${playerName}`,
          renderCell: ({ rank, playerName }) => (
            <>
              <RankCell rank={rank} />
              <Avatar person={{ name: playerName }} size={28} />
              <Text numberOfLines={2} style={styles.name}>
                {playerName}
              </Text>
            </>
          ),
        }}
        columns={[...columns, FORM_COLUMN]}
        rowHeight={48}
        onRowPress={(row) => openPlayer(row.playerId, { seasonId })}
        isRowHighlighted={(row) => row.playerId === ownPlayerId}
      />
      <Text
        variant="caption"
        color="secondary"
      >{`Everyone gets the result of the team they played on. ${describeRankingOrder(config)}`}</Text>
      <StatLegend
        columns={columns.map(({ heading, title }) => ({
          abbreviation: heading.toUpperCase(),
          label: capitalizeText(title),
        }))}
      />
    </View>
  );
}

export function GroupStandings({ group }: { group: PickupGroup }): ReactNode {
  const seasonId = usePastSeasonId(group.id);
  const query = usePlayerStandings(group.id, seasonId);
  const leagueQuery = useLeague(group.id, seasonId);
  const ownPlayerId = useOwnPlayer(group)?.id;
  return (
    <ScreenScrollView refresh={useRefresh(query)} contentContainerStyle={layout.stack}>
      <GroupSeasonStrip groupId={group.id} />
      <QueryBoundary query={query} skeleton={<SkeletonRows />}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState
              icon="podium-outline"
              title="No standings yet"
              message="Build the teams for a date and enter its score. Every player gets a row."
            />
          ) : (
            <QueryBoundary query={leagueQuery} skeleton={<SkeletonRows />}>
              {(league) => (
                <PlayerStandingsTable config={league} rows={rows} ownPlayerId={ownPlayerId} seasonId={seasonId} />
              )}
            </QueryBoundary>
          )
        }
      </QueryBoundary>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, paddingLeft: 6, paddingRight: 2 } });
