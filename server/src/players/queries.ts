import sql, { type Sql } from 'sql-template-tag';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';

export const PLAYER_COLUMNS = sql`
  players.id, players.team_id AS "teamId", players.name, players.number, players.photo_url AS "photoUrl"`;

/** The PlayerSummary of the id in idColumn, or NULL. */
export function buildPlayerSummaryJson(idColumn: Sql): Sql {
  return sql`(SELECT json_build_object('id', id, 'name', name, 'photoUrl', photo_url) FROM players WHERE id = ${idColumn})`;
}

export function listRosterPlayers(database: Database, teamIds: string[]): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE team_id = ANY(${teamIds}) ORDER BY number, search_name, id`);
}
