import { z } from 'zod';
import { inboxAlertSchema } from '../alerts/alert.ts';
import { messageSchema } from '../chat/channel.ts';
import { gameSchema } from '../games/game.ts';

export const SOCKET_PATH = '/ws';
export const SOCKET_PROTOCOL = 'homestand';
/** Browsers cannot set handshake headers, so the token may travel as a second subprotocol with this prefix. */
export const TOKEN_PROTOCOL_PREFIX = 'bearer.';
/** A refused handshake looks like a lost network to clients, so a bad token gets its own close code. */
export const INVALID_TOKEN_CLOSE_CODE = 4401;

const topic = z.string().max(100);

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), topic }),
  z.object({ type: z.literal('unsubscribe'), topic }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('subscribed'),
      topic,
      updatedAt: z.string().optional().describe("A league's last change"),
    })
    .describe('Fetch what changed before now; sent again after a gap'),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('error'), topic: topic.optional(), code: z.string(), message: z.string() }),
  z.object({ type: z.literal('game.updated'), topic, game: gameSchema, updatedAt: z.string() }),
  z
    .object({ type: z.literal('league.updated'), topic, updatedAt: z.string() })
    .describe('Any other change: fetch again'),
  z.object({ type: z.literal('message.created'), topic, message: messageSchema }),
  z.object({ type: z.literal('channel.updated'), topic }).describe('Messages were deleted: fetch with `since`'),
  z.object({ type: z.literal('alert.created'), topic, alert: inboxAlertSchema }),
  z.object({ type: z.literal('user.updated'), topic, endpointPath: z.string() }).describe('Fetch that endpoint again'),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

export function getLeagueTopic(leagueId: string): string {
  return `league:${leagueId}`;
}

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

export function getChannelTopic(channelId: string): string {
  return `channel:${channelId}`;
}

export function parseTopic(topicName: string): { prefix: string; id: string } {
  const [prefix = '', ...idParts] = topicName.split(':');
  return { prefix, id: idParts.join(':') };
}
