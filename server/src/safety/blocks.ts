import sql, { type Sql } from 'sql-template-tag';
import { USER_SEARCH_LIMIT } from '@homestand/domain/api/safety';
import type { Profile } from '@homestand/domain/users/profile';
import type { Database } from '../database/database.ts';
import { listProfiles } from '../users/profiles.ts';

/** A user id, or the column that holds one. */
type UserReference = string | Sql;

/** True unless `viewer` has blocked `author`. */
export function buildUnblockedCondition(viewer: UserReference, author: UserReference): Sql {
  return sql`NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewer} AND blocked_id = ${author})`;
}

/** True for each row of `users` that userId can message directly. */
export function buildReachableCondition(userId: string): Sql {
  return sql`users.id <> ${userId} AND NOT users.is_suspended
    AND ${buildUnblockedCondition(userId, sql`users.id`)} AND ${buildUnblockedCondition(sql`users.id`, userId)}`;
}

export function searchReachableUsers(database: Database, userId: string, prefix: string): Promise<Profile[]> {
  const condition = sql`starts_with(lower(username), ${prefix.toLowerCase()}) AND ${buildReachableCondition(userId)}`;
  return listProfiles(database, condition, USER_SEARCH_LIMIT);
}

export function listBlockedUsers(database: Database, blockerId: string): Promise<Profile[]> {
  return listProfiles(database, sql`id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${blockerId})`);
}

/** Throws RowNotFoundError unless blockedId is another user who has a username. */
export async function insertBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.queryRow(sql`
    INSERT INTO blocks (blocker_id, blocked_id)
    SELECT ${blockerId}, id FROM users WHERE id = ${blockedId} AND id <> ${blockerId} AND username IS NOT NULL
    ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET blocked_id = excluded.blocked_id RETURNING blocked_id`);
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.execute(sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}
