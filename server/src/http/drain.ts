import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';

/**
 * Returns the function that closes `server` after its running requests. Node's own close() leaves a busy keep-alive
 * connection open, so a proxy could go on sending requests over it.
 */
export function prepareDrain(server: Server): () => Promise<void> {
  const openResponses = new Set<ServerResponse>();

  function disableKeepAlive(response: ServerResponse): void {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  }

  server.prependListener('request', (_request, response) => {
    if (!server.listening) disableKeepAlive(response);
    openResponses.add(response.on('close', () => openResponses.delete(response)));
  });
  return async () => {
    openResponses.forEach(disableKeepAlive);
    await once(server.close(), 'close');
  };
}
