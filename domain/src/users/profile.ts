import { z } from 'zod';
import type { User } from './user.ts';

export const USERNAME_RULE = 'Use 3 to 20 letters, digits or underscores.';

/** People type the "@" that they see before every username. */
export function stripUsernamePrefix(text: string): string {
  return text.replace(/^@/, '');
}

export const usernameSchema = z
  .string(USERNAME_RULE)
  .trim()
  .overwrite(stripUsernamePrefix)
  .regex(/^\w{3,20}$/, USERNAME_RULE);

/** All that chats, stories and reports reveal of a user. */
export const profileSchema = z.object({ id: z.string(), username: z.string() }).meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

/** Reacting needs a username. Posting also needs accepted terms. */
export type ProfileLevel = 'username' | 'posting';

export function findMissingProfileStep(user: User, level: ProfileLevel): 'username' | 'terms' | null {
  if (user.username === null) return 'username';
  return level === 'posting' && !user.hasAcceptedTerms ? 'terms' : null;
}
