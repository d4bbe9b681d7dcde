import type { ReactNode } from 'react';
import { AddCompetitorsForm } from '@/components/competitors/AddCompetitorsForm';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function AddCompetitorsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title={({ terms }) => `Add ${terms.player}s`}>
      {(league) => <AddCompetitorsForm league={league} />}
    </LeagueStaffScreen>
  );
}
