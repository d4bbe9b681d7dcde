import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { HAIRLINE, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Filled and borderless. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

/** Outlined and unfilled, for tables and row lists. Its children supply their own padding. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().panel, style]} {...props} />;
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: SPACING.gutter, borderRadius: RADII.card, backgroundColor: colors.card },
  panel: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADII.card, overflow: 'hidden' },
  separator: { height: HAIRLINE, backgroundColor: colors.separator },
}));
