import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { formatLeagueSeason } from '@homestand/domain/links/linkTexts';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useDivisionSelection } from '@/hooks/useDivisionSelection';
import { useDivisionLeague } from '@/hooks/useLeague';
import { LeagueStandings } from './LeagueStandings';
import { StandingsShareButton } from './StandingsShareButton';

function LoadedScreen({ league, divisionId }: { league: LeagueDetail; divisionId?: string }): ReactNode {
  const selection = useDivisionSelection(league, divisionId);
  useDefaultLeague(league);
  const shareButton = <StandingsShareButton league={league} selection={selection} />;
  return (
    <Screen isWide header={<Header title={formatLeagueSeason(league)} actions={shareButton} />}>
      <LeagueStandings league={league} selection={selection} />
    </Screen>
  );
}

/** A shared table. It opens above the tabs, so the league that they show stays chosen. */
export function LinkedStandingsScreen({ leagueId, divisionId }: { leagueId: string; divisionId?: string }): ReactNode {
  const query = useDivisionLeague(leagueId, divisionId);
  if (query.data) return <LoadedScreen league={query.data} divisionId={divisionId} />;
  return (
    <Screen header={<Header title="Standings" />}>
      <QueryBoundary query={query} notFound={{ title: 'League not found' }}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
