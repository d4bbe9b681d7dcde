import sql from 'sql-template-tag';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import type { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { GroupSummary, PickupGroup } from '@homestand/domain/pickup/group';
import type { Database } from '../database/database.ts';

const SUMMARY_COLUMNS = sql`leagues.id, leagues.name, sport, is_archived AS "isArchived"`;

export function getGroup(database: Database, groupId: string): Promise<PickupGroup> {
  return database.queryRow(sql`
    WITH people AS (
      SELECT id, name, search_name, joined_at, members.user_id,
        CASE WHEN NOT is_active THEN 'former' WHEN role IS NULL THEN 'guest' WHEN role = 'staff' THEN 'organiser'
          ELSE 'member' END AS role
      FROM pickup_players JOIN players ON id = player_id
      LEFT JOIN league_members members ON (members.league_id, members.user_id) = (players.league_id, pickup_players.user_id)
      WHERE pickup_players.league_id = ${groupId}
    )
    SELECT ${SUMMARY_COLUMNS}, code, currency,
      (SELECT user_id FROM people WHERE role = 'organiser' ORDER BY joined_at LIMIT 1) AS "organiserId",
      ARRAY(SELECT user_id FROM people WHERE user_id IS NOT NULL ORDER BY joined_at) AS "memberIds",
      (SELECT json_agg(json_build_object('id', id, 'name', name, 'userId', user_id, 'role', role) ORDER BY search_name, id)
        FROM people) AS players
    FROM leagues JOIN pickup_groups ON league_id = id WHERE id = ${groupId}`);
}

/** An archived group takes no new members. */
export function findGroupByCode(database: Database, code: string): Promise<GroupSummary | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${SUMMARY_COLUMNS} FROM leagues JOIN pickup_groups ON league_id = id WHERE code = ${code} AND NOT is_archived`);
}

export function listUserGroups(
  database: Database,
  userId: string,
  now: Date,
): Promise<EndpointResponse<typeof pickupGroupsApi.listGroups>['groups']> {
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}, (SELECT count(*) FROM league_members WHERE league_id = leagues.id) AS "memberCount",
      (
        SELECT json_build_object('startAt', start_at, 'utcOffsetMinutes', utc_offset_minutes, 'rsvpStatus', rsvps.status)
        FROM games LEFT JOIN rsvps ON game_id = games.id AND rsvps.player_id = pickup_players.player_id
        WHERE games.league_id = leagues.id AND games.status = 'scheduled' AND start_at > ${now} ORDER BY start_at LIMIT 1
      ) AS "nextGame"
    FROM pickup_players JOIN leagues ON id = league_id
    WHERE user_id = ${userId} AND is_active ORDER BY is_archived, search_name, id`);
}
