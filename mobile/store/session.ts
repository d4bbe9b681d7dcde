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

/** Does nothing when a newer token has replaced rejectedToken. */
export function expireSession(rejectedToken: string | null): void {
  if (useToken.getState().token !== rejectedToken) return;
  useToken.setState({ token: null });
  useSession.setState({ user: null });
}
