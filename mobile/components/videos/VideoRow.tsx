import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinPhrases } from '@homestand/domain/common/text';
import { getVideoLabels, type Video } from '@homestand/domain/videos/video';
import type { Matchup } from '@/components/games/MatchupBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useNameLineCount } from '@/contexts/fontScale';
import { VideoThumbnail } from './VideoThumbnail';

interface VideoRowProps {
  video: Video;
  game: Matchup;
  detail?: string;
  /** The verb that screen readers hear before the title. */
  actionLabel?: string;
  onPress: () => void;
  trailing?: ReactNode;
}

export function VideoRow({ video, game, detail, actionLabel = 'Play', onPress, trailing }: VideoRowProps): ReactNode {
  const lineCount = useNameLineCount();
  const { title, overline } = getVideoLabels(video);
  return (
    <Touchable
      summary={joinPhrases([`${actionLabel} ${title}`, overline, detail])}
      onPress={onPress}
      style={[layout.row, styles.target]}
    >
      <VideoThumbnail videoId={video.videoId} game={game} size="small" style={styles.thumbnail} />
      <View style={layout.fill}>
        {overline !== undefined && (
          <Text variant="label" color="tertiary">
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="secondary" numberOfLines={lineCount}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.gutter, paddingVertical: SPACING.inner },
  thumbnail: { width: 112, height: 63, borderRadius: RADII.card },
});
