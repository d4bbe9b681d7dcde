import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { LeagueDetailsForm } from '@/components/leagueSetup/LeagueDetailsForm';

export default function LeagueDetailsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="League details">{(league) => <LeagueDetailsForm league={league} />}</LeagueStaffScreen>
  );
}
