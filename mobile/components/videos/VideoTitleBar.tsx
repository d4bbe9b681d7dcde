import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { VideoSource } from '@homestand/domain/videos/video';
import { buildWatchUrl } from '@homestand/domain/videos/youtubeUrls';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { openExternalUrl } from '@/services/externalLinks';

export interface VideoTitleBarProps {
  source: VideoSource;
  title: string;
  overline?: string;
  onClose?: () => void;
}

/** Always offers "Open in YouTube", because a video that refuses to play in the embed cannot be detected. */
export function VideoTitleBar({ source, title, overline, onClose }: VideoTitleBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, !onClose && styles.padded]}>
      <View style={[layout.fill, styles.titles]}>
        {Boolean(overline) && (
          <Text variant="label" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={onClose ? 1 : 2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      <Touchable
        role="link"
        onPress={() => openExternalUrl(buildWatchUrl(source))}
        style={[layout.tightRow, styles.link]}
      >
        <Icon name="logo-youtube" size={16} color="secondary" />
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          Open in YouTube
        </Text>
      </Touchable>
      {onClose && <IconButton icon="close" label="Close video" onPress={onClose} style={styles.closeButton} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  padded: { paddingVertical: SPACING.tight },
  titles: { paddingLeft: SPACING.gutter, paddingVertical: 5 },
  link: { minHeight: TOUCH_TARGET, marginHorizontal: SPACING.gutter },
  closeButton: { marginLeft: -SPACING.inner },
}));
