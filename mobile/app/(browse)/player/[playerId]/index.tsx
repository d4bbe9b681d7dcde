import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlayerPage } from '@/components/statistics/PlayerPage';

export default function PlayerRoute(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  return <PlayerPage playerId={playerId} />;
}
