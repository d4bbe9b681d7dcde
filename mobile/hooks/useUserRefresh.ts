import { usersApi } from '@homestand/domain/api/users';
import type { User } from '@homestand/domain/users/user';
import { callApi } from '@/services/apiClient';
import { useCurrentUser, useSession } from '@/store/session';
import { useApiQuery } from './useApiQuery';

export async function refreshCurrentUser(): Promise<User> {
  const user = await callApi(usersApi.getCurrentUser, {});
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
  return user;
}

/** Keeps the session's profile and roles current: at start, on return to the app, after a write and by socket. */
export function useUserRefresh(): void {
  const isSignedIn = useCurrentUser() !== null;
  useApiQuery(
    usersApi.getCurrentUser,
    {},
    { enabled: isSignedIn, queryFn: refreshCurrentUser, meta: { selectStoredData: () => undefined } },
  );
}
