import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { RankingForm } from '@/components/tableSettings/RankingForm';

export default function RankingRoute(): ReactNode {
  return <LeagueStaffScreen title="Ranking rules">{(league) => <RankingForm league={league} />}</LeagueStaffScreen>;
}
