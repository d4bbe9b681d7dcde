import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '@homestand/domain/common/collections';
import { RADII } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

/** Decorative: the numbers beside it say the same. */
export function ProportionBar({ segments }: { segments: { value: number; color: string }[] }): ReactNode {
  const emptySegment = { value: 1, color: useColors().separator };
  const filledSegments = segments.filter(({ value }) => value > 0);
  const total = sumBy(filledSegments, ({ value }) => value);
  return (
    <View aria-hidden style={styles.bar}>
      {(total > 0 ? filledSegments : [emptySegment]).map(({ value, color }, index) => (
        <View key={index} style={[styles.segment, { flexGrow: value / (total || 1), backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 6, borderRadius: RADII.full },
});
