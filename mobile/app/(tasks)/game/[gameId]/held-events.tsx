import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HeldEventsReview } from '@/components/scoring/HeldEventsReview';
import { ScoringScreen } from '@/components/scoring/ScoringScreen';

export default function HeldEventsRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return <ScoringScreen key={gameId} gameId={gameId} title="Held events" Content={HeldEventsReview} />;
}
