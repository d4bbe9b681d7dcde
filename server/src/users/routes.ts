import { usersApi } from '@homestand/domain/api/users';
import { allowSignedIn } from '../access/policies.ts';
import { createValidationError } from '../http/errors.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { renameUserPlayers } from '../pickup/accounts.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { hasOffensiveWords } from '../safety/wordFilter.ts';
import { updateUser } from './queries.ts';
import { getUser } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute(usersApi.getCurrentUser, allowSignedIn, ({ session }, context) => getUser(context, session.userId)),
  defineRoute(usersApi.updateCurrentUser, allowSignedIn, async ({ session, body }, context) => {
    const refusedField = (['username', 'displayName'] as const).find((field) => hasOffensiveWords(body[field] ?? ''));
    if (refusedField) throw createValidationError({ [refusedField]: "That name isn't allowed." });
    await updateUser(context.database, session.userId, body, context.clock.now());
    await publishUserChange(context.database, session.userId, usersApi.getCurrentUser);
    const user = await getUser(context, session.userId);
    if (body.displayName || body.username) await renameUserPlayers(context, user);
    return user;
  }),
];
