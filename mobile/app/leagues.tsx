import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { sportSchema } from '@homestand/domain/sports/sport';
import { LeagueFinder } from '@/components/leagues/LeagueFinder';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export default function LeagueFinderRoute(): ReactNode {
  const { sport } = useLocalSearchParams();
  return (
    <Screen header={<Header title="Find a league" />}>
      <LeagueFinder initialSport={sportSchema.safeParse(sport).data} />
    </Screen>
  );
}
