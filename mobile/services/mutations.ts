import {
  acceptsIdempotencyKey,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type UntypedEndpointInput,
} from '@homestand/domain/api/endpoint';
import { ApiError, CONFIRMATION_REQUIRED } from '@homestand/domain/api/errors';
import { requestConfirmation } from '@/store/confirmation';
import { callApi, isPermanentFailure, type CallOptions } from './apiClient';
import { getErrorMessage, hasErrorCode } from './errorMessages';
import { queryClient, refreshQueries } from './queryClient';
import { createUuid } from './uuid';

/** Kept until a write succeeds, so that saving again after a lost response does not create a second copy. */
let idempotencyKey: string | undefined;

/** Throws when the user declines, so that a form keeps its input as after any failed save. */
export async function requireConfirmation(request: Parameters<typeof requestConfirmation>[0]): Promise<void> {
  const isConfirmed = await requestConfirmation({ ...request, isDestructive: true });
  if (!isConfirmed) throw new ApiError(409, { code: CONFIRMATION_REQUIRED, message: 'Nothing was changed.' });
}

async function confirmConflict(error: unknown): Promise<void> {
  if (!hasErrorCode(error, CONFIRMATION_REQUIRED)) throw error;
  await requireConfirmation({
    title: 'Change the bracket?',
    message: getErrorMessage(error),
    confirmLabel: 'Change bracket',
  });
}

/** Throws when one of the screen's own queries, which have path parameters, may still be stale afterwards. */
export async function refetchVisibleQueries(): Promise<void> {
  await queryClient.refetchQueries({ type: 'active' });
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ type: 'active' })) {
    const input = queryKey[1] as UntypedEndpointInput | undefined;
    if (input?.params && state.error && !isPermanentFailure(state.error)) throw state.error;
  }
}

/** Sends a write, then marks every query stale, so each screen shows the change even with the socket down. */
export async function sendMutation<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  callOptions?: CallOptions,
): Promise<EndpointResponse<E>> {
  const options = acceptsIdempotencyKey(endpoint)
    ? { ...callOptions, idempotencyKey: (idempotencyKey ??= createUuid()) }
    : callOptions;
  const response = await callApi(endpoint, input, options).catch(async (error: unknown) => {
    await confirmConflict(error);
    return callApi(
      endpoint,
      { ...input, query: { ...(input as UntypedEndpointInput).query, confirmed: true } },
      options,
    );
  });
  idempotencyKey = undefined;
  void refreshQueries();
  return response;
}
