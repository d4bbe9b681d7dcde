import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';

/** Overflow up to this width is only padding. */
const OVERFLOW_TOLERANCE = 6;

function EdgeFade({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const { page } = useColors();
  const startX = edge === 'left' ? 0 : 1;
  return (
    <LinearGradient
      colors={[page, `${page}00`]}
      start={{ x: startX, y: 0 }}
      end={{ x: 1 - startX, y: 0 }}
      style={[styles.fade, { [edge]: 0 }]}
    />
  );
}

/** Scrolls sideways when its content does not fit its row, and fades each edge that hides more. */
export function FadingScrollView({ children }: { children: ReactNode }): ReactNode {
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
      {overflowsLeft && <EdgeFade edge="left" />}
      {overflowsRight && <EdgeFade edge="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  fade: { position: 'absolute', top: 0, bottom: 0, width: 18, pointerEvents: 'none' },
});
