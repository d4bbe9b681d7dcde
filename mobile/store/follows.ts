import { useShallow } from 'zustand/react/shallow';
import { applyFollowChange, type Follow, type FollowChange } from '@homestand/domain/following/follows';
import { createPersistedStore } from './createPersistedStore';
import { useSession } from './session';

interface FollowsState {
  /** In the user's order, with pendingChanges already applied. */
  follows: Follow[];
  /** Changes that the account has not received, oldest first. Always empty for a guest. */
  pendingChanges: FollowChange[];
}

export const useFollows = createPersistedStore<FollowsState>(
  { follows: [], pendingChanges: [] },
  { name: 'follows', version: 1 },
);

export function changeFollows(change: FollowChange): void {
  const hasAccount = useSession.getState().cacheOwnerId !== null;
  useFollows.setState(({ follows, pendingChanges }) => ({
    follows: applyFollowChange(follows, change),
    pendingChanges: hasAccount ? [...pendingChanges, change] : pendingChanges,
  }));
}

export function useIsFollowed(teamId: string | null): boolean {
  return useFollows(({ follows }) => follows.some(({ team }) => team.id === teamId));
}

function combineTeamIds(follows: Follow[], ownTeamIds: string[] = []): string[] {
  return [...new Set([...follows.map(({ team }) => team.id), ...ownTeamIds])];
}

/** The followed teams in the user's order, then the other teams that the user plays for. */
export function getMyTeamIds(): string[] {
  return combineTeamIds(useFollows.getState().follows, useSession.getState().user?.teamIds);
}

export function useMyTeamIds(): string[] {
  const ownTeamIds = useSession(useShallow(({ user }) => user?.teamIds));
  return useFollows(useShallow(({ follows }) => combineTeamIds(follows, ownTeamIds)));
}
