import { useEffect, useState } from 'react';
import { useScreenActivity } from '@/contexts/screenActivity';
import { usePreferences } from '@/store/preferences';

const PRELOAD_ORDER = ['standings', 'following', 'teams', 'content', 'games'];
/** Leaves time for the open tab's first responses. */
const FIRST_PRELOAD_DELAY_MS = 800;
/** Leaves time for touches between two mounts. */
const PRELOAD_INTERVAL_MS = 250;

interface PreloadedTabs {
  preloadedTabs: string[];
  /** Restarts the first delay, so that a tab which the user has just opened loads before the next preload. */
  postponePreload: () => void;
}

/** The tabs to mount ahead of their first visit. The list grows while no screen covers the tabs, and restarts per league. */
export function usePreloadedTabs(): PreloadedTabs {
  const leagueId = usePreferences((state) => state.leagueId);
  const [progress, setProgress] = useState({ leagueId, tabCount: 0, delayMs: FIRST_PRELOAD_DELAY_MS });
  const tabCount = progress.leagueId === leagueId ? progress.tabCount : 0;
  const canPreload = useScreenActivity() === 'active' && leagueId !== null && tabCount < PRELOAD_ORDER.length;

  useEffect(() => {
    if (!canPreload) return;
    const delayMs = tabCount === 0 ? FIRST_PRELOAD_DELAY_MS : progress.delayMs;
    const timer = setTimeout(
      () => setProgress({ leagueId, tabCount: tabCount + 1, delayMs: PRELOAD_INTERVAL_MS }),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [canPreload, leagueId, tabCount, progress]);

  function postponePreload(): void {
    if (canPreload) setProgress({ leagueId, tabCount, delayMs: FIRST_PRELOAD_DELAY_MS });
  }

  return { preloadedTabs: PRELOAD_ORDER.slice(0, tabCount), postponePreload };
}
