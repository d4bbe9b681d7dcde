import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context.ts';
import { startHeartbeat } from './heartbeat.ts';
import type { Job } from './job.ts';

const RESTART_DELAY_MS = 1_000;

/** stop() rejects when the runner has already stopped. */
function stopRunner(runner: Runner): void {
  runner.stop().catch(() => undefined);
}

async function startRunner(pool: Pool, jobs: Job[], context: ServerContext): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    events.once('pool:release', startHeartbeat(pool, workerPool.id, context.logger));
  });
  const runner = await run({
    events,
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    // Without batching, a failure to record a job's outcome is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(payload, context)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(
      () => (level: string, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
  // The failed statement may have locked a job, which is released only when this runner's heartbeat ends.
  events.once('worker:getJob:error', () => stopRunner(runner));
  return runner;
}

/** Creates or migrates graphile-worker's own schema, then runs jobs. A runner that loses the database is replaced. */
export async function startWorker(pool: Pool, jobs: Job[], context: ServerContext): Promise<{ stop(): Promise<void> }> {
  let runner = await startRunner(pool, jobs, context);
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      try {
        runner = await startRunner(pool, jobs, context);
        if (isStopping) stopRunner(runner);
        await runner.promise;
      } catch (error) {
        context.logger.warn(`Restarting the job worker failed: ${String(error)}`);
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      isStopping = true;
      stopRunner(runner);
      return supervision;
    },
  };
}
