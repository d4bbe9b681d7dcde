import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultHistoryScreen } from '@/components/results/ResultHistoryScreen';

export default function ResultHistoryRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ResultHistoryScreen key={gameId} gameId={gameId} />;
}
