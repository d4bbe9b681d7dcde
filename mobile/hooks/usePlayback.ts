import { useState } from 'react';
import type { PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { getVideoLabels, type Video, type VideoSource } from '@homestand/domain/videos/video';

interface PlaybackRequest {
  /** Default: the game's first video. */
  gameVideoId?: string;
  /** Default: the video's own start time. */
  startSeconds?: number;
  /** The timeline event that was tapped. */
  eventId?: string;
}

interface PlayableVideo {
  source: VideoSource;
  title: string;
  overline?: string;
  /** Undefined until the game's detail has loaded. */
  video?: Video;
}

export interface Playback {
  firstVideo: PlayableVideo | null;
  /** `playCount` changes with every tap, and only then, so it is the player's key. */
  playing: (PlayableVideo & { eventId?: string; playCount: number }) | null;
  play: (request: PlaybackRequest) => void;
  stop: () => void;
}

function findPlayableVideo(game: PartialGameDetail | undefined, request: PlaybackRequest): PlayableVideo | null {
  const { gameVideoId, startSeconds } = request;
  const video = game?.videos?.find(({ id }) => gameVideoId === undefined || id === gameVideoId);
  if (video) {
    const source = { videoId: video.videoId, startSeconds: startSeconds ?? video.startSeconds };
    return { ...getVideoLabels(video), source, video };
  }
  // A card knows only YouTube ids, which is enough to draw the poster at once and offline.
  const videoId = gameVideoId === undefined ? game?.videoIds[0] : undefined;
  return videoId ? { title: 'Video', source: { videoId, startSeconds: 0 } } : null;
}

/** Which of a game's videos is in its one player. */
export function usePlayback(game: PartialGameDetail | undefined, initialGameVideoId: string | undefined): Playback {
  const [request, setRequest] = useState<(PlaybackRequest & { playCount: number }) | null>(
    initialGameVideoId ? { gameVideoId: initialGameVideoId, playCount: 0 } : null,
  );
  const requestedVideo = request && findPlayableVideo(game, request);
  return {
    firstVideo: findPlayableVideo(game, {}),
    playing: requestedVideo && { ...requestedVideo, eventId: request.eventId, playCount: request.playCount },
    play: (newRequest) => setRequest({ ...newRequest, playCount: (request?.playCount ?? 0) + 1 }),
    stop: () => setRequest(null),
  };
}
