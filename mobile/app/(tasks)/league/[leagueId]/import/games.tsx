import type { ReactNode } from 'react';
import { ImportFlow } from '@/components/imports/ImportFlow';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';

export default function ImportGamesRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Import games">
      {(league) => <ImportFlow kind="games" league={league} />}
    </LeagueStaffScreen>
  );
}
