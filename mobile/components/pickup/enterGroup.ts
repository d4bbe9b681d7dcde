import { router } from 'expo-router';
import { getGroupPath } from '@homestand/domain/links/paths';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { refreshCurrentUser } from '@/hooks/useUserRefresh';

/** Replaces the form that created or joined `group` with the group's screen. */
export async function enterGroup(group: PickupGroup): Promise<void> {
  // The write has succeeded, so a failure here must not invite a second one. The socket repeats the refresh.
  await refreshCurrentUser().catch(() => undefined);
  router.replace(getGroupPath(group.id));
}
