import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CorrectionConsole } from '@/components/scoring/CorrectionConsole';
import { ScoringScreen } from '@/components/scoring/ScoringScreen';

export default function EventCorrectionRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ScoringScreen key={gameId} gameId={gameId} title="Edit timeline" Content={CorrectionConsole} />;
}
