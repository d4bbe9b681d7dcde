import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '@homestand/domain/common/durations';
import { useScreenActivity } from '@/contexts/screenActivity';
import { refreshQueries } from '@/services/queryClient';
import { showToast } from '@/services/toasts';
import { useDebouncedValue } from './useDebouncedValue';

const SLOW_REFRESH_MS = 700;
/** Refreshes of data newer than this come from live updates, and are not announced. */
const ANNOUNCED_AGE_MS = 5 * MINUTE_MS;
const APP_START_MS = Date.now();

export interface Refresh {
  /** True while a pull to refresh runs. */
  refreshing: boolean;
  onRefresh: () => void;
  /** True while a background refresh of data on screen is slow. */
  isSlow: boolean;
}

/** Pull to refresh for a screen's main query, and the "Updated" toast when fresh data replaces cached data. */
export function useRefresh({ data, dataUpdatedAt, isFetching }: UseQueryResult<unknown>): Refresh {
  const [isPulled, setIsPulled] = useState(false);
  const isActive = useScreenActivity() === 'active';
  const shownDataMsRef = useRef(dataUpdatedAt);

  useEffect(() => {
    const previousMs = shownDataMsRef.current;
    shownDataMsRef.current = dataUpdatedAt;
    if (!isActive || previousMs === 0 || dataUpdatedAt <= previousMs || dataUpdatedAt < APP_START_MS) return;
    if (previousMs < APP_START_MS || dataUpdatedAt - previousMs > ANNOUNCED_AGE_MS) showToast('Updated');
  }, [dataUpdatedAt, isActive]);

  function onRefresh(): void {
    // Counts the data on screen as cached, so that a successful pull is announced.
    shownDataMsRef.current = 1;
    setIsPulled(true);
    void refreshQueries().finally(() => setIsPulled(false));
  }

  const isRefreshingInBackground = isFetching && data !== undefined && !isPulled;
  const hasDelayPassed = useDebouncedValue(isRefreshingInBackground, SLOW_REFRESH_MS, false);
  return { refreshing: isPulled, onRefresh, isSlow: isRefreshingInBackground && hasDelayPassed };
}
