import type { Query } from '@tanstack/react-query';
import type { UntypedEndpointInput } from '@homestand/domain/api/endpoint';
import { parseTopic, type ServerMessage } from '@homestand/domain/api/socketMessages';
import type { Game } from '@homestand/domain/games/game';
import { getLeagueIds, queryClient, refreshQuery } from './queryClient';
import { prefetchTabQuery } from './tabQueries';

export const RESUBSCRIBE_TIMEOUT_MS = 1_500;

/** From each topic's latest message. */
const updatedAtByTopic = new Map<string, string | undefined>();

function isLeagueQuery({ queryKey, state }: Query, leagueId: string): boolean {
  return getLeagueIds(queryKey[1] as UntypedEndpointInput, state.data).includes(leagueId);
}

function findLeagueQueries(leagueId: string): Query[] {
  return queryClient.getQueryCache().findAll({ predicate: (query) => isLeagueQuery(query, leagueId) });
}

function replaceGame(data: Partial<Game> & { games?: Game[] }, game: Game): object {
  const isOlderCopy = ({ id, updatedAt = '' }: Partial<Game>): boolean => id === game.id && updatedAt < game.updatedAt;
  if (isOlderCopy(data)) return { ...data, ...game };
  if (!data.games?.some(isOlderCopy)) return data;
  return {
    ...data,
    games: data.games.map((listedGame) => (isOlderCopy(listedGame) ? { ...listedGame, ...game } : listedGame)),
  };
}

async function refreshChangedQuery(query: Query): Promise<void> {
  await refreshQuery(query);
  await prefetchTabQuery(query);
}

function patchQuery(query: Query, game: Game, applyGame: (data: never, game: Game) => object = replaceGame): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const patchedData = data && applyGame(data as never, game);
  if (patchedData === data) return;
  // One game does not make the rest of the response fresh.
  queryClient.setQueryData(query.queryKey, patchedData, { updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}

export function applyGameUpdate(game: Game): void {
  // A response that is already under way may predate the change. The game is not inserted: it may be deleted by then.
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    query.promise?.then(
      () => isLeagueQuery(query, game.leagueId) && patchQuery(query, game),
      () => undefined,
    );
  }
  for (const query of findLeagueQueries(game.leagueId)) {
    const { applyGame, isAffectedByGame } = query.meta ?? {};
    patchQuery(query, game, applyGame);
    if (isAffectedByGame?.(game) ?? game.status !== 'live') void refreshChangedQuery(query);
  }
}

export function handleLeagueMessage(message: ServerMessage): void {
  if (message.type !== 'game.updated' && message.type !== 'league.updated' && message.type !== 'subscribed') return;
  const { topic, updatedAt } = message;
  const isUnchanged =
    message.type === 'subscribed' && updatedAt !== undefined && updatedAt === updatedAtByTopic.get(topic);
  updatedAtByTopic.set(topic, updatedAt);
  if (message.type === 'game.updated') return applyGameUpdate(message.game);
  for (const query of findLeagueQueries(parseTopic(topic).id)) {
    // A request that failed, or still may, has not delivered an earlier change.
    const isSettled = query.state.status === 'success' && query.state.fetchStatus === 'idle';
    void (isUnchanged && isSettled ? refreshQuery(query) : refreshChangedQuery(query));
  }
}

/**
 * The app reconnects its socket on resuming, and each "subscribed" refreshes that topic's queries. An earlier request
 * would have to be repeated, so this waits, and then fetches only the stale queries that the socket has not covered.
 */
export function refreshAfterResume(): ReturnType<typeof setTimeout> {
  const resumedMs = Date.now();
  return setTimeout(() => {
    const predicate = ({ state }: Query): boolean => state.dataUpdatedAt < resumedMs;
    void queryClient.refetchQueries({ type: 'active', stale: true, predicate }, { cancelRefetch: false });
  }, RESUBSCRIBE_TIMEOUT_MS);
}
