import type { Backend } from './startBackend.ts';

/** The number of statements that the server runs during `operation`. */
export async function countQueries(backend: Backend, operation: () => Promise<unknown>): Promise<number> {
  const initialCount = backend.getQueryCount();
  await operation();
  return backend.getQueryCount() - initialCount;
}
