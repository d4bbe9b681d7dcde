import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { openLeaders } from '@/services/leaders';

export function GamesShortcuts({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <HorizontalRow>
      <Chip icon="stats-chart-outline" label="Leaders" onPress={() => openLeaders(league.id)} />
      <Chip icon="search-outline" label="Leagues" onPress={() => router.push('/leagues')} />
    </HorizontalRow>
  );
}
