import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointResponse } from '@homestand/domain/api/endpoint';
import { getLeagueTopic } from '@homestand/domain/api/socketMessages';
import { useScreenActivity } from '@/contexts/screenActivity';
import { callApi } from '@/services/apiClient';
import { getLeagueIds, getQueryKey, UNSTORED_META, useErasureCount, type ApiQueryMeta } from '@/services/queryClient';
import { useTopics } from './useTopics';

export type ApiQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'meta'> & { meta?: ApiQueryMeta<Data> };

/** Options for search-as-you-type: earlier results stay on screen, and none is stored on the phone. */
export const SEARCH_QUERY_OPTIONS = {
  placeholderData: <Data>(previousData: Data): Data => previousData,
  gcTime: 60_000,
  meta: UNSTORED_META,
};

/** Reads an endpoint: stored data first, then the network. A league's data is kept current over the socket. */
export function useApiQuery<E extends Endpoint, Data = EndpointResponse<E>>(
  endpoint: E,
  input: EndpointInput<E>,
  options: ApiQueryOptions<NoInfer<Data>> = {},
): UseQueryResult<Data> {
  useErasureCount();
  const query = useQuery<Data>({
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => callApi(endpoint, input) as Promise<Data>,
    // A covered screen neither renders nor refetches until it is focused again.
    subscribed: useScreenActivity() !== 'inactive',
    ...options,
    meta: options.meta as ApiQueryMeta | undefined,
  });
  useTopics(options.enabled === false ? [] : getLeagueIds(input, query.data).map(getLeagueTopic));
  return query;
}
