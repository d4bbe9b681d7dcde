import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVideoTitle, VIDEO_KIND_LABELS, type Video } from '@homestand/domain/videos/video';
import type { Matchup } from '@/components/games/MatchupBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoRowProps {
  video: Video;
  game: Matchup;
  detail?: string;
  /** The verb that screen readers hear before the title. */
  actionLabel?: string;
  isPlaying?: boolean;
  onPress: () => void;
  /** Buttons beside the row's tap target. */
  control?: ReactNode;
}

export function VideoRow({
  video,
  game,
  detail,
  actionLabel = 'Play',
  isPlaying,
  onPress,
  control,
}: VideoRowProps): ReactNode {
  const title = getVideoTitle(video);
  const overline = isPlaying ? 'Now playing' : video.title && VIDEO_KIND_LABELS[video.kind];
  return (
    <View style={layout.tightRow}>
      <Touchable
        aria-label={[`${actionLabel} ${title}`, overline, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[layout.row, styles.target]}
      >
        <VideoThumbnail
          videoId={video.videoId}
          game={game}
          size="small"
          isPlaying={isPlaying}
          style={styles.thumbnail}
        />
        <View style={layout.fill}>
          {overline !== '' && (
            <Text variant="label" color={isPlaying ? 'blue' : 'tertiary'}>
              {overline}
            </Text>
          )}
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, gap: SPACING.gutter, paddingVertical: SPACING.inner },
  thumbnail: { width: 112, height: 63, borderRadius: RADII.card },
});
