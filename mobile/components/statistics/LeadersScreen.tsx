import type { ReactNode } from 'react';
import type { LeadersLocation } from '@homestand/domain/links/paths';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ShareButton } from '@/components/sharing/ShareButton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Text } from '@/components/ui/Text';
import { StatScopeContext } from '@/contexts/statScope';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useLeague } from '@/hooks/useLeague';
import { useLeaders } from '@/hooks/useStatistics';
import { openStatisticForm } from '@/services/leaders';
import { useCurrentUser } from '@/store/session';
import { LeagueLeaders } from './LeagueLeaders';

export function LeadersScreen({ leagueId, location }: { leagueId: string; location: LeadersLocation }): ReactNode {
  const { seasonId } = location;
  const leagueQuery = useLeague(leagueId, seasonId);
  const league = leagueQuery.data;
  const editStatistic =
    isLeagueStaff(useCurrentUser(), leagueId) && league?.kind === 'league'
      ? (statisticId?: string): void => openStatisticForm(leagueId, { statisticId, seasonId })
      : undefined;
  const createButton = editStatistic && !location.statistic && (
    <IconButton icon="add" label="New statistic" onPress={() => editStatistic()} />
  );
  const tables = useLeaders(leagueId, location).data?.tables;
  useDefaultLeague(league);
  const actions = (
    <>
      {createButton}
      {league?.kind === 'league' && tables && <ShareButton subject={{ type: 'leaders', league, location, tables }} />}
    </>
  );
  const title = (
    <>
      <Text role="heading" variant="heading" align="center">
        Leaders
      </Text>
      <Text variant="caption" color="secondary" align="center" numberOfLines={1}>
        {leagueQuery.data?.name}
      </Text>
    </>
  );
  return (
    <Screen header={<Header title={title} actions={actions} />}>
      <QueryBoundary query={leagueQuery} notFound={{ title: 'League not found' }}>
        {(loadedLeague) => (
          <StatScopeContext value={location}>
            <LeagueLeaders league={loadedLeague} location={location} onEditStatistic={editStatistic} />
          </StatScopeContext>
        )}
      </QueryBoundary>
    </Screen>
  );
}
