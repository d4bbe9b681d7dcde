import sql from 'sql-template-tag';
import { createExcerpt, type Message } from '@homestand/domain/chat/channel';
import { getChatPath } from '@homestand/domain/links/paths';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import type { Database } from '../database/database.ts';
import type { Job } from '../jobs/job.ts';
import { buildUnblockedCondition } from '../safety/blocks.ts';
import { findChannel } from './channelQueries.ts';
import { listMessagesByIds } from './messageQueries.ts';

/** A member who has the chat open marks the message as read within this delay, and gets no alert. */
export const ALERT_DELAY_MS = 2_000;
/** The minimum interval between one channel's alerts to a member who has not read the last one's message. */
const ALERT_INTERVAL = '15 minutes';

/** Records the alert in each recipient's state and returns their ids, so a repeated job returns none. */
async function claimRecipientIds(transaction: Database, { channelId, sender, sentAt }: Message): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    INSERT INTO channel_states AS state (channel_id, user_id, alerted_until)
    SELECT channel_id, user_id, ${sentAt} FROM channel_members JOIN users ON users.id = user_id
    WHERE channel_id = ${channelId} AND user_id <> ${sender.id} AND NOT is_suspended
      AND ${buildUnblockedCondition(sql`user_id`, sender.id)}
    ORDER BY user_id
    ON CONFLICT (channel_id, user_id) DO UPDATE SET alerted_until = excluded.alerted_until
    WHERE NOT state.is_muted AND state.read_until < excluded.alerted_until
      AND state.alerted_until <= greatest(state.read_until, excluded.alerted_until - ${ALERT_INTERVAL}::interval)
    RETURNING user_id AS id`);
  return rows.map(({ id }) => id);
}

export const announceMessageJob: Job<{ messageId: string }> = {
  name: 'announce_message',
  run: ({ messageId }, { database, clock }) =>
    database.runTransaction(async (transaction) => {
      const [message] = await listMessagesByIds(transaction, [messageId]);
      const channel = message && (await findChannel(transaction, message.channelId, message.sender.id));
      if (!channel) return;
      const senderName = `@${message.sender.username}`;
      const excerpt = createExcerpt(message.text);
      const alert = {
        userIds: await claimRecipientIds(transaction, message),
        // The trigger delete_message_alerts finds the alert by this key.
        dedupeKey: messageId,
        title: channel.peer ? senderName : channel.name,
        body: channel.peer ? excerpt : `${senderName}: ${excerpt}`,
        path: getChatPath(channel.id),
      };
      await enqueueAlerts(transaction, [alert], clock.now());
    }),
};
