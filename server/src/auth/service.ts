import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH } from '@homestand/domain/api/auth';
import { ApiError } from '@homestand/domain/api/errors';
import type { User } from '@homestand/domain/users/user';
import type { ServerContext } from '../context.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { reauthorizeSockets } from '../realtime/publish.ts';
import { upsertUser } from '../users/queries.ts';
import { getUser } from '../users/service.ts';
import { countCodeAttempt, deleteSession, deleteSignInCode, replaceSignInCode } from './queries.ts';
import { issueToken, type Session } from './tokens.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

const CODES_PER_EMAIL: RateLimit = { name: 'codes for one email address', maxCount: 10, windowMinutes: 60 };
// Sized for a hall of 200 people behind one IP address.
const CODES_PER_IP: RateLimit = { name: 'codes from one network', maxCount: 1_000, windowMinutes: 60 };
const ATTEMPTS_PER_IP: RateLimit = { name: 'sign-in attempts from one network', maxCount: 2_000, windowMinutes: 60 };

function hashCode({ settings }: ServerContext, email: string, code: string): Buffer {
  return createHmac('sha256', settings.jwtSecret).update(`sign-in-code:${email}:${code}`).digest();
}

function createCodeError(code: string, message: string): ApiError {
  return new ApiError(400, { code, message, fieldErrors: { code: message } });
}

export async function sendSignInCode(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  await context.rateLimiter.consume(CODES_PER_IP, ipAddress);
  await context.rateLimiter.consume(CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000);
  await replaceSignInCode(context.database, email, hashCode(context, email, code), expiresAt);
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Homestand code`,
      text: `Your Homestand sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.\n`,
    });
  } catch (error) {
    context.logger.error(error, 'SMTP delivery of a sign-in code failed');
    throw new ApiError(503, {
      code: 'mail_unavailable',
      message: "We can't send email right now. Try again in a few minutes.",
    });
  }
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<{ token: string; user: User }> {
  await context.rateLimiter.consume(ATTEMPTS_PER_IP, ipAddress);

  const expiredError = createCodeError('code_expired', 'That code no longer works. Ask for a new one.');
  const storedHash = await countCodeAttempt(context.database, email, MAX_CODE_ATTEMPTS, context.clock.now());
  if (!storedHash) throw expiredError;
  if (!timingSafeEqual(storedHash, hashCode(context, email, code))) {
    throw createCodeError('code_incorrect', "That code isn't right. Check the newest email.");
  }

  return context.database.runTransaction(async (transaction) => {
    if (!(await deleteSignInCode(transaction, email, storedHash))) throw expiredError;
    const userId = await upsertUser(transaction, email, context.clock.now());
    return {
      token: await issueToken(context, transaction, userId),
      user: await getUser({ ...context, database: transaction }, userId),
    };
  });
}

export async function revokeSession({ database }: ServerContext, session: Session): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteSession(transaction, session.id);
    await reauthorizeSockets(transaction, session.userId);
  });
}
