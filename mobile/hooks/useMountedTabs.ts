import { startTransition, useEffect, useState } from 'react';
import { useScreenActivity } from '@/contexts/screenActivity';
import { usePreferences } from '@/store/preferences';

const PRELOAD_ORDER = ['standings', 'following', 'teams', 'content', 'games'];
/** Leaves time for the previous tab's responses, and for touches. */
const PRELOAD_DELAY_MS = 300;

interface MountedTabs {
  leagueId: string | null;
  names: string[];
}

function addTab(tabs: MountedTabs, leagueId: string | null, name: string): MountedTabs {
  if (tabs.leagueId !== leagueId) return { leagueId, names: [name] };
  return tabs.names.includes(name) ? tabs : { leagueId, names: [...tabs.names, name] };
}

/** The visited tabs, and those mounted ahead while no screen covers the tabs. The list restarts per league. */
export function useMountedTabs(focusedName: string): string[] {
  const leagueId = usePreferences((state) => state.leagueId);
  const [tabs, setTabs] = useState<MountedTabs>({ leagueId, names: [focusedName] });
  const { names } = addTab(tabs, leagueId, focusedName);
  const canPreload = useScreenActivity() === 'active' && leagueId !== null;
  const nextName = canPreload && PRELOAD_ORDER.find((name) => !names.includes(name));

  useEffect(() => setTabs((previous) => addTab(previous, leagueId, focusedName)), [leagueId, focusedName]);

  useEffect(() => {
    if (!nextName) return;
    // A tap can interrupt a transition.
    const preloadTab = (): void => startTransition(() => setTabs((previous) => addTab(previous, leagueId, nextName)));
    const timer = setTimeout(preloadTab, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [leagueId, nextName, focusedName]);

  return names;
}
