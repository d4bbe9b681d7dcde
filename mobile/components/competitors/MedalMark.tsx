import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '@homestand/domain/common/text';
import type { Medal } from '@homestand/domain/competitors/medals';
import { COLORS_BY_THEME } from '@homestand/domain/theme/colors';
import { Text } from '@/components/ui/Text';
import { layout, RADII } from '@/constants/theme';

/** Dark text has a contrast ratio above 4.5 on each. */
const MEDAL_COLORS: Record<Medal, string> = { gold: '#dbb145', silver: '#c4c8cc', bronze: '#cd8f5a' };

/** A disc that shows its initial, so the medal is not told by colour alone. */
export function MedalMark({ medal }: { medal: Medal }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${capitalizeText(medal)} medal`}
      style={[layout.center, styles.disc, { backgroundColor: MEDAL_COLORS[medal] }]}
    >
      <Text variant="captionStrong" allowFontScaling={false} style={styles.initial}>
        {medal.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 20, height: 20, borderRadius: RADII.full },
  initial: { color: COLORS_BY_THEME.light.primary },
});
