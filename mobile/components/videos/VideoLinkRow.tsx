import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinDetails } from '@homestand/domain/common/text';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import type { VideoWithGame } from '@homestand/domain/videos/video';
import { useStartLabels } from '@/hooks/useStartLabels';
import { VideoRow } from './VideoRow';

/** A video outside its game's screen. A tap opens the game with this video playing. */
export function VideoLinkRow({ video }: { video: VideoWithGame }): ReactNode {
  const { game } = video;
  const unbreakableDate = useStartLabels(game)?.date.replaceAll(' ', '\u00a0');
  const detail = joinDetails([formatMatchup(game), unbreakableDate]);
  return (
    <VideoRow
      video={video}
      game={game}
      detail={detail}
      onPress={() => router.push(`/game/${game.id}?video=${video.id}`)}
    />
  );
}
