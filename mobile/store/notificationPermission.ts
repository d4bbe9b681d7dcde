import { createPersistedStore } from './createPersistedStore';

interface NotificationPermission {
  /** Android reports "denied" before the user was ever asked. */
  hasAsked: boolean;
  isGranted: boolean;
}

export const useNotificationPermission = createPersistedStore<NotificationPermission>(
  { hasAsked: false, isGranted: false },
  { name: 'notificationPermission', version: 1 },
);
