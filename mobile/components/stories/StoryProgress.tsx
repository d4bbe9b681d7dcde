import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COLORS_BY_THEME, RADII } from '@/constants/theme';

const STORY_DURATION_MS = 6_000;

interface PlaybackProps {
  isPlaying: boolean;
  onEnd: () => void;
}

function CurrentFill({ isPlaying, onEnd }: PlaybackProps): ReactNode {
  const progress = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const startMs = Date.now();
    const duration = Math.max(0, STORY_DURATION_MS - elapsedMsRef.current);
    // The bar shows the remaining time, so Reduce Motion must not skip it.
    progress.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const timer = setTimeout(() => handleEnd(), duration);
    return () => {
      clearTimeout(timer);
      elapsedMsRef.current += Date.now() - startMs;
      progress.set(Math.min(1, elapsedMsRef.current / STORY_DURATION_MS));
    };
  }, [isPlaying, progress]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

/** One segment per story. Remount it for each story: it times the one at `index`. */
export function StoryProgress({
  count,
  index,
  ...playback
}: PlaybackProps & { count: number; index: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={`Story ${index + 1} of ${count}`} style={styles.row}>
      {Array.from({ length: count }, (_value, segmentIndex) => (
        <View key={segmentIndex} style={styles.track}>
          {segmentIndex < index && <View style={styles.fill} />}
          {segmentIndex === index && <CurrentFill {...playback} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, overflow: 'hidden' },
  track: {
    flex: 1,
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: COLORS_BY_THEME.dark.white, transformOrigin: 'left' },
});
