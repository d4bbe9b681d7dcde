import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context.ts';
import type { Job } from './job.ts';

/** Also creates or migrates graphile-worker's own schema. */
export function startWorker(pool: Pool, jobs: Job[], context: ServerContext): Promise<Runner> {
  return run({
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
