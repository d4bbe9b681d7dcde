import sql from 'sql-template-tag';
import type { AlertContent } from '@homestand/domain/alerts/alert';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import type { Mail } from '../mail/mailer.ts';

export type AlertChannel = 'push' | 'email';
type AlertEmail = Pick<Mail, 'subject' | 'text'>;

export interface NewAlert extends AlertContent {
  userIds: string[];
  /** A user gets at most one alert per key. */
  dedupeKey: string;
  /** Also sent, with a link to `path` and an unsubscribe link, to those users who accept email. */
  email?: AlertEmail;
}

export interface OutgoingAlert extends AlertContent {
  id: string;
  userId: string;
  /** Null when the alert has no email or the user accepts none. */
  email: AlertEmail | null;
  emailAddress: string;
  unsubscribeId: string;
  createdAt: string;
}

/** Returns one row per alert and user whose dedupeKey is new, in the order of `alerts`. */
export function insertOutgoingAlerts(
  database: Database,
  alerts: NewAlert[],
  now: Date,
): Promise<{ id: string; hasEmail: boolean }[]> {
  return database.queryRows(sql`
    INSERT INTO outgoing_alerts (user_id, dedupe_key, title, body, path, email, created_at)
    SELECT unnest("userIds"), "dedupeKey", title, body, path, email, ${now}
    FROM jsonb_to_recordset(${toJsonb(alerts)})
      AS alerts ("userIds" uuid[], "dedupeKey" text, title text, body text, path text, email jsonb)
    ON CONFLICT DO NOTHING RETURNING id, email IS NOT NULL AS "hasEmail"`);
}

export function listUndeliveredAlerts(
  database: Database,
  alertIds: string[],
  channel: AlertChannel,
): Promise<OutgoingAlert[]> {
  return database.queryRows(sql`
    SELECT alerts.id, user_id AS "userId", title, body, path, CASE WHEN accepts_alert_emails THEN alerts.email END AS email,
      users.email AS "emailAddress", unsubscribe_id AS "unsubscribeId", alerts.created_at AS "createdAt"
    FROM outgoing_alerts alerts JOIN users ON users.id = user_id
    WHERE alerts.id = ANY(${alertIds}) AND ${channel} <> ALL(delivered_channels)
    ORDER BY array_position(${alertIds}::uuid[], alerts.id)`);
}

/** Returns false when the alert is already delivered on `channel`, or deleted. */
export async function markAlertDelivered(database: Database, alertId: string, channel: AlertChannel): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE outgoing_alerts SET delivered_channels = array_append(delivered_channels, ${channel})
    WHERE id = ${alertId} AND ${channel} <> ALL(delivered_channels)`);
  return rowCount > 0;
}

export async function deleteOutgoingAlerts(database: Database, createdBefore: Date): Promise<void> {
  await database.execute(sql`DELETE FROM outgoing_alerts WHERE created_at < ${createdBefore}`);
}

/** Returns false when unsubscribeId belongs to no user. */
export async function disableAlertEmails(database: Database, unsubscribeId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE users SET accepts_alert_emails = false WHERE unsubscribe_id = ${unsubscribeId}`);
  return rowCount > 0;
}
