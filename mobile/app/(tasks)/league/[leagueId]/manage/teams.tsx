import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { TeamsManager } from '@/components/leagueSetup/TeamsManager';

export default function TeamsRoute(): ReactNode {
  return <LeagueStaffScreen title="Teams">{(league) => <TeamsManager league={league} />}</LeagueStaffScreen>;
}
