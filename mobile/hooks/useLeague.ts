import type { UseQueryResult } from '@tanstack/react-query';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { applyLeagueGame, fetchLeagueGames, selectStoredGames, type LeagueGames } from '@/services/leagueGames';
import { useApiQuery } from './useApiQuery';

/** With the divisions and teams of one season (default: the current one). */
export function useLeague(leagueId: string, seasonId?: string): UseQueryResult<LeagueDetail> {
  return useApiQuery(leaguesApi.getLeague, { params: { leagueId }, query: seasonId ? { seasonId } : undefined });
}

/** Every game of the league's current season, in schedule order. */
export function useLeagueGames(leagueId: string): UseQueryResult<LeagueGames> {
  return useApiQuery<typeof gamesApi.listLeagueGames, LeagueGames>(
    gamesApi.listLeagueGames,
    { params: { leagueId } },
    {
      queryFn: () => fetchLeagueGames(leagueId),
      // Merging already keeps the identity of unchanged games.
      structuralSharing: false,
      meta: { isAffectedByGame: () => false, applyGame: applyLeagueGame, selectStoredData: selectStoredGames },
    },
  );
}
