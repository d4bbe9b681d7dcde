import { randomUUID } from 'node:crypto';
import type { Sql } from 'sql-template-tag';
import { chatApi } from '@homestand/domain/api/chat';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { Channel, Message } from '@homestand/domain/chat/channel';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createConflictError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { enqueueJob } from '../jobs/job.ts';
import { publishChange, publishUserChanges } from '../realtime/publish.ts';
import { maskOffensiveWords } from '../safety/wordFilter.ts';
import { requireProfile } from '../users/profiles.ts';
import { findChannel, hasUnreachablePeer, listMemberIds, lockChannel, upsertDirectChannel } from './channelQueries.ts';
import { ALERT_DELAY_MS, announceMessageJob } from './jobs.ts';
import { deleteChannelMessages, insertMessage, listMessageChannelIds, listMessagesByIds } from './messageQueries.ts';
import { channelTopic } from './topic.ts';

async function publishChannelChange(transaction: Database, channelId: string, messageId: string | null): Promise<void> {
  await publishChange(transaction, channelTopic, channelId, { messageId });
  await publishUserChanges(transaction, await listMemberIds(transaction, channelId), chatApi.listChannels);
}

export async function getChannel(database: Database, channelId: string, userId: string): Promise<Channel> {
  const channel = await findChannel(database, channelId, userId);
  if (!channel) throw createNotFoundError('Chat');
  return channel;
}

export async function openDirectChannel(context: ServerContext, userId: string, username: string): Promise<Channel> {
  await requireProfile(context, userId, 'username');
  const channelId = await upsertDirectChannel(context.database, userId, username);
  if (!channelId) throw createValidationError({ username: `You can't message @${username}. Check the username.` });
  return getChannel(context.database, channelId, userId);
}

export async function sendMessage(
  context: ServerContext,
  channelId: string,
  senderId: string,
  { id = randomUUID(), text }: EndpointBody<typeof chatApi.sendMessage>,
): Promise<Message> {
  await requireProfile(context, senderId, 'posting');
  if (await hasUnreachablePeer(context.database, channelId, senderId)) {
    throw createConflictError('user_unreachable', "You can't message this person.");
  }
  const maskedText = maskOffensiveWords(text);
  return context.database.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const sentAt = await lockChannel(transaction, channelId, now);
    const message = await insertMessage(transaction, { id, channelId, senderId, text: maskedText, sentAt });
    if (!message) {
      const [original] = await listMessagesByIds(transaction, [id]);
      if (original?.sender.id === senderId && original.channelId === channelId) return original;
      throw createConflictError('message_id_used', 'This message was already sent.');
    }
    await publishChannelChange(transaction, channelId, id);
    const runAt = new Date(now.getTime() + ALERT_DELAY_MS);
    await enqueueJob(transaction, announceMessageJob, { messageId: id }, { runAt });
    return message;
  });
}

/** Deletes the messages that match `condition`, and records that for `since` requests. Returns false for no match. */
export function deleteMessages({ database, clock }: ServerContext, condition: Sql): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const channelIds = await listMessageChannelIds(transaction, condition);
    for (const channelId of channelIds) {
      const deletedAt = await lockChannel(transaction, channelId, clock.now());
      await deleteChannelMessages(transaction, channelId, condition, deletedAt);
      await publishChannelChange(transaction, channelId, null);
    }
    return channelIds.length > 0;
  });
}
