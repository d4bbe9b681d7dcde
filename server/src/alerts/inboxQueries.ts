import sql, { empty } from 'sql-template-tag';
import type { AlertContent, InboxAlert } from '@homestand/domain/alerts/alert';
import { INBOX_SIZE } from '@homestand/domain/api/alerts';
import type { Database } from '../database/database.ts';

/** Returns false when the inbox already holds the alert. */
export async function insertInboxAlert(
  database: Database,
  userId: string,
  { id, title, body, path }: AlertContent & { id: string },
  now: Date,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO inbox_alerts (id, user_id, title, body, path, created_at)
    VALUES (${id}, ${userId}, ${title}, ${body}, ${path}, ${now}) ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

export function listInboxAlerts(database: Database, userId: string, alertId?: string): Promise<InboxAlert[]> {
  return database.queryRows(sql`
    SELECT id, title, body, path, is_read AS "isRead", created_at AS "createdAt"
    FROM inbox_alerts WHERE user_id = ${userId} ${alertId ? sql`AND id = ${alertId}` : empty}
    ORDER BY created_at DESC LIMIT ${INBOX_SIZE}`);
}

export async function markInboxAlertsRead(database: Database, userId: string, until: string): Promise<void> {
  await database.execute(sql`
    UPDATE inbox_alerts SET is_read = true WHERE user_id = ${userId} AND created_at <= ${until} AND NOT is_read`);
}

/** Marks the alerts that lead to `path` as read. Returns false when none was unread. */
export async function markPathAlertsRead(database: Database, userId: string, path: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE inbox_alerts SET is_read = true WHERE user_id = ${userId} AND path = ${path} AND NOT is_read`);
  return rowCount > 0;
}

export async function deleteInboxAlerts(database: Database, createdBefore: Date): Promise<void> {
  await database.execute(sql`DELETE FROM inbox_alerts WHERE created_at < ${createdBefore}`);
}
