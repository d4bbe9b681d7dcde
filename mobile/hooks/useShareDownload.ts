import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput } from '@homestand/domain/api/endpoint';
import { usePlatform } from '@/contexts/platform';
import { callApi } from '@/services/apiClient';
import { showErrorToast } from '@/services/toasts';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} .-]+/gu;

interface Download<E extends Endpoint> {
  endpoint: E;
  input: EndpointInput<E>;
  /** With its extension. It may contain users' text. */
  fileName: string;
}

/** Fetches a file from the API and opens the share sheet for it. A failure shows as a toast. */
export function useShareDownload<E extends Endpoint & Required<Pick<Endpoint, 'download'>>>(): UseMutationResult<
  void,
  Error,
  Download<E>
> {
  const { createTemporaryFile, sharing } = usePlatform();
  return useMutation({
    async mutationFn({ endpoint, input, fileName }: Download<E>) {
      const content = (await callApi(endpoint, input)) as Uint8Array<ArrayBuffer>;
      const name = fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
      await sharing.shareFile(createTemporaryFile(content, { name, type: endpoint.download.type }));
    },
    onError: (error: Error) => showErrorToast(error),
  });
}
