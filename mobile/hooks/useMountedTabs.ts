// eslint-disable-next-line no-restricted-syntax -- The transition only adds a tab, so no mounted list renders in it.
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useScreenActivity } from '@/contexts/screenActivity';
import { usePreferences } from '@/store/preferences';

const PRELOAD_ORDER = ['standings', 'following', 'teams', 'content', 'games'];
/** Leaves time for the previous tab's responses, and for touches. */
const PRELOAD_DELAY_MS = 300;

/** A list of tab names that is empty again when leagueId changes, and the function that appends to it. */
function useTabNames(leagueId: string | null): [string[], (name: string) => void] {
  const [tabs, setTabs] = useState({ leagueId, names: [] as string[] });
  const names = tabs.leagueId === leagueId ? tabs.names : [];
  return [names, (name) => setTabs({ leagueId, names: [...names, name] })];
}

/** The visited tabs, and those mounted ahead while no screen covers the tabs. */
export function useMountedTabs(focusedName: string): string[] {
  const leagueId = usePreferences((state) => state.leagueId);
  const [visitedNames, addVisitedName] = useTabNames(leagueId);
  const [preloadedNames, addPreloadedName] = useTabNames(leagueId);
  if (!visitedNames.includes(focusedName)) addVisitedName(focusedName);
  const names = [...visitedNames, ...preloadedNames];
  const canPreload = useScreenActivity() === 'active' && leagueId !== null;
  const nextName = canPreload && PRELOAD_ORDER.find((name) => !names.includes(name));
  // A tap can interrupt a transition.
  const preloadTab = useEffectEvent((name: string) => startTransition(() => addPreloadedName(name)));

  useEffect(() => {
    if (!nextName) return;
    const timer = setTimeout(() => preloadTab(nextName), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [leagueId, nextName, focusedName]);

  return names;
}
