import { hash } from 'node:crypto';
import type { Request } from 'express';
import sql from 'sql-template-tag';
import { acceptsIdempotencyKey, IDEMPOTENCY_KEY_HEADER, type Endpoint } from '@homestand/domain/api/endpoint';
import type { Session } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';

interface KeyedRequest {
  endpoint: Endpoint;
  request: Request;
  session?: Session;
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
  const requestHash = hash('sha256', JSON.stringify([key, request.url, request.body]), 'buffer');
  const isSameRequest = sql`user_id = ${session.userId} AND request_hash = ${requestHash}`;

  return context.database.runTransaction(async (transaction) => {
    // A concurrent repeat waits here until the first request commits or rolls back.
    const insertedCount = await transaction.execute(sql`
      INSERT INTO idempotent_requests (user_id, request_hash, created_at)
      VALUES (${session.userId}, ${requestHash}, ${context.clock.now()}) ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) {
      const statement = sql`SELECT response FROM idempotent_requests WHERE ${isSameRequest}`;
      return (await transaction.queryRow<{ response: unknown }>(statement)).response;
    }
    const response = await runHandler({ ...context, database: transaction });
    await transaction.execute(sql`
      UPDATE idempotent_requests SET response = ${JSON.stringify(response)} WHERE ${isSameRequest}`);
    return response;
  });
}
