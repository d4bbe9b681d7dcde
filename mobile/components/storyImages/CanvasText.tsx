import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createTextStyle, FONTS } from '@/constants/theme';
import { useThemeName } from '@/contexts/theme';
import { PALETTE } from './canvas';

const TEXT_COLORS = {
  dark: { primary: PALETTE.white, muted: PALETTE.mutedOnDark },
  light: { primary: PALETTE.black, muted: PALETTE.mutedOnLight },
};

interface CanvasTextProps extends TextProps {
  size: number;
  isMuted?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** One line by default, and independent of the system's font size. */
export function BodyText({ size, isMuted, color, align, style, ...props }: CanvasTextProps): ReactNode {
  const { primary, muted } = TEXT_COLORS[useThemeName()];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        createTextStyle(size, FONTS.medium),
        { color: color ?? (isMuted ? muted : primary), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

export function DisplayText({ style, ...props }: CanvasTextProps): ReactNode {
  return <BodyText {...props} style={[styles.display, { lineHeight: Math.ceil(props.size * 1.1) }, style]} />;
}

export function LabelText({ size = 9, style, ...props }: Partial<CanvasTextProps>): ReactNode {
  return <BodyText isMuted size={size} {...props} style={[styles.label, { letterSpacing: size * 0.12 }, style]} />;
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.clock, textTransform: 'uppercase' },
  label: { textTransform: 'uppercase' },
});
