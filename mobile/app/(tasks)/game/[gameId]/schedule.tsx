import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GameScheduleScreen } from '@/components/schedule/GameScheduleScreen';

export default function GameScheduleRoute(): ReactNode {
  const { gameId, action } = useLocalSearchParams<{ gameId: string; action?: string }>();
  return <GameScheduleScreen key={gameId} gameId={gameId} isPostponing={action === 'postpone'} />;
}
