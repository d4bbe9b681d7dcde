import { safetyApi } from '@homestand/domain/api/safety';
import { usersApi } from '@homestand/domain/api/users';
import { allowOperators, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { deleteBlock, insertBlock, listBlockedUsers, searchReachableUsers } from './blocks.ts';
import { liftSuspension, listSuspendedUsers } from './suspensions.ts';

export const safetyRoutes: Route[] = [
  defineRoute(safetyApi.searchUsers, allowSignedIn, async ({ session, query }, { database }) => ({
    users: await searchReachableUsers(database, session.userId, query.query),
  })),
  defineRoute(safetyApi.listBlockedUsers, allowSignedIn, async ({ session }, { database }) => ({
    users: await listBlockedUsers(database, session.userId),
  })),
  defineRoute(safetyApi.blockUser, allowSignedIn, async ({ session, params }, { database }) => {
    await insertBlock(database, session.userId, params.userId);
    await publishUserChange(database, session.userId, usersApi.getCurrentUser);
  }),
  defineRoute(safetyApi.unblockUser, allowSignedIn, async ({ session, params }, { database }) => {
    await deleteBlock(database, session.userId, params.userId);
    await publishUserChange(database, session.userId, usersApi.getCurrentUser);
  }),
  defineRoute(safetyApi.listSuspendedUsers, allowOperators, async (_input, { database }) => ({
    users: await listSuspendedUsers(database),
  })),
  defineRoute(safetyApi.liftSuspension, allowOperators, ({ params }, { database }) =>
    liftSuspension(database, params.userId),
  ),
];
