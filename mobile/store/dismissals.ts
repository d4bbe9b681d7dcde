import { createPersistedStore } from './createPersistedStore';

interface Dismissals {
  /** The account's list, as last downloaded. */
  syncedPostIds: string[];
  /** Dismissed on this device and not yet sent. A guest's stay here. */
  pendingPostIds: string[];
}

export const useDismissals = createPersistedStore<Dismissals>(
  { syncedPostIds: [], pendingPostIds: [] },
  { name: 'dismissals', version: 1 },
);

export function useIsPostDismissed(postId: string): boolean {
  return useDismissals((state) => state.syncedPostIds.includes(postId) || state.pendingPostIds.includes(postId));
}
