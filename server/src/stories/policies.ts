import { allowSignedIn, allowViewers, type Policy } from '../access/policies.ts';
import type { LeagueScope } from '../access/queries.ts';
import { authenticateToken } from '../auth/tokens.ts';

/** Anyone. userId is null for a guest and for an invalid token. */
export const allowOptionalSession: Policy<{ userId: string | null }> = {
  audience: ['anyone'],
  async authorize({ token }, context) {
    const session = token === null ? null : await authenticateToken(context, token);
    return { userId: session?.userId ?? null };
  },
};

/** Adds the check of allowViewers, which refuses non-members of a pickup group. */
function restrictToViewers<Grant>(
  policy: Policy<Grant>,
  audience: Policy<Grant>['audience'],
): Policy<Grant & { scope: LeagueScope }> {
  return {
    audience,
    authorize: async (request, context) => ({
      ...(await policy.authorize(request, context)),
      ...(await allowViewers.authorize(request, context)),
    }),
  };
}

export const allowStoryReaders = restrictToViewers(allowOptionalSession, ['viewer']);
export const allowStoryAuthors = restrictToViewers(allowSignedIn, ['signedIn']);
