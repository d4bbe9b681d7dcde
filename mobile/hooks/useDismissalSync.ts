import { postsApi } from '@homestand/domain/api/posts';
import { syncDismissals } from '@/services/dismissals';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

/** Runs as a query, so that it repeats on reconnect, on return to the app and when another device dismisses a post. */
export function useDismissalSync(): void {
  useApiQuery<typeof postsApi.listDismissals, null>(
    postsApi.listDismissals,
    {},
    { enabled: useCurrentUser() !== null, queryFn: syncDismissals, staleTime: 0 },
  );
}
