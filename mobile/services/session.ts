import { authApi } from '@homestand/domain/api/auth';
import { usersApi } from '@homestand/domain/api/users';
import type { ThemePreference } from '@homestand/domain/users/user';
import type { TokenStorage } from '@/platform/PlatformAdapters';
import { usePreferences } from '@/store/preferences';
import { useSession, useToken } from '@/store/session';
import { BACKGROUND_CALL_OPTIONS, callApi } from './apiClient';
import { eraseQueries, queryClient } from './queryClient';
import { queryStorage } from './queryStorage';

/** Loads the stored token and keeps storage in step with it. Returns the function that stops doing so. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<() => void> {
  // The iOS keychain survives a reinstall, so a token counts only beside a stored user.
  const token = useSession.getState().user ? await tokenStorage.readToken().catch(() => null) : null;
  const unsubscribe = useToken.subscribe(
    (state) => void (state.token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(state.token)),
  );
  useToken.setState({ token });
  if (token === null) useSession.setState({ user: null });
  return unsubscribe;
}

export async function clearCachedData(): Promise<void> {
  eraseQueries(queryClient.getQueryCache().getAll());
  await queryStorage.clear();
}

export function changeTheme(theme: ThemePreference): void {
  usePreferences.setState({ theme });
  if (!useSession.getState().user) return;
  // The account's copy only seeds other devices, so a failed save is not reported.
  callApi(usersApi.updateCurrentUser, { body: { theme } }, BACKGROUND_CALL_OPTIONS).catch(() => undefined);
}

export async function signIn(email: string, code: string): Promise<void> {
  const { token, user } = await callApi(authApi.verifyCode, { body: { email, code } });
  const { cacheOwnerId } = useSession.getState();
  useToken.setState({ token });
  if (cacheOwnerId !== null && cacheOwnerId !== user.id) await clearCachedData();
  useSession.setState({ user, cacheOwnerId: user.id });
  if (usePreferences.getState().theme === 'system') usePreferences.setState({ theme: user.theme });
}

/** Signs out at once. Offline the token cannot be revoked, but the device no longer holds it. */
export async function signOut(): Promise<void> {
  callApi(authApi.signOut, {}, BACKGROUND_CALL_OPTIONS).catch(() => undefined);
  useToken.setState({ token: null });
  useSession.setState({ user: null, cacheOwnerId: null });
  // Private screens unmount first; otherwise their refetch would open the sign-in sheet.
  await new Promise((resolve) => setTimeout(resolve));
  await clearCachedData();
}
