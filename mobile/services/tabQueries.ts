import { hashKey, type Query } from '@tanstack/react-query';
import { gamesApi } from '@homestand/domain/api/games';
import { standingsApi } from '@homestand/domain/api/standings';
import { usePreferences } from '@/store/preferences';
import { callApi } from './apiClient';
import { fetchLeagueGames, getGamesInput } from './leagueGames';
import { getQueryKey, queryClient } from './queryClient';

const TABLE_VIEWS = ['overall', 'home', 'away'] as const;

/** A query that was restored from storage has no queryFn until its tab mounts. */
function findTabQueryFn({ queryHash }: Query, leagueId: string): (() => Promise<unknown>) | undefined {
  if (queryHash === hashKey(getQueryKey(gamesApi.listLeagueGames, getGamesInput(leagueId))))
    return () => fetchLeagueGames(leagueId);
  const tableInput = TABLE_VIEWS.map((view) => ({ params: { leagueId }, query: { view } })).find(
    (input) => queryHash === hashKey(getQueryKey(standingsApi.getStandings, input)),
  );
  return tableInput && (() => callApi(standingsApi.getStandings, tableInput));
}

/**
 * Fetches `query` if it is a stale one of a hidden Games or Standings tab, so that the tab is current when it is next
 * opened offline. It has no observer, so nothing renders.
 */
export async function prefetchTabQuery(query: Query): Promise<void> {
  const { leagueId } = usePreferences.getState();
  const queryFn = leagueId !== null && !query.isActive() && findTabQueryFn(query, leagueId);
  if (queryFn) await queryClient.query({ ...query.options, queryKey: query.queryKey, queryFn }).catch(() => undefined);
}
