import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { usersApi } from '@homestand/domain/api/users';
import { useSession } from '@/store/session';
import { sendMutation } from './mutations';

export async function saveProfile(body: EndpointBody<typeof usersApi.updateCurrentUser>): Promise<void> {
  const user = await sendMutation(usersApi.updateCurrentUser, { body });
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}
