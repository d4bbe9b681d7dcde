import sql from 'sql-template-tag';
import { groupBy } from '@homestand/domain/common/collections';
import type { GameResult, Outcome } from '@homestand/domain/results/gameResult';
import type { NightLine, RevisedLine } from '@homestand/domain/sports/bowling/averageChanges';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { NIGHT_DATE } from './bowlerAverages.ts';

const IS_VOIDED = sql`(status = 'cancelled' AND original_state ->> 'status' = 'final')`;

export async function listLinePlayerIds(database: Database, gameIds: string[]): Promise<string[]> {
  const lines = await database.queryRows<{ playerId: string }>(sql`
    SELECT DISTINCT player_id AS "playerId" FROM stat_lines WHERE game_id = ANY(${gameIds})`);
  return lines.map(({ playerId }) => playerId);
}

export async function getLinesBySeasonId(database: Database, playerIds: string[]): Promise<Map<string, NightLine[]>> {
  const lines = await database.queryRows<NightLine & { seasonId: string }>(sql`
    SELECT season_id AS "seasonId", game_id AS "gameId", player_id AS "playerId", team_id AS "teamId", stats,
      ${NIGHT_DATE}::text AS "nightDate", status <> 'final' AS "isVoided"
    FROM stat_lines LEFT JOIN withdrawn_games USING (game_id) JOIN games ON games.id = game_id
    WHERE player_id = ANY(${playerIds}) AND (status = 'final' OR ${IS_VOIDED})`);
  return groupBy(lines, ({ seasonId }) => seasonId);
}

/** The results that reinstating a withdrawn team restores. */
export async function getVoidedResultsByGameId(
  database: Database,
  gameIds: string[],
): Promise<Map<string, GameResult>> {
  const rows = await database.queryRows<{ id: string; result: GameResult }>(sql`
    SELECT id, original_state -> 'result' AS result FROM withdrawn_games JOIN games ON id = game_id
    WHERE game_id = ANY(${gameIds}) AND ${IS_VOIDED}`);
  return new Map(rows.map(({ id, result }) => [id, result]));
}

export async function updateVoidedResults(
  transaction: Database,
  results: { gameId: string; result: GameResult; outcome: Outcome }[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE withdrawn_games SET original_state = original_state || jsonb_build_object('result', result, 'outcome', outcome)
    FROM jsonb_to_recordset(${toJsonb(results)}) AS results ("gameId" uuid, result jsonb, outcome text)
    WHERE game_id = "gameId"`);
}

/** Also gives the new averages to the games' event logs, so that a later timeline edit keeps the revised values. */
export async function updateRevisedLines(transaction: Database, lines: RevisedLine[]): Promise<void> {
  const gameIds = lines.map(({ gameId }) => gameId);
  await transaction.execute(sql`
    WITH lines AS (
      SELECT * FROM jsonb_to_recordset(${toJsonb(lines)}) AS lines ("gameId" uuid, "playerId" uuid, stats jsonb, average integer)
    ), updated_lines AS (
      UPDATE stat_lines SET stats = lines.stats FROM lines
      WHERE game_id = "gameId" AND player_id = "playerId" AND game_id = ANY(${gameIds})
    )
    UPDATE game_snapshots SET context = context || jsonb_build_object(
      'revisedAveragesByPlayerId',
      coalesce(context -> 'revisedAveragesByPlayerId', '{}')
        || (SELECT jsonb_object_agg("playerId", average) FROM lines WHERE "gameId" = game_id)
    ) WHERE game_id = ANY(${gameIds})`);
}
