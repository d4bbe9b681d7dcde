import { detectGameAlerts } from '@homestand/domain/alerts/gameAlerts';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import type { Database } from '../database/database.ts';
import { enqueueJob, type Job } from '../jobs/job.ts';
import { addressGameAlerts } from './addressGameAlerts.ts';
import { listLeagueFollowers } from './followQueries.ts';
import {
  getChangeAuthorIds,
  hasUnannouncedChanges,
  lockLeagueForAnnouncement,
  takeUnannouncedChanges,
} from './gameChangeQueries.ts';

const DEBOUNCE_DELAY_MS = 2_000;

/** Turns a league's unannounced game changes into alerts, in one transaction, so each is announced exactly once. */
export const announceGameChangesJob: Job<{ leagueId: string }> = {
  name: 'announce_game_changes',
  run: ({ leagueId }, { database, clock }) =>
    database.runTransaction(async (transaction) => {
      const league = await lockLeagueForAnnouncement(transaction, leagueId);
      if (!league) return;
      const now = clock.now();
      const authorIdsByGameId = await getChangeAuthorIds(transaction, leagueId);
      const changes = await takeUnannouncedChanges(transaction, leagueId);
      const alerts = changes.flatMap((change) => detectGameAlerts(change, now.getTime()));
      const followers = await listLeagueFollowers(transaction, leagueId);
      await enqueueAlerts(transaction, addressGameAlerts(alerts, followers, league, authorIdsByGameId), now);
    }),
};

/** Each write that changes another followed game postpones the job, so a run of requests ends in one summary. */
export async function scheduleGameAnnouncement(
  transaction: Database,
  leagueId: string,
  updatedAt: string,
): Promise<void> {
  if (!(await hasUnannouncedChanges(transaction, leagueId, updatedAt))) return;
  // The queue runs on system time, not on the injected clock.
  const options = { jobKey: `announce:${leagueId}`, runAt: new Date(Date.now() + DEBOUNCE_DELAY_MS) };
  await enqueueJob(transaction, announceGameChangesJob, { leagueId }, options);
}
