import { usersApi } from '@homestand/domain/api/users';
import { refreshCurrentUser } from '@/services/profile';
import { UNSTORED_META } from '@/services/queryClient';
import { useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

/** Keeps the session's profile and roles current: at start, on return to the app, after a write and by socket. */
export function useUserRefresh(): void {
  const isSignedIn = useCurrentUser() !== null;
  useApiQuery(usersApi.getCurrentUser, {}, { enabled: isSignedIn, queryFn: refreshCurrentUser, meta: UNSTORED_META });
}
