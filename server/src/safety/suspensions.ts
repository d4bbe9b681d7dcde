import sql from 'sql-template-tag';
import { ApiError } from '@homestand/domain/api/errors';
import type { Profile } from '@homestand/domain/users/profile';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createConflictError } from '../http/errors.ts';
import { reauthorizeSockets } from '../realtime/publish.ts';
import { getUser } from '../users/service.ts';

const EMAIL_HASH = sql`sha256(convert_to(users.email, 'UTF8'))`;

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

/** Call before deleting userId, so that a suspended user cannot register the same address again. */
export async function retainSuspension(transaction: Database, userId: string): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO retained_suspensions (id, username, email_hash)
    SELECT id, username, ${EMAIL_HASH} FROM users WHERE id = ${userId} AND is_suspended`);
}

export async function liftSuspension(database: Database, userId: string): Promise<void> {
  await database.execute(sql`UPDATE users SET is_suspended = false WHERE id = ${userId}`);
  await database.execute(sql`DELETE FROM retained_suspensions WHERE id = ${userId}`);
}

export function listSuspendedUsers(database: Database): Promise<Profile[]> {
  return database.queryRows(sql`
    SELECT id, username FROM users WHERE is_suspended
    UNION ALL SELECT id, username FROM retained_suspensions ORDER BY username`);
}

export async function requireActiveAccount({ database, settings }: ServerContext, userId: string): Promise<void> {
  const suspension = await database.queryOptionalRow(sql`
    SELECT FROM users LEFT JOIN retained_suspensions ON email_hash = ${EMAIL_HASH}
    WHERE users.id = ${userId} AND (is_suspended OR email_hash IS NOT NULL)`);
  if (!suspension) return;
  throw new ApiError(403, {
    code: 'account_suspended',
    message: `This account is suspended for breaking the terms. To appeal, write to ${settings.contactEmail}.`,
  });
}
