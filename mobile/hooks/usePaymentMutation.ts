import { useMutation, useMutationState } from '@tanstack/react-query';
import type { Endpoint, EndpointInput } from '@homestand/domain/api/endpoint';
import { callApi, isPermanentFailure } from '@/services/apiClient';
import { playHaptic } from '@/services/haptics';
import { refreshQueries } from '@/services/queryClient';
import { showErrorToast } from '@/services/toasts';
import { addPaymentMarks, removePaymentMarks, type PaymentMark } from '@/store/paymentMarks';

const MUTATION_KEY = ['paymentMarks'];

interface PaymentMutation<Input> {
  /** `marks` are what the request changes. They stay on the phone until the server answers. */
  send: (request: { input: Input; marks: PaymentMark[] }) => void;
  /** Set until the queries on screen have the change, so a toggle moves once. */
  pendingInput: Input | undefined;
}

export function usePaymentMutation<E extends Endpoint>(
  endpoint: E,
  onRefusal: (error: Error) => void = showErrorToast,
): PaymentMutation<EndpointInput<E>> {
  const { mutate, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order.
    scope: { id: endpoint.path },
    async mutationFn({ input, marks }: { input: EndpointInput<E>; marks: PaymentMark[] }) {
      await callApi(endpoint, input);
      removePaymentMarks(marks);
      await refreshQueries();
    },
    onMutate({ marks }) {
      playHaptic('light');
      addPaymentMarks(marks);
    },
    onError(error, { marks }) {
      if (!isPermanentFailure(error)) return playHaptic('error');
      removePaymentMarks(marks);
      onRefusal(error);
    },
  });
  return { send: mutate, pendingInput: isPending ? variables.input : undefined };
}

/** The marks whose request is in flight or waits for an earlier one. */
export function usePendingPaymentMarks(): PaymentMark[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as { marks: PaymentMark[] }).marks,
  }).flat();
}
