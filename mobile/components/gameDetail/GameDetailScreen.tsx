import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { layout, MIN_TWO_COLUMN_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useGame } from '@/hooks/useGame';
import { usePlayback } from '@/hooks/usePlayback';
import { useRefresh } from '@/hooks/useRefresh';
import { getErrorMessage } from '@/services/errorMessages';
import { useHiddenTabBar } from '@/store/tabBar';
import { GameHeader } from './GameHeader';
import { GameSections } from './GameSections';
import { PinnedScore } from './PinnedScore';

/** In a shorter window, the timeline under a playing video needs the tab bar's height. */
const MIN_HEIGHT_FOR_PLAYER_AND_TAB_BAR = 700;

function GameSkeleton(): ReactNode {
  const team = (
    <View style={[layout.center, layout.stack]}>
      <SkeletonBlock width={50} height={50} radius={RADII.full} />
      <SkeletonBlock width={76} />
    </View>
  );
  return (
    <View style={[layout.sections, layout.gutter]}>
      <View style={styles.scoreSkeleton}>
        {team}
        <SkeletonBlock width={96} height={36} />
        {team}
      </View>
      <SkeletonRows count={5} />
    </View>
  );
}

interface GameDetailScreenProps {
  gameId: string;
  /** The video that was tapped on another screen. */
  initialGameVideoId?: string;
}

export function GameDetailScreen({ gameId, initialGameVideoId }: GameDetailScreenProps): ReactNode {
  const query = useGame(gameId);
  const refresh = useRefresh(query);
  const playback = usePlayback(query.data, initialGameVideoId);
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_TWO_COLUMN_WIDTH;
  useHiddenTabBar(playback.playing !== null && height < MIN_HEIGHT_FOR_PLAYER_AND_TAB_BAR);
  useDefaultLeague(query.data?.league);
  const retryButton = <Button variant="text" label="Try again" onPress={() => void query.refetch()} />;
  return (
    <Screen isWide header={query.data ? <GameHeader game={query.data} /> : <Header title="Game" />}>
      <QueryBoundary query={query} skeleton={<GameSkeleton />} notFound={{ title: 'Game not found' }}>
        {(game) => (
          <>
            <PinnedScore game={game} playback={playback} isWide={isWide} />
            <ScreenScrollView refresh={refresh}>
              <GameSections
                game={game}
                playback={playback}
                isWide={isWide}
                fallback={
                  query.error ? (
                    <Notice message={getErrorMessage(query.error)} action={retryButton} />
                  ) : (
                    <SkeletonRows count={4} />
                  )
                }
              />
            </ScreenScrollView>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreSkeleton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: SPACING.section,
  },
});
