import notifee, { EventType } from '@notifee/react-native';
import { notifeeNotifier } from '@/platform/native/notifeeNotifier';
import createConfig from '../app.config';

const [[emitEvent]] = notifee.onForegroundEvent.mock.calls;
const REMINDER = { id: 'reminder:1', title: 'Alpha vs Bravo', body: 'Starts at 10:00', path: '/game/1' };

test('replacing the schedule cancels stale triggers and creates tappable ones on the channel', async () => {
  const triggerAtMs = Date.now() + 60_000;
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder:1', 'reminder:2']);
  await notifeeNotifier.replaceScheduledNotifications([{ ...REMINDER, triggerAtMs }]);
  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['reminder:2']]);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'reminder:1', data: { path: '/game/1' }, android: { channelId: 'alerts', pressAction: { id: 'default' } } },
      { timestamp: triggerAtMs },
    ],
  ]);
});

test('a tap before the app can navigate is reported once it can, and a dismissal is not', () => {
  const listener = jest.fn();
  emitEvent({ type: EventType.PRESS, detail: { notification: { data: { path: '/game/1' } } } });
  const removeListener = notifeeNotifier.setPressListener(listener);
  emitEvent({ type: EventType.DISMISSED, detail: { notification: { data: { path: '/game/2' } } } });
  removeListener();
  expect(listener.mock.calls).toEqual([['/game/1']]);
});

test('a trigger whose time has passed is skipped, and the later ones are still created', async () => {
  notifee.createTriggerNotification.mockClear();
  await notifeeNotifier.replaceScheduledNotifications([
    { ...REMINDER, triggerAtMs: Date.now() - 1 },
    { ...REMINDER, id: 'reminder:2', triggerAtMs: Date.now() + 60_000 },
  ]);
  expect(notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['reminder:2']);
});

test('a notification plays a sound, and its icon is one that the app config bundles', async () => {
  await notifeeNotifier.displayNotification(REMINDER);
  const [{ ios, android }] = notifee.displayNotification.mock.lastCall;
  expect([ios.sound, notifee.createChannel.mock.lastCall[0].sound]).toEqual(['default', 'default']);

  const environment = jest.replaceProperty(process, 'env', { PUBLIC_URL: 'https://league.example' });
  const { plugins } = createConfig();
  environment.restore();
  expect(plugins).toContainEqual(['expo-asset', { assets: [`./assets/brand/${android.smallIcon}.png`] }]);
});
