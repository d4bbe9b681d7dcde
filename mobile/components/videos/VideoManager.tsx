import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { videosApi } from '@homestand/domain/api/videos';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { isFullGameVideo } from '@homestand/domain/videos/moments';
import { getVideoTitle, type Video } from '@homestand/domain/videos/video';
import { formatVideoTime } from '@homestand/domain/videos/videoTime';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Card, Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { requestConfirmation } from '@/store/confirmation';
import { MarkPeriodsChip } from './MarkPeriodsChip';
import { VideoRow } from './VideoRow';

function ManagedVideo({ game, video, index }: { game: GameDetail; video: Video; index: number }): ReactNode {
  const reorder = useApiMutation(videosApi.reorderVideos);
  const removal = useApiMutation(videosApi.removeVideo);
  const title = getVideoTitle(video);

  function moveVideo(newIndex: number): void {
    const ids = game.videos.map(({ id }) => id).filter((id) => id !== video.id);
    ids.splice(newIndex, 0, video.id);
    reorder.mutate({ params: { gameId: game.id }, body: { ids } });
  }

  async function removeVideo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${title}”?`,
      message: 'It goes from this game, with any times marked in it. It stays on YouTube.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ params: { gameId: game.id, gameVideoId: video.id } });
  }

  return (
    <Card style={styles.card}>
      <VideoRow
        video={video}
        game={game}
        actionLabel="Edit"
        detail={video.startSeconds > 0 ? `Starts at ${formatVideoTime(video.startSeconds)}` : undefined}
        onPress={() => router.push(`/game/${game.id}/videos/${video.id}`)}
        trailing={<Icon name="create-outline" size={20} />}
      />
      <Separator />
      <View style={styles.actions}>
        <View style={[layout.fill, layout.row]}>
          <FontScaleLimit>
            {isFullGameVideo(video) && <MarkPeriodsChip sport={game.sport} video={video} />}
          </FontScaleLimit>
        </View>
        <IconButton
          icon="arrow-up"
          size={20}
          label={`Move ${title} up`}
          disabled={index === 0 || reorder.isPending}
          onPress={() => moveVideo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={`Move ${title} down`}
          disabled={index === game.videos.length - 1 || reorder.isPending}
          onPress={() => moveVideo(index + 1)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          color="red"
          label={`Remove ${title}`}
          disabled={removal.isPending}
          onPress={() => void removeVideo()}
        />
      </View>
    </Card>
  );
}

export function VideoManager({ game }: { game: GameDetail }): ReactNode {
  return (
    <>
      <ScreenScrollView contentContainerStyle={layout.stack}>
        {game.videos.length === 0 ? (
          <EmptyState
            icon="videocam-outline"
            title="No videos yet"
            message="Add a YouTube link, and fans can watch it beside the score."
          />
        ) : (
          <Text color="secondary">The first video is shown large, next to the score.</Text>
        )}
        {game.videos.map((video, index) => (
          <ManagedVideo key={video.id} game={game} video={video} index={index} />
        ))}
      </ScreenScrollView>
      <Footer>
        <Button icon="add" label="Add video" onPress={() => router.push(`/game/${game.id}/videos/new`)} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tight, gap: SPACING.tight },
  actions: { flexDirection: 'row' },
});
