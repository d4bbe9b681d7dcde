import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointResponse } from '@homestand/domain/api/endpoint';
import { sendMutation } from '@/services/mutations';
import { showErrorToast } from '@/services/toasts';

/** A write from a button or a switch; a failure shows as a toast. Forms use useApiForm. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  onSuccess?: (response: EndpointResponse<E>) => void,
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => sendMutation(endpoint, input),
    onSuccess,
    onError: (error: Error) => showErrorToast(error),
  });
}
