import sql from 'sql-template-tag';
import { postsApi } from '@homestand/domain/api/posts';
import type { Database } from '../database/database.ts';
import { publishChange } from '../realtime/publish.ts';
import { userTopic } from '../users/topic.ts';

export function listDismissals(database: Database, userId: string): Promise<{ postIds: string[] }> {
  return database.queryRow(sql`SELECT ARRAY(SELECT post_id FROM dismissals WHERE user_id = ${userId}) AS "postIds"`);
}

export async function dismissPosts(database: Database, userId: string, postIds: string[]): Promise<void> {
  const insertedCount = await database.execute(sql`
    INSERT INTO dismissals (user_id, post_id)
    SELECT ${userId}, id FROM posts WHERE id = ANY(${postIds}) FOR KEY SHARE ON CONFLICT DO NOTHING`);
  if (insertedCount > 0)
    await publishChange(database, userTopic, userId, { endpointPath: postsApi.listDismissals.path });
}
