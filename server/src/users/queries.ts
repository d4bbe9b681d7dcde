import sql from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { usersApi } from '@homestand/domain/api/users';
import type { User } from '@homestand/domain/users/user';
import type { Database } from '../database/database.ts';
import { buildAssignments } from '../database/fragments.ts';

export async function upsertUser(database: Database, email: string, now: Date): Promise<string> {
  const { id } = await database.queryRow<{ id: string }>(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`);
  return id;
}

export function getUserRow(database: Database, userId: string): Promise<Omit<User, 'isOperator'>> {
  return database.queryRow(sql`
    SELECT id, email, display_name AS "displayName", theme, accepts_alert_emails AS "acceptsAlertEmails",
      username, terms_accepted_at IS NOT NULL AS "hasAcceptedTerms",
      ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = users.id ORDER BY 1) AS "blockedUserIds",
      ARRAY(SELECT team_id FROM follows WHERE user_id = users.id ORDER BY sort_index) AS "followedTeamIds",
      ARRAY(SELECT team_id FROM team_members WHERE user_id = users.id) AS "teamIds",
      ARRAY(SELECT team_id FROM team_members WHERE user_id = users.id AND role = 'captain') AS "captainTeamIds",
      ARRAY(SELECT league_id FROM pickup_players WHERE user_id = users.id AND is_active ORDER BY 1) AS "pickupGroupIds",
      (SELECT coalesce(jsonb_object_agg(league_id, role), '{}')
        FROM team_members JOIN teams ON teams.id = team_id WHERE user_id = users.id AND role = 'captain')
      || (SELECT coalesce(jsonb_object_agg(league_id, role), '{}')
        FROM league_members WHERE user_id = users.id AND role = 'staff') AS roles
    FROM users WHERE id = ${userId}`);
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: EndpointBody<typeof usersApi.updateCurrentUser>,
  now: Date,
): Promise<void> {
  const assignments = buildAssignments({
    display_name: changes.displayName,
    username: changes.username,
    terms_accepted_at: changes.hasAcceptedTerms && now,
    theme: changes.theme,
    accepts_alert_emails: changes.acceptsAlertEmails,
  });
  await database.execute(sql`UPDATE users SET ${assignments} WHERE id = ${userId}`);
}
