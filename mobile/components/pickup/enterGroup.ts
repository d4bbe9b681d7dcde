import { router } from 'expo-router';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { getGroupPath } from '@homestand/domain/links/paths';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { callApi } from '@/services/apiClient';
import { refreshCurrentUser } from '@/services/profile';
import { getQueryKey, queryClient } from '@/services/queryClient';

/** The stored list is the only way to a group after an offline start. */
function prefetchGroups(): Promise<void> {
  const { listGroups } = pickupGroupsApi;
  return queryClient.prefetchQuery({
    queryKey: getQueryKey(listGroups, {}),
    queryFn: () => callApi(listGroups, {}),
    staleTime: 0,
  });
}

/** Replaces the form that created or joined `group` with the group's screen. */
export async function enterGroup(group: PickupGroup): Promise<void> {
  // The write has succeeded, so a failure here must not invite a second one. The socket repeats the refresh.
  await Promise.allSettled([refreshCurrentUser(), prefetchGroups()]);
  router.replace(getGroupPath(group.id));
}
