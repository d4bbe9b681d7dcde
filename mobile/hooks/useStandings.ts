import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import { standingsApi } from '@homestand/domain/api/standings';
import type { Game } from '@homestand/domain/games/game';
import type { StandingsHistory } from '@homestand/domain/standings/standings';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

type LeagueStandings = EndpointResponse<typeof standingsApi.getStandings>;

/** When `query` changes, the previous table stays on screen until the new one arrives. */
export function useStandings(
  leagueId: string,
  query: EndpointQuery<typeof standingsApi.getStandings> = {},
): UseQueryResult<LeagueStandings> {
  const input = { params: { leagueId }, query: { ...query, view: query.view ?? 'overall' } };

  // Other views need a request only when a game starts, to offer the live table.
  function isAffectedByGame(game: Game): boolean {
    if (game.status !== 'live') return true;
    const divisions = queryClient.getQueryData<LeagueStandings>(
      getQueryKey(standingsApi.getStandings, input),
    )?.divisions;
    const isKnownLive = divisions?.some(({ liveGameIds }) => liveGameIds.includes(game.id));
    return !game.isKnockout && (query.view === 'live' || !isKnownLive);
  }

  return useApiQuery(standingsApi.getStandings, input, {
    placeholderData: keepPreviousData,
    meta: { isAffectedByGame, selectStoredData: (data) => (query.matchdayKey ? undefined : data) },
  });
}

export function useStandingsHistory(
  leagueId: string,
  divisionId: string,
  seasonId?: string,
): UseQueryResult<StandingsHistory> {
  return useApiQuery(standingsApi.getHistory, { params: { leagueId, divisionId }, query: { seasonId } });
}
