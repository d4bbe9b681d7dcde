import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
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

/** Has no data until a request succeeds: saving a form that began from a cached copy would revert newer edits. */
export function useEditedBracket(leagueId: string, bracketId: string): UseQueryResult<BracketDetail> {
  const query = useBracket(leagueId, bracketId, { refetchOnMount: 'always' });
  const [cachedAtMs] = useState(query.dataUpdatedAt);
  return query.dataUpdatedAt === cachedAtMs ? ({ ...query, data: undefined } as UseQueryResult<BracketDetail>) : query;
}
