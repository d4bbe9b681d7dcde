import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ScheduleManager } from '@/components/schedule/ScheduleManager';

export default function ScheduleRoute(): ReactNode {
  return <LeagueStaffScreen title="Schedule">{(league) => <ScheduleManager league={league} />}</LeagueStaffScreen>;
}
