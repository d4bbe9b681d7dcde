import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import type { LeagueSummary } from '@homestand/domain/leagues/league';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

export function useTimeZones(): UseQueryResult<EndpointResponse<typeof leagueSetupApi.listTimeZones>> {
  return useApiQuery(leagueSetupApi.listTimeZones, {});
}

export function useStaffLeagues(): LeagueSummary[] {
  const isSignedIn = useCurrentUser() !== null;
  const { data } = useApiQuery(leagueSetupApi.listStaffLeagues, {}, { enabled: isSignedIn });
  return (isSignedIn && data?.leagues) || [];
}
