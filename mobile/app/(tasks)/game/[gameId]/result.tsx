import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResultScreen } from '@/components/results/ResultScreen';

export default function ResultRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ResultScreen key={gameId} gameId={gameId} />;
}
