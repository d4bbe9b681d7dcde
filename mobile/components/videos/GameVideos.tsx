import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { isFullGameVideo } from '@homestand/domain/videos/moments';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout } from '@/constants/theme';
import type { Playback } from '@/hooks/usePlayback';
import { MarkPeriodsChip } from './MarkPeriodsChip';
import { VideoPoster } from './VideoPoster';
import { VideoRow } from './VideoRow';

const COLLAPSED_ROW_COUNT = 2;

interface GameVideosProps {
  game: PartialGameDetail;
  playback: Playback;
  /** Draws the first video at full width. */
  hasPoster: boolean;
  canEdit: boolean;
}

export function FirstVideoPoster({ game, playback }: Pick<GameVideosProps, 'game' | 'playback'>): ReactNode {
  const { firstVideo, play } = playback;
  return (
    firstVideo && <VideoPoster {...firstVideo} game={game} onPlay={() => play({ gameVideoId: firstVideo.video?.id })} />
  );
}

export function GameVideos({ game, playback, hasPoster, canEdit }: GameVideosProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { videos = [], timeline = [] } = game;
  const unmarkedVideo = videos.find((video) => isFullGameVideo(video) && video.periodStartSeconds.length === 0);
  const { firstVideo, playing, play } = playback;
  const rowVideos = videos.filter((video) => video !== (playing ?? firstVideo)?.video);
  const isCollapsed = !isExpanded && rowVideos.length > COLLAPSED_ROW_COUNT + 1;
  if (!(hasPoster && firstVideo) && rowVideos.length === 0 && !canEdit) return null;
  return (
    <View role="group" aria-label="Videos" style={layout.tightStack}>
      {hasPoster && <FirstVideoPoster game={game} playback={playback} />}
      {rowVideos.length > 0 && (
        <SeparatedRows>
          {rowVideos.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((video) => (
            <VideoRow key={video.id} video={video} game={game} onPress={() => play({ gameVideoId: video.id })} />
          ))}
          {isCollapsed && (
            <Button variant="text" label={`Show all ${videos.length} videos`} onPress={() => setIsExpanded(true)} />
          )}
        </SeparatedRows>
      )}
      {canEdit && (
        <HorizontalRow>
          <Chip icon="add" label="Add video" onPress={() => router.push(`/game/${game.id}/videos/new`)} />
          {videos.length > 0 && (
            <Chip icon="create-outline" label="Edit videos" onPress={() => router.push(`/game/${game.id}/videos`)} />
          )}
          {unmarkedVideo && timeline.length > 0 && <MarkPeriodsChip sport={game.sport} video={unmarkedVideo} />}
        </HorizontalRow>
      )}
    </View>
  );
}
