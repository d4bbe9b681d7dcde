import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { AddTeamsForm } from '@/components/leagueSetup/AddTeamsForm';

export default function AddTeamsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title={({ terms }) => `Add ${terms.teams}`}>
      {(league) => <AddTeamsForm league={league} />}
    </LeagueStaffScreen>
  );
}
