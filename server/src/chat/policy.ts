import { allowSignedIn, type Policy } from '../access/policies.ts';
import type { Session } from '../auth/tokens.ts';
import { createForbiddenError } from '../http/errors.ts';
import { isChannelMember } from './channelQueries.ts';

/** An unknown channel is refused like any other, so the response does not reveal which exist. */
export const allowChannelMembers: Policy<{ session: Session }> = {
  audience: ['channelMember'],
  async authorize(request, context) {
    const { session } = await allowSignedIn.authorize(request, context);
    if (await isChannelMember(context.database, request.params.channelId ?? '', session.userId)) return { session };
    throw createForbiddenError('Only its members can use this chat.');
  },
};
