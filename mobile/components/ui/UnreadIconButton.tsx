import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { IconButton } from './IconButton';

const MAX_BADGE_COUNT = 9;

export function UnreadIconButton({
  unreadCount,
  label,
  ...props
}: ComponentProps<typeof IconButton> & { unreadCount: number }): ReactNode {
  return (
    <View>
      <IconButton label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label} {...props} />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge color="red" label={unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 1, right: 1, pointerEvents: 'none' } });
