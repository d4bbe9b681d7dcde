import sql, { type Sql } from 'sql-template-tag';
import { REPORT_QUEUE_SIZE } from '@homestand/domain/api/reports';
import type { Report, ReportAction, ReportedItem } from '@homestand/domain/safety/report';
import type { Database } from '../database/database.ts';
import { buildProfile } from '../users/profiles.ts';
import type { ReportSnapshot } from './ReportTarget.ts';

/** Who works through a queue: an operator, or one staff member of one league. */
export type Moderator = 'operator' | { leagueId: string; userId: string };

type StoredTarget = Pick<Report, 'kind' | 'targetId'> & Pick<ReportSnapshot, 'authorId' | 'leagueId'>;

/** Staff never see reports of their own content. */
function buildQueueCondition(moderator: Moderator): Sql {
  if (moderator === 'operator') return sql`resolution IS NULL`;
  return sql`resolution IS NULL AND league_id = ${moderator.leagueId} AND author_id <> ${moderator.userId}`;
}

export function upsertReport(
  database: Database,
  report: Pick<Report, 'kind' | 'targetId' | 'reporterId' | 'reason'> & ReportSnapshot,
  now: Date,
): Promise<Report> {
  return database.queryRow(sql`
    INSERT INTO reports (kind, target_id, author_id, league_id, source_name, text, image_url, reporter_id, reason, created_at)
    VALUES (
      ${report.kind}, ${report.targetId}, ${report.authorId}, ${report.leagueId}, ${report.sourceName}, ${report.text},
      ${report.imageUrl ?? null}, ${report.reporterId}, ${report.reason}, ${now}
    )
    ON CONFLICT (kind, target_id, reporter_id) WHERE resolution IS NULL DO UPDATE SET reason = excluded.reason
    RETURNING id, kind, target_id AS "targetId", CASE kind WHEN 'message' THEN target_id END AS "messageId",
      reporter_id AS "reporterId", reason, created_at AS "createdAt"`);
}

export function listReportedItems(database: Database, moderator: Moderator): Promise<ReportedItem[]> {
  return database.queryRows(sql`
    SELECT * FROM (
      SELECT DISTINCT ON (kind, target_id) id AS "reportId", kind, ${buildProfile(sql`author_id`)} AS author,
        source_name AS "sourceName", text, image_url AS "imageUrl", created_at AS "createdAt",
        array_agg(reason) OVER (PARTITION BY kind, target_id) AS reasons
      FROM reports WHERE ${buildQueueCondition(moderator)} ORDER BY kind, target_id, created_at
    ) items ORDER BY "createdAt" LIMIT ${REPORT_QUEUE_SIZE}`);
}

export function findNewestOpenReport(
  database: Database,
  createdBefore: Date,
): Promise<({ id: string } & Pick<ReportSnapshot, 'authorId' | 'leagueId'>) | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id, author_id AS "authorId", league_id AS "leagueId" FROM reports
    WHERE resolution IS NULL AND created_at < ${createdBefore} ORDER BY created_at DESC LIMIT 1`);
}

/** Resolves every open report of reportId's target. Returns undefined unless reportId is in the moderator's queue. */
export function saveResolution(
  transaction: Database,
  moderator: Moderator,
  reportId: string,
  action: ReportAction,
): Promise<StoredTarget | undefined> {
  return transaction.queryOptionalRow(sql`
    UPDATE reports SET resolution = ${action}
    WHERE resolution IS NULL
      AND (kind, target_id) = (SELECT kind, target_id FROM reports WHERE id = ${reportId} AND ${buildQueueCondition(moderator)})
    RETURNING kind, target_id AS "targetId", author_id AS "authorId", league_id AS "leagueId"`);
}

export function getModeratorIds(
  database: Database,
  { leagueId, authorId }: Pick<ReportSnapshot, 'authorId' | 'leagueId'>,
  operatorEmails: string[],
): Promise<{ staffIds: string[]; operatorIds: string[] }> {
  return database.queryRow(sql`
    SELECT ARRAY(SELECT id FROM users WHERE email = ANY(${operatorEmails})) AS "operatorIds",
      ARRAY(
        SELECT id FROM league_members JOIN users ON id = user_id
        WHERE league_id = ${leagueId} AND role = 'staff' AND id <> ${authorId} AND NOT is_suspended
      ) AS "staffIds"`);
}
