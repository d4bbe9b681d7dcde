import sql, { empty, type Sql } from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import { enterCompetitors } from '../competitors/queries.ts';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { getUtcOffsetMinutes } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { buildPlayerSummaryJson } from '../players/queries.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

/** A game embeds its teams and venue, so a change to one of them is a change to the game. */
const CHANGED_AT = sql`greatest(games.updated_at, home_team.updated_at, away_team.updated_at, venues.updated_at)`;

/** Selects rows of type Game. Append WHERE and ORDER BY; the tables are games, home_team, away_team and venues. */
export const SELECT_GAMES: Sql = sql`
  SELECT games.id, games.league_id AS "leagueId", games.season_id AS "seasonId", leagues.sport,
    CASE WHEN leagues.kind = 'pickup' THEN leagues.id END AS "pickupGroupId", leagues.standalone_team_id AS "teamId",
    CASE leagues.standalone_team_id WHEN home_team.id THEN away_team.name WHEN away_team.id THEN home_team.name END
      AS "opponentName",
    games.division_id AS "divisionId", games.away_division_id AS "awayDivisionId",
    games.home_team_id AS "homeTeamId", games.away_team_id AS "awayTeamId",
    ${buildTeamSummaryJson('home_team')} AS "homeTeam", ${buildTeamSummaryJson('away_team')} AS "awayTeam",
    games.home_player_id AS "homePlayerId", games.away_player_id AS "awayPlayerId",
    ${buildPlayerSummaryJson(sql`games.home_player_id`)} AS "homePlayer",
    ${buildPlayerSummaryJson(sql`games.away_player_id`)} AS "awayPlayer",
    games.venue_id AS "venueId",
    CASE WHEN venues.id IS NOT NULL THEN json_build_object('id', venues.id, 'name', venues.name, 'note', venues.note) END AS venue,
    games.start_at AS "startAt", games.utc_offset_minutes AS "utcOffsetMinutes", games.matchday, games.status,
    games.home_score AS "homeScore", games.away_score AS "awayScore", games.period_scores AS "periodScores",
    games.shootout_score AS "shootoutScore", games.forfeited_by AS "forfeitedBy",
    games.result_details AS "resultDetails", games.outcome, games.live_status AS "liveStatus",
    games.is_knockout AS "isKnockout", games.round_name AS "roundName", games.bracket_slot AS "bracketSlot",
    games.bracket_id AS "bracketId", games.series_game_number AS "seriesGameNumber",
    games.video_ids AS "videoIds", games.sheet_status AS "sheetStatus",
    ${CHANGED_AT} AS "updatedAt"
  FROM games
  JOIN leagues ON leagues.id = games.league_id
  JOIN teams home_team ON home_team.id = games.home_team_id
  JOIN teams away_team ON away_team.id = games.away_team_id
  LEFT JOIN venues ON venues.id = games.venue_id AND venues.league_id = games.league_id`;

/** Games with no date sort last. */
const SCHEDULE_ORDER = sql`coalesce(games.start_at, 'infinity'), games.id`;

export interface SeasonGamesFilter {
  leagueId: string;
  seasonId: string;
  divisionId?: string;
  since?: string;
  after?: Pick<Game, 'startAt' | 'id'>;
  limit?: number;
}

export function listSeasonGames(
  database: Database,
  { leagueId, seasonId, divisionId, since, after, limit }: SeasonGamesFilter,
): Promise<Game[]> {
  return database.queryRows(sql`
    ${SELECT_GAMES}
    WHERE games.league_id = ${leagueId} AND games.season_id = ${seasonId}
      ${divisionId ? sql`AND ${divisionId} IN (games.division_id, games.away_division_id)` : empty}
      ${since ? sql`AND ${CHANGED_AT} > ${since}` : empty}
      ${after ? sql`AND (${SCHEDULE_ORDER}) > (${after.startAt ?? 'infinity'}, ${after.id})` : empty}
    ORDER BY ${SCHEDULE_ORDER} LIMIT ${limit ?? null}`);
}

export function listGamesByIds(database: Database, gameIds: string[]): Promise<Game[]> {
  return database.queryRows(sql`${SELECT_GAMES} WHERE games.id = ANY(${gameIds}) ORDER BY ${SCHEDULE_ORDER}`);
}

export function getGame(database: Database, gameId: string): Promise<Game> {
  return database.queryRow(sql`${SELECT_GAMES} WHERE games.id = ${gameId}`);
}

export async function listDeletedGameIds(database: Database, leagueId: string, since: string): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT game_id AS id FROM deleted_games WHERE league_id = ${leagueId} AND deleted_at > ${since}`);
  return rows.map((row) => row.id);
}

export function getGameChanges(
  transaction: Database,
  leagueId: string,
  updatedAt: string,
  limit: number,
): Promise<{ gameIds: string[]; hasDeletions: boolean }> {
  return transaction.queryRow(sql`
    SELECT
      ARRAY(SELECT id FROM games WHERE league_id = ${leagueId} AND updated_at = ${updatedAt} LIMIT ${limit}) AS "gameIds",
      EXISTS (SELECT FROM deleted_games WHERE league_id = ${leagueId} AND deleted_at = ${updatedAt}) AS "hasDeletions"`);
}

export type NewGame = Pick<
  Game,
  'id' | 'homeTeamId' | 'awayTeamId' | 'venueId' | 'startAt' | 'matchday' | 'isKnockout'
> &
  Partial<
    Pick<
      Game,
      | 'seasonId'
      | 'divisionId'
      | 'homePlayerId'
      | 'awayPlayerId'
      | 'roundName'
      | 'bracketId'
      | 'bracketSlot'
      | 'seriesGameNumber'
    >
  >;

/**
 * The season defaults to the current one, and each side's division to its team's. A bout enters its competitors into
 * its division. The caller has checked that every id is the league's.
 */
export async function insertGames({ transaction, league, updatedAt }: LeagueWrite, games: NewGame[]): Promise<void> {
  const rows = games.map((game) => ({
    seasonId: league.currentSeasonId,
    ...game,
    utcOffsetMinutes: getUtcOffsetMinutes(game.startAt ?? updatedAt, league.timeZone),
  }));
  await transaction.execute(sql`
    INSERT INTO games (
      id, league_id, season_id, division_id, away_division_id, home_team_id, away_team_id, venue_id,
      start_at, utc_offset_minutes, matchday, is_knockout, updated_at,
      home_player_id, away_player_id, round_name, bracket_id, bracket_slot, series_game_number
    )
    SELECT id, ${league.id}, "seasonId",
      coalesce("divisionId", (SELECT division_id FROM division_entries WHERE team_id = "homeTeamId" AND season_id = "seasonId")),
      coalesce("divisionId", (SELECT division_id FROM division_entries WHERE team_id = "awayTeamId" AND season_id = "seasonId")),
      "homeTeamId", "awayTeamId", "venueId", "startAt", "utcOffsetMinutes", matchday, "isKnockout", ${updatedAt},
      "homePlayerId", "awayPlayerId", "roundName", "bracketId", "bracketSlot", "seriesGameNumber"
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS new_games (
      id uuid, "homeTeamId" uuid, "awayTeamId" uuid, "venueId" uuid,
      "startAt" timestamptz, "utcOffsetMinutes" integer, matchday integer, "isKnockout" boolean,
      "seasonId" uuid, "divisionId" uuid, "homePlayerId" uuid, "awayPlayerId" uuid,
      "roundName" text, "bracketId" uuid, "bracketSlot" integer, "seriesGameNumber" integer
    )`);
  const entries = games.flatMap(({ divisionId, homePlayerId, awayPlayerId }) =>
    [homePlayerId, awayPlayerId].flatMap((playerId) => (playerId && divisionId ? { playerId, divisionId } : [])),
  );
  await enterCompetitors(transaction, entries);
}

/** Leaves a record of each deletion for `since` requests. */
export async function deleteGames({ transaction, league, updatedAt }: LeagueWrite, gameIds: string[]): Promise<void> {
  await transaction.execute(sql`
    WITH deleted AS (DELETE FROM games WHERE league_id = ${league.id} AND id = ANY(${gameIds}) RETURNING id, league_id)
    INSERT INTO deleted_games (game_id, league_id, deleted_at) SELECT id, league_id, ${updatedAt} FROM deleted`);
}
