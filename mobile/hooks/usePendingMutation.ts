import { useMutation } from '@tanstack/react-query';
import type { Endpoint, EndpointInput } from '@homestand/domain/api/endpoint';
import { callApi } from '@/services/apiClient';
import { playHaptic } from '@/services/haptics';
import { refreshQueries } from '@/services/queryClient';
import { showErrorToast } from '@/services/toasts';

/** A write from a toggle. pendingInput is set until the queries on screen have the change, so the toggle moves once. */
export function usePendingMutation<E extends Endpoint>(
  endpoint: E,
  onError: (error: Error, input: EndpointInput<E>) => void = showErrorToast,
): { send: (input: EndpointInput<E>) => void; pendingInput: EndpointInput<E> | undefined } {
  const { mutate, isPending, variables } = useMutation({
    // Mutations of one scope run in order.
    scope: { id: endpoint.path },
    mutationFn: (input: EndpointInput<E>) => callApi(endpoint, input).then(() => refreshQueries()),
    onMutate: () => playHaptic('light'),
    onError,
  });
  return { send: mutate, pendingInput: isPending ? variables : undefined };
}
