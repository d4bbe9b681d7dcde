import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { COLORS_BY_THEME, layout, SPACING } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { ThemeContext } from '@/contexts/theme';
import { useBoardGame } from '@/hooks/useBoardGame';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { navigateBack } from '@/services/navigation';
import { BoardView } from './BoardView';
import { MirroringSheet } from './MirroringSheet';

const CONTROLS_TIMEOUT_MS = 6_000;

/** Holds the display in landscape, awake and without a status bar for as long as it is mounted. */
function DisplayLock(): ReactNode {
  const { lockOrientation } = usePlatform();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    lockOrientation('landscape');
    return () => lockOrientation('portrait');
  }, [lockOrientation]);
  return <StatusBar hidden />;
}

function BoardSkeleton(): ReactNode {
  return (
    <SkeletonGroup count={1}>
      <View style={styles.skeleton}>
        <SkeletonBlock width={80} height={120} />
        <SkeletonBlock width={80} height={40} />
        <SkeletonBlock width={80} height={120} />
      </View>
    </SkeletonGroup>
  );
}

export function BoardScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useBoardGame(gameId);
  const game = query.data;
  const isFocused = useIsFocused();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canHideControls = areControlsVisible && !isSheetOpen && game !== undefined;
  useDefaultLeague(game?.league);

  useEffect(() => {
    if (!canHideControls) return;
    const timer = setTimeout(() => setAreControlsVisible(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [canHideControls]);

  return (
    <View style={styles.screen}>
      {isFocused && <DisplayLock />}
      <ThemeContext value="dark">
        <QueryBoundary query={query} skeleton={<BoardSkeleton />} notFound={{ title: 'Game not found' }}>
          {(loadedGame) => <BoardView game={loadedGame} />}
        </QueryBoundary>
        {areControlsVisible ? (
          <View style={[layout.row, styles.controls, { paddingBottom }]}>
            <Button variant="outlined" icon="close" label="Close board" onPress={navigateBack} />
            {game && <Button icon="tv-outline" label="Show on a TV" onPress={() => setIsSheetOpen(true)} />}
          </View>
        ) : (
          <Pressable
            role="button"
            aria-label="Show controls"
            onPress={() => setAreControlsVisible(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ThemeContext>
      {game && <MirroringSheet game={game} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: COLORS_BY_THEME.dark.page },
  skeleton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingTop: SPACING.gutter,
    backgroundColor: COLORS_BY_THEME.dark.card,
  },
});
