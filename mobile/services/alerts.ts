import { focusManager } from '@tanstack/react-query';
import type { InboxAlert } from '@homestand/domain/alerts/alert';
import { alertsApi } from '@homestand/domain/api/alerts';
import { chatApi } from '@homestand/domain/api/chat';
import { followingApi } from '@homestand/domain/api/following';
import { paymentDueApi } from '@homestand/domain/api/paymentDue';
import { postsApi } from '@homestand/domain/api/posts';
import { reportsApi } from '@homestand/domain/api/reports';
import { parseTopic, type ServerMessage } from '@homestand/domain/api/socketMessages';
import { usersApi } from '@homestand/domain/api/users';
import type { Notifier, ScheduledNotification } from '@/platform/Notifier';
import { useNotificationPermission } from '@/store/notificationPermission';
import { subscribeToSignOut } from '@/store/session';
import { refreshQueries } from './queryClient';
import { socketClient } from './SocketClient';
import { showToast } from './toasts';

/** The queries that the user's own socket topic keeps current. */
const USER_ENDPOINTS = [
  usersApi.getCurrentUser,
  followingApi.listFollows,
  alertsApi.listAlerts,
  postsApi.listDismissals,
  paymentDueApi.listNotices,
  chatApi.listChannels,
  reportsApi.listLeagueReports,
  reportsApi.listAllReports,
];

async function refreshPermission(notifier: Notifier): Promise<void> {
  useNotificationPermission.setState({ isGranted: await notifier.hasPermission() });
}

/** Shows the system's prompt, once per installation. */
export async function requestNotificationPermission(notifier: Notifier): Promise<void> {
  if (useNotificationPermission.getState().hasAsked) return;
  await notifier.requestPermission();
  useNotificationPermission.setState({ hasAsked: true, isGranted: await notifier.hasPermission() });
}

/** Resolves to the serialised list that the system holds, or to null when that is unknown. */
let lastScheduling = Promise.resolve<string | null>(null);

/** Calls run in sequence, so an older list never overwrites a newer one. The next call repairs a failure. */
export function scheduleNotifications(notifier: Notifier, notifications: ScheduledNotification[]): void {
  const serializedList = JSON.stringify(notifications);
  lastScheduling = lastScheduling
    .then(async (scheduledList) => {
      if (scheduledList !== serializedList) await notifier.replaceScheduledNotifications(notifications);
      return serializedList;
    })
    .catch(() => null);
}

function displayAlert(notifier: Notifier, alert: InboxAlert): void {
  const showAsToast = (): void => showToast(`${alert.title}: ${alert.body}`);
  if (useNotificationPermission.getState().isGranted) notifier.displayNotification(alert).catch(showAsToast);
  else showAsToast();
}

function handleUserMessage(notifier: Notifier, message: ServerMessage): void {
  if (message.type === 'alert.created') {
    displayAlert(notifier, message.alert);
    void refreshQueries(alertsApi.listAlerts);
    void refreshQueries(paymentDueApi.listNotices);
  }
  const isCatchUp = message.type === 'subscribed' && parseTopic(message.topic).prefix === 'user';
  for (const endpoint of USER_ENDPOINTS) {
    if (isCatchUp || (message.type === 'user.updated' && message.endpointPath === endpoint.path))
      void refreshQueries(endpoint);
  }
}

export function watchAlerts(notifier: Notifier): (() => void)[] {
  void refreshPermission(notifier);
  return [
    // The user may be returning from the system's settings.
    focusManager.subscribe(() => void refreshPermission(notifier)),
    socketClient.addListener((message) => handleUserMessage(notifier, message)),
    subscribeToSignOut(() => void notifier.clearDisplayedNotifications()),
  ];
}
