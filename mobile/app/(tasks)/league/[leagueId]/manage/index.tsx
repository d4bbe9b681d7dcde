import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ManageHome } from '@/components/manage/ManageHome';

export default function ManageRoute(): ReactNode {
  return <LeagueStaffScreen title="Manage league">{(league) => <ManageHome league={league} />}</LeagueStaffScreen>;
}
