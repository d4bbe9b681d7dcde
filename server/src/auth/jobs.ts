import type { Job } from '../jobs/job.ts';
import { deleteExpiredCredentials } from './queries.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '17 * * * *',
  run: (_payload, { database, clock }) => deleteExpiredCredentials(database, clock.now()),
};
