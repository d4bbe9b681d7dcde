import { useEffect } from 'react';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { usePreferences } from '@/store/preferences';

/** On a screen that a link can open: chooses its league when none is chosen yet, so that Back leads to Games. */
export function useDefaultLeague(league: Pick<LeagueSummary, 'id' | 'kind'> | null | undefined): void {
  const leagueId = league?.kind === 'league' ? league.id : null;
  useEffect(() => {
    if (leagueId && usePreferences.getState().leagueId === null) usePreferences.setState({ leagueId });
  }, [leagueId]);
}
