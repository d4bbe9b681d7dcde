import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { usersApi } from '@homestand/domain/api/users';
import type { User } from '@homestand/domain/users/user';
import { updateSessionUser } from '@/store/session';
import { callApi } from './apiClient';
import { sendMutation } from './mutations';

export async function saveProfile(body: EndpointBody<typeof usersApi.updateCurrentUser>): Promise<void> {
  updateSessionUser(await sendMutation(usersApi.updateCurrentUser, { body }));
}

export async function refreshCurrentUser(): Promise<User> {
  const user = await callApi(usersApi.getCurrentUser, {});
  updateSessionUser(user);
  return user;
}
