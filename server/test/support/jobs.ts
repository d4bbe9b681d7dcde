import sql from 'sql-template-tag';
import { expect, vi } from 'vitest';

/** Runs waiting jobs without their debounce or retry delay, until none is left. */
export function drainJobs(database) {
  return vi.waitFor(
    async () => {
      await database.execute(sql`
        SELECT pg_notify('jobs:insert', '{"count":1}')
        FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
      expect(await database.queryRows(sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`)).toEqual([]);
    },
    { timeout: 20_000 },
  );
}
