import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { WEB_BUILD_DIRECTORY } from './exportWebBuild.ts';

/** Serves the exported app on a free loopback port, pointed at apiUrl. */
export async function serveWebBuild(apiUrl: string): Promise<{ url: string; close(): void }> {
  const template = await readFile(path.join(WEB_BUILD_DIRECTORY, 'index.html'), 'utf8');
  const page = template.replace('<html', `<html data-api-url="${apiUrl}"`);
  const server = express()
    .use(express.static(WEB_BUILD_DIRECTORY, { index: false, immutable: true, maxAge: '1h' }))
    .use((_request, response) => void response.send(page))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
