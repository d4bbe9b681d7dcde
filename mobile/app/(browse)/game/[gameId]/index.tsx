import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GameCard } from '@/components/games/GameCard';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useGame } from '@/hooks/useGame';

export default function GameRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return (
    <Screen header={<Header title="Game" />}>
      <QueryBoundary query={useGame(gameId)} notFound={{ title: 'Game not found' }}>
        {(game) => (
          <ScreenScrollView>
            <GameCard game={game} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
