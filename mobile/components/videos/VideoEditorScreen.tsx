import type { ReactNode } from 'react';
import type { GameDetail } from '@homestand/domain/games/gameDetail';
import { canEditVideos, type Video } from '@homestand/domain/videos/video';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useGameDetail } from '@/hooks/useGame';

interface VideoEditorScreenProps {
  gameId: string;
  title: string;
  children: (game: GameDetail) => ReactNode;
}

/** The frame of the screens on which staff and captains change a game's videos. */
export function VideoEditorScreen({ gameId, title, children }: VideoEditorScreenProps): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title={title} />}>
      <QueryBoundary query={useGameDetail(gameId)} notFound={{ title: 'Game not found' }}>
        {(game) => (
          <AccessBoundary
            isAllowed={(user) => canEditVideos(user, game)}
            message="Only league staff and the two captains can change videos."
          >
            {children(game)}
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}

interface SingleVideoScreenProps extends Omit<VideoEditorScreenProps, 'children'> {
  gameVideoId: string;
  children: (game: GameDetail, video: Video) => ReactNode;
}

export function SingleVideoEditorScreen({ gameVideoId, children, ...screen }: SingleVideoScreenProps): ReactNode {
  return (
    <VideoEditorScreen {...screen}>
      {(game) => {
        const video = game.videos.find(({ id }) => id === gameVideoId);
        if (video) return children(game, video);
        return <EmptyState icon="videocam-off-outline" title="Video not found" message="It may have been removed." />;
      }}
    </VideoEditorScreen>
  );
}
