import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

export function BulletList({ items }: { items: readonly string[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text aria-hidden variant="row" color="secondary">
            •
          </Text>
          <Text variant="row" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.inner },
  item: { flexDirection: 'row', gap: SPACING.inner },
  text: { flex: 1 },
});
