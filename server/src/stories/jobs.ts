import sql from 'sql-template-tag';
import { SPORTS } from '@homestand/domain/sports/sport';
import type { Job } from '../jobs/job.ts';
import { deleteStories } from './queries.ts';

export const deleteExpiredStoriesJob: Job = {
  name: 'delete_expired_stories',
  schedule: '*/10 * * * *',
  async run(_payload, { database, clock }) {
    // sport is the first column of the index on expires_at.
    await deleteStories(database, sql`sport = ANY(${[...SPORTS]}) AND expires_at <= ${clock.now()}`);
  },
};
