import { describePaymentNotice, formatDueDate, isNoticeActive } from '@homestand/domain/paymentDue/paymentNotice';
import { enqueueAlerts } from '../alerts/enqueueAlerts.ts';
import type { NewAlert } from '../alerts/outboxQueries.ts';
import type { Database } from '../database/database.ts';
import type { Job } from '../jobs/job.ts';
import { listPaymentNotices, type AddressedNotice } from './queries.ts';

function createPaymentAlert(notice: AddressedNotice): NewAlert {
  const { leagueId, leagueName, paymentDueAt, paymentNote, userIds } = notice;
  const content = describePaymentNotice(notice);
  return {
    ...content,
    userIds,
    dedupeKey: `payment:${leagueId}:${paymentDueAt}`,
    email: {
      subject: `${content.title}: ${leagueName}`,
      text: `Payment to ${leagueName} is due on ${formatDueDate(paymentDueAt)}.\n\n${paymentNote}`.trim(),
    },
  };
}

/** Alerts those staff and captains who have had no alert for the due date. Without leagueId, covers every league. */
export async function enqueuePaymentAlerts(transaction: Database, now: Date, leagueId?: string): Promise<void> {
  const notices = await listPaymentNotices(transaction, { leagueId }, now);
  const activeNotices = notices.filter((notice) => isNoticeActive(notice, now.getTime()));
  await enqueueAlerts(transaction, activeNotices.map(createPaymentAlert), now);
}

export const announcePaymentsJob: Job = {
  name: 'announce_payments',
  schedule: '5 * * * *',
  run: (_payload, { database, clock }) =>
    database.runTransaction((transaction) => enqueuePaymentAlerts(transaction, clock.now())),
};
