import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { NewSeasonForm } from '@/components/seasons/NewSeasonForm';

export default function NewSeasonRoute(): ReactNode {
  return <LeagueStaffScreen title="New season">{(league) => <NewSeasonForm league={league} />}</LeagueStaffScreen>;
}
