import sql from 'sql-template-tag';
import type { ReportTarget } from '../reports/ReportTarget.ts';

export const userReportTarget: ReportTarget = {
  kind: 'user',
  findSnapshot: ({ database }, userId) =>
    database.queryOptionalRow(sql`
      SELECT id AS "authorId", NULL AS "leagueId", 'Account' AS "sourceName", '' AS text
      FROM users WHERE id = ${userId} AND username IS NOT NULL`),
};
