import sql, { type Sql } from 'sql-template-tag';
import type { chatApi } from '@homestand/domain/api/chat';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import { MAX_UNREAD_COUNT, type Channel } from '@homestand/domain/chat/channel';
import type { Database } from '../database/database.ts';
import { buildReachableCondition, buildUnblockedCondition } from '../safety/blocks.ts';
import { buildProfile } from '../users/profiles.ts';
import { listMessagesByIds } from './messageQueries.ts';

export async function isChannelMember(database: Database, channelId: string, userId: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM channel_members WHERE channel_id = ${channelId} AND user_id = ${userId}`);
  return row !== undefined;
}

export async function listMemberIds(database: Database, channelId: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT user_id AS id FROM channel_members WHERE channel_id = ${channelId}`);
  return rows.map(({ id }) => id);
}

async function selectChannels(database: Database, userId: string, condition: Sql): Promise<Channel[]> {
  const visibleMessages = sql`
    messages WHERE messages.channel_id = channels.id AND ${buildUnblockedCondition(userId, sql`sender_id`)}`;
  const rows = await database.queryRows<Omit<Channel, 'lastMessage'> & { lastMessageId: string | null }>(sql`
    SELECT channels.id, channels.kind, coalesce(teams.name, leagues.name, '@' || peer.username) AS name,
      coalesce(teams.logo_url, leagues.logo_url) AS "logoUrl", teams.color, ${buildProfile(sql`peer.id`)} AS peer,
      coalesce(is_muted, false) AS "isMuted", last_message.id AS "lastMessageId",
      (SELECT count(*) FROM (
        SELECT FROM ${visibleMessages} AND sent_at > coalesce(read_until, 'epoch') AND sender_id <> ${userId}
        ORDER BY sent_at DESC LIMIT ${MAX_UNREAD_COUNT}
      ) unread) AS "unreadCount"
    FROM channel_members
    LEFT JOIN channel_states USING (channel_id, user_id)
    JOIN channels ON channels.id = channel_id
    LEFT JOIN teams ON teams.id = channels.id
    LEFT JOIN leagues ON leagues.id = channels.id
    LEFT JOIN users peer ON peer.id = coalesce(nullif(first_user_id, ${userId}), second_user_id)
    LEFT JOIN LATERAL (SELECT id, sent_at FROM ${visibleMessages} ORDER BY sent_at DESC LIMIT 1) last_message ON true
    WHERE channel_members.user_id = ${userId} AND ${condition}
    ORDER BY last_message.sent_at DESC NULLS LAST, name`);
  const messageIds = rows.flatMap(({ lastMessageId }) => lastMessageId ?? []);
  const messages = await listMessagesByIds(database, messageIds);
  return rows.map(({ lastMessageId, ...channel }) => ({
    ...channel,
    lastMessage: messages.find(({ id }) => id === lastMessageId) ?? null,
  }));
}

export function listChannels(database: Database, userId: string): Promise<Channel[]> {
  const isActiveDirectChannel = sql`last_message.id IS NOT NULL AND ${buildUnblockedCondition(userId, sql`peer.id`)}`;
  return selectChannels(database, userId, sql`(channels.kind <> 'direct' OR ${isActiveDirectChannel})`);
}

export async function findChannel(database: Database, channelId: string, userId: string): Promise<Channel | undefined> {
  return (await selectChannels(database, userId, sql`channel_id = ${channelId}`))[0];
}

/** Gives the league's members a channel, whose id is leagueId. */
export async function insertGroupChannel(database: Database, leagueId: string): Promise<void> {
  await database.execute(sql`INSERT INTO channels (id, kind, league_id) VALUES (${leagueId}, 'group', ${leagueId})`);
}

/** Returns the channel's id, or undefined when `username` names nobody whom userId can message. */
export async function upsertDirectChannel(
  database: Database,
  userId: string,
  username: string,
): Promise<string | undefined> {
  const row = await database.queryOptionalRow<{ id: string }>(sql`
    INSERT INTO channels (kind, first_user_id, second_user_id)
    SELECT 'direct', least(id, ${userId}), greatest(id, ${userId}) FROM users
    WHERE lower(username) = ${username.toLowerCase()} AND ${buildReachableCondition(userId)}
    ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET kind = excluded.kind RETURNING id`);
  return row?.id;
}

/** True for a direct channel whose other member is blocked, has blocked userId or is suspended. */
export async function hasUnreachablePeer(database: Database, channelId: string, userId: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM channels JOIN users ON users.id IN (first_user_id, second_user_id) AND users.id <> ${userId}
    WHERE channels.id = ${channelId} AND NOT (${buildReachableCondition(userId)})`);
  return row !== undefined;
}

/** read_until only advances, and never past the channel's updated_at. */
export async function upsertChannelState(
  database: Database,
  channelId: string,
  userId: string,
  { isMuted, readUntil = 'epoch' }: EndpointBody<typeof chatApi.updateChannelState>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO channel_states (channel_id, user_id, is_muted, read_until)
    SELECT id, ${userId}, ${isMuted ?? false}, least(${readUntil}, updated_at) FROM channels WHERE id = ${channelId}
    ON CONFLICT (channel_id, user_id) DO UPDATE SET
      is_muted = coalesce(${isMuted ?? null}, channel_states.is_muted),
      read_until = greatest(excluded.read_until, channel_states.read_until)`);
}

/** Takes the row lock and returns updated_at, advanced by at least 1 ms, so its order is commit order. */
export async function lockChannel(transaction: Database, channelId: string, now: Date): Promise<string> {
  const { updatedAt } = await transaction.queryRow<{ updatedAt: string }>(sql`
    UPDATE channels SET updated_at = greatest(${now}, updated_at + interval '1 millisecond') WHERE id = ${channelId}
    RETURNING updated_at AS "updatedAt"`);
  return updatedAt;
}
