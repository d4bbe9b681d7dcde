import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScoreSheetScreen } from '@/components/sheets/ScoreSheetScreen';

export default function ScoreSheetRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ScoreSheetScreen key={gameId} gameId={gameId} />;
}
