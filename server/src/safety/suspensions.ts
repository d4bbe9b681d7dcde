import sql from 'sql-template-tag';
import { ApiError } from '@homestand/domain/api/errors';
import type { Profile } from '@homestand/domain/users/profile';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createConflictError } from '../http/errors.ts';
import { reauthorizeSockets } from '../realtime/publish.ts';
import { listProfiles } from '../users/profiles.ts';
import { getUser } from '../users/service.ts';

/** Revokes every session and closes its sockets. Roles stay, so lifting the suspension restores them. */
export async function suspendUser(context: ServerContext, userId: string): Promise<void> {
  if ((await getUser(context, userId)).isOperator) {
    throw createConflictError('operator_account', "An operator's account can't be suspended.");
  }
  await context.database.runTransaction(async (transaction) => {
    await transaction.execute(sql`UPDATE users SET is_suspended = true WHERE id = ${userId}`);
    await transaction.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
    await reauthorizeSockets(transaction, userId);
  });
}

export async function liftSuspension(database: Database, userId: string): Promise<void> {
  await database.execute(sql`UPDATE users SET is_suspended = false WHERE id = ${userId}`);
}

export function listSuspendedUsers(database: Database): Promise<Profile[]> {
  return listProfiles(database, sql`is_suspended`);
}

export async function requireActiveAccount({ database, settings }: ServerContext, userId: string): Promise<void> {
  if (!(await database.queryOptionalRow(sql`SELECT FROM users WHERE id = ${userId} AND is_suspended`))) return;
  throw new ApiError(403, {
    code: 'account_suspended',
    message: `This account is suspended for breaking the terms. To appeal, write to ${settings.contactEmail}.`,
  });
}
