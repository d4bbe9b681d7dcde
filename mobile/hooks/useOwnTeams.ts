import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

/** The standalone teams that the user runs or belongs to. */
export function useOwnTeams(): UseQueryResult<EndpointResponse<typeof standaloneTeamsApi.listTeams>> {
  return useApiQuery(standaloneTeamsApi.listTeams, {}, { enabled: useCurrentUser() !== null, staleTime: 0 });
}
