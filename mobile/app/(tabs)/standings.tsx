import { memo, type ReactNode } from 'react';
import { LeagueTabScreen } from '@/components/leagues/LeagueTabScreen';
import { StandingsSkeleton } from '@/components/standings/StandingsSkeleton';
import { StandingsTab } from '@/components/standings/StandingsTab';

export default memo(function StandingsRoute(): ReactNode {
  return (
    <LeagueTabScreen skeleton={<StandingsSkeleton />}>{(league) => <StandingsTab league={league} />}</LeagueTabScreen>
  );
});
