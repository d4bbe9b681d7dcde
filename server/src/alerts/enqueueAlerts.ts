import type { Database } from '../database/database.ts';
import { enqueueJob } from '../jobs/job.ts';
import { deliverAlertsJob } from './jobs.ts';
import { insertOutgoingAlerts, type AlertChannel, type NewAlert } from './outboxQueries.ts';

/** Email batches are small because an unreachable SMTP server costs a timeout per message. */
const BATCH_SIZES: Record<AlertChannel, number> = { push: 200, email: 10 };

async function enqueueDeliveries(transaction: Database, channel: AlertChannel, rows: { id: string }[]): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZES[channel]) {
    const alertIds = rows.slice(startIndex, startIndex + BATCH_SIZES[channel]).map((row) => row.id);
    await enqueueJob(transaction, deliverAlertsJob, { channel, alertIds });
  }
}

/** The entry point for every kind of alert. Delivery starts when the transaction commits, and is retried. */
export async function enqueueAlerts(transaction: Database, alerts: NewAlert[], now: Date): Promise<void> {
  const rows = await insertOutgoingAlerts(transaction, alerts, now);
  const emailRows = rows.filter((row) => row.hasEmail);
  await enqueueDeliveries(transaction, 'push', rows);
  await enqueueDeliveries(transaction, 'email', emailRows);
}
