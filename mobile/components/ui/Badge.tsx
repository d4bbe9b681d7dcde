import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTextStyle, FONTS, RADII, type ColorRole } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/contexts/fontScale';
import { useColors } from '@/contexts/theme';
import { Text } from './Text';

export function Badge({ label, color = 'secondary' }: { label: string; color?: ColorRole }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[color] }]}>
      <Text
        color="page"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.badge },
  label: { ...createTextStyle(11, FONTS.semiBold), textTransform: 'uppercase' },
});
