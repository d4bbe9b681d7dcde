import type { Job } from '../jobs/job.ts';
import { deleteExpiredImages } from './queries.ts';

export const deleteExpiredImagesJob: Job = {
  name: 'delete_expired_images',
  schedule: '23 * * * *',
  run: (_payload, { database, clock }) => deleteExpiredImages(database, clock.now()),
};
