import { z } from 'zod';
import { channelSchema, messageSchema } from '../chat/channel.ts';
import { MESSAGE_PAGE_SIZE, messagePageSchema } from '../chat/history.ts';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/schemas.ts';
import { usernameSchema } from '../users/profile.ts';
import { defineEndpoint } from './endpoint.ts';

export const chatApi = {
  listChannels: defineEndpoint({
    method: 'GET',
    path: '/me/channels',
    summary: "List the caller's conversations, most recent first. A direct channel is listed once it has a message.",
    response: z.object({ channels: z.array(channelSchema) }),
  }),
  openDirectChannel: defineEndpoint({
    method: 'POST',
    path: '/me/channels',
    summary: 'Get the direct channel with a user, creating it on first use.',
    body: z.object({ username: usernameSchema }),
    response: channelSchema,
  }),
  getChannel: defineEndpoint({
    method: 'GET',
    path: '/channels/:channelId',
    summary: 'Get one conversation.',
    response: channelSchema,
  }),
  updateChannelState: defineEndpoint({
    method: 'PATCH',
    path: '/channels/:channelId/state',
    summary: 'Mute a channel for the caller, or mark its messages as read.',
    body: z
      .object({ isMuted: z.boolean(), readUntil: instantSchema.describe('The sentAt of the newest message seen') })
      .partial(),
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/channels/:channelId/messages',
    summary: `List the newest ${MESSAGE_PAGE_SIZE} messages sent after \`since\` and before \`before\`.`,
    query: z.object({ since: instantSchema, before: instantSchema }).partial(),
    response: messagePageSchema,
  }),
  sendMessage: defineEndpoint({
    method: 'POST',
    path: '/channels/:channelId/messages',
    summary: 'Send a message. It needs a username and accepted terms, and offensive words are masked.',
    body: z.object({
      id: idSchema.optional().describe('A UUID from the client. Repeating it returns the first message'),
      text: createTextSchema(LIMITS.messageLength).min(1, 'Write a message.'),
    }),
    response: messageSchema,
    status: 201,
    ignoresIdempotencyKey: true,
  }),
  deleteMessage: defineEndpoint({
    method: 'DELETE',
    path: '/channels/:channelId/messages/:messageId',
    summary: "Delete one of the caller's messages for everyone.",
  }),
};
