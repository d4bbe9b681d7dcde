import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** YouTube requires a player of at least 200 × 200. */
const MIN_PLAYER_HEIGHT = 200;

/** The 16:9 box that a poster, the player and a failure all fill, so that changing between them moves nothing. */
export function VideoFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.spacer} />
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_PLAYER_HEIGHT, backgroundColor: 'black' },
  // On one view, minHeight and aspectRatio together would widen it past a narrow screen.
  spacer: { width: '100%', aspectRatio: 16 / 9 },
});
