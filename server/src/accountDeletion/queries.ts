import sql from 'sql-template-tag';
import type { DependentLeague } from '@homestand/domain/api/accountDeletion';
import type { Database } from '../database/database.ts';

export async function findUserId(database: Database, email: string): Promise<string | undefined> {
  return (await database.queryOptionalRow<{ id: string }>(sql`SELECT id FROM users WHERE email = ${email}`))?.id;
}

export function listDependentLeagues(database: Database, userId: string): Promise<DependentLeague[]> {
  return database.queryRows(sql`
    SELECT id, name, logo_url AS "logoUrl", kind
    FROM leagues JOIN league_members ON league_id = id
    WHERE user_id = ${userId} AND role = 'staff' AND NOT is_archived
      AND NOT EXISTS (
        SELECT FROM league_members JOIN users ON users.id = user_id
        WHERE league_id = leagues.id AND role = 'staff' AND user_id <> ${userId} AND NOT is_suspended
      )
    ORDER BY search_name, id`);
}

export async function listMemberLeagueIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT league_id AS id FROM league_members WHERE user_id = ${userId}
    UNION SELECT league_id FROM team_members JOIN teams ON teams.id = team_id WHERE team_members.user_id = ${userId}
    ORDER BY 1`);
  return rows.map(({ id }) => id);
}

/** Foreign keys delete or anonymise the user's rows. The two tables that are keyed by email address have none. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  const { email } = await transaction.queryRow<{ email: string }>(sql`
    DELETE FROM users WHERE id = ${userId} RETURNING email`);
  await transaction.execute(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
  await transaction.execute(sql`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY(${[email, userId]})`);
}
