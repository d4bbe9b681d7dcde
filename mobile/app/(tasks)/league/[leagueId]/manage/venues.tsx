import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { VenuesForm } from '@/components/leagueSetup/VenuesForm';

export default function VenuesRoute(): ReactNode {
  return <LeagueStaffScreen title="Venues">{(league) => <VenuesForm league={league} />}</LeagueStaffScreen>;
}
