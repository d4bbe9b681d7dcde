import { usersApi } from '@homestand/domain/api/users';
import { allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { updateUser } from './queries.ts';
import { getUser } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute(usersApi.getCurrentUser, allowSignedIn, ({ session }, context) => getUser(context, session.userId)),
  defineRoute(usersApi.updateCurrentUser, allowSignedIn, async ({ session, body }, context) => {
    await updateUser(context.database, session.userId, body);
    await publishUserChange(context.database, session.userId, usersApi.getCurrentUser);
    return getUser(context, session.userId);
  }),
];
