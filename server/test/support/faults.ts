import sql from 'sql-template-tag';
import { expect, onTestFinished, vi } from 'vitest';
import { startNetworkProxy } from './networkProxy.ts';
import { createDeployment, SERVER_APPLICATION_NAME } from './production.ts';

const SERVER_CONNECTIONS = sql`
  pg_stat_activity WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`;

/** A deployment that ends with the current test. */
export async function createTestDeployment() {
  const deployment = await createDeployment();
  onTestFinished(deployment.close);
  return deployment;
}

/** A proxy that ends with the current test. */
export async function startTestProxy(targetUrl, defaultPort) {
  const proxy = await startNetworkProxy(targetUrl, defaultPort);
  onTestFinished(proxy.close);
  return proxy;
}

/** The timeout leaves room for a dead worker's heartbeat to expire on a loaded machine. */
export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, { timeout: 150_000, interval: 25 });
}

export function waitForJobs(database) {
  return waitUntil(async () =>
    expect(await database.queryRows(sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`)).toEqual([]),
  );
}

export function terminateServerConnections(database) {
  return database.execute(sql`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
}

export function waitForBlockedQueries(database, expectedCount) {
  return waitUntil(async () =>
    expect(await database.execute(sql`SELECT FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`)).toBe(
      expectedCount,
    ),
  );
}

/** Holds the locks of `statement` while `callback` runs, which stops the server's work at a known point. */
export function holdLocks(database, statement, callback) {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(statement);
    await callback(transaction);
  });
}
