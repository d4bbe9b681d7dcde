import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /**
   * Read aloud in place of the children, for a card or row whose crests and figures mean little one by one.
   * A control with one caption takes aria-label instead, which must contain that caption for voice control.
   */
  summary?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FLEX_CONTAINER_KEYS = new Set([
  'flexDirection',
  'flexWrap',
  'alignItems',
  'alignContent',
  'justifyContent',
  'gap',
  'rowGap',
  'columnGap',
]);

function SummarizedContent({ summary, style, children }: TouchableProps): ReactNode {
  const flexStyle = Object.entries(StyleSheet.flatten([style])).filter(([key]) => FLEX_CONTAINER_KEYS.has(key));
  return (
    <View
      aria-label={summary}
      // A flattened view would lose its label.
      collapsable={false}
      style={[styles.content, Object.fromEntries(flexStyle)]}
    >
      {children}
    </View>
  );
}

export function Touchable({ summary, style, role = 'button', children, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    >
      {summary === undefined ? (
        children
      ) : (
        <SummarizedContent summary={summary} style={style}>
          {children}
        </SummarizedContent>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
