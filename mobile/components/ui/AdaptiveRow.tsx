import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';

/** A row that becomes a column under large text. Its children take layout.grow: layout.fill would zero their height. */
export function AdaptiveRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[layout.row, style, useIsLargeText() && styles.column]} {...props} />;
}

const styles = StyleSheet.create({ column: { flexDirection: 'column', alignItems: 'stretch' } });
