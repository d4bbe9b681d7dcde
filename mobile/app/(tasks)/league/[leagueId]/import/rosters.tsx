import type { ReactNode } from 'react';
import { ImportFlow } from '@/components/imports/ImportFlow';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function ImportRostersRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Import rosters">
      {(league) => <ImportFlow kind="rosters" league={league} />}
    </LeagueStaffScreen>
  );
}
