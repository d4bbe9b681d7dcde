import { useEffect } from 'react';
import { usePreferences } from '@/store/preferences';

/** On a screen that a link can open: chooses its league when none is chosen yet, so that Back leads to Games. */
export function useDefaultLeague(leagueId: string | undefined): void {
  useEffect(() => {
    if (leagueId && usePreferences.getState().leagueId === null) usePreferences.setState({ leagueId });
  }, [leagueId]);
}
