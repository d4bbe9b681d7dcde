import { afterAll, afterEach } from 'vitest';
import { startTemporaryBackend } from '../../../dev/backend/startBackend.ts';
import { createDeployment } from './production.ts';

/** Starts a server on a new database for the calling test file. Await it at the top level. */
export async function startTestBackend(environment = {}) {
  const backend = await startTemporaryBackend(environment);
  afterEach(() => {
    backend.clock.offsetMs = 0;
  });
  afterAll(() => backend.close());
  return backend;
}

/** The same for the built server. vitest.config.ts must list the calling file, so that the build runs first. */
export async function startProductionBackend(environment = {}) {
  const deployment = await createDeployment();
  afterAll(deployment.close);
  return deployment.startServer(environment);
}
