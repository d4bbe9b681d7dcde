import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadAlertCount } from '@/hooks/useInbox';

const MAX_BADGE_COUNT = 9;

export function InboxButton(): ReactNode {
  const unreadCount = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => router.push('/alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge color="red" label={unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 1, right: 1, pointerEvents: 'none' } });
