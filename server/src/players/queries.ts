import sql from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export const PLAYER_COLUMNS = sql`
  players.id, players.team_id AS "teamId", players.name, players.number, players.photo_url AS "photoUrl"`;

export function listRosterPlayers(database: Database, teamIds: string[]): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE team_id = ANY(${teamIds}) ORDER BY number, search_name, id`);
}

export function insertPlayer(
  { transaction, league }: LeagueWrite,
  teamId: string,
  { name, number }: Pick<Player, 'name' | 'number'>,
): Promise<Player> {
  return transaction.queryRow(sql`
    INSERT INTO players (league_id, team_id, name, search_name, number)
    VALUES (${league.id}, ${teamId}, ${name}, ${normalizeSearchText(name)}, ${number})
    RETURNING ${PLAYER_COLUMNS}`);
}
