import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Chip } from '@/components/ui/Chip';

export function PastSeasonsChip({ league }: { league: LeagueDetail }): ReactNode {
  if (league.seasons.length < 2) return null;
  return (
    <Chip
      icon="archive-outline"
      label="Past seasons"
      onPress={() => router.push(`/league/${league.id}/past-seasons`)}
    />
  );
}
