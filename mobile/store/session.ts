import { create } from 'zustand';
import type { User } from '@homestand/domain/users/user';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  user: User | null;
  /** Whose private data the caches hold. It outlives an expired token. */
  cacheOwnerId: string | null;
}

export const useSession = createPersistedStore<SessionState>(
  { user: null, cacheOwnerId: null },
  { name: 'session', version: 1 },
);

/** Apart from the session, because the token is persisted by the platform's TokenStorage only. */
export const useToken = create<{ token: string | null }>(() => ({ token: null }));

export function useCurrentUser(): User | null {
  return useSession((state) => state.user);
}

/** The signed-in user's id, also after the token has expired. Null for a guest. */
export function useAccountId(): string | null {
  return useSession((state) => state.user?.id ?? state.cacheOwnerId);
}

/** Does nothing when `user` is no longer the signed-in user, as for a response that arrives after sign-out. */
export function updateSessionUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

/** Calls `listener` when a user signs out or another replaces them, and not when a token expires. */
export function subscribeToSignOut(listener: () => void): () => void {
  return useSession.subscribe(({ cacheOwnerId }, previous) => {
    if (previous.cacheOwnerId !== null && cacheOwnerId !== previous.cacheOwnerId) listener();
  });
}

/** Does nothing when a newer token has replaced rejectedToken. */
export function expireSession(rejectedToken: string | null): void {
  if (useToken.getState().token !== rejectedToken) return;
  useToken.setState({ token: null });
  useSession.setState({ user: null });
}
