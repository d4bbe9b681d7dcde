import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { RawResponse, serializeResponse } from './RawResponse.ts';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

/** Returns the response stored under `key`, or builds it once for all concurrent callers. */
export type ResponseCache = (key: string, buildResult: () => Promise<unknown>) => Promise<RawResponse>;

export function createResponseCache(): ResponseCache {
  const cache = new LRUCache<string, RawResponse, () => Promise<unknown>>({
    max: 20_000,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (response, key) => response.body.length + key.length,
    // A build that is evicted while it runs must still answer its callers.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleResponse, { context: buildResult }) {
      const { body, headers, status } = serializeResponse(await buildResult());
      // A content hash still gives a 304 after a write that changed something else in the league.
      const etag = `"${hash('sha1', body, 'base64url')}"`;
      return new RawResponse(body, { ETag: etag, 'Cache-Control': 'no-cache', ...headers }, status);
    },
  });
  return (key, buildResult) => cache.forceFetch(key, { context: buildResult });
}
