import { HOUR_MS } from '@homestand/domain/common/durations';
import { getReportsPath } from '@homestand/domain/links/paths';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import type { NewAlert } from '../alerts/outboxQueries.ts';
import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/job.ts';
import { findNewestOpenReport, getModeratorIds } from './queries.ts';

/** Half of the 24 hours that the terms promise. */
const ESCALATION_HOURS = 12;

/** Also emails the alert, since nothing else reaches a closed app. */
export function alertModerators({ database, clock }: ServerContext, alert: NewAlert): Promise<void> {
  const email = { subject: alert.title, text: `${alert.title}. ${alert.body}` };
  return database.runTransaction((transaction) => enqueueAlerts(transaction, [{ ...alert, email }], clock.now()));
}

/** Sends at most one alert per run, and none until another report becomes overdue. */
export const escalateReportsJob: Job = {
  name: 'escalate_reports',
  schedule: '23 * * * *',
  async run(_payload, context) {
    const { database, clock, settings } = context;
    const createdBefore = new Date(clock.now().getTime() - ESCALATION_HOURS * HOUR_MS);
    const report = await findNewestOpenReport(database, createdBefore);
    if (!report) return;
    await alertModerators(context, {
      userIds: (await getModeratorIds(database, report, settings.operatorEmails)).operatorIds,
      dedupeKey: `report-escalation:${report.id}`,
      title: `A report has waited ${ESCALATION_HOURS} hours`,
      body: 'The terms promise a review within 24 hours.',
      path: getReportsPath(null),
    });
  },
};
