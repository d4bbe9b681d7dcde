import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';

export function GamesShortcuts(): ReactNode {
  return (
    <HorizontalRow>
      <Chip icon="search-outline" label="Leagues" onPress={() => router.push('/leagues')} />
    </HorizontalRow>
  );
}
