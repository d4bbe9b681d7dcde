import { followingApi } from '@homestand/domain/api/following';
import { applyFollowChange, createMergeChanges, type FollowChange } from '@homestand/domain/following/follows';
import { useFollows } from '@/store/follows';
import { useSession } from '@/store/session';
import { BACKGROUND_CALL_OPTIONS, callApi, isPermanentFailure } from './apiClient';
import { hasErrorCode } from './errorMessages';
import { refreshQueries } from './queryClient';
import { showErrorToast } from './toasts';

function sendChange(change: FollowChange): Promise<void> {
  switch (change.type) {
    case 'follow':
      return callApi(followingApi.followTeam, { params: { teamId: change.team.id } }, BACKGROUND_CALL_OPTIONS);
    case 'unfollow':
      return callApi(followingApi.unfollowTeam, { params: change }, BACKGROUND_CALL_OPTIONS);
    case 'mute':
      return callApi(followingApi.setMutedKinds, { params: change, body: change }, BACKGROUND_CALL_OPTIONS);
    case 'reorder':
      return callApi(followingApi.reorderFollows, { body: change }, BACKGROUND_CALL_OPTIONS);
  }
}

async function flushPendingChanges(): Promise<void> {
  const [change] = useFollows.getState().pendingChanges;
  if (!change) return;
  await sendChange(change).catch((error: unknown) => {
    if (!isPermanentFailure(error)) throw error;
    if (!hasErrorCode(error, 'not_found')) showErrorToast(error);
  });
  useFollows.setState(({ pendingChanges }) => ({ pendingChanges: pendingChanges.filter((other) => other !== change) }));
  await flushPendingChanges();
}

/** Sends the pending changes in order, then adopts the account's list. */
export async function syncFollows(): Promise<null> {
  const { cacheOwnerId } = useSession.getState();
  await flushPendingChanges();
  const { follows } = await callApi(followingApi.listFollows, {}, BACKGROUND_CALL_OPTIONS);
  if (useSession.getState().cacheOwnerId === cacheOwnerId) {
    useFollows.setState(({ pendingChanges }) => ({ follows: pendingChanges.reduce(applyFollowChange, follows) }));
  }
  return null;
}

/** Merges a guest's follows at sign-in, clears the account's at sign-out, and syncs after each change. */
export function watchFollows(): (() => void)[] {
  return [
    useSession.subscribe(({ cacheOwnerId }, previous) => {
      if (cacheOwnerId === previous.cacheOwnerId) return;
      const follows = previous.cacheOwnerId === null ? useFollows.getState().follows : [];
      useFollows.setState({ follows, pendingChanges: createMergeChanges(follows) });
    }),
    useFollows.subscribe(({ pendingChanges }, previous) => {
      if (pendingChanges.length > previous.pendingChanges.length) void refreshQueries(followingApi.listFollows);
    }),
  ];
}
