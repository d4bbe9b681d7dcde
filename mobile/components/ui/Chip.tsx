import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, RADII, SPACING, TOUCH_TARGET, type ColorRole } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'aria-label' | 'summary' | 'role'> {
  label: string;
  icon?: IconName;
  /** Applies while the chip is not selected. */
  color?: ColorRole;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  /** Shares one row equally with its siblings, instead of taking its label's width. */
  isCompact?: boolean;
  onPress: () => void;
}

/** An outlined pill, for a shortcut or a filter. */
export function Chip({
  label,
  icon,
  color: unselectedColor = 'primary',
  isSelected,
  isCompact,
  ...touchProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'page' : unselectedColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...touchProps}
      style={[styles.target, isCompact && styles.compactTarget]}
    >
      <View style={[layout.row, styles.pill, isCompact && styles.compactPill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, paddingVertical: SPACING.tight, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  compactTarget: { flex: 1, maxWidth: 60, paddingHorizontal: SPACING.tight },
  compactPill: { minWidth: 0, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
