import sql from 'sql-template-tag';
import type { EventResult, HeldEvent } from '@homestand/domain/api/events';
import type { GameEvent } from '@homestand/domain/events/gameEvent';
import type { GameState } from '@homestand/domain/events/gameState';
import type { LiveStatus } from '@homestand/domain/events/liveStatus';
import type { ScoringContext } from '@homestand/domain/events/scoringContext';
import type { Game } from '@homestand/domain/games/game';
import type { GameResult } from '@homestand/domain/results/gameResult';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { SELECT_GAMES } from '../games/queries.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';

export interface GameSnapshot {
  context: ScoringContext;
  state: GameState;
  eventCount: number;
}

export interface EventRow extends EventResult {
  event: GameEvent;
}

export function findSnapshot(database: Database, gameId: string): Promise<GameSnapshot | undefined> {
  return database.queryOptionalRow(sql`
    SELECT context, state, event_count AS "eventCount" FROM game_snapshots WHERE game_id = ${gameId}`);
}

export async function upsertSnapshot(
  transaction: Database,
  gameId: string,
  { context, state, eventCount }: GameSnapshot,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO game_snapshots (game_id, context, state, event_count)
    VALUES (${gameId}, ${toJsonb(context)}, ${toJsonb(state)}, ${eventCount})
    ON CONFLICT (game_id) DO UPDATE SET context = excluded.context, state = excluded.state, event_count = excluded.event_count`);
}

/** Read from the snapshot, so that the cost does not depend on the log's length. */
export async function countAppliedEvents(database: Database, gameId: string): Promise<number> {
  const snapshot = await database.queryOptionalRow<Pick<GameSnapshot, 'eventCount'>>(sql`
    SELECT event_count AS "eventCount" FROM game_snapshots WHERE game_id = ${gameId}`);
  return snapshot?.eventCount ?? 0;
}

export async function listAppliedEvents(database: Database, gameId: string): Promise<GameEvent[]> {
  const rows = await database.queryRows<{ event: GameEvent }>(sql`
    SELECT event FROM game_events WHERE game_id = ${gameId} AND status = 'applied' ORDER BY sequence`);
  return rows.map((row) => row.event);
}

/** LIMIT keeps this one index lookup per id; the planner would otherwise scan the game's whole log. */
export function listEventResults(database: Database, gameId: string, eventIds: string[]): Promise<EventResult[]> {
  return database.queryRows(sql`
    SELECT stored.* FROM unnest(${eventIds}::uuid[]) AS requested (id),
    LATERAL (SELECT id, status, field, reason FROM game_events WHERE game_id = ${gameId} AND id = requested.id LIMIT 1) AS stored`);
}

export async function insertEvents(
  { transaction, now }: LeagueWrite,
  gameId: string,
  userId: string,
  rows: EventRow[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO game_events (game_id, id, status, field, reason, event, user_id, received_at)
    SELECT ${gameId}, id, status, field, reason, event, ${userId}, ${now}
    FROM ROWS FROM (jsonb_to_recordset(${toJsonb(rows)}) AS (id uuid, status text, field text, reason text, event jsonb))
      WITH ORDINALITY
    ORDER BY ordinality`);
}

export function listHeldEvents(database: Database, gameId: string): Promise<HeldEvent[]> {
  return database.queryRows(sql`
    SELECT event, reason, nullif(users.display_name, '') AS "userName", received_at AS "receivedAt"
    FROM game_events LEFT JOIN users ON users.id = user_id
    WHERE game_id = ${gameId} AND status = 'held' ORDER BY sequence`);
}

export function listGamesWithHeldEvents(
  database: Database,
  leagueId: string,
): Promise<(Game & { heldEventCount: number })[]> {
  return database.queryRows(sql`
    SELECT league_games.*, held."heldEventCount"
    FROM (
      SELECT game_id, count(*) AS "heldEventCount" FROM game_events JOIN games ON games.id = game_id
      WHERE league_id = ${leagueId} AND game_events.status = 'held' GROUP BY game_id
    ) AS held
    JOIN (${SELECT_GAMES} WHERE games.league_id = ${leagueId}) AS league_games ON league_games.id = held.game_id
    ORDER BY "startAt", id`);
}

/** Moves the events to the end of the log, in the order of eventIds. */
export async function acceptHeldEvents(transaction: Database, gameId: string, eventIds: string[]): Promise<void> {
  await transaction.execute(sql`
    WITH accepted AS (DELETE FROM game_events WHERE game_id = ${gameId} AND id = ANY(${eventIds}) RETURNING *)
    INSERT INTO game_events (game_id, id, status, event, user_id, received_at)
    SELECT game_id, id, 'applied', event, user_id, received_at FROM accepted ORDER BY array_position(${eventIds}::uuid[], id)`);
}

export async function dismissHeldEvents(transaction: Database, gameId: string, eventIds: string[]): Promise<void> {
  await transaction.execute(sql`
    UPDATE game_events SET status = 'dismissed', reason = 'League staff dismissed it.'
    WHERE game_id = ${gameId} AND status = 'held' AND id = ANY(${eventIds})`);
}

/** Empties the log and frees the game for any scorer. The ids stay known, so a late retry applies nothing. */
export async function clearEventLog(transaction: Database, gameId: string): Promise<void> {
  await transaction.execute(sql`
    WITH snapshots AS (DELETE FROM game_snapshots WHERE game_id = ${gameId}),
      scorers AS (DELETE FROM game_scorers WHERE game_id = ${gameId})
    UPDATE game_events SET status = 'dismissed', reason = 'The game was reset.'
    WHERE game_id = ${gameId} AND status IN ('applied', 'held')`);
}

/** The players with these ids, and the rosters of teamIds. */
export function listEventPlayers(database: Database, playerIds: string[], teamIds: string[] = []): Promise<Player[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS} FROM players WHERE id = ANY(${playerIds}) OR team_id = ANY(${teamIds})
    ORDER BY number, search_name, id`);
}

export async function updateLiveGame(
  { transaction, updatedAt }: LeagueWrite,
  gameId: string,
  result: GameResult,
  liveStatus: LiveStatus | null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE games SET status = ${liveStatus ? 'live' : 'scheduled'}, live_status = ${toJsonb(liveStatus)},
      home_score = ${result.homeScore}, away_score = ${result.awayScore}, period_scores = ${toJsonb(result.periodScores)},
      shootout_score = ${toJsonb(result.shootoutScore)}, result_details = ${toJsonb(result.resultDetails)},
      updated_at = ${updatedAt}
    WHERE id = ${gameId}`);
}
