import { z } from 'zod';
import { profileSchema } from '../users/profile.ts';

/** Counting stops here, so a long unread history costs no more than a short one. */
export const MAX_UNREAD_COUNT = 100;
const MAX_EXCERPT_LENGTH = 140;

export const messageSchema = z
  .object({
    id: z.string(),
    channelId: z.string(),
    sender: profileSchema,
    text: z.string(),
    sentAt: z.string().describe('Strictly increasing within the channel'),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const channelSchema = z
  .object({
    id: z.string().describe("The team's id for a team channel, and the league's id for a group channel"),
    kind: z.enum(['team', 'group', 'direct']),
    name: z.string(),
    logoUrl: z.string().nullable(),
    color: z.string().nullable(),
    peer: profileSchema.nullable().describe('The other member of a direct channel'),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.number().describe(`At most ${MAX_UNREAD_COUNT}`),
    isMuted: z.boolean(),
  })
  .meta({ id: 'Channel' });
export type Channel = z.infer<typeof channelSchema>;

export function createExcerpt(text: string): string {
  // By code point: PostgreSQL refuses half of a surrogate pair in jsonb.
  const characters = Array.from(text);
  return characters.length > MAX_EXCERPT_LENGTH ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : text;
}
