import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/contexts/fontScale';
import { AdaptiveRow } from './AdaptiveRow';

interface AdaptiveColumnsProps {
  /** Each child's relative width. Default: 1. */
  weights?: number[];
  children: ReactNode;
}

/** Buttons or fields side by side, and stacked under large text. */
export function AdaptiveColumns({ weights = [], children }: AdaptiveColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <AdaptiveRow style={styles.row}>
      {Children.map(
        children,
        (child, index) => child !== null && <View style={!isLargeText && { flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
