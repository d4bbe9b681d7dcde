import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { getHistoryTitle, TableHistory } from '@/components/standings/TableHistory';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLeague } from '@/hooks/useLeague';
import { useStandingsHistory } from '@/hooks/useStandings';

export default function TableHistoryRoute(): ReactNode {
  const { leagueId, divisionId, seasonId } = useLocalSearchParams<{
    leagueId: string;
    divisionId: string;
    seasonId?: string;
  }>();
  const leagueQuery = useLeague(leagueId);
  const historyQuery = useStandingsHistory(leagueId, divisionId, seasonId);
  return (
    <Screen header={<Header title={getHistoryTitle(seasonId)} />}>
      <QueryBoundary query={leagueQuery}>
        {(league) => (
          <QueryBoundary query={historyQuery}>
            {(history) => (
              <TableHistory league={league} divisionId={divisionId} seasonId={seasonId} history={history} />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
