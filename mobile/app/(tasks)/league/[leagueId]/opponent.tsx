import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { OpponentGameForm } from '@/components/myTeam/OpponentGameForm';

export default function OpponentGameRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Schedule a game" kinds={['standalone']}>
      {(league) => <OpponentGameForm league={league} />}
    </LeagueStaffScreen>
  );
}
