import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { InboxAlert } from '@homestand/domain/alerts/alert';
import { alertsApi } from '@homestand/domain/api/alerts';
import { BACKGROUND_CALL_OPTIONS, callApi } from '@/services/apiClient';
import { refreshQueries } from '@/services/queryClient';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

export function useInbox(): UseQueryResult<{ alerts: InboxAlert[] }> {
  return useApiQuery(alertsApi.listAlerts, {}, { enabled: useCurrentUser() !== null });
}

export function useUnreadAlertCount(): number {
  return useInbox().data?.alerts.filter(({ isRead }) => !isRead).length ?? 0;
}

/** Marks `alerts` as read on the server, and returns the ids that were unread at any time during this visit. */
export function useMarkAlertsRead(alerts: InboxAlert[]): string[] {
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadAlerts = alerts.filter(({ isRead }) => !isRead);
  const addedIds = unreadAlerts.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const until = useIsFocused() ? unreadAlerts[0]?.createdAt : undefined;
  useEffect(() => {
    if (until === undefined) return;
    callApi(alertsApi.markAlertsRead, { body: { until } }, BACKGROUND_CALL_OPTIONS).then(
      () => refreshQueries(alertsApi.listAlerts),
      // The alerts stay unread until the next visit.
      () => undefined,
    );
  }, [until]);
  return newIds;
}
