import sql, { type Sql } from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { sanctionsApi } from '@homestand/domain/api/sanctions';
import { computeSanctionProgress, type Sanction } from '@homestand/domain/discipline/sanction';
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

type SanctionRow = Omit<Sanction, 'gamesRemaining' | 'status' | 'utcOffsetMinutes'> & { timeZone: string };

const FIRST_RESULT_AT = sql`(SELECT min(created_at) FROM audit_entries WHERE game_id = games.id)`;

// The time of a game's first result orders games that have an equal start_at, or none.
const LATER_GAME_COUNT = sql`(
  SELECT count(*) FROM games
  WHERE (home_team_id = sanctions.team_id OR away_team_id = sanctions.team_id)
    AND status = 'final' AND forfeited_by IS NULL AND games.id IS DISTINCT FROM sanctions.game_id
    AND (coalesce(start_at, ${FIRST_RESULT_AT}), ${FIRST_RESULT_AT})
      > (coalesce(source_game.start_at, sanctions.effective_at), sanctions.created_at)
)`;

async function listSanctions(database: Database, condition: Sql): Promise<Sanction[]> {
  const rows = await database.queryRows<SanctionRow>(sql`
    SELECT sanctions.id, sanctions.team_id AS "teamId", teams.name AS "teamName", player_id AS "playerId",
      (SELECT to_jsonb(player) FROM (SELECT ${PLAYER_COLUMNS} FROM players WHERE id = player_id) player) AS player,
      reason, game_count AS "gameCount", ${LATER_GAME_COUNT} AS "laterGameCount", is_lifted AS "isLifted",
      game_id AS "gameId", opponents.name AS "opponentName",
      coalesce(source_game.start_at, sanctions.created_at) AS "issuedAt", leagues.time_zone AS "timeZone"
    FROM sanctions
      JOIN teams ON teams.id = sanctions.team_id
      JOIN leagues ON leagues.id = teams.league_id
      LEFT JOIN games source_game ON source_game.id = game_id
      LEFT JOIN teams opponents
        ON opponents.id = CASE sanctions.team_id WHEN home_team_id THEN away_team_id ELSE home_team_id END
    WHERE ${condition} ORDER BY "issuedAt" DESC, sanctions.id`);
  return rows.map(({ timeZone, ...row }) => ({
    ...row,
    ...computeSanctionProgress(row),
    utcOffsetMinutes: getUtcOffsetMinutes(row.issuedAt, timeZone),
  }));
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
