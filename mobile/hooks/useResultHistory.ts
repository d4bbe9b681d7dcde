import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { resultsApi } from '@homestand/domain/api/results';
import { useApiQuery } from './useApiQuery';

/** For league staff only. */
export function useResultHistory(gameId: string): UseQueryResult<EndpointResponse<typeof resultsApi.getResultHistory>> {
  return useApiQuery(resultsApi.getResultHistory, { params: { gameId } });
}
