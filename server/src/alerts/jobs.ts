import { alertsApi } from '@homestand/domain/api/alerts';
import { buildRequest } from '@homestand/domain/api/endpoint';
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

const RETENTION_MS = 60 * 24 * 60 * 60_000;

function sendPush({ id, userId, title, body, path }: OutgoingAlert, { pushSender }: ServerContext): Promise<void> {
  return pushSender.send(userId, title, body, { alertId: id, path });
}

async function sendEmail(alert: OutgoingAlert, { mailer, settings }: ServerContext): Promise<void> {
  const { email, emailAddress, path, unsubscribeId } = alert;
  if (!email) return;
  const unsubscribeUrl =
    settings.publicUrl + buildRequest(alertsApi.getUnsubscribePage, { params: { unsubscribeId } }).url;
  await mailer.sendMail({
    to: emailAddress,
    subject: email.subject,
    text: `${email.text}\n\nOpen in Homestand: ${settings.publicUrl}${path}\n\nStop these emails: ${unsubscribeUrl}\n`,
    headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });
}

/** A failing recipient does not block the others, and a retry skips those already served. */
export const deliverAlertsJob: Job<{ channel: AlertChannel; alertIds: string[] }> = {
  name: 'deliver_alerts',
  async run({ channel, alertIds }, context) {
    const sendAlert = channel === 'push' ? sendPush : sendEmail;
    const errors: unknown[] = [];
    for (const alert of await listUndeliveredAlerts(context.database, alertIds, channel)) {
      await sendAlert(alert, context).then(
        () => markAlertDelivered(context.database, alert.id, channel),
        (error: unknown) => errors.push(error),
      );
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
