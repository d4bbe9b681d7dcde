import type { ReactNode } from 'react';
import { leagueKindSchema } from '@homestand/domain/leagues/leagueKind';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { GameFormatForm } from '@/components/tableSettings/GameFormatForm';

export default function GameFormatRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Format" kinds={leagueKindSchema.options}>
      {(league) => <GameFormatForm league={league} />}
    </LeagueStaffScreen>
  );
}
