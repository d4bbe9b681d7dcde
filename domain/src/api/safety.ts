import { z } from 'zod';
import { nameSchema } from '../common/schemas.ts';
import { profileSchema, stripUsernamePrefix } from '../users/profile.ts';
import { defineEndpoint } from './endpoint.ts';

export const USER_SEARCH_LIMIT = 20;

const profileListSchema = z.object({ users: z.array(profileSchema) });

export const safetyApi = {
  searchUsers: defineEndpoint({
    method: 'GET',
    path: '/users',
    summary: `Find up to ${USER_SEARCH_LIMIT} users whom the caller can message, by the start of their username.`,
    query: z.object({ query: nameSchema.overwrite(stripUsernamePrefix) }),
    response: profileListSchema,
  }),
  listBlockedUsers: defineEndpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the users whom the caller has blocked.',
    response: profileListSchema,
  }),
  blockUser: defineEndpoint({
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: "Hide a user's content from the caller, and stop direct messages both ways.",
  }),
  unblockUser: defineEndpoint({ method: 'DELETE', path: '/me/blocks/:userId', summary: 'Remove a block.' }),
  listSuspendedUsers: defineEndpoint({
    method: 'GET',
    path: '/suspensions',
    summary: 'List the suspended accounts.',
    response: profileListSchema,
  }),
  liftSuspension: defineEndpoint({
    method: 'DELETE',
    path: '/suspensions/:userId',
    summary: 'Let a suspended user sign in again.',
  }),
};
