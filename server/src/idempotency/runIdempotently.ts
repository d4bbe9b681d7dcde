import { createHmac } from 'node:crypto';
import type { Request } from 'express';
import { flattenedDecrypt, FlattenedEncrypt, type FlattenedJWE } from 'jose';
import sql from 'sql-template-tag';
import { acceptsIdempotencyKey, IDEMPOTENCY_KEY_HEADER, type Endpoint } from '@homestand/domain/api/endpoint';
import type { Session } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';

interface KeyedRequest {
  endpoint: Endpoint;
  request: Request;
  session?: Session;
}

/** A response can hold a secret, such as an invitation's token, so it is stored under a key that only a repeat derives. */
function encryptResponse(response: unknown, encryptionKey: Buffer): Promise<FlattenedJWE> {
  return new FlattenedEncrypt(Buffer.from(JSON.stringify({ response })))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(encryptionKey);
}

async function decryptResponse(storedResponse: FlattenedJWE, encryptionKey: Buffer): Promise<unknown> {
  const { plaintext } = await flattenedDecrypt(storedResponse, encryptionKey);
  return (JSON.parse(Buffer.from(plaintext).toString()) as { response: unknown }).response;
}

/**
 * With an Idempotency-Key, the handler's writes and its response commit together, and a repeat of the request gets
 * that response. The handler then runs inside a transaction, so it must not use the pool or the rate limiter.
 */
export function runIdempotently(
  context: ServerContext,
  { endpoint, request, session }: KeyedRequest,
  runHandler: (handlerContext: ServerContext) => Promise<unknown>,
): Promise<unknown> {
  const key = request.get(IDEMPOTENCY_KEY_HEADER);
  if (!key || !session || !acceptsIdempotencyKey(endpoint)) return runHandler(context);
  const digest = createHmac('sha512', context.settings.jwtSecret)
    .update(`idempotency:${JSON.stringify([key, request.url, request.body])}`)
    .digest();
  const [requestHash, encryptionKey] = [digest.subarray(0, 32), digest.subarray(32)];
  const isSameRequest = sql`user_id = ${session.userId} AND request_hash = ${requestHash}`;

  return context.database.runTransaction(async (transaction) => {
    // A concurrent repeat waits here until the first request commits or rolls back.
    const insertedCount = await transaction.execute(sql`
      INSERT INTO idempotent_requests (user_id, request_hash, created_at)
      VALUES (${session.userId}, ${requestHash}, ${context.clock.now()}) ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) {
      const statement = sql`SELECT response FROM idempotent_requests WHERE ${isSameRequest}`;
      const row = await transaction.queryRow<{ response: FlattenedJWE }>(statement);
      return decryptResponse(row.response, encryptionKey);
    }
    const response = await runHandler({ ...context, database: transaction });
    const storedResponse = JSON.stringify(await encryptResponse(response, encryptionKey));
    await transaction.execute(sql`UPDATE idempotent_requests SET response = ${storedResponse} WHERE ${isSameRequest}`);
    return response;
  });
}
