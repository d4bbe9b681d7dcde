import type { UseQueryResult } from '@tanstack/react-query';
import { bracketsApi } from '@homestand/domain/api/brackets';
import type { BracketDetail } from '@homestand/domain/brackets/bracket';
import { useApiQuery } from './useApiQuery';

export function useBracket(leagueId: string, bracketId: string): UseQueryResult<BracketDetail> {
  return useApiQuery(
    bracketsApi.getBracket,
    { params: { leagueId, bracketId } },
    { meta: { isAffectedByGame: (game) => game.bracketId === bracketId && game.status !== 'live' } },
  );
}
