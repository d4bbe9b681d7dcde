import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { OwnTeamSettings } from '@/components/myTeam/OwnTeamSettings';

export default function OwnTeamSettingsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Team settings" kinds={['standalone']}>
      {(league) => <OwnTeamSettings league={league} />}
    </LeagueStaffScreen>
  );
}
