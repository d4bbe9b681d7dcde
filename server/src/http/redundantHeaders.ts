import type { Request, Response } from 'express';
import { SERVER_TIME_HEADER } from '@homestand/domain/api/health';

/** What a 304 needs. A client keeps the other headers with its stored response. */
const NOT_MODIFIED_HEADER_PATTERN = new RegExp(
  `^(access-control-.*|cache-control|etag|vary|connection|${SERVER_TIME_HEADER})$`,
  'i',
);

/** These govern a document's scripts, links and windows. JSON sent with nosniff has none. */
const DOCUMENT_HEADER_NAMES = [
  'Content-Security-Policy',
  'Cross-Origin-Opener-Policy',
  'Origin-Agent-Cluster',
  'Referrer-Policy',
  'X-DNS-Prefetch-Control',
  'X-Download-Options',
  'X-Permitted-Cross-Domain-Policies',
  'X-XSS-Protection',
];

/** Headers are most of what an unchanged refresh of the app transfers. */
export function removeRedundantHeaders(request: Request, response: Response): void {
  if (request.fresh) {
    for (const name of response.getHeaderNames()) {
      if (!NOT_MODIFIED_HEADER_PATTERN.test(name)) response.removeHeader(name);
    }
  } else if (response.get('Content-Type')?.startsWith('application/json')) {
    for (const name of DOCUMENT_HEADER_NAMES) response.removeHeader(name);
  }
}
