import type { ReactNode } from 'react';
import { LeagueDiscipline } from '@/components/discipline/LeagueDiscipline';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function DisciplineRoute(): ReactNode {
  return <LeagueStaffScreen title="Discipline">{(league) => <LeagueDiscipline league={league} />}</LeagueStaffScreen>;
}
