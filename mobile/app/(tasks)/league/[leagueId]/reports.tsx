import type { ReactNode } from 'react';
import { leagueKindSchema } from '@homestand/domain/leagues/leagueKind';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ReportQueue } from '@/components/safety/ReportQueue';

export default function LeagueReportsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Reports" kinds={leagueKindSchema.options}>
      {(league) => <ReportQueue leagueId={league.id} />}
    </LeagueStaffScreen>
  );
}
