import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocalNotification, Notifier } from '@/platform/Notifier';

/** setTimeout fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface NotificationPresenter extends Pick<Notifier, 'hasPermission' | 'requestPermission' | 'openSettings'> {
  presentNotification: (notification: LocalNotification, onPress: () => void) => void;
}

/** A Notifier whose scheduled notifications are timers, so they fire only while the app is open. */
export function createTimerNotifier({ presentNotification, ...permissionMethods }: NotificationPresenter): Notifier {
  let pressListener: ((path: string) => void) | null = null;
  let timers: ReturnType<typeof setTimeout>[] = [];

  function displayNotification(notification: LocalNotification): void {
    presentNotification(notification, () => pressListener?.(notification.path));
  }

  return {
    ...permissionMethods,
    displayNotification: (notification) => Promise.resolve(displayNotification(notification)),
    clearDisplayedNotifications: () => Promise.resolve(),
    replaceScheduledNotifications(notifications) {
      timers.forEach(clearTimeout);
      timers = notifications
        .filter(({ triggerAtMs }) => triggerAtMs - Date.now() < MAX_TIMER_DELAY_MS)
        .map((notification) =>
          setTimeout(() => displayNotification(notification), notification.triggerAtMs - Date.now()),
        );
      // Stored so that developers and browser tests can inspect the schedule.
      return AsyncStorage.setItem('dev:scheduledNotifications', JSON.stringify(notifications));
    },
    setPressListener(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
  };
}
