import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, RADII, SPACING, type ColorRole } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
  primary: { text: 'page', fill: 'primary' },
  outlined: { text: 'primary', border: 'outline' },
  text: { text: 'blue' },
  destructive: { text: 'page', fill: 'red' },
  destructiveText: { text: 'red' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        layout.row,
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="button" color={text} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: SPACING.inner,
    borderRadius: RADII.button,
  },
});
