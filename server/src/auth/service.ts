import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH } from '@homestand/domain/api/auth';
import { ApiError } from '@homestand/domain/api/errors';
import { MINUTE_MS } from '@homestand/domain/common/durations';
import type { User } from '@homestand/domain/users/user';
import type { ServerContext } from '../context.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { reauthorizeSockets } from '../realtime/publish.ts';
import { requireActiveAccount } from '../safety/suspensions.ts';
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

/** A code works only for the purpose that its email named. */
const CODE_NAMES = { signIn: 'sign-in code', deletion: 'account deletion code' };

interface CodeRequest {
  purpose: keyof typeof CODE_NAMES;
  email: string;
  ipAddress: string;
}

function hashCode({ settings }: ServerContext, { purpose, email }: CodeRequest, code: string): Buffer {
  return createHmac('sha256', settings.jwtSecret).update(`${purpose}-code:${email}:${code}`).digest();
}

function createCodeError(code: string, message: string): ApiError {
  return new ApiError(400, { code, message, fieldErrors: { code: message } });
}

export async function sendCode(context: ServerContext, request: CodeRequest): Promise<void> {
  const { purpose, email, ipAddress } = request;
  await context.rateLimiter.consume(CODES_PER_IP, ipAddress);
  await context.rateLimiter.consume(CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceSignInCode(context.database, email, hashCode(context, request, code), expiresAt);
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Homestand ${CODE_NAMES[purpose]}`,
      text: `Your Homestand ${CODE_NAMES[purpose]} is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.\n`,
    });
  } catch (error) {
    context.logger.error(error, 'SMTP delivery of a one-time code failed');
    throw new ApiError(503, {
      code: 'mail_unavailable',
      message: "We can't send email right now. Try again in a few minutes.",
    });
  }
}

/** Runs `callback` in the transaction that uses up the code, so the code stays valid when it throws. */
export async function redeemCode<Result>(
  context: ServerContext,
  request: CodeRequest & { code: string },
  callback: (transactionContext: ServerContext) => Promise<Result>,
): Promise<Result> {
  const { email, code, ipAddress } = request;
  await context.rateLimiter.consume(ATTEMPTS_PER_IP, ipAddress);

  const expiredError = createCodeError('code_expired', 'That code no longer works. Ask for a new one.');
  const storedHash = await countCodeAttempt(context.database, email, MAX_CODE_ATTEMPTS, context.clock.now());
  if (!storedHash) throw expiredError;
  if (!timingSafeEqual(storedHash, hashCode(context, request, code))) {
    throw createCodeError('code_incorrect', "That code isn't right. Check the newest email.");
  }

  return context.database.runTransaction(async (transaction) => {
    if (!(await deleteSignInCode(transaction, email, storedHash))) throw expiredError;
    return callback({ ...context, database: transaction });
  });
}

export function verifySignInCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<{ token: string; user: User }> {
  return redeemCode(context, { purpose: 'signIn', email, code, ipAddress }, async (transactionContext) => {
    const userId = await upsertUser(transactionContext.database, email, context.clock.now());
    await requireActiveAccount(transactionContext, userId);
    return {
      token: await issueToken(context, transactionContext.database, userId),
      user: await getUser(transactionContext, userId),
    };
  });
}

export async function revokeSession({ database }: ServerContext, session: Session): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteSession(transaction, session.id);
    await reauthorizeSockets(transaction, session.userId);
  });
}
