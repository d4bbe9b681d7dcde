import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEAM_COLORS } from '@homestand/domain/teams/identity';
import { Field } from '@/components/forms/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

const COLOR_NAMES: Record<(typeof TEAM_COLORS)[number], string> = {
  '#b3261e': 'Red',
  '#b45309': 'Orange',
  '#7d6400': 'Gold',
  '#2e7d32': 'Green',
  '#0f766e': 'Teal',
  '#0369a1': 'Sea blue',
  '#1d4ed8': 'Royal blue',
  '#6d28d9': 'Violet',
  '#a21caf': 'Purple',
  '#be185d': 'Pink',
  '#7c4a2d': 'Brown',
  '#475569': 'Slate',
};

export function ColorField({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {TEAM_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[color]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[layout.center, styles.cell]}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[layout.fill, layout.center, styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon name="checkmark" size={20} color="white" />}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', height: 50 },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.full,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { borderRadius: RADII.full },
}));
