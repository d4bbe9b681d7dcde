import { useState, type ComponentProps, type ReactNode } from 'react';
import { VideoPlayer } from './VideoPlayer';
import { VideoPoster } from './VideoPoster';

/** A poster that a tap replaces with the player. */
export function InlineVideo({ game, ...titleBar }: Omit<ComponentProps<typeof VideoPoster>, 'onPlay'>): ReactNode {
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying) return <VideoPlayer {...titleBar} onClose={() => setIsPlaying(false)} />;
  return <VideoPoster {...titleBar} game={game} onPlay={() => setIsPlaying(true)} />;
}
