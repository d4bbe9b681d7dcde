import sql, { type Sql } from 'sql-template-tag';
import type { Follow, TeamAlertKind } from '@homestand/domain/following/follows';
import type { Database } from '../database/database.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

/** The rule of allowViewers, for a query over `teams` and `leagues`. userId is a value, null for a guest, or a column. */
export function buildTeamVisibilityCondition(userId: string | null | Sql): Sql {
  return sql`(
    NOT leagues.is_private
    OR EXISTS (SELECT FROM league_members members WHERE members.league_id = leagues.id AND members.user_id = ${userId})
    OR EXISTS (SELECT FROM team_members members WHERE members.team_id = teams.id AND members.user_id = ${userId})
  )`;
}

/** A FROM clause that omits follows of private teams which the follower may no longer see. */
const VISIBLE_FOLLOWS: Sql = sql`
  follows JOIN teams ON teams.id = follows.team_id
  JOIN leagues ON leagues.id = teams.league_id AND ${buildTeamVisibilityCondition(sql`follows.user_id`)}`;

export function listFollows(database: Database, userId: string): Promise<Follow[]> {
  return database.queryRows(sql`
    SELECT ${buildTeamSummaryJson('teams')} AS team, muted_kinds AS "mutedKinds"
    FROM ${VISIBLE_FOLLOWS} WHERE follows.user_id = ${userId} ORDER BY follows.sort_index`);
}

export interface Follower {
  userId: string;
  teamId: string;
  mutedKinds: TeamAlertKind[];
}

export function listLeagueFollowers(database: Database, leagueId: string): Promise<Follower[]> {
  return database.queryRows(sql`
    SELECT follows.user_id AS "userId", follows.team_id AS "teamId", muted_kinds AS "mutedKinds"
    FROM ${VISIBLE_FOLLOWS} WHERE leagues.id = ${leagueId}`);
}

/** Serialises changes to one user's follows. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
}

export async function insertFollow(database: Database, userId: string, teamId: string): Promise<void> {
  await database.execute(sql`
    INSERT INTO follows (user_id, team_id, sort_index)
    SELECT ${userId}, ${teamId}, coalesce(max(sort_index), 0) + 1 FROM follows WHERE user_id = ${userId}
    ON CONFLICT DO NOTHING`);
}

export async function deleteFollow(database: Database, userId: string, teamId: string): Promise<void> {
  await database.execute(sql`DELETE FROM follows WHERE user_id = ${userId} AND team_id = ${teamId}`);
}

/** Throws RowNotFoundError when the user does not follow the team. */
export async function updateMutedKinds(database: Database, { userId, teamId, mutedKinds }: Follower): Promise<void> {
  await database.queryRow(sql`
    UPDATE follows SET muted_kinds = ${mutedKinds} WHERE user_id = ${userId} AND team_id = ${teamId} RETURNING team_id`);
}

/** Follows that teamIds omits keep their order after the listed ones. */
export async function updateFollowOrder(database: Database, userId: string, teamIds: string[]): Promise<void> {
  await database.execute(sql`
    UPDATE follows SET sort_index = ordered.sort_index
    FROM (
      SELECT team_id, row_number() OVER (ORDER BY array_position(${teamIds}::uuid[], team_id), sort_index) AS sort_index
      FROM follows WHERE user_id = ${userId}
    ) ordered
    WHERE user_id = ${userId} AND follows.team_id = ordered.team_id`);
}
