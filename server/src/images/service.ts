import type { Session } from '../auth/tokens.ts';
import type { ServerContext } from '../context.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { RawResponse } from '../http/RawResponse.ts';
import type { StoredImage } from './queries.ts';

const YEAR_SECONDS = 365 * 86_400;

export const UPLOADS_PER_ACCOUNT: RateLimit = { name: 'uploads from one account', maxCount: 300, windowMinutes: 60 };
const UPLOADS_PER_IP: RateLimit = { name: 'uploads from one network', maxCount: 2_000, windowMinutes: 60 };

/** Call it before decoding an upload, and outside any transaction. */
export async function consumeUploadLimit(
  { rateLimiter }: ServerContext,
  { session, ipAddress }: { session: Session; ipAddress: string },
): Promise<void> {
  await rateLimiter.consume(UPLOADS_PER_ACCOUNT, session.userId);
  await rateLimiter.consume(UPLOADS_PER_IP, ipAddress);
}

export function createImageResponse({ data, isPrivate, expiresAt }: StoredImage, now: Date): RawResponse {
  const maxAgeSeconds = expiresAt === null ? YEAR_SECONDS : Math.floor((Date.parse(expiresAt) - now.getTime()) / 1000);
  return new RawResponse(data, {
    'Content-Type': 'image/webp',
    'Cache-Control': isPrivate ? 'private, no-store' : `public, max-age=${maxAgeSeconds}, immutable`,
  });
}
