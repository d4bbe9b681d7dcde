import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { leagueKindSchema } from '@homestand/domain/leagues/leagueKind';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { SeasonForm } from '@/components/seasons/SeasonForm';

export default function SeasonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <LeagueStaffScreen title="Season" kinds={leagueKindSchema.options}>
      {(league) => <SeasonForm league={league} seasonId={id} />}
    </LeagueStaffScreen>
  );
}
