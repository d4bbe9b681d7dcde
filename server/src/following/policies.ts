import { allowSignedIn, allowViewers, type Policy } from '../access/policies.ts';
import { authenticateToken, type Session } from '../auth/tokens.ts';

/** A signed-in user who may see the path's league. */
export const allowSignedInViewers: Policy<{ session: Session }> = {
  audience: ['signedIn'],
  async authorize(request, context) {
    const grant = await allowSignedIn.authorize(request, context);
    await allowViewers.authorize(request, context);
    return grant;
  },
};

/** Anyone. The handler gets a null session without a valid token, and must filter private data itself. */
export const allowOptionalSession: Policy<{ session: Session | null }> = {
  audience: ['anyone'],
  authorize: async ({ token }, context) => ({
    session: token === null ? null : await authenticateToken(context, token),
  }),
};
