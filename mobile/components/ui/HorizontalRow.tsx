import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { layout, SPACING } from '@/constants/theme';

/** A sideways-scrolling row that extends through its parent's gutters to the screen's edges. */
export function HorizontalRow({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[layout.row, layout.gutter, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter } });
