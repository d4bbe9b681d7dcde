import sql, { empty, type Sql } from 'sql-template-tag';
import type { StatGame } from '@homestand/domain/statistics/appearances';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';

export interface StatFilter {
  leagueId: string;
  seasonId: string;
  divisionId?: string;
  teamId?: string;
  playerId?: string;
}

function selectPlayerGameIds(playerId: string): Sql {
  return sql`
    SELECT game_id FROM appearances WHERE player_id = ${playerId}
    UNION ALL SELECT id FROM games WHERE home_player_id = ${playerId} OR away_player_id = ${playerId}`;
}

/** Final games in schedule order. teamId and playerId also restrict each game's stat lines. */
export function listStatGames(
  database: Database,
  { leagueId, seasonId, divisionId, teamId, playerId }: StatFilter,
): Promise<StatGame[]> {
  return database.queryRows(sql`
    SELECT id, status, outcome, is_knockout AS "isKnockout", start_at AS "startAt",
      utc_offset_minutes AS "utcOffsetMinutes", home_team_id AS "homeTeamId", away_team_id AS "awayTeamId",
      division_id AS "divisionId", away_division_id AS "awayDivisionId", home_score AS "homeScore",
      away_score AS "awayScore", period_scores AS "periodScores", shootout_score AS "shootoutScore",
      forfeited_by AS "forfeitedBy", result_details AS "resultDetails",
      home_player_id AS "homePlayerId", away_player_id AS "awayPlayerId",
      (
        SELECT coalesce(json_agg(lines), '[]') FROM (
          SELECT player_id AS "playerId", team_id AS "teamId", stats FROM appearances
          WHERE game_id = games.id
            ${teamId ? sql`AND team_id = ${teamId}` : empty}
            ${playerId ? sql`AND player_id = ${playerId}` : empty}
        ) lines
      ) AS "statLines"
    FROM games
    WHERE league_id = ${leagueId} AND season_id = ${seasonId} AND status = 'final'
      ${divisionId ? sql`AND ${divisionId} IN (division_id, away_division_id)` : empty}
      ${teamId ? sql`AND ${teamId} IN (home_team_id, away_team_id)` : empty}
      ${playerId ? sql`AND id IN (${selectPlayerGameIds(playerId)})` : empty}
    ORDER BY start_at, id`);
}

/** In name order, with players who have left their roster. */
export function listPlayersByIds(database: Database, playerIds: Iterable<string>): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE id = ANY(${[...new Set(playerIds)]}) ORDER BY search_name, id`);
}
