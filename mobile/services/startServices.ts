import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { healthApi } from '@homestand/domain/api/health';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { getResumption, resumeBackgroundWork } from '@/store/backgroundWork';
import { useChatOutbox } from '@/store/chatOutbox';
import { markServerReachable, selectIsOffline, useConnectivity } from '@/store/connectivity';
import { useDismissals } from '@/store/dismissals';
import { useFollows } from '@/store/follows';
import { useNotificationPermission } from '@/store/notificationPermission';
import { clearPaymentMarks, usePaymentMarks } from '@/store/paymentMarks';
import { usePendingPick } from '@/store/pendingPick';
import { usePendingSignIn } from '@/store/pendingSignIn';
import { usePreferences } from '@/store/preferences';
import { useRsvpOutbox } from '@/store/rsvpOutbox';
import { useSeenStories } from '@/store/seenStories';
import { useServerTime } from '@/store/serverTime';
import { expireSession, subscribeToSignOut, useSession, useToken } from '@/store/session';
import { watchAlerts } from './alerts';
import { cancelAnnouncements } from './announcements';
import { resolveApiUrl, setApiUrl } from './apiClient';
import { watchChatHistories } from './chat/history';
import { watchChatOutbox } from './chat/outbox';
import { watchDismissals } from './dismissals';
import { watchFollows } from './followSync';
import { watchGroupMemberships } from './groupMemberships';
import { handleLeagueMessage, refreshAfterResume } from './liveUpdates';
import { queryStorage } from './queryStorage';
import { watchRsvpOutbox } from './rsvpOutbox';
import { startEventQueue } from './scoring/appQueue';
import { restoreSession } from './session';
import { socketClient } from './SocketClient';
import { watchStories } from './stories';

export const PERSISTED_STORES = [
  usePreferences,
  usePendingSignIn,
  usePendingPick,
  useSession,
  useServerTime,
  useFollows,
  useDismissals,
  useChatOutbox,
  useRsvpOutbox,
  usePaymentMarks,
  useSeenStories,
  useNotificationPermission,
];

function watchConnectivity(): (() => void)[] {
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl(healthApi.checkReachability.path),
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
  });
  // The store is the only source, in place of TanStack Query's own browser listener.
  onlineManager.setEventListener(() => undefined);
  return [
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means unknown.
      useConnectivity.setState({ isDeviceOffline: isConnected === false || isInternetReachable === false });
    }),
    useConnectivity.subscribe((state, previousState) => {
      onlineManager.setOnline(!selectIsOffline(state));
      if (previousState.isDeviceOffline && !state.isDeviceOffline) socketClient.reconnect();
    }),
  ];
}

function watchAppState(): () => void {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // The home gesture starts on the tab bar, and a pause's timer does not run in the background.
    resumeBackgroundWork();
    clearTimeout(refreshTimer);
    if (state !== 'active') return;
    socketClient.reconnect();
    refreshTimer = refreshAfterResume();
  });
  return () => {
    clearTimeout(refreshTimer);
    subscription.remove();
  };
}

/** Loads what the phone has stored and starts background work, without waiting for the network. */
export async function startServices(apiUrl: string, adapters: PlatformAdapters): Promise<() => void> {
  setApiUrl(apiUrl);
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
  const cleanups = [
    await restoreSession(adapters.tokenStorage),
    await queryStorage.start(),
    ...(await startEventQueue()),
    ...watchConnectivity(),
    watchAppState(),
    ...watchFollows(),
    watchDismissals(),
    watchGroupMemberships(),
    ...watchChatHistories(),
    ...watchChatOutbox(),
    ...watchRsvpOutbox(),
    ...watchStories(),
    ...watchAlerts(adapters.notifier),
    subscribeToSignOut(clearPaymentMarks),
    subscribeToSignOut(adapters.deleteTemporaryFiles),
    socketClient.addListener(handleLeagueMessage),
    socketClient.start({
      apiUrl,
      getToken: () => useToken.getState().token,
      getResumption,
      onOpen: markServerReachable,
      onTokenRejected: expireSession,
    }),
    useToken.subscribe(() => socketClient.reconnect()),
    cancelAnnouncements,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
