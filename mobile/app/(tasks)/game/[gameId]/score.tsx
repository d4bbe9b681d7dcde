import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveConsole } from '@/components/scoring/LiveConsole';
import { ScoringScreen } from '@/components/scoring/ScoringScreen';
import { IconButton } from '@/components/ui/IconButton';

export default function LiveScoringRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const boardButton = (
    <IconButton icon="tv-outline" label="Board" color="white" onPress={() => router.push(`/game/${gameId}/board`)} />
  );
  return (
    <ScoringScreen key={gameId} gameId={gameId} title="Score live" headerActions={boardButton} Content={LiveConsole} />
  );
}
