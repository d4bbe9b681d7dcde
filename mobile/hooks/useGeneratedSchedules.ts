import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { useApiQuery } from './useApiQuery';

export function useGeneratedSchedules(
  leagueId: string,
): UseQueryResult<EndpointResponse<typeof scheduleGeneratorApi.listSchedules>> {
  return useApiQuery(scheduleGeneratorApi.listSchedules, { params: { leagueId } });
}
