import { afterAll, afterEach } from 'vitest';
import { startTemporaryBackend } from '../../../dev/backend/startBackend.ts';

/** Starts a server on a new database for the calling test file. Await it at the top level. */
export async function startTestBackend(environment = {}) {
  const backend = await startTemporaryBackend(environment);
  afterEach(() => {
    backend.clock.offsetMs = 0;
  });
  afterAll(() => backend.close());
  return backend;
}
