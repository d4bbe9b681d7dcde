import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Matchup } from '@/components/games/MatchupBackdrop';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII } from '@/constants/theme';
import { useIsOffline } from '@/store/connectivity';
import { VideoFrame } from './VideoFrame';
import { VideoThumbnail } from './VideoThumbnail';
import { VideoTitleBar, type VideoTitleBarProps } from './VideoTitleBar';
import { VideoUnavailable } from './VideoUnavailable';

interface VideoPosterProps extends Omit<VideoTitleBarProps, 'onClose'> {
  game?: Matchup;
  onPlay: () => void;
}

/** A video at full width before it is played. */
export function VideoPoster({ game, onPlay, ...titleBar }: VideoPosterProps): ReactNode {
  const { source, title } = titleBar;
  return (
    <View style={styles.card}>
      <VideoFrame>
        {useIsOffline() ? (
          <VideoUnavailable source={source} isOffline onRetry={onPlay} />
        ) : (
          <Touchable summary={`Play ${title}`} onPress={onPlay} style={layout.fill}>
            <VideoThumbnail videoId={source.videoId} game={game} size="large" style={layout.fill} />
          </Touchable>
        )}
      </VideoFrame>
      <VideoTitleBar {...titleBar} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card, overflow: 'hidden' } });
