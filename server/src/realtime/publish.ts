import sql from 'sql-template-tag';
import { chatApi } from '@homestand/domain/api/chat';
import type { Endpoint } from '@homestand/domain/api/endpoint';
import { usersApi } from '@homestand/domain/api/users';
import type { Database } from '../database/database.ts';
import { userTopic } from '../users/topic.ts';
import type { Topic } from './topic.ts';

export const NOTIFICATION_CHANNEL = 'homestand_changes';

export type ChangeNotification =
  { type: 'topic'; topicName: string; change: unknown } | { type: 'access'; userId: string };

async function sendNotifications(database: Database, notifications: ChangeNotification[]): Promise<void> {
  const payloads = notifications.map((notification) => JSON.stringify(notification));
  await database.execute(sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, unnest(${payloads}::text[]))`);
}

function createTopicNotification<Change>(topic: Topic<Change>, id: string, change: Change): ChangeNotification {
  return { type: 'topic', topicName: `${topic.prefix}:${id}`, change };
}

/** Reaches every server process at commit. A payload is limited to 8,000 bytes, so `change` holds ids only. */
export function publishChange<Change>(
  database: Database,
  topic: Topic<Change>,
  id: string,
  change: Change,
): Promise<void> {
  return sendNotifications(database, [createTopicNotification(topic, id, change)]);
}

/** Makes the user's devices request `endpoint` again. */
export function publishUserChange(database: Database, userId: string, endpoint: Endpoint): Promise<void> {
  return publishUserChanges(database, [userId], endpoint);
}

export function publishUserChanges(database: Database, userIds: string[], endpoint: Endpoint): Promise<void> {
  const notifications = userIds.map((id) => createTopicNotification(userTopic, id, { endpointPath: endpoint.path }));
  return sendNotifications(database, notifications);
}

/** Makes every process check the user's open sockets and subscriptions again. */
export function reauthorizeSockets(database: Database, userId: string): Promise<void> {
  return sendNotifications(database, [{ type: 'access', userId }]);
}

/** Applies a change of the user's roles to their sockets and devices. */
export async function publishAccessChange(database: Database, userId: string): Promise<void> {
  await reauthorizeSockets(database, userId);
  await publishUserChange(database, userId, usersApi.getCurrentUser);
  await publishUserChange(database, userId, chatApi.listChannels);
}
