import { MAX_DISMISSALS_PER_REQUEST, postsApi } from '@homestand/domain/api/posts';
import { useDismissals } from '@/store/dismissals';
import { subscribeToSignOut, useSession } from '@/store/session';
import { BACKGROUND_CALL_OPTIONS, callApi } from './apiClient';
import { refreshQueries } from './queryClient';

export function dismissPost(postId: string): void {
  useDismissals.setState(({ pendingPostIds }) => ({ pendingPostIds: [...pendingPostIds, postId] }));
  void refreshQueries(postsApi.listDismissals);
}

/** Sends the pending dismissals, then adopts the account's list. */
export async function syncDismissals(): Promise<null> {
  const { cacheOwnerId } = useSession.getState();
  const sentIds = useDismissals.getState().pendingPostIds.slice(0, MAX_DISMISSALS_PER_REQUEST);
  if (sentIds.length > 0) await callApi(postsApi.dismissPosts, { body: { postIds: sentIds } }, BACKGROUND_CALL_OPTIONS);
  const { postIds } = await callApi(postsApi.listDismissals, {}, BACKGROUND_CALL_OPTIONS);
  if (useSession.getState().cacheOwnerId === cacheOwnerId) {
    useDismissals.setState(({ pendingPostIds }) => ({
      syncedPostIds: postIds,
      pendingPostIds: pendingPostIds.filter((postId) => !sentIds.includes(postId)),
    }));
  }
  return null;
}

/** Clears an account's dismissals at sign-out. A guest's are kept, and join the account at sign-in. */
export function watchDismissals(): () => void {
  return subscribeToSignOut(() => useDismissals.setState(useDismissals.getInitialState()));
}
