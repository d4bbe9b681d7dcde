import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { LeagueMembers } from '@/components/members/LeagueMembers';

export default function LeagueMembersRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Staff and captains" kinds={['league', 'standalone']}>
      {(league) => <LeagueMembers league={league} />}
    </LeagueStaffScreen>
  );
}
