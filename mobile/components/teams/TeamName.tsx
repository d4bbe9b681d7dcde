import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { Text, type TextProps } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';

/** Names up to this length fit two lines of the narrowest column. */
const MAX_UNTRUNCATED_LENGTH = 28;

/** Wraps to two lines and then truncates, keeping a suffix such as "B" or "U17" visible. */
export function TeamName({ name, style, ...textProps }: TextProps & { name: string }): ReactNode {
  const { baseName, suffix } = splitNameSuffix(name);
  if (suffix === null || name.length <= MAX_UNTRUNCATED_LENGTH) {
    return (
      <Text numberOfLines={2} style={[layout.shrink, style]} {...textProps}>
        {name}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <Text numberOfLines={2} style={[layout.shrink, style]} {...textProps}>
        {baseName}
      </Text>
      <Text style={[styles.suffix, style]} {...textProps}>
        {suffix}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', flexShrink: 1, maxWidth: '100%', gap: SPACING.tight },
  suffix: { flexShrink: 0 },
});
