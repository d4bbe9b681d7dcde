import type { UseQueryResult } from '@tanstack/react-query';
import { safetyApi } from '@homestand/domain/api/safety';
import type { Profile } from '@homestand/domain/users/profile';
import { SEARCH_QUERY_OPTIONS, useApiQuery } from './useApiQuery';

type ProfileListQuery = UseQueryResult<{ users: Profile[] }>;

export function useUserSearch(prefix: string): ProfileListQuery {
  return useApiQuery(safetyApi.searchUsers, { query: { query: prefix } }, SEARCH_QUERY_OPTIONS);
}

export function useBlockedUsers(): ProfileListQuery {
  return useApiQuery(safetyApi.listBlockedUsers, {});
}

export function useSuspendedUsers(): ProfileListQuery {
  return useApiQuery(safetyApi.listSuspendedUsers, {});
}
