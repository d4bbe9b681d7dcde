import sql, { type Sql } from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';

function buildPlayerColumns(teamId: Sql): Sql {
  return sql`players.id, ${teamId} AS "teamId", players.name, players.number, players.photo_url AS "photoUrl"`;
}

export const PLAYER_COLUMNS = buildPlayerColumns(sql`players.team_id`);

/** The team of a `players` row in one game: its roster or, in a pickup game, its line-up. */
export function buildGameTeamId({ id, pickupGroupId }: Game): Sql {
  return pickupGroupId
    ? sql`(SELECT team_id FROM lineups WHERE game_id = ${id} AND player_id = players.id)`
    : sql`players.team_id`;
}

export function buildGamePlayerColumns(game: Game): Sql {
  return buildPlayerColumns(buildGameTeamId(game));
}

/** The PlayerSummary of the id in idColumn, or NULL. */
export function buildPlayerSummaryJson(idColumn: Sql): Sql {
  return sql`(SELECT json_build_object('id', id, 'name', name, 'photoUrl', photo_url) FROM players WHERE id = ${idColumn})`;
}

export function listRosterPlayers(database: Database, teamIds: string[]): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE team_id = ANY(${teamIds}) ORDER BY number, search_name, id`);
}

/** The group's current players, the game's line-ups and playerIds. teamId is null outside the line-ups. */
export function listPickupGamePlayers(database: Database, game: Game, playerIds: string[] = []): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${buildGamePlayerColumns(game)} FROM players JOIN pickup_players ON player_id = id
    WHERE players.league_id = ${game.leagueId} AND (is_active OR id = ANY(${playerIds}) OR ${buildGameTeamId(game)} IS NOT NULL)
    ORDER BY search_name, id`);
}
