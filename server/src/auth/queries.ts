import sql from 'sql-template-tag';
import type { Database } from '../database/database.ts';
import type { Session } from './tokens.ts';

export async function replaceSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts and checks in one statement, so concurrent attempts cannot exceed maxAttempts. Returns the stored hash. */
export async function countCodeAttempt(
  database: Database,
  email: string,
  maxAttempts: number,
  now: Date,
): Promise<Buffer | undefined> {
  const row = await database.queryOptionalRow<{ codeHash: Buffer }>(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND attempt_count < ${maxAttempts} AND expires_at > ${now}
    RETURNING code_hash AS "codeHash"`);
  return row?.codeHash;
}

/** Returns false when a concurrent request used the code first. */
export async function deleteSignInCode(database: Database, email: string, codeHash: Buffer): Promise<boolean> {
  return (
    (await database.execute(sql`DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash}`)) > 0
  );
}

export async function insertSession(database: Database, userId: string, expiresAt: Date): Promise<string> {
  const { id } = await database.queryRow<{ id: string }>(sql`
    INSERT INTO sessions (user_id, expires_at) VALUES (${userId}, ${expiresAt}) RETURNING id`);
  return id;
}

export function findSession(database: Database, sessionId: string): Promise<Session | undefined> {
  return database.queryOptionalRow(sql`
    SELECT sessions.id, user_id AS "userId", email
    FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = ${sessionId} AND NOT is_suspended`);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM sign_in_codes WHERE expires_at < ${now}`);
  await database.execute(sql`DELETE FROM sessions WHERE expires_at < ${now}`);
}
