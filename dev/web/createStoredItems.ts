import { usersApi } from '@homestand/domain/api/users';
import type { ApiClient } from '../backend/ApiClient.ts';

function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 1 });
}

/** The localStorage items that start the web build with leagueId chosen and `user` signed in. */
export async function createStoredItems({
  leagueId,
  user,
}: {
  leagueId?: string;
  user?: ApiClient;
}): Promise<{ name: string; value: string }[]> {
  const items: Record<string, string> = leagueId ? { 'store:preferences': serializeStore({ leagueId }) } : {};
  if (user?.token) {
    items.token = user.token;
    items['store:session'] = serializeStore({
      user: await user.call(usersApi.getCurrentUser, {}),
      cacheOwnerId: user.userId,
    });
  }
  return Object.entries(items).map(([name, value]) => ({ name, value }));
}
