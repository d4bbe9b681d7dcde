import sql from 'sql-template-tag';
import type { Member, MemberRole, MemberScope } from '@homestand/domain/members/member';
import type { Database } from '../database/database.ts';
import { insertStaffMember } from '../leagues/queries.ts';

const MEMBER_COLUMNS = sql`user_id AS "userId", display_name AS "displayName", role`;

/** A team's captains and members or, for a null teamId, the league's staff and captains. */
export function listMembers(database: Database, { leagueId, teamId }: MemberScope): Promise<Member[]> {
  const selectTeamMembers = sql`
    SELECT ${MEMBER_COLUMNS}, team_id AS "teamId" FROM team_members JOIN users ON users.id = user_id`;
  const selectMembers =
    teamId === null
      ? sql`
        ${selectTeamMembers} WHERE role = 'captain' AND team_id IN (SELECT id FROM teams WHERE league_id = ${leagueId})
        UNION ALL
        SELECT ${MEMBER_COLUMNS}, NULL FROM league_members JOIN users ON users.id = user_id
        WHERE league_id = ${leagueId} AND role = 'staff'`
      : sql`${selectTeamMembers} WHERE team_id = ${teamId}`;
  return database.queryRows(sql`${selectMembers} ORDER BY "displayName", "userId"`);
}

export async function upsertMember(
  transaction: Database,
  { leagueId, teamId, role }: MemberScope & { role: MemberRole },
  userId: string,
): Promise<void> {
  if (teamId === null) return insertStaffMember(transaction, leagueId, userId);
  await transaction.execute(sql`
    INSERT INTO team_members (team_id, user_id, role) VALUES (${teamId}, ${userId}, ${role})
    ON CONFLICT (team_id, user_id) DO UPDATE SET role = excluded.role`);
}

export async function deleteMember(
  transaction: Database,
  { leagueId, teamId }: MemberScope,
  userId: string,
): Promise<void> {
  await transaction.execute(
    teamId === null
      ? sql`DELETE FROM league_members WHERE league_id = ${leagueId} AND user_id = ${userId}`
      : sql`DELETE FROM team_members WHERE team_id = ${teamId} AND user_id = ${userId}`,
  );
}
