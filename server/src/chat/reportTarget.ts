import sql from 'sql-template-tag';
import type { ReportTarget } from '../reports/ReportTarget.ts';
import { deleteMessages } from './service.ts';

export const messageReportTarget: ReportTarget = {
  kind: 'message',
  findSnapshot: ({ database }, messageId, reporterId) =>
    database.queryOptionalRow(sql`
      SELECT sender_id AS "authorId", channels.league_id AS "leagueId", text,
        coalesce(teams.name, leagues.name, 'Direct') || ' chat' AS "sourceName"
      FROM messages JOIN channel_members USING (channel_id) JOIN channels ON channels.id = channel_id
      LEFT JOIN teams ON teams.id = channel_id
      LEFT JOIN leagues ON leagues.id = channel_id
      WHERE messages.id = ${messageId} AND channel_members.user_id = ${reporterId}`),
  removeContent: (context, messageId) => deleteMessages(context, sql`id = ${messageId}`),
};
