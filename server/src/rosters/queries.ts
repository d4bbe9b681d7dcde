import sql, { empty } from 'sql-template-tag';
import type { EndpointQuery } from '@homestand/domain/api/endpoint';
import { PLAYER_SEARCH_LIMIT, type NewPlayer, type rostersApi } from '@homestand/domain/api/rosters';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Player } from '@homestand/domain/teams/team';
import type { LeagueScope } from '../access/queries.ts';
import { markBoutsChanged } from '../competitors/queries.ts';
import type { Database } from '../database/database.ts';
import { buildAssignments, buildSearchCondition, toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';

/** Names in which a word starts with the query come first. */
export function searchPlayers(
  database: Database,
  { leagueId, currentSeasonId }: LeagueScope,
  { query, category }: EndpointQuery<typeof rostersApi.searchPlayers>,
): Promise<Player[]> {
  const categoryTeamIds = sql`
    SELECT team_id FROM division_entries JOIN divisions ON divisions.id = division_id
    WHERE divisions.season_id = ${currentSeasonId} AND category = ${category}`;
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players
    WHERE league_id = ${leagueId} AND team_id IS NOT NULL AND ${buildSearchCondition(sql`search_name`, query)}
      ${category ? sql`AND team_id IN (${categoryTeamIds})` : empty}
    ORDER BY strpos(' ' || search_name, ${` ${normalizeSearchText(query)}`}) = 0, search_name COLLATE "C", id
    LIMIT ${PLAYER_SEARCH_LIMIT}`);
}

export function listFormerPlayers(database: Database, teamId: string): Promise<{ id: string; searchName: string }[]> {
  return database.queryRows(sql`
    SELECT id, search_name AS "searchName" FROM players WHERE former_team_id = ${teamId} AND team_id IS NULL`);
}

export function upsertPlayers(
  { transaction, league }: LeagueWrite,
  teamId: string | null,
  players: (NewPlayer & { id: string })[],
): Promise<Player[]> {
  const rows = players.map((player) => ({ ...player, searchName: normalizeSearchText(player.name) }));
  return transaction.queryRows(sql`
    INSERT INTO players (id, league_id, team_id, name, search_name, number)
    SELECT id, ${league.id}, ${teamId}, name, "searchName", number
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS new_players (id uuid, name text, "searchName" text, number integer)
    ON CONFLICT (id) DO UPDATE SET team_id = excluded.team_id, name = excluded.name,
      search_name = excluded.search_name, number = excluded.number
    RETURNING ${PLAYER_COLUMNS}`);
}

export async function updatePlayer(
  write: LeagueWrite,
  playerId: string,
  { name, number, photoUrl }: Partial<Pick<Player, 'name' | 'number' | 'photoUrl'>>,
): Promise<Player> {
  const assignments = buildAssignments({
    name,
    search_name: name && normalizeSearchText(name),
    number,
    photo_url: photoUrl,
  });
  await markBoutsChanged(write, playerId);
  return write.transaction.queryRow(
    sql`UPDATE players SET ${assignments} WHERE id = ${playerId} RETURNING ${PLAYER_COLUMNS}`,
  );
}

/** The row stays, because events and stat lines refer to it. */
export async function removePlayer(write: LeagueWrite, playerId: string): Promise<void> {
  await markBoutsChanged(write, playerId);
  await write.transaction.execute(sql`
    UPDATE players SET former_team_id = team_id, team_id = NULL, photo_url = NULL
    WHERE id = ${playerId} AND team_id IS NOT NULL`);
}
