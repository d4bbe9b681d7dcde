import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColumnCount } from '@/contexts/contentWidth';
import { useScreenActivity } from '@/contexts/screenActivity';
import { useColors } from '@/contexts/theme';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);

interface SkeletonBlockProps {
  width: number;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width, height = 12, radius = RADII.skeleton }: SkeletonBlockProps): ReactNode {
  const { separator, card } = useColors();
  const isScreenActive = useScreenActivity() === 'active';
  return (
    <ShimmerPlaceholder
      width={width}
      height={height}
      shimmerColors={[separator, card, separator]}
      stopAutoRun={useReducedMotion() || !isScreenActive}
      isInteraction={false}
      style={[styles.block, { borderRadius: radius }]}
    />
  );
}

/** Repeats one placeholder and announces the group as loading. */
export function SkeletonGroup({ count, children }: { count: number; children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
      {Array.from({ length: count }, (_value, index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}

/** A SkeletonGroup with the columns of a ScreenGrid. */
export function SkeletonGrid({ rowCount, children }: { rowCount: number; children: ReactNode }): ReactNode {
  const cell = <View style={layout.fill}>{children}</View>;
  return (
    <SkeletonGroup count={rowCount}>
      <View style={[layout.row, layout.stack]}>
        {cell}
        {useColumnCount() > 1 && cell}
      </View>
    </SkeletonGroup>
  );
}

/** Stands in for a list of rows with a crest or photo. */
export function SkeletonRows({ count = 7 }: { count?: number }): ReactNode {
  return (
    <SkeletonGroup count={count}>
      <View style={[layout.row, styles.row]}>
        <SkeletonBlock width={36} height={36} radius={RADII.full} />
        <View style={styles.lines}>
          <SkeletonBlock width={170} />
          <SkeletonBlock width={90} />
        </View>
      </View>
    </SkeletonGroup>
  );
}

/** The thin shimmer above cached data while its refresh is slow. It takes no space in the layout. */
export function RefreshShimmer(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Refreshing" style={styles.refreshBar}>
      <SkeletonBlock width={useWindowDimensions().width} height={3} radius={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { opacity: 0.6 },
  row: { gap: SPACING.gutter, paddingVertical: SPACING.tight },
  lines: { gap: SPACING.inner },
  refreshBar: { height: 3, marginBottom: -3, zIndex: 1, overflow: 'hidden' },
});
