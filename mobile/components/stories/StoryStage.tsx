import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { StoryPlaylist } from '@/hooks/useStoryPlaylist';
import { StoryPhoto } from './StoryPhoto';

/** A longer press only pauses. */
const MAX_TAP_MS = 250;

export type PhotoStatus = 'loading' | 'loaded' | 'failed';

interface StoryStageProps {
  playlist: StoryPlaylist;
  status: PhotoStatus;
  onStatusChange: (status: PhotoStatus) => void;
  onHoldChange: (isHeld: boolean) => void;
  /** Called in place of going back from the first story. */
  onRestart: () => void;
}

/** The whole photo. A tap on its left third goes back, a tap elsewhere goes on, and holding it pauses. */
export function StoryStage({ playlist, status, onStatusChange, onHoldChange, onRestart }: StoryStageProps): ReactNode {
  const { white } = useColors();
  const { story, showPrevious, showNext } = playlist;
  const startHold = (): void => onHoldChange(true);
  const holdProps = {
    role: 'button',
    delayLongPress: MAX_TAP_MS,
    onPressIn: startHold,
    // With this handler, releasing a long press does not call onPress.
    onLongPress: startHold,
    onPressOut: (): void => onHoldChange(false),
  } as const;
  return (
    <View style={[layout.fill, layout.center]}>
      {status === 'loading' && <ActivityIndicator aria-label="Loading the picture" color={white} />}
      {status !== 'failed' && (
        <StoryPhoto
          story={story}
          size="large"
          accessible
          accessibilityLabel={`Story by @${story.author.username}`}
          contentFit="contain"
          onLoad={() => onStatusChange('loaded')}
          onError={() => onStatusChange('failed')}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.tapAreas]}>
        {showPrevious ? (
          <Pressable {...holdProps} aria-label="Previous story" onPress={showPrevious} style={layout.fill} />
        ) : (
          // Playback is paused for a screen reader, so a restart would do nothing there.
          <Pressable
            {...holdProps}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onRestart}
            style={layout.fill}
          />
        )}
        <Pressable {...holdProps} aria-label="Next story" onPress={showNext} style={styles.nextArea} />
      </View>
      {status === 'failed' && (
        <EmptyState
          icon="image-outline"
          title="The picture didn't load"
          message="You may be offline, or the story was deleted."
          action={{ label: 'Try again', onPress: () => onStatusChange('loading') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tapAreas: { flexDirection: 'row' }, nextArea: { flex: 2 } });
