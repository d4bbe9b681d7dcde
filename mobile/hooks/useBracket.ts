import type { UseQueryResult } from '@tanstack/react-query';
import { bracketsApi } from '@homestand/domain/api/brackets';
import type { BracketDetail } from '@homestand/domain/brackets/bracket';
import { useApiQuery, type ApiQueryOptions } from './useApiQuery';

export function useBracket(
  leagueId: string,
  bracketId: string,
  options: ApiQueryOptions<BracketDetail> = {},
): UseQueryResult<BracketDetail> {
  return useApiQuery(
    bracketsApi.getBracket,
    { params: { leagueId, bracketId } },
    { ...options, meta: { isAffectedByGame: (game) => game.bracketId === bracketId && game.status !== 'live' } },
  );
}
