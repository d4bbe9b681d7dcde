import { useEffect, useRef, type ReactNode } from 'react';
import { followingApi } from '@homestand/domain/api/following';
import { getUserTopic } from '@homestand/domain/api/socketMessages';
import { planGameReminders } from '@homestand/domain/following/reminders';
import { planPaymentReminders } from '@homestand/domain/paymentDue/paymentNotice';
import { usePlatform } from '@/contexts/platform';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFollowingFeed } from '@/hooks/useFollowingFeed';
import { usePaymentNotices } from '@/hooks/usePaymentNotices';
import { useTopics } from '@/hooks/useTopics';
import { requestNotificationPermission, scheduleNotifications } from '@/services/alerts';
import { syncFollows } from '@/services/followSync';
import { navigateFromAccountSheet } from '@/services/navigation';
import { refreshQueries, UNSTORED_META } from '@/services/queryClient';
import { useFollows, useMyTeamIds } from '@/store/follows';
import { useNotificationPermission } from '@/store/notificationPermission';
import { useCurrentUser } from '@/store/session';

/** Runs as a query, which repeats it on reconnect and on return to the app, one run at a time. */
function useFollowSync(): void {
  const user = useCurrentUser();
  useTopics(user ? [getUserTopic(user.id)] : []);
  useApiQuery<typeof followingApi.listFollows, null>(
    followingApi.listFollows,
    {},
    { enabled: user !== null, queryFn: syncFollows, staleTime: 0, meta: UNSTORED_META },
  );
}

function useFeedRefresh(): void {
  const teamSetKey = [...useMyTeamIds()].sort().join();
  const fetchedKeyRef = useRef(teamSetKey);
  useEffect(() => {
    if (fetchedKeyRef.current !== teamSetKey) void refreshQueries(followingApi.getFeed);
    fetchedKeyRef.current = teamSetKey;
  }, [teamSetKey]);
}

function useReminders(): void {
  const { notifier } = usePlatform();
  const { games, query } = useFollowingFeed();
  const follows = useFollows((state) => state.follows);
  const isGranted = useNotificationPermission((state) => state.isGranted);
  const paymentNotices = usePaymentNotices();
  const hasFollows = follows.length > 0;
  const requiresPermission = hasFollows || paymentNotices.length > 0;
  // A dropped cache must not cancel the reminders that the system still holds.
  const isFeedMissing = hasFollows && query.data === undefined;

  useEffect(() => {
    if (requiresPermission) void requestNotificationPermission(notifier);
  }, [notifier, requiresPermission]);

  useEffect(() => {
    const nowMs = Date.now();
    const reminders = [...planGameReminders(games, follows, nowMs), ...planPaymentReminders(paymentNotices, nowMs)];
    if (!isFeedMissing) scheduleNotifications(notifier, isGranted ? reminders : []);
  }, [notifier, isGranted, games, follows, paymentNotices, isFeedMissing, query.dataUpdatedAt]);
}

/** Mounted once, in the root layout, so follows, the feed and reminders stay current whichever screen is open. */
export function FollowingServices(): ReactNode {
  const { notifier } = usePlatform();
  useFollowSync();
  useFeedRefresh();
  useReminders();
  useEffect(() => notifier.setPressListener(navigateFromAccountSheet), [notifier]);
  return null;
}
