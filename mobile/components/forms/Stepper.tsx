import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

interface StepperProps {
  /** For screen readers: the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, minimum, maximum, step = 1, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <IconButton
        icon="remove"
        size={20}
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <Text variant="rowStrong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        size={20}
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.full, backgroundColor: colors.card },
  value: { minWidth: 28 },
}));
