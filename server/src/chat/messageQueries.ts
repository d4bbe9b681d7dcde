import sql, { type Sql } from 'sql-template-tag';
import type { chatApi } from '@homestand/domain/api/chat';
import type { EndpointQuery } from '@homestand/domain/api/endpoint';
import type { Message } from '@homestand/domain/chat/channel';
import { MESSAGE_PAGE_SIZE, type MessagePage } from '@homestand/domain/chat/history';
import type { Database } from '../database/database.ts';
import { buildUnblockedCondition } from '../safety/blocks.ts';
import { buildProfile } from '../users/profiles.ts';

const MESSAGE_COLUMNS = sql`
  id, channel_id AS "channelId", ${buildProfile(sql`sender_id`)} AS sender, text, sent_at AS "sentAt"`;

export function listMessagesByIds(database: Database, messageIds: string[]): Promise<Message[]> {
  return database.queryRows(sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ANY(${messageIds})`);
}

export async function getMessagePage(
  database: Database,
  channelId: string,
  viewerId: string,
  { since, before }: EndpointQuery<typeof chatApi.listMessages>,
): Promise<MessagePage> {
  // The cursor is read first, so a concurrent message is repeated by the next request and never skipped.
  const changes = await database.queryRow<Pick<MessagePage, 'updatedAt' | 'deletedIds'>>(sql`
    SELECT updated_at AS "updatedAt",
      ARRAY(SELECT message_id FROM deleted_messages WHERE channel_id = id AND deleted_at > ${since ?? 'infinity'}) AS "deletedIds"
    FROM channels WHERE id = ${channelId}`);
  const messages = await database.queryRows<Message>(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE channel_id = ${channelId} AND sent_at > ${since ?? '-infinity'} AND sent_at < ${before ?? 'infinity'}
      AND ${buildUnblockedCondition(viewerId, sql`sender_id`)}
    ORDER BY sent_at DESC LIMIT ${MESSAGE_PAGE_SIZE + 1}`);
  return { ...changes, messages: messages.slice(0, MESSAGE_PAGE_SIZE), hasOlder: messages.length > MESSAGE_PAGE_SIZE };
}

/** Returns undefined when the id belongs to an existing or deleted message. */
export function insertMessage(
  transaction: Database,
  { id, channelId, senderId, text, sentAt }: Omit<Message, 'sender'> & { senderId: string },
): Promise<Message | undefined> {
  return transaction.queryOptionalRow(sql`
    INSERT INTO messages (id, channel_id, sender_id, text, sent_at)
    SELECT ${id}, ${channelId}, ${senderId}, ${text}, ${sentAt}
    WHERE NOT EXISTS (SELECT FROM deleted_messages WHERE message_id = ${id})
    ON CONFLICT (id) DO NOTHING RETURNING ${MESSAGE_COLUMNS}`);
}

/** Sorted, so that concurrent callers lock the channels in the same order. */
export async function listMessageChannelIds(database: Database, condition: Sql): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT DISTINCT channel_id AS id FROM messages WHERE ${condition} ORDER BY 1`);
  return rows.map(({ id }) => id);
}

export async function deleteChannelMessages(
  transaction: Database,
  channelId: string,
  condition: Sql,
  deletedAt: string,
): Promise<void> {
  await transaction.execute(sql`
    WITH deleted AS (DELETE FROM messages WHERE channel_id = ${channelId} AND ${condition} RETURNING id, channel_id)
    INSERT INTO deleted_messages (message_id, channel_id, deleted_at) SELECT id, channel_id, ${deletedAt} FROM deleted`);
}
