import sql, { type Sql } from 'sql-template-tag';
import type { Attendance } from '@homestand/domain/pickup/attendance';
import type { LineupGame } from '@homestand/domain/pickup/playerStandings';
import type { Database } from '../database/database.ts';

const LINEUPS_JSON = sql`(
  SELECT json_build_object(
    'home', coalesce(json_agg(player_id) FILTER (WHERE team_id = home_team_id), '[]'),
    'away', coalesce(json_agg(player_id) FILTER (WHERE team_id = away_team_id), '[]')
  ) FROM appearances WHERE game_id = games.id
)`;

/** The scheduled dates that follow the enclosing query's `games` and `pickup_games` row in its weekly repeat. */
const LATER_GAME_IDS: Sql = sql`ARRAY(
  SELECT later.id FROM pickup_games series JOIN games later ON later.id = series.game_id
  WHERE series.series_id = pickup_games.series_id AND later.status = 'scheduled' AND later.start_at > games.start_at
)`;

const SELECT_ATTENDANCES = sql`
  SELECT id AS "gameId", league_id AS "leagueId", capacity, requested_at AS "requestedAt", ${LINEUPS_JSON} AS lineups,
    cardinality(${LATER_GAME_IDS}) AS "laterDateCount",
    (
      SELECT coalesce(json_agg(json_build_object(
        'playerId', player_id, 'status', status, 'answer', CASE status WHEN 'out' THEN 'no' ELSE 'yes' END
      ) ORDER BY answered_at), '[]') FROM rsvps WHERE game_id = games.id
    ) AS rsvps
  FROM games JOIN pickup_games ON game_id = id`;

export function getAttendance(database: Database, gameId: string): Promise<Attendance> {
  return database.queryRow(sql`${SELECT_ATTENDANCES} WHERE id = ${gameId}`);
}

export function listScheduledAttendances(database: Database, groupId: string): Promise<Attendance[]> {
  return database.queryRows(
    sql`${SELECT_ATTENDANCES} WHERE league_id = ${groupId} AND status = 'scheduled' ORDER BY start_at, id`,
  );
}

export async function listLaterGameIds(database: Database, gameId: string): Promise<string[]> {
  const { gameIds } = await database.queryRow<{ gameIds: string[] }>(sql`
    SELECT ${LATER_GAME_IDS} AS "gameIds" FROM games JOIN pickup_games ON game_id = id WHERE id = ${gameId}`);
  return gameIds;
}

export function listLineupGames(database: Database, groupId: string, seasonId: string): Promise<LineupGame[]> {
  return database.queryRows(sql`
    SELECT home_score AS "homeScore", away_score AS "awayScore", period_scores AS "periodScores", outcome, ${LINEUPS_JSON} AS lineups
    FROM games WHERE league_id = ${groupId} AND season_id = ${seasonId} AND status = 'final' ORDER BY start_at, id`);
}
