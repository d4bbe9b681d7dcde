// eslint-disable-next-line no-restricted-syntax -- The transition only adds a tab, so no mounted list renders in it.
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useScreenActivity } from '@/contexts/screenActivity';
import { useIsBackgroundIdle } from '@/store/backgroundWork';
import { usePreferences } from '@/store/preferences';

const PRELOAD_ORDER = ['standings', 'following', 'teams', 'content', 'games'];
/** Leaves time for the previous tab's responses, and for touches. */
const PRELOAD_DELAY_MS = 150;

/** A list of tab names that is empty again when leagueId changes, and its setter. */
function useTabNames(leagueId: string | null): [string[], (names: string[]) => void] {
  const [tabs, setTabs] = useState({ leagueId, names: [] as string[] });
  return [tabs.leagueId === leagueId ? tabs.names : [], (names) => setTabs({ leagueId, names })];
}

/** The visited tabs, and those mounted ahead while no screen covers the tabs. */
export function useMountedTabs(focusedName: string): string[] {
  const leagueId = usePreferences((state) => state.leagueId);
  const [visitedNames, setVisitedNames] = useTabNames(leagueId);
  const [preloadedNames, setPreloadedNames] = useTabNames(leagueId);
  if (!visitedNames.includes(focusedName)) setVisitedNames([...visitedNames, focusedName]);
  const names = [...visitedNames, ...preloadedNames];
  const isIdle = useIsBackgroundIdle();
  const canPreload = useScreenActivity() === 'active' && isIdle && leagueId !== null;
  const nextName = canPreload && PRELOAD_ORDER.find((name) => !names.includes(name));
  // A tap can interrupt a transition.
  const preloadTab = useEffectEvent((name: string) =>
    startTransition(() => setPreloadedNames([...preloadedNames, name])),
  );
  // Overwrites the update of a transition that has not been committed.
  const cancelPreload = useEffectEvent(() => setPreloadedNames(preloadedNames));

  useEffect(() => {
    if (!isIdle) cancelPreload();
  }, [isIdle]);

  useEffect(() => {
    if (!nextName) return;
    const timer = setTimeout(() => preloadTab(nextName), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [leagueId, nextName, focusedName]);

  return names;
}
