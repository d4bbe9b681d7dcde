import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { LeagueTitle } from '@/components/leagues/LeagueTitle';
import { useDivisionSelection } from '@/hooks/useDivisionSelection';
import { LeagueStandings } from './LeagueStandings';
import { StandingsShareButton } from './StandingsShareButton';

export function StandingsTab({ league }: { league: LeagueDetail }): ReactNode {
  const selection = useDivisionSelection(league);
  const shareButton = <StandingsShareButton league={league} selection={selection} />;
  return (
    <LeagueStandings
      league={league}
      selection={selection}
      title={<LeagueTitle league={league} actions={shareButton} />}
    />
  );
}
