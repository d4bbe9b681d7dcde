import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context.ts';
import { startHeartbeat } from './heartbeat.ts';
import type { Job } from './job.ts';

/** Also creates or migrates graphile-worker's own schema. */
export function startWorker(pool: Pool, jobs: Job[], context: ServerContext): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    events.once('pool:release', startHeartbeat(pool, workerPool.id, context.logger));
  });
  return run({
    events,
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(payload, context)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(
      () => (level: string, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
}
