import { memo, type FunctionComponent, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import useLatestCallback from 'use-latest-callback';

/** Skips a render when the props other than onPress are deeply equal. A press calls the latest onPress. */
export function memoizePressable<Props extends { onPress: () => void }>(
  Component: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedComponent = memo(Component, isEqual);
  return function MemoizedPressable(props: Props): ReactNode {
    return <MemoizedComponent {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
