import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { BLACK, OUTLINE_WIDTH, WHITE } from './illustrations/artwork';
import { SPORT_COMPONENTS } from './sportComponents';

export function SportTile({ sport, onPress }: { sport: Sport; onPress: () => void }): ReactNode {
  const { color, fieldPath, equipment } = SPORT_COMPONENTS[sport].artwork;
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: color }]}>
      <View aria-hidden style={[layout.fill, styles.picture]}>
        <Svg viewBox="0 0 120 136" preserveAspectRatio="xMidYMid slice" style={styles.layer}>
          <Path d={fieldPath} fill="none" stroke={WHITE} strokeOpacity={0.16} strokeWidth={1.5} />
        </Svg>
        <Svg viewBox="-6 -6 112 112" style={styles.layer}>
          <G fill={WHITE} stroke={BLACK} strokeWidth={OUTLINE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
            {equipment}
          </G>
        </Svg>
      </View>
      <Text variant="rowStrong" color="white" align="center" maxFontSizeMultiplier={1.1} style={styles.name}>
        {getSportRules(sport).name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  picture: { minHeight: 62 },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  name: { paddingVertical: SPACING.tight, textTransform: 'uppercase', backgroundColor: 'rgba(0, 0, 0, 0.28)' },
});
