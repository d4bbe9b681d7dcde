import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScoreBlock } from '@/components/games/ScoreBlock';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useGame } from '@/hooks/useGame';
import { GameHeader } from './GameHeader';
import { GameInformation } from './GameInformation';

export function GameDetailScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useGame(gameId);
  useDefaultLeague(query.data?.leagueId);
  return (
    <Screen header={query.data ? <GameHeader game={query.data} /> : <Header title="Game" />}>
      <QueryBoundary query={query} notFound={{ title: 'Game not found' }}>
        {(game) => (
          <>
            <ScoreBlock game={game} onTeamPress={(teamId) => router.push(`/team/${teamId}`)} />
            <ScreenScrollView>
              <GameInformation game={game} />
            </ScreenScrollView>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
