import type { ReactNode } from 'react';
import { leagueKindSchema } from '@homestand/domain/leagues/leagueKind';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { SeasonsManager } from '@/components/seasons/SeasonsManager';

export default function SeasonsRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="Seasons" kinds={leagueKindSchema.options}>
      {(league) => <SeasonsManager league={league} />}
    </LeagueStaffScreen>
  );
}
