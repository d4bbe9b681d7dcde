import { QueryClient, type Query } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Endpoint, EndpointInput, UntypedEndpointInput } from '@homestand/domain/api/endpoint';
import type { Game } from '@homestand/domain/games/game';

export type ApiQueryMeta<Data = never> = {
  /** Whether a changed game of the query's league needs a new request. Default: unless the game is in play. */
  isAffectedByGame?: (game: Game) => boolean;
  /** Applies a changed game without a request. Default: replaces it where `data` is that game or lists it in `games`. */
  applyGame?: (data: Data, game: Game) => Data;
  /** Returns what to store on the phone, or undefined to store nothing. Default: all of `data`. */
  selectStoredData?: (data: Data) => Data | undefined;
  /** Returns a smaller part of data that is too large to store. Default: nothing is stored. */
  shrinkStoredData?: (data: Data) => Data;
};

export const UNSTORED_META = { selectStoredData: (): undefined => undefined };
export const GAME_INDEPENDENT_META = { isAffectedByGame: (): boolean => false };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ApiQueryMeta;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, because the device's own connectivity flag can be wrong.
    // Restored queries stay in memory, since storage is read only at start.
    // See refreshAfterResume for refetchOnWindowFocus.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: false,
      retry: false,
      staleTime: 30_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

export function getQueryKey<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): [string, EndpointInput<E>] {
  return [endpoint.path, input];
}

/** The leagues that a response depends on: its path's leagueId, or its own `leagueId` or `leagueIds` field. */
export function getLeagueIds(input: UntypedEndpointInput | undefined, data: unknown): string[] {
  const { leagueId = input?.params?.leagueId, leagueIds = [] } = (data ?? {}) as {
    leagueId?: string | null;
    leagueIds?: string[];
  };
  return leagueId ? [leagueId] : leagueIds;
}

/** Fetches the query again if it is on screen, and otherwise when it next is. */
export async function refreshQuery(query: Query): Promise<void> {
  // A response that is already under way may predate the change.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
}

/** Refreshes the queries of one endpoint, or all queries. */
export async function refreshQueries(endpoint?: Endpoint): Promise<void> {
  await Promise.all(
    queryClient
      .getQueryCache()
      .findAll(endpoint && { queryKey: [endpoint.path] })
      .map(refreshQuery),
  );
}

/** Renders its caller after each eraseQueries, also on a hidden screen, whose queries do not notify it. */
export const useErasureCount = create(() => 0);

/** Drops the data of `queries`, and fetches those that are on screen again. */
export function eraseQueries(queries: Query[]): void {
  void queryClient.resetQueries({ predicate: (query) => queries.includes(query) });
  // A reset restores initialData, which was copied from other queries and can be private.
  for (const query of queries) query.setState({ data: undefined, status: 'pending' });
  useErasureCount.setState((count) => count + 1);
}
