import sql from 'sql-template-tag';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';

/** A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** Crontab pattern, in UTC, of a recurring job. */
  schedule?: string;
  /** Waiting jobs with a lower value run first. Default: 0. */
  priority?: number;
  run(payload: Payload, context: ServerContext): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Inside a transaction, the job is enqueued only if the transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null},
      priority => ${job.priority ?? 0}
    )`);
}
