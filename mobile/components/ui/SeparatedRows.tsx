import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Separator } from './Surfaces';

/** Draws a hairline between its children and none after the last. */
export function SeparatedRows({ children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props}>
      {Children.toArray(children).flatMap((child, index) => (index === 0 ? child : [<Separator key={index} />, child]))}
    </View>
  );
}
