import sql from 'sql-template-tag';
import { alertsApi } from '@homestand/domain/api/alerts';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { DAY_MS } from '@homestand/domain/common/durations';
import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/job.ts';
import { deleteInboxAlerts } from './inboxQueries.ts';
import {
  deleteOutgoingAlerts,
  listUndeliveredAlerts,
  markAlertDelivered,
  type AlertChannel,
  type OutgoingAlert,
} from './outboxQueries.ts';

const RETENTION_MS = 60 * DAY_MS;

async function deliverPush(alert: OutgoingAlert, { database, pushSender }: ServerContext): Promise<void> {
  const { id, userId, title, body, path } = alert;
  await pushSender.send(userId, title, body, { alertId: id, path });
  await markAlertDelivered(database, id, 'push');
}

async function sendEmail(alert: OutgoingAlert, { mailer, settings }: ServerContext): Promise<void> {
  const { id, email, emailAddress, path, unsubscribeId, createdAt } = alert;
  if (!email) return;
  const unsubscribeUrl =
    settings.publicUrl + buildRequest(alertsApi.getUnsubscribePage, { params: { unsubscribeId } }).url;
  await mailer.sendMail({
    to: emailAddress,
    // Mail systems recognise a repeated message by these two.
    messageId: `<${id}@${new URL(settings.publicUrl).hostname}>`,
    date: new Date(createdAt),
    subject: email.subject,
    text: `${email.text}\n\nOpen in Homestand: ${settings.publicUrl}${path}\n\nStop these emails: ${unsubscribeUrl}\n`,
    headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });
}

/** The mark precedes the send: its row lock excludes a second worker, and only the COMMIT follows SMTP's acceptance. */
function deliverEmail(alert: OutgoingAlert, context: ServerContext): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    if (!(await markAlertDelivered(transaction, alert.id, 'email'))) return;
    // A slow SMTP exchange can outlast the pool's timeout.
    await transaction.execute(sql`SET LOCAL idle_in_transaction_session_timeout = '2min'`);
    await sendEmail(alert, context);
  });
}

/** A failing recipient does not block the others, and a retry skips those already served. */
export const deliverAlertsJob: Job<{ channel: AlertChannel; alertIds: string[] }> = {
  name: 'deliver_alerts',
  async run({ channel, alertIds }, context) {
    const deliverAlert = channel === 'push' ? deliverPush : deliverEmail;
    const errors: unknown[] = [];
    for (const alert of await listUndeliveredAlerts(context.database, alertIds, channel)) {
      await deliverAlert(alert, context).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `${errors.length} alerts failed on channel "${channel}": ${String(errors[0])}`);
    }
  },
};

export const deleteOldAlertsJob: Job = {
  name: 'delete_old_alerts',
  schedule: '41 3 * * *',
  async run(_payload, { database, clock }) {
    const createdBefore = new Date(clock.now().getTime() - RETENTION_MS);
    await deleteOutgoingAlerts(database, createdBefore);
    await deleteInboxAlerts(database, createdBefore);
  },
};
