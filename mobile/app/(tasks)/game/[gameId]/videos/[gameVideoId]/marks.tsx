import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SingleVideoEditorScreen } from '@/components/videos/VideoEditorScreen';
import { VideoMarksForm } from '@/components/videos/VideoMarksForm';

export default function VideoMarksRoute(): ReactNode {
  const { gameId, gameVideoId } = useLocalSearchParams<{ gameId: string; gameVideoId: string }>();
  return (
    <SingleVideoEditorScreen gameId={gameId} gameVideoId={gameVideoId} title="Jump to the moment">
      {(game, video) => <VideoMarksForm game={game} video={video} />}
    </SingleVideoEditorScreen>
  );
}
