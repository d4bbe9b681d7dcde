import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { MatchdaySheets } from '@/components/sheets/MatchdaySheets';

export default function PrintSheetsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Print score sheets">{(league) => <MatchdaySheets league={league} />}</LeagueStaffScreen>
  );
}
