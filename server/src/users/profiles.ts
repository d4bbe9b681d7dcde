import sql, { type Sql } from 'sql-template-tag';
import { findMissingProfileStep, type Profile, type ProfileLevel } from '@homestand/domain/users/profile';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createConflictError } from '../http/errors.ts';
import { getUser } from './service.ts';

const MISSING_STEP_MESSAGES = { username: 'Choose a username first.', terms: 'Accept the terms before you post.' };

/** Throws a 409 with code "username_required" or "terms_required". */
export async function requireProfile(context: ServerContext, userId: string, level: ProfileLevel): Promise<void> {
  const step = findMissingProfileStep(await getUser(context, userId), level);
  if (step) throw createConflictError(`${step}_required`, MISSING_STEP_MESSAGES[step]);
}

/** The Profile, as JSON, of the user whose id is userIdColumn. */
export function buildProfile(userIdColumn: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', profile.id, 'username', profile.username) FROM users profile
    WHERE profile.id = ${userIdColumn})`;
}

/** Users who match `condition` and have a username. A null maxCount lists all. */
export function listProfiles(database: Database, condition: Sql, maxCount: number | null = null): Promise<Profile[]> {
  return database.queryRows(sql`
    SELECT id, username FROM users WHERE username IS NOT NULL AND ${condition}
    ORDER BY lower(username) LIMIT ${maxCount}`);
}
