import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { GameFormatForm } from '@/components/tableSettings/GameFormatForm';

export default function GameFormatRoute(): ReactNode {
  return <LeagueStaffScreen title="Format">{(league) => <GameFormatForm league={league} />}</LeagueStaffScreen>;
}
