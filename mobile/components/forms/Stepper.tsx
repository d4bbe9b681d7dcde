import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { announceMessage } from '@/services/announcements';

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

  function changeValue(newValue: number): void {
    onChange(newValue);
    announceMessage(`${label} ${newValue}`);
  }

  return (
    <View style={styles.track}>
      <IconButton
        icon="remove"
        size={20}
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => changeValue(Math.max(minimum, value - step))}
      />
      <Text variant="rowStrong" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        size={20}
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => changeValue(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.full, backgroundColor: colors.card },
  value: { minWidth: 28 },
}));
