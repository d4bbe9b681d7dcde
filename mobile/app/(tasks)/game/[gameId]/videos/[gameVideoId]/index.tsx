import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SingleVideoEditorScreen } from '@/components/videos/VideoEditorScreen';
import { VideoForm } from '@/components/videos/VideoForm';

export default function EditVideoRoute(): ReactNode {
  const { gameId, gameVideoId } = useLocalSearchParams<{ gameId: string; gameVideoId: string }>();
  return (
    <SingleVideoEditorScreen gameId={gameId} gameVideoId={gameVideoId} title="Edit video">
      {(game, video) => <VideoForm game={game} video={video} />}
    </SingleVideoEditorScreen>
  );
}
