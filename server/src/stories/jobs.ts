import sql from 'sql-template-tag';
import type { Job } from '../jobs/job.ts';
import { deleteStories } from './queries.ts';

export const deleteExpiredStoriesJob: Job = {
  name: 'delete_expired_stories',
  schedule: '*/10 * * * *',
  async run(_payload, { database, clock }) {
    await deleteStories(database, sql`expires_at <= ${clock.now()}`);
  },
};
