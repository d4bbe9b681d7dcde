import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '@homestand/domain/api/errors';
import { MINUTE_MS } from '@homestand/domain/common/durations';
import { formatCount } from '@homestand/domain/common/text';
import { rethrowDriverError } from '../database/errors.ts';

export interface RateLimit {
  /** Plural noun phrase for the 429 message, unique among limits, such as "codes for one email address". */
  name: string;
  maxCount: number;
  windowMinutes: number;
}

export interface RateLimiter {
  /** Counts one use by `key` and throws a 429 past the limit. Call it outside transactions: it uses the pool. */
  consume(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const limiters = new Map<RateLimit, RateLimiterPostgres>();
  return {
    async consume(limit, key) {
      const limiter =
        limiters.get(limit) ??
        new RateLimiterPostgres({
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          keyPrefix: limit.name,
          points: limit.maxCount,
          duration: limit.windowMinutes * 60,
        });
      limiters.set(limit, limiter);
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) rethrowDriverError(rejection);
        const window = formatCount(limit.windowMinutes, 'minute');
        const delay = formatCount(Math.ceil(rejection.msBeforeNext / MINUTE_MS), 'minute');
        const message = `The limit is ${limit.maxCount} ${limit.name} in ${window}. Try again in ${delay}.`;
        throw new ApiError(429, { code: 'rate_limited', message });
      }
    },
  };
}
