import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VideoEditorScreen } from '@/components/videos/VideoEditorScreen';
import { VideoManager } from '@/components/videos/VideoManager';

export default function GameVideosRoute(): ReactNode {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return (
    <VideoEditorScreen gameId={gameId} title="Edit videos">
      {(game) => <VideoManager game={game} />}
    </VideoEditorScreen>
  );
}
