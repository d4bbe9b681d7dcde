import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

/** One screen reader stop that reads `summary`. It is a button if it has onPress. */
export function SummaryView({
  summary,
  onPress,
  ...props
}: ViewProps & { summary?: string; onPress?: () => void }): ReactNode {
  return onPress ? (
    <Touchable summary={summary} onPress={onPress} {...props} />
  ) : (
    <View accessible role="group" aria-label={summary} {...props} />
  );
}
