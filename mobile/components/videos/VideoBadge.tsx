import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';

/** Shows on a game's card that it has a video. */
export function VideoBadge(): ReactNode {
  return (
    <View style={layout.tightRow}>
      <Icon name="play-circle" size={16} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        Video
      </Text>
    </View>
  );
}
