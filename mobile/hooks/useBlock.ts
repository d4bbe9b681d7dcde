import { safetyApi } from '@homestand/domain/api/safety';
import type { Profile } from '@homestand/domain/users/profile';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { useApiMutation } from './useApiMutation';

/** Blocking asks first. Unblocking does not. */
export function useBlock(
  { id, username }: Profile,
  onBlocked?: () => void,
): { isBlocked: boolean; toggleBlock: () => Promise<void> } {
  const isBlocked = useCurrentUser()?.blockedUserIds.includes(id) ?? false;
  const unblock = useApiMutation(safetyApi.unblockUser, () => showToast(`@${username} unblocked`));
  const block = useApiMutation(safetyApi.blockUser, () => {
    showToast(`@${username} blocked`);
    onBlocked?.();
  });

  async function toggleBlock(): Promise<void> {
    const input = { params: { userId: id } };
    if (isBlocked) return unblock.mutate(input);
    const isConfirmed = await requestConfirmation({
      title: `Block @${username}?`,
      message: "You won't see their messages or stories, and they can't message you. You can undo this under Account.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(input);
  }

  return { isBlocked, toggleBlock };
}
