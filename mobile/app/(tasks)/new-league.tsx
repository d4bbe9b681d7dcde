import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { sportSchema } from '@homestand/domain/sports/sport';
import { NewLeagueScreen } from '@/components/leagueSetup/NewLeagueScreen';

export default function NewLeagueRoute(): ReactNode {
  return <NewLeagueScreen sport={sportSchema.safeParse(useLocalSearchParams().sport).data} />;
}
