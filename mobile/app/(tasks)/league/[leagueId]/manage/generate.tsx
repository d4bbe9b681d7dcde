import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ScheduleGenerator } from '@/components/schedule/ScheduleGenerator';

export default function GenerateRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Generate schedule">{(league) => <ScheduleGenerator league={league} />}</LeagueStaffScreen>
  );
}
