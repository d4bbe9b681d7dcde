import type { UseQueryResult } from '@tanstack/react-query';
import { gamesApi } from '@homestand/domain/api/games';
import type { Game } from '@homestand/domain/games/game';
import { findCachedGame } from '@/services/leagueGames';
import { useApiQuery } from './useApiQuery';

export function useGame(gameId: string): UseQueryResult<Game> {
  return useApiQuery(
    gamesApi.getGame,
    { params: { gameId } },
    {
      initialData: () => findCachedGame(gameId),
      initialDataUpdatedAt: 0,
      meta: { isAffectedByGame: (game) => game.id === gameId },
    },
  );
}
