import sql, { type Sql } from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { sanctionsApi } from '@homestand/domain/api/sanctions';
import { listFinishedEventStarts, type BoutDay } from '@homestand/domain/discipline/combatEvents';
import { computeSanctionProgress, type Sanction } from '@homestand/domain/discipline/sanction';
import type { League } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../database/database.ts';
import { buildAssignments, toJsonb } from '../database/fragments.ts';
import { createNotFoundError } from '../http/errors.ts';
import { getUtcOffsetMinutes } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';

export interface SanctionKey {
  teamId: string;
  sanctionId: string;
}

type SanctionRow = Omit<Sanction, 'gamesRemaining' | 'status' | 'utcOffsetMinutes'> &
  Pick<League, 'sport' | 'timeZone'> & { leagueId: string; servingFrom: string };

/** Each row of `selected`, and each game that its team has played. A game's first result orders it after start_at. */
const TIMELINE = sql`
  SELECT id AS sanction_id, team_id, game_id, serving_from AS occurred_at, created_at FROM selected
  UNION ALL
  SELECT NULL, team_id, played.id, coalesce(start_at, first_result_at), first_result_at
  FROM (SELECT DISTINCT team_id FROM selected) sanctioned_teams, LATERAL (
    SELECT id, start_at, (SELECT min(created_at) FROM audit_entries WHERE game_id = games.id) AS first_result_at
    FROM games WHERE (home_team_id = team_id OR away_team_id = team_id) AND status = 'final' AND forfeited_by IS NULL
    OFFSET 0
  ) played`;

/** A game at the same instant as a sanction is not later, so it follows the sanction. */
const LATEST_FIRST = sql`ORDER BY occurred_at DESC NULLS LAST, created_at DESC NULLS LAST, sanction_id NULLS LAST`;

/** The second count excludes the sanction's own game. A subquery per sanction would take quadratic time. */
const LATER_GAME_COUNTS = sql`
  SELECT sanction_id,
    count(*) FILTER (WHERE sanction_id IS NULL) OVER (PARTITION BY team_id ${LATEST_FIRST})
      - count(*) FILTER (WHERE sanction_id IS NULL) OVER (PARTITION BY team_id, game_id ${LATEST_FIRST}) AS later_game_count
  FROM (${TIMELINE}) timeline`;

/** An undated bout takes the date of its first result, and so do the undated bouts left in its bracket. */
function listBoutDays(database: Database, leagueId: string): Promise<BoutDay[]> {
  return database.queryRows(sql`
    WITH bouts AS (
      SELECT bracket_id, utc_offset_minutes, status = 'final' AS is_played,
        coalesce(start_at, (SELECT min(created_at) FROM audit_entries WHERE game_id = games.id AND status = 'final')) AS occurred_at
      FROM games WHERE league_id = ${leagueId} AND status IN ('scheduled', 'live', 'final') AND forfeited_by IS NULL
    )
    SELECT to_char((occurred_at AT TIME ZONE 'UTC') + make_interval(mins => utc_offset_minutes), 'YYYY-MM-DD') AS date,
      min(occurred_at) AS "firstStartAt", bool_or(is_played) AS "hasPlayedBout",
      bool_or(NOT is_played OR bracket_id IN (SELECT bracket_id FROM bouts WHERE occurred_at IS NULL)) IS TRUE AS "hasUnfinishedBout"
    FROM bouts WHERE occurred_at IS NOT NULL GROUP BY 1 ORDER BY 1`);
}

async function listSanctions(database: Database, condition: Sql): Promise<Sanction[]> {
  const rows = await database.queryRows<SanctionRow>(sql`
    WITH selected AS (
      SELECT sanctions.*, teams.name AS team_name, teams.league_id, leagues.sport, leagues.time_zone,
        coalesce(start_at, effective_at) AS serving_from, coalesce(start_at, sanctions.created_at) AS issued_at,
        CASE sanctions.team_id WHEN home_team_id THEN away_team_id ELSE home_team_id END AS opponent_id
      FROM sanctions JOIN teams ON teams.id = sanctions.team_id JOIN leagues ON leagues.id = teams.league_id
        LEFT JOIN games ON games.id = game_id
      WHERE ${condition}
    ), counts AS MATERIALIZED (
      SELECT jsonb_object_agg(sanction_id, later_game_count) AS by_id FROM (${LATER_GAME_COUNTS}) counts
      WHERE sanction_id IS NOT NULL
    )
    SELECT id, team_id AS "teamId", team_name AS "teamName", player_id AS "playerId",
      (SELECT to_json(player) FROM (SELECT ${PLAYER_COLUMNS} FROM players WHERE id = player_id) player) AS player,
      reason, game_count AS "gameCount", (SELECT by_id FROM counts) -> id::text AS "laterGameCount", is_lifted AS "isLifted",
      game_id AS "gameId", (SELECT name FROM teams WHERE id = opponent_id) AS "opponentName", issued_at AS "issuedAt",
      serving_from AS "servingFrom", league_id AS "leagueId",
      sport, time_zone AS "timeZone"
    FROM selected ORDER BY issued_at DESC, id`);
  // Every condition selects the sanctions of one league.
  const [firstRow] = rows;
  const eventStarts =
    firstRow && getSportRules(firstRow.sport).hasCompetitors
      ? listFinishedEventStarts(await listBoutDays(database, firstRow.leagueId))
      : undefined;
  return rows.map(({ timeZone, servingFrom, leagueId: _leagueId, sport: _sport, ...row }) => {
    const laterGameCount = eventStarts?.filter((startAt) => startAt > servingFrom).length ?? row.laterGameCount;
    return {
      ...row,
      laterGameCount,
      ...computeSanctionProgress({ ...row, laterGameCount }),
      utcOffsetMinutes: getUtcOffsetMinutes(row.issuedAt, timeZone),
    };
  });
}

export function listLeagueSanctions(database: Database, leagueId: string): Promise<Sanction[]> {
  return listSanctions(database, sql`teams.league_id = ${leagueId}`);
}

export function listTeamSanctions(database: Database, teamId: string): Promise<Sanction[]> {
  return listSanctions(database, sql`sanctions.team_id = ${teamId}`);
}

export function listPlayerSanctions(database: Database, playerIds: string[]): Promise<Sanction[]> {
  return listSanctions(database, sql`player_id = ANY(${playerIds})`);
}

export async function getSanction(database: Database, { teamId, sanctionId }: SanctionKey): Promise<Sanction> {
  const [sanction] = await listSanctions(database, sql`sanctions.id = ${sanctionId} AND sanctions.team_id = ${teamId}`);
  if (!sanction) throw createNotFoundError('Sanction');
  return sanction;
}

/** Returns undefined when the player is not on the team's roster. */
export function insertSanction(
  { transaction, now }: LeagueWrite,
  teamId: string,
  { playerId, reason, gameCount }: EndpointBody<typeof sanctionsApi.createSanction>,
): Promise<{ id: string } | undefined> {
  // A game that was played ahead of its start_at must not serve the new sanction.
  return transaction.queryOptionalRow(sql`
    INSERT INTO sanctions (team_id, player_id, reason, game_count, created_at, effective_at)
    SELECT team_id, id, ${reason}, ${gameCount}, ${now}, (
      SELECT greatest(${now}, max(start_at) + interval '1 millisecond') FROM games
      WHERE (home_team_id = ${teamId} OR away_team_id = ${teamId}) AND status IN ('live', 'final') AND forfeited_by IS NULL
    )
    FROM players WHERE id = ${playerId} AND team_id = ${teamId} RETURNING id`);
}

export async function updateSanction(
  { transaction }: LeagueWrite,
  key: SanctionKey,
  { reason, gameCount, isLifted }: EndpointBody<typeof sanctionsApi.updateSanction>,
): Promise<Sanction> {
  await transaction.execute(sql`
    UPDATE sanctions SET ${buildAssignments({ reason, game_count: gameCount, is_lifted: isLifted })}
    WHERE id = ${key.sanctionId} AND team_id = ${key.teamId}`);
  return getSanction(transaction, key);
}

export async function deleteSanction({ transaction }: LeagueWrite, sanctionId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM sanctions WHERE id = ${sanctionId}`);
}

/** Makes `sanctions` the only ones of the listed games. One that exists already keeps its id and staff's changes. */
export async function replaceGameSanctions(
  { transaction, now }: LeagueWrite,
  gameIds: string[],
  sanctions: Pick<Sanction, 'gameId' | 'teamId' | 'playerId' | 'reason'>[],
): Promise<void> {
  await transaction.execute(sql`
    WITH upserted AS (
      INSERT INTO sanctions (game_id, team_id, player_id, reason, effective_at, created_at)
      SELECT *, ${now}, ${now}
      FROM jsonb_to_recordset(${toJsonb(sanctions)}) AS rows ("gameId" uuid, "teamId" uuid, "playerId" uuid, reason text)
      ON CONFLICT (game_id, player_id) DO UPDATE SET team_id = excluded.team_id RETURNING id
    )
    DELETE FROM sanctions WHERE game_id = ANY(${gameIds}) AND id NOT IN (SELECT id FROM upserted)`);
}
