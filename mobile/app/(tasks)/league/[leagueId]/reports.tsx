import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ReportQueue } from '@/components/safety/ReportQueue';

export default function LeagueReportsRoute(): ReactNode {
  return <LeagueStaffScreen title="Reports">{(league) => <ReportQueue leagueId={league.id} />}</LeagueStaffScreen>;
}
