import { useEffect, useMemo, useState } from 'react';
import { useScreenActivity } from '@/contexts/screenActivity';
import { runAfterPaint } from '@/services/runAfterPaint';
import { getResumption, useBackgroundTask } from '@/store/backgroundWork';

/** The steps grow, because only a list of short rows has the later ones on screen. */
const ITEM_LIMITS = [1, 2, 4, 7, 11, 16];

/**
 * Returns `items`, but on a tab that is mounted ahead of its first visit, a few more of them in each frame.
 * FlashList renders a whole screen of items in one task, which would delay a tap.
 */
export function usePreloadedItems<Item>(items: readonly Item[] | null | undefined): typeof items {
  const activity = useScreenActivity();
  const [stepIndex, setStepIndex] = useState(activity === 'preloading' ? 0 : ITEM_LIMITS.length);
  if (activity === 'active' && stepIndex < ITEM_LIMITS.length) setStepIndex(ITEM_LIMITS.length);
  const limit = ITEM_LIMITS[stepIndex] ?? Infinity;
  const isPartial = (items?.length ?? 0) > limit;
  useBackgroundTask(isPartial);

  useEffect(() => {
    if (!isPartial) return;
    async function addItems(): Promise<void> {
      await getResumption();
      setStepIndex((index) => index + 1);
    }
    return runAfterPaint(() => void addItems());
  }, [isPartial, stepIndex]);

  return useMemo(() => (isPartial ? items?.slice(0, limit) : items), [items, isPartial, limit]);
}
