import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { VideoSource } from '@homestand/domain/videos/video';
import { layout } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { ThemeContext, useColors } from '@/contexts/theme';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { useIsOffline } from '@/store/connectivity';
import { VideoFrame } from './VideoFrame';
import { VideoTitleBar, type VideoTitleBarProps } from './VideoTitleBar';
import { VideoUnavailable } from './VideoUnavailable';

const LOAD_TIMEOUT_MS = 20_000;

function EmbedWithFallback({ source }: { source: VideoSource }): ReactNode {
  const { VideoEmbed } = usePlatform();
  const { white } = useColors();
  const isOffline = useIsOffline();
  // Going offline later leaves the player alone: it has a buffer, and perhaps only our server is unreachable.
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(isOffline ? 'failed' : 'loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed')
    return <VideoUnavailable source={source} isOffline={isOffline} onRetry={() => setStatus('loading')} />;
  return (
    <>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading video" color={white} style={StyleSheet.absoluteFill} />
      )}
      <View style={layout.fill}>
        <VideoEmbed
          videoId={source.videoId}
          startSeconds={source.startSeconds}
          onLoad={() => setStatus((previous) => (previous === 'loading' ? 'loaded' : previous))}
          onError={() => setStatus('failed')}
        />
      </View>
    </>
  );
}

/** Plays at once, and calls onClose when the user leaves the screen or the app. Change its key to start again. */
export function VideoPlayer(props: VideoTitleBarProps & { onClose: () => void }): ReactNode {
  useLeaveEffect(props.onClose);
  return (
    <View>
      <ThemeContext value="dark">
        <VideoTitleBar {...props} />
      </ThemeContext>
      <VideoFrame>
        <EmbedWithFallback source={props.source} />
      </VideoFrame>
    </View>
  );
}
