import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { Icon } from './Icon';

/** Overflow up to this width is only padding. */
const OVERFLOW_TOLERANCE = 6;

interface FadingScrollViewProps {
  /** The height of the content's first row, which gets the arrows. */
  headingHeight: number;
  children: ReactNode;
}

/** The arrow shows where the fade alone does not: over a gap between two columns. */
function EdgeFade({ edge, headingHeight }: { edge: 'left' | 'right'; headingHeight: number }): ReactNode {
  const { page } = useColors();
  const startX = edge === 'left' ? 0 : 1;
  const gradient = {
    colors: [page, `${page}00`],
    start: { x: startX, y: 0 },
    end: { x: 1 - startX, y: 0 },
  } as const;
  return (
    <LinearGradient {...gradient} style={[styles.fade, { [edge]: 0 }]}>
      {/* A hard edge would clip a heading's letter into another, such as "BB" into "BI". */}
      <LinearGradient {...gradient} locations={[0.55, 1]} style={[styles.arrow, { [edge]: 0, height: headingHeight }]}>
        <View style={{ [edge]: -2 }}>
          <Icon name={edge === 'left' ? 'chevron-back' : 'chevron-forward'} size={12} color="secondary" />
        </View>
      </LinearGradient>
    </LinearGradient>
  );
}

/** Scrolls sideways when its content does not fit its row, and marks each edge that hides more. */
export function FadingScrollView({ headingHeight, children }: FadingScrollViewProps): ReactNode {
  const metricsRef = useRef({ offset: 0, viewportWidth: 0, contentWidth: 0 });
  const [overflowsLeft, setOverflowsLeft] = useState(false);
  const [overflowsRight, setOverflowsRight] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, viewportWidth, contentWidth } = Object.assign(metricsRef.current, changes);
    setOverflowsLeft(offset > OVERFLOW_TOLERANCE);
    setOverflowsRight(viewportWidth > 0 && contentWidth - viewportWidth - offset > OVERFLOW_TOLERANCE);
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportWidth: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
      >
        {children}
      </ScrollView>
      {overflowsLeft && <EdgeFade edge="left" headingHeight={headingHeight} />}
      {overflowsRight && <EdgeFade edge="right" headingHeight={headingHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  fade: { position: 'absolute', top: 0, bottom: 0, width: 18, pointerEvents: 'none' },
  arrow: { position: 'absolute', top: 0, justifyContent: 'center' },
});
