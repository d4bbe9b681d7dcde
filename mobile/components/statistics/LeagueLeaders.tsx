import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import type { LeadersLocation } from '@homestand/domain/links/paths';
import type { LeaderTable } from '@homestand/domain/statistics/leaders';
import { Chip } from '@/components/ui/Chip';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { layout, SPACING } from '@/constants/theme';
import { useRefresh } from '@/hooks/useRefresh';
import { useLeaders } from '@/hooks/useStatistics';
import { openLeaders } from '@/services/leaders';
import { LeaderTables } from './LeaderTables';
import { SeasonStrip, StageSwitch } from './StatFilters';

const MAX_TABLES_WITHOUT_INDEX = 3;

/** The URL holds the filters, so that it can be shared. */
function updateLocation(changes: LeadersLocation): void {
  router.setParams(changes);
}

const UNKNOWN_STATISTIC: EmptyStateProps = {
  icon: 'search-outline',
  title: 'Statistic not found',
  message: 'The league may have deleted it.',
  action: { label: 'See all leaders', onPress: () => updateLocation({ statistic: undefined }) },
};

interface LeagueLeadersProps {
  league: LeagueDetail;
  location: LeadersLocation;
  /** Set for staff. */
  onEditStatistic: ((statisticId?: string) => void) | undefined;
}

export function LeagueLeaders({ league, location, onEditStatistic }: LeagueLeadersProps): ReactNode {
  const query = useLeaders(league.id, location);
  const shownSeasonId = location.seasonId ?? league.currentSeasonId;
  const loadedSeasonId = query.data?.seasonId ?? shownSeasonId;
  // A link may name a division whose season has since ended.
  useEffect(() => {
    if (loadedSeasonId !== shownSeasonId) updateLocation({ seasonId: loadedSeasonId });
  }, [loadedSeasonId, shownSeasonId]);

  const divisionOptions = listDivisionOptions(league);
  const noLeaders: EmptyStateProps = {
    icon: 'podium-outline',
    title: 'No leaders yet',
    message: 'They appear as soon as a result is entered with its statistics.',
    action: onEditStatistic && { label: 'Create a statistic', onPress: () => onEditStatistic() },
  };

  // Staff also see an empty manual statistic, so that they can fill it in.
  const tables =
    query.data?.tables.filter(({ rowCount }) => rowCount > 0 || location.statistic || onEditStatistic) ?? [];
  const openTable = (statistic: string): void => openLeaders(league.id, { ...location, statistic });

  function getAction({ key, isManual, rowCount }: LeaderTable): { label: string; onPress: () => void } | null {
    if (!location.statistic && rowCount > 0) {
      return { label: 'See all', onPress: () => openTable(key) };
    }
    return isManual && onEditStatistic ? { label: 'Edit', onPress: () => onEditStatistic(key) } : null;
  }

  return (
    <LeaderTables
      sport={league.sport}
      refresh={useRefresh(query)}
      tables={tables}
      getAction={getAction}
      showsTeams={league.kind !== 'pickup'}
      header={
        <View style={[layout.tightStack, styles.filters]}>
          <SeasonStrip
            seasons={league.seasons}
            seasonId={shownSeasonId}
            onChange={(seasonId) => updateLocation({ seasonId, divisionId: undefined })}
          />
          {divisionOptions.length > 1 && (
            <SelectorStrip
              label="Division"
              options={[{ value: undefined, label: 'All' }, ...divisionOptions]}
              value={location.divisionId}
              onChange={(divisionId) => updateLocation({ divisionId })}
            />
          )}
          <StageSwitch selection={query.data} onChange={(stage) => updateLocation({ stage })} />
          {tables.length > MAX_TABLES_WITHOUT_INDEX && (
            <HorizontalRow>
              {tables.map(({ key, label }) => (
                <Chip key={key} label={label} onPress={() => openTable(key)} />
              ))}
            </HorizontalRow>
          )}
        </View>
      }
      emptyState={
        <QueryBoundary query={query} skeleton={<SkeletonRows />} notFound={{ title: 'Division not found' }}>
          {() => <EmptyState {...(location.statistic ? UNKNOWN_STATISTIC : noLeaders)} />}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: SPACING.tight } });
