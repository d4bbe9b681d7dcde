import sql, { empty, type Sql } from 'sql-template-tag';
import { getItemAt } from '@homestand/domain/common/collections';
import type { StatGame } from '@homestand/domain/statistics/appearances';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { buildJsonArray } from '../database/fragments.ts';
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

/** One player's lines for one team. `stats` has one element for each of gameIndexes, null for a line without counts. */
interface PlayerLines extends Omit<StatLine, 'stats'> {
  gameIndexes: number[];
  stats: (StatLine['stats'] | null)[];
}

/** Final games in schedule order. teamId and playerId also restrict each game's stat lines. */
export async function listStatGames(
  database: Database,
  { leagueId, seasonId, divisionId, teamId, playerId }: StatFilter,
): Promise<StatGame[]> {
  // Grouped by player, because a season has up to 100,000 lines, and their ids would be most of the response.
  const playerLines = buildJsonArray(sql`
    SELECT player_id AS "playerId", team_id AS "teamId", array_agg(index) AS "gameIndexes", array_agg(nullif(stats, '{}')) AS stats
    FROM final_games, LATERAL (
      SELECT * FROM appearances WHERE game_id = final_games.id
        ${teamId ? sql`AND team_id = ${teamId}` : empty}
        ${playerId ? sql`AND player_id = ${playerId}` : empty}
      OFFSET 0
    ) game_lines
    GROUP BY player_id, team_id`);
  const season = await database.queryRow<{ games: StatGame[]; playerLines: PlayerLines[] }>(sql`
    WITH final_games AS (
      SELECT id, status, outcome, is_knockout AS "isKnockout", start_at AS "startAt",
        utc_offset_minutes AS "utcOffsetMinutes", home_team_id AS "homeTeamId", away_team_id AS "awayTeamId",
        division_id AS "divisionId", away_division_id AS "awayDivisionId", home_score AS "homeScore",
        away_score AS "awayScore", period_scores AS "periodScores", shootout_score AS "shootoutScore",
        forfeited_by AS "forfeitedBy", result_details AS "resultDetails",
        home_player_id AS "homePlayerId", away_player_id AS "awayPlayerId", '[]'::json AS "statLines",
        row_number() OVER (ORDER BY start_at, id)::integer - 1 AS index
      FROM games
      WHERE league_id = ${leagueId} AND season_id = ${seasonId} AND status = 'final'
        ${divisionId ? sql`AND ${divisionId} IN (division_id, away_division_id)` : empty}
        ${teamId ? sql`AND ${teamId} IN (home_team_id, away_team_id)` : empty}
        ${playerId ? sql`AND id IN (${selectPlayerGameIds(playerId)})` : empty}
    )
    SELECT ${buildJsonArray(sql`SELECT * FROM final_games ORDER BY index`)} AS games, ${playerLines} AS "playerLines"`);
  const { games } = season;
  for (const game of games) game.startAt &&= new Date(game.startAt).toISOString();
  for (const lines of season.playerLines) {
    const emptyLine = { playerId: lines.playerId, teamId: lines.teamId, stats: {} };
    lines.stats.forEach((stats, lineIndex) => {
      const { statLines } = getItemAt(games, getItemAt(lines.gameIndexes, lineIndex));
      statLines.push(stats ? { ...emptyLine, stats } : emptyLine);
    });
  }
  return games;
}

/** In name order, with players who have left their roster. */
export function listPlayersByIds(database: Database, playerIds: Iterable<string>): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE id = ANY(${[...new Set(playerIds)]}) ORDER BY search_name, id`);
}
