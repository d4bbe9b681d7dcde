import { use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorRole, type TextVariant } from '@/constants/theme';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';

/** Titles grow less than body text, as in the system's own text styles. */
const MAX_SCALED_FONT_SIZE = 34;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'primary', align, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const maxVariantScale = Math.max(COMPACT_FONT_SCALE, MAX_SCALED_FONT_SIZE / (TEXT_VARIANTS[variant].fontSize ?? 1));
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(use(MaxFontScaleContext), maxVariantScale)}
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
