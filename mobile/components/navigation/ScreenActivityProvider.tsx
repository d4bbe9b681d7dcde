import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScreenActivityContext, type ScreenActivity } from '@/contexts/screenActivity';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { queryClient } from '@/services/queryClient';

/** A change renders every reader of a query on two screens, so it waits until the navigation has been drawn. */
const ACTIVITY_DELAY_MS = 100;

interface ScreenActivityProviderProps {
  /** For a tab, whether it is the current one. A tab that mounts while it is not loads its data once. */
  isSelected?: boolean;
  children: ReactNode;
}

export function ScreenActivityProvider({ isSelected = true, children }: ScreenActivityProviderProps): ReactNode {
  const [hiddenActivity, setHiddenActivity] = useState<ScreenActivity>(isSelected ? 'inactive' : 'preloading');
  const activity = useDebouncedValue(useIsFocused() && isSelected ? 'active' : hiddenActivity, ACTIVITY_DELAY_MS);

  useEffect(() => {
    if (hiddenActivity !== 'preloading') return;
    // The children's effects have run, so their requests have started.
    const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
    void Promise.allSettled(queries.flatMap(({ promise }) => promise ?? [])).then(() => setHiddenActivity('inactive'));
  }, [hiddenActivity]);

  return <ScreenActivityContext value={activity}>{children}</ScreenActivityContext>;
}
