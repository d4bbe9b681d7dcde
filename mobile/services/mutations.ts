import type { Endpoint, EndpointInput, EndpointResponse } from '@homestand/domain/api/endpoint';
import { callApi, type CallOptions } from './apiClient';
import { refreshQueries } from './queryClient';

/** Sends a write, then marks every query stale, so each screen shows the change even with the socket down. */
export async function sendMutation<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: CallOptions,
): Promise<EndpointResponse<E>> {
  const response = await callApi(endpoint, input, options);
  void refreshQueries();
  return response;
}
