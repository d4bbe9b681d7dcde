import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { DivisionsForm } from '@/components/leagueSetup/DivisionsForm';

export default function DivisionsRoute(): ReactNode {
  return <LeagueStaffScreen title="Divisions">{(league) => <DivisionsForm league={league} />}</LeagueStaffScreen>;
}
