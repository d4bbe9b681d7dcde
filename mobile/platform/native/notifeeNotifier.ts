// The only file that imports notifee: the import throws where its native module is absent.
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../Notifier';

let pressListener: ((path: string) => void) | null = null;
/** The path of a tap that arrived before the app could navigate. */
let pendingPath: string | null = null;

function reportPress(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') return;
  if (pressListener) pressListener(path);
  else pendingPath = path;
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

// Registered at load, because a tap can arrive before the first render.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

/** Notifee's default is silence, and a channel's sound cannot change once it exists. */
function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'alerts',
    name: 'Alerts and reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Android parses a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({ id, title, body, path }: LocalNotification, channelId: string): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    ios: { sound: 'default' },
    android: {
      channelId,
      // The default is the launcher icon, which the status bar draws as a blank shape.
      smallIcon: 'notification_icon',
      // Without pressAction a tap does nothing.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
  };
}

export const notifeeNotifier: Notifier = {
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSettings: () => Linking.openSettings(),
  async displayNotification(notification) {
    await notifee.displayNotification(buildNotification(notification, await createChannel()));
  },
  clearDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
  async replaceScheduledNotifications(notifications) {
    for (const scheduledId of await notifee.getTriggerNotificationIds()) {
      if (!notifications.some(({ id }) => id === scheduledId)) await notifee.cancelTriggerNotification(scheduledId);
    }
    const channelId = await createChannel();
    for (const notification of notifications) {
      // The time can pass during the calls above. Notifee would throw, and the later triggers would be lost.
      if (notification.triggerAtMs <= Date.now()) continue;
      await notifee.createTriggerNotification(buildNotification(notification, channelId), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAtMs,
      });
    }
  },
  setPressListener(listener) {
    pressListener = listener;
    if (pendingPath !== null) listener(pendingPath);
    // iOS reports the launching tap as an event.
    else if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    pendingPath = null;
    return () => {
      pressListener = null;
    };
  },
};
