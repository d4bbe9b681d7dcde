import sql from 'sql-template-tag';
import { getChannelTopic } from '@homestand/domain/api/socketMessages';
import type { Topic } from '../realtime/topic.ts';
import { listMessagesByIds } from './messageQueries.ts';
import { allowChannelMembers } from './policy.ts';

/** messageId is a new message's, or null after a deletion. */
export const channelTopic: Topic<{ messageId: string | null }> = {
  prefix: 'channel',
  async authorize(channelId, token, context) {
    await allowChannelMembers.authorize({ token, params: { channelId } }, context);
    return {};
  },
  async loadMessages(channelId, { messageId }, { database }) {
    const topic = getChannelTopic(channelId);
    if (messageId === null) return [{ type: 'channel.updated', topic }];
    const messages = await listMessagesByIds(database, [messageId]);
    return messages.map((message) => ({ type: 'message.created', topic, message }));
  },
  async listExcludedUserIds({ messageId }, { database }) {
    const rows = await database.queryRows<{ id: string }>(sql`
      SELECT blocker_id AS id FROM blocks JOIN messages ON sender_id = blocked_id WHERE messages.id = ${messageId}`);
    return rows.map(({ id }) => id);
  },
};
