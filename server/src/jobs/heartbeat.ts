import type { Pool } from 'pg';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';

const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT = sql`interval '30 seconds'`;

async function recordHeartbeat(pool: Pool, workerId: string): Promise<void> {
  await pool.query(sql`
    WITH expired AS (
      DELETE FROM worker_heartbeats WHERE worker_id <> ${workerId} AND seen_at < now() - interval '1 day'
    )
    INSERT INTO worker_heartbeats (worker_id, seen_at) VALUES (${workerId}, now())
    ON CONFLICT (worker_id) DO UPDATE SET seen_at = now()`);
}

async function releaseAbandonedJobs(pool: Pool): Promise<void> {
  // locked_at covers a worker that took a job before its first heartbeat.
  await pool.query(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs LEFT JOIN worker_heartbeats ON worker_id = locked_by
    WHERE greatest(seen_at, locked_at) < now() - ${HEARTBEAT_TIMEOUT}
    HAVING count(*) > 0`);
}

/**
 * graphile-worker keeps a killed process's jobs locked for four hours. Each process therefore reports that it is alive,
 * and releases the jobs of those that have stopped reporting. Returns the function that stops both.
 */
export function startHeartbeat(pool: Pool, workerId: string, logger: Logger): () => void {
  const timer = setInterval(() => {
    recordHeartbeat(pool, workerId)
      .then(() => releaseAbandonedJobs(pool))
      .catch((error: Error) => logger.warn(`Heartbeat of worker ${workerId} failed: ${error.message}`));
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
