import type { ReactNode } from 'react';
import { BracketList } from '@/components/brackets/BracketList';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function BracketListRoute(): ReactNode {
  return <LeagueStaffScreen title="Brackets">{(league) => <BracketList league={league} />}</LeagueStaffScreen>;
}
