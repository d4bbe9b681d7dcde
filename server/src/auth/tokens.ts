import type { IncomingMessage } from 'node:http';
import { errors, jwtVerify, SignJWT } from 'jose';
import { DAY_MS } from '@homestand/domain/common/durations';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { findSession, insertSession } from './queries.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
const ALGORITHM = 'HS256';

export interface Session {
  id: string;
  userId: string;
  email: string;
}

export function readBearerToken(request: IncomingMessage): string | null {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** The token names a session row and holds no roles, so deleting the row revokes it. */
export async function issueToken(
  { clock, settings }: ServerContext,
  transaction: Database,
  userId: string,
): Promise<string> {
  const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(await insertSession(transaction, userId, expiresAt))
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(settings.jwtSecret));
}

/** Returns null for a malformed, forged, expired or revoked token. */
export async function authenticateToken(
  { clock, database, settings }: ServerContext,
  token: string,
): Promise<Session | null> {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: clock.now(), requiredClaims: ['jti'] };
    const { payload } = await jwtVerify<{ jti: string }>(token, Buffer.from(settings.jwtSecret), options);
    return (await findSession(database, payload.jti)) ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
