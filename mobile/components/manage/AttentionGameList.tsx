import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMatchdayName } from '@homestand/domain/games/matchdays';
import type { League } from '@homestand/domain/leagues/league';
import { GameCard } from '@/components/games/GameCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useAttentionGames } from '@/hooks/useAttentionGames';
import { navigateBack } from '@/services/navigation';

export function AttentionGameList({ league, listKey }: { league: League; listKey?: string }): ReactNode {
  const lists = useAttentionGames(league);
  const { title, games, gamePage, query } = lists.find(({ key }) => key === listKey) ?? lists[0];
  return (
    <QueryBoundary query={query}>
      {() => (
        <ScreenList
          data={games}
          keyExtractor={(game) => game.id}
          renderItem={({ item: game }) => (
            <View style={styles.item}>
              <GameCard
                game={game}
                caption={getMatchdayName(game) ?? undefined}
                onPress={() => router.push(`/game/${game.id}/${gamePage}`)}
              />
            </View>
          )}
          ListHeaderComponent={<SectionHeading title={title} detail={String(games.length)} />}
          ListEmptyComponent={
            <EmptyState
              icon="checkmark"
              title="All done"
              message="Nothing here is waiting for you."
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.gutter } });
