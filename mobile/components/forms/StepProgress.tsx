import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={[layout.tightRow, layout.gutter]}
    >
      {Array.from({ length: stepCount }, (_value, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.separator },
  reached: { backgroundColor: colors.primary },
}));
