import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { JOBS, ROUTES, TOPICS } from './features.ts';
import { createApp } from './http/createApp.ts';
import { prepareDrain } from './http/drain.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { startWorker } from './jobs/worker.ts';
import { startSocketServer } from './realtime/socketServer.ts';

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting work and waits for running requests and jobs. The caller ends the pool. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the API, the sockets and the job worker. */
export async function createServer({ pool, ...dependencies }: ServerDependencies): Promise<RunningServer> {
  const context: ServerContext = {
    ...dependencies,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool),
  };
  await migrateDatabase(context.settings.databaseUrl, context.logger);

  const worker = await startWorker(pool, JOBS, context);
  const httpServer = http.createServer(createApp(ROUTES, context));
  const drainRequests = prepareDrain(httpServer);
  const socketServer = await startSocketServer(httpServer, pool, TOPICS, context);
  await once(httpServer.listen(context.settings.port, context.settings.host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close() {
      socketServer.close();
      await Promise.all([drainRequests(), worker.stop()]);
    },
  };
}
