import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GameDetailScreen } from '@/components/gameDetail/GameDetailScreen';

export default function GameRoute(): ReactNode {
  const { gameId, video } = useLocalSearchParams<{ gameId: string; video?: string }>();
  return <GameDetailScreen key={gameId} gameId={gameId} initialGameVideoId={video} />;
}
