import type { ReactNode } from 'react';
import { leagueKindSchema } from '@homestand/domain/leagues/leagueKind';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { NewSeasonForm } from '@/components/seasons/NewSeasonForm';
import { NextSeasonForm } from '@/components/seasons/NextSeasonForm';

export default function NewSeasonRoute(): ReactNode {
  return (
    <LeagueStaffScreen title="New season" kinds={leagueKindSchema.options}>
      {(league) => (league.kind === 'league' ? <NewSeasonForm league={league} /> : <NextSeasonForm league={league} />)}
    </LeagueStaffScreen>
  );
}
