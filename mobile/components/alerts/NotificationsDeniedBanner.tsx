import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePlatform } from '@/contexts/platform';
import { useNotificationPermission } from '@/store/notificationPermission';

export function NotificationsDeniedBanner(): ReactNode {
  const { notifier } = usePlatform();
  const { hasAsked, isGranted } = useNotificationPermission();
  if (!hasAsked || isGranted) return null;
  return (
    <Notice
      tone="warning"
      message="Notifications are off, so this phone can't show alerts or reminders."
      action={<Button variant="text" label="Settings" onPress={() => void notifier.openSettings()} />}
    />
  );
}
