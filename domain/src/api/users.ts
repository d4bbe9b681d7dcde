import { z } from 'zod';
import { nameSchema } from '../common/schemas.ts';
import { usernameSchema } from '../users/profile.ts';
import { themePreferenceSchema, userSchema } from '../users/user.ts';
import { defineEndpoint } from './endpoint.ts';

export const usersApi = {
  getCurrentUser: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user.',
    response: userSchema,
  }),
  updateCurrentUser: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: "Change the signed-in user's profile.",
    body: z
      .object({
        displayName: nameSchema,
        username: usernameSchema,
        hasAcceptedTerms: z.literal(true),
        theme: themePreferenceSchema,
        acceptsAlertEmails: z.boolean(),
      })
      .partial(),
    response: userSchema,
  }),
};
