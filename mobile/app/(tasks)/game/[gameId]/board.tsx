import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardScreen } from '@/components/board/BoardScreen';

export default function BoardRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <BoardScreen gameId={gameId} />;
}
