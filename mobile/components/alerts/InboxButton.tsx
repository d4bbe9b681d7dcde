import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { UnreadIconButton } from '@/components/ui/UnreadIconButton';
import { useUnreadAlertCount } from '@/hooks/useInbox';

export function InboxButton(): ReactNode {
  return (
    <UnreadIconButton
      icon="notifications-outline"
      label="Alerts"
      unreadCount={useUnreadAlertCount()}
      onPress={() => router.push('/alerts')}
    />
  );
}
