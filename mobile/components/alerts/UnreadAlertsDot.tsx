import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useUnreadAlertCount } from '@/hooks/useInbox';

/** Marks the tab that leads to the inbox while it has unread alerts. */
export function UnreadAlertsDot(): ReactNode {
  if (useUnreadAlertCount() === 0) return null;
  return (
    <View role="img" aria-label="Unread alerts" style={styles.dot}>
      <Icon name="ellipse" size={10} color="red" />
    </View>
  );
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 5, left: '50%', marginLeft: 8 } });
