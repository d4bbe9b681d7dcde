import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { isGameDetail, type GameDetail, type PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { findCachedGame } from '@/services/leagueGames';
import { getQueryKey, queryClient } from '@/services/queryClient';
import { useApiQuery } from './useApiQuery';

function findInitialGame(gameId: string): PartialGameDetail | undefined {
  const game = findCachedGame(gameId);
  if (!game) return undefined;
  const queryKey = getQueryKey(leaguesApi.getLeague, { params: { leagueId: game.leagueId } });
  return { ...game, league: queryClient.getQueryData(queryKey) };
}

/** The game from its cached card at once, and with its detail once the request has answered. */
export function useGame(gameId: string): UseQueryResult<PartialGameDetail> {
  const card = useMemo(() => findCachedGame(gameId), [gameId]);
  return useApiQuery<typeof gamesApi.getGame, PartialGameDetail>(
    gamesApi.getGame,
    { params: { gameId } },
    {
      // Runs again whenever the query has no data, so it must not use `card`, which outlives a sign-out.
      initialData: () => findInitialGame(gameId),
      initialDataUpdatedAt: 0,
      // Detail that was stored on an earlier visit can be older than the card.
      select: (game) => (card && card.updatedAt > game.updatedAt ? { ...game, ...card } : game),
      // Another game's result can move these teams in the table.
      meta: { isAffectedByGame: (game) => game.id === gameId || game.status !== 'live' },
    },
  );
}

/** Like useGame, but has no data until the detail has loaded. */
export function useGameDetail(gameId: string): UseQueryResult<GameDetail> {
  const query = useGame(gameId);
  return {
    ...query,
    data: query.data && isGameDetail(query.data) ? query.data : undefined,
  } as UseQueryResult<GameDetail>;
}
