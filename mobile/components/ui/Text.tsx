import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorRole, type TextVariant } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createStyleHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
