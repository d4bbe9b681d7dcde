import { useState, type ReactNode } from 'react';
import type { VideoSource } from '@homestand/domain/videos/video';
import { FittedImage } from '@/components/ui/FittedImage';
import { VideoPlayer } from '@/components/videos/VideoPlayer';
import { VideoPoster } from '@/components/videos/VideoPoster';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

export function PostImage({ url, maxHeight }: { url: string; maxHeight: number }): ReactNode {
  return <FittedImage url={url} expectedAspectRatio={16 / 9} maxHeight={maxHeight} style={useStyles().image} />;
}

export function PostVideo({ source }: { source: VideoSource }): ReactNode {
  const [isPlaying, setIsPlaying] = useState(false);
  return isPlaying ? (
    <VideoPlayer source={source} title="Video" onClose={() => setIsPlaying(false)} />
  ) : (
    <VideoPoster source={source} title="Video" onPlay={() => setIsPlaying(true)} />
  );
}

const useStyles = createStyleHook((colors) => ({
  image: { alignSelf: 'center', borderRadius: RADII.card, backgroundColor: colors.card },
}));
