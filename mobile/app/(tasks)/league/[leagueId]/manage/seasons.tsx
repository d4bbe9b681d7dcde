import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { SeasonsManager } from '@/components/seasons/SeasonsManager';

export default function SeasonsRoute(): ReactNode {
  return <LeagueStaffScreen title="Seasons">{(league) => <SeasonsManager league={league} />}</LeagueStaffScreen>;
}
