import sql from 'sql-template-tag';
import { alertsApi } from '@homestand/domain/api/alerts';
import { chatApi } from '@homestand/domain/api/chat';
import { getChatPath } from '@homestand/domain/links/paths';
import { allowSignedIn } from '../access/policies.ts';
import { markPathAlertsRead } from '../alerts/inboxQueries.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { listChannels, upsertChannelState } from './channelQueries.ts';
import { getMessagePage } from './messageQueries.ts';
import { allowChannelMembers } from './policy.ts';
import { deleteMessages, getChannel, openDirectChannel, sendMessage } from './service.ts';

const MESSAGES_PER_ACCOUNT: RateLimit = { name: 'messages from one account', maxCount: 120, windowMinutes: 1 };
const MESSAGES_PER_IP: RateLimit = { name: 'messages from one network', maxCount: 3_000, windowMinutes: 1 };

export const chatRoutes: Route[] = [
  defineRoute(chatApi.listChannels, allowSignedIn, async ({ session }, { database }) => ({
    channels: await listChannels(database, session.userId),
  })),
  defineRoute(chatApi.openDirectChannel, allowSignedIn, ({ session, body }, context) =>
    openDirectChannel(context, session.userId, body.username),
  ),
  defineRoute(chatApi.getChannel, allowChannelMembers, ({ session, params }, { database }) =>
    getChannel(database, params.channelId, session.userId),
  ),
  defineRoute(chatApi.updateChannelState, allowChannelMembers, async ({ session, params, body }, { database }) => {
    await upsertChannelState(database, params.channelId, session.userId, body);
    await publishUserChange(database, session.userId, chatApi.listChannels);
    if (body.readUntil && (await markPathAlertsRead(database, session.userId, getChatPath(params.channelId)))) {
      await publishUserChange(database, session.userId, alertsApi.listAlerts);
    }
  }),
  defineRoute(chatApi.listMessages, allowChannelMembers, ({ session, params, query }, { database }) =>
    getMessagePage(database, params.channelId, session.userId, query),
  ),
  defineRoute(chatApi.sendMessage, allowChannelMembers, async ({ session, params, body, ipAddress }, context) => {
    await context.rateLimiter.consume(MESSAGES_PER_ACCOUNT, session.userId);
    await context.rateLimiter.consume(MESSAGES_PER_IP, ipAddress);
    return sendMessage(context, params.channelId, session.userId, body);
  }),
  defineRoute(chatApi.deleteMessage, allowChannelMembers, async ({ session, params }, context) => {
    const condition = sql`id = ${params.messageId} AND channel_id = ${params.channelId} AND sender_id = ${session.userId}`;
    if (!(await deleteMessages(context, condition))) throw createNotFoundError('Message');
  }),
];
