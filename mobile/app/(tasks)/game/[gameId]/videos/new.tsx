import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VideoEditorScreen } from '@/components/videos/VideoEditorScreen';
import { VideoForm } from '@/components/videos/VideoForm';

export default function NewVideoRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return (
    <VideoEditorScreen gameId={gameId} title="Add video">
      {(game) => <VideoForm game={game} />}
    </VideoEditorScreen>
  );
}
