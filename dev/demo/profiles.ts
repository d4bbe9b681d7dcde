import { usersApi } from '@homestand/domain/api/users';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { ApiClient } from '../backend/ApiClient.ts';
import type { Backend } from '../backend/startBackend.ts';

export async function saveProfile(user: ApiClient, profile: { displayName: string; username: string }): Promise<void> {
  await user.call(usersApi.updateCurrentUser, { body: { ...profile, hasAcceptedTerms: true } });
}

export async function signInWithProfile(backend: Backend, displayName: string, email?: string): Promise<ApiClient> {
  const username = normalizeSearchText(displayName).replace(/\W/g, '_').slice(0, 20);
  const user = await backend.signIn(email ?? `${username}@homestand.test`);
  await saveProfile(user, { displayName, username });
  return user;
}
