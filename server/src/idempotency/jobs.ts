import sql from 'sql-template-tag';
import type { Job } from '../jobs/job.ts';

export const deleteIdempotentRequestsJob: Job = {
  name: 'delete_idempotent_requests',
  schedule: '47 * * * *',
  async run(_payload, { database, clock }) {
    await database.execute(
      sql`DELETE FROM idempotent_requests WHERE created_at < ${clock.now()}::timestamptz - interval '1 day'`,
    );
  },
};
