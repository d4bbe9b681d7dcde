import type { UseQueryResult } from '@tanstack/react-query';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { idSchema } from '@homestand/domain/common/schemas';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import {
  applyLeagueGame,
  fetchLeagueGames,
  getGamesInput,
  shrinkLeagueGames,
  type LeagueGames,
} from '@/services/leagueGames';
import { GAME_INDEPENDENT_META } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

/** With the divisions and teams of one season (default: the current one). */
export function useLeague(leagueId: string, seasonId?: string): UseQueryResult<LeagueDetail> {
  return useApiQuery(leaguesApi.getLeague, { params: { leagueId }, query: seasonId ? { seasonId } : undefined });
}

/** With the divisions and teams of the season that divisionId belongs to. */
export function useDivisionLeague(leagueId: string, divisionId?: string): UseQueryResult<LeagueDetail> {
  const isPastDivision = useLeague(leagueId).data?.divisions.every(({ id }) => id !== divisionId);
  const query = isPastDivision && idSchema.safeParse(divisionId).success ? { divisionId } : undefined;
  return useApiQuery(leaguesApi.getLeague, { params: { leagueId }, query });
}

/** Every game of one season (default: the current one), in schedule order. */
export function useLeagueGames(leagueId: string, seasonId?: string): UseQueryResult<LeagueGames> {
  return useApiQuery<typeof gamesApi.listLeagueGames, LeagueGames>(
    gamesApi.listLeagueGames,
    getGamesInput(leagueId, seasonId),
    {
      queryFn: () => fetchLeagueGames(leagueId, seasonId),
      // Merging already keeps the identity of unchanged games.
      structuralSharing: false,
      meta: { ...GAME_INDEPENDENT_META, applyGame: applyLeagueGame, shrinkStoredData: shrinkLeagueGames },
    },
  );
}
