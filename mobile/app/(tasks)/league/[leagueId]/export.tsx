import type { ReactNode } from 'react';
import { ExportList } from '@/components/imports/ExportList';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function ExportRoute(): ReactNode {
  return <LeagueStaffScreen title="Export">{(league) => <ExportList league={league} />}</LeagueStaffScreen>;
}
