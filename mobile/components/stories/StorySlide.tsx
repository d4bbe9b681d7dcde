import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileAvatar } from '@/components/account/ProfileAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useStoryDeletion } from '@/hooks/useStories';
import type { StoryPlaylist } from '@/hooks/useStoryPlaylist';
import { navigateBack } from '@/services/navigation';
import { useAccountSheet } from '@/store/accountSheet';
import { useConfirmation } from '@/store/confirmation';
import { markStorySeen } from '@/store/seenStories';
import { useCurrentUser } from '@/store/session';
import { LikeButton } from './LikeButton';
import { StoryByline } from './StoryByline';
import { StoryProgress } from './StoryProgress';
import { StoryStage, type PhotoStatus } from './StoryStage';

/** False in the background, and under another screen, the account sheet or a dialog. */
function useIsUncovered(): boolean {
  const isAccountSheetOpen = useAccountSheet((state) => state.isOpen);
  const isDialogOpen = useConfirmation((state) => state.pending !== null);
  return useIsScreenVisible() && !isAccountSheetOpen && !isDialogOpen;
}

interface StorySlideProps {
  playlist: StoryPlaylist;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onReport: () => void;
  /** Beside the like button. */
  footer: ReactNode;
}

/** One story with its controls. Give it the story's id as its key. */
export function StorySlide({ playlist, isPaused, onPausedChange, onReport, footer }: StorySlideProps): ReactNode {
  const { story, authorStories, showNext } = playlist;
  const [status, setStatus] = useState<PhotoStatus>('loading');
  const [isHeld, setIsHeld] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const { deleteStory, isPending: isDeleting } = useStoryDeletion(story.id);
  const isPlaying = useIsUncovered() && status === 'loaded' && !isHeld && !isPaused && !isDeleting;
  const isOwnStory = useCurrentUser()?.id === story.author.id;

  function handleStatusChange(newStatus: PhotoStatus): void {
    setStatus(newStatus);
    if (newStatus === 'loaded') markStorySeen(story);
  }

  return (
    <>
      <View style={styles.bar}>
        <StoryProgress
          key={restartCount}
          count={authorStories.length}
          index={authorStories.indexOf(story)}
          isPlaying={isPlaying}
          onEnd={showNext}
        />
        <View style={layout.row}>
          <ProfileAvatar profile={story.author} size={32} />
          <StoryByline story={story} detail={story.sourceName} />
          <View style={styles.actions}>
            <IconButton
              icon={isPaused ? 'play' : 'pause'}
              size={20}
              label={isPaused ? 'Play' : 'Pause'}
              onPress={() => onPausedChange(!isPaused)}
            />
            {isOwnStory ? (
              <IconButton
                icon="trash-outline"
                size={20}
                label="Delete story"
                disabled={isDeleting}
                onPress={() => void deleteStory()}
              />
            ) : (
              <IconButton icon="flag-outline" size={20} label="Report or block" onPress={onReport} />
            )}
            <IconButton icon="close" size={28} label="Close stories" onPress={navigateBack} />
          </View>
        </View>
      </View>
      <StoryStage
        playlist={playlist}
        status={status}
        onStatusChange={handleStatusChange}
        onHoldChange={setIsHeld}
        onRestart={() => setRestartCount(restartCount + 1)}
      />
      <View style={styles.bar}>
        {story.caption !== '' && (
          <Text variant="row" numberOfLines={6} maxFontSizeMultiplier={1.5}>
            {story.caption}
          </Text>
        )}
        <View style={styles.footer}>
          <View style={layout.fill}>{footer}</View>
          <LikeButton story={story} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.inner,
    paddingBottom: SPACING.tight,
  },
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.inner },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.section },
});
