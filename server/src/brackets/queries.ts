import sql, { type Sql } from 'sql-template-tag';
import type { Bracket, Entrant } from '@homestand/domain/brackets/bracket';
import type { BracketSummary } from '@homestand/domain/brackets/bracketSummary';
import type { Game } from '@homestand/domain/games/game';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { SELECT_GAMES } from '../games/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { buildPlayerSummaryJson } from '../players/queries.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

const SUMMARY_COLUMNS = sql`
  id, name, division_id AS "divisionId",
  EXISTS (SELECT FROM bracket_entrants WHERE bracket_id = brackets.id) AS "hasEntrants"`;

export const SELECT_BRACKETS: Sql = sql`
  SELECT ${SUMMARY_COLUMNS}, league_id AS "leagueId", season_id AS "seasonId", entrant_count AS "entrantCount", rounds,
    third_place_name AS "thirdPlaceName", game_minutes AS "gameMinutes",
    (
      SELECT coalesce(json_agg(json_build_object(
        'id', coalesce(player_id, team_id), 'seed', seed, 'team', ${buildTeamSummaryJson('teams')},
        'player', ${buildPlayerSummaryJson(sql`player_id`)}
      ) ORDER BY seed), '[]')
      FROM bracket_entrants JOIN teams ON teams.id = team_id WHERE bracket_id = brackets.id
    ) AS entrants
  FROM brackets`;

export function listBracketSummaries(database: Database, seasonId: string): Promise<BracketSummary[]> {
  return database.queryRows(
    sql`SELECT ${SUMMARY_COLUMNS} FROM brackets WHERE season_id = ${seasonId} ORDER BY created_at, id`,
  );
}

/** `condition` is on the brackets table. */
export function listBrackets(database: Database, leagueId: string, condition: Sql): Promise<Bracket[]> {
  return database.queryRows(
    sql`${SELECT_BRACKETS} WHERE league_id = ${leagueId} AND ${condition} ORDER BY created_at, id`,
  );
}

export function getBracket(database: Database, leagueId: string, bracketId: string): Promise<Bracket> {
  return database.queryRow(sql`${SELECT_BRACKETS} WHERE league_id = ${leagueId} AND id = ${bracketId}`);
}

export function listBracketGames(database: Database, bracketIds: string[]): Promise<Game[]> {
  return database.queryRows(sql`
    ${SELECT_GAMES} WHERE games.bracket_id = ANY(${bracketIds}) ORDER BY games.bracket_slot DESC, games.series_game_number`);
}

/** The teams of the season, and the competitors on any of the league's rosters. */
export function listEntrants(database: Database, leagueId: string, seasonId: string): Promise<Entrant[]> {
  return database.queryRows(sql`
    SELECT coalesce(player_id, team_id) AS id, ${buildTeamSummaryJson('teams')} AS team,
      ${buildPlayerSummaryJson(sql`player_id`)} AS player
    FROM (
      SELECT team_id, NULL AS player_id, NULL AS player_name FROM division_entries WHERE season_id = ${seasonId}
      UNION ALL SELECT team_id, id, search_name FROM players WHERE league_id = ${leagueId}
    ) entrants JOIN teams ON teams.id = team_id
    ORDER BY coalesce(player_name, teams.search_name), 1`);
}

export async function saveBracket(
  { transaction, league, updatedAt }: LeagueWrite,
  bracket: Omit<Bracket, 'leagueId' | 'entrants' | 'hasEntrants'>,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO brackets (
      id, league_id, season_id, division_id, name, entrant_count, rounds, third_place_name, game_minutes, created_at
    ) VALUES (
      ${bracket.id}, ${league.id}, ${bracket.seasonId}, ${bracket.divisionId}, ${bracket.name}, ${bracket.entrantCount},
      ${toJsonb(bracket.rounds)}, ${bracket.thirdPlaceName}, ${bracket.gameMinutes}, ${updatedAt}
    )
    ON CONFLICT (id) DO UPDATE SET
      division_id = excluded.division_id, name = excluded.name, entrant_count = excluded.entrant_count,
      rounds = excluded.rounds, third_place_name = excluded.third_place_name, game_minutes = excluded.game_minutes`);
}

/** `entrants` is in seed order. */
export async function replaceEntrants(
  { transaction }: LeagueWrite,
  bracketId: string,
  entrants: Entrant[],
): Promise<void> {
  await transaction.execute(sql`DELETE FROM bracket_entrants WHERE bracket_id = ${bracketId}`);
  await transaction.execute(sql`
    INSERT INTO bracket_entrants (bracket_id, team_id, player_id, seed)
    SELECT ${bracketId}, * FROM unnest(
      ${entrants.map(({ team }) => team.id)}::uuid[], ${entrants.map(({ player }) => player?.id ?? null)}::uuid[]
    ) WITH ORDINALITY`);
}

/** Copies the bracket's round names, and its division if it has one, to its games. */
export async function relabelGames(
  { transaction, updatedAt }: LeagueWrite,
  { id, divisionId }: Bracket,
  slots: { slot: number; roundName: string }[],
): Promise<void> {
  const values = sql`("roundName", coalesce(${divisionId}, division_id), coalesce(${divisionId}, away_division_id))`;
  await transaction.execute(sql`
    UPDATE games SET (round_name, division_id, away_division_id) = ${values}, updated_at = ${updatedAt}
    FROM jsonb_to_recordset(${toJsonb(slots)}) AS slots (slot integer, "roundName" text)
    WHERE bracket_id = ${id} AND bracket_slot = slot AND (round_name, division_id, away_division_id) IS DISTINCT FROM ${values}`);
}

export async function deleteBracketRow({ transaction }: LeagueWrite, bracketId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM brackets WHERE id = ${bracketId}`);
}
