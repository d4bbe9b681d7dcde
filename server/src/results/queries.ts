import sql from 'sql-template-tag';
import type { AuditEntry, EventChange, ResultSource } from '@homestand/domain/results/auditEntry';
import type { GameResult, Outcome } from '@homestand/domain/results/gameResult';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export interface ResultAuthor {
  /** Null when the account was deleted before a job ran. */
  userId: string | null;
  source?: ResultSource;
  eventChanges?: EventChange[];
}

/** A null outcome makes the game unplayed. */
export async function updateGameResults(
  { transaction, league, updatedAt }: LeagueWrite,
  results: (GameResult & { gameId: string; outcome: Outcome | null })[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE games SET
      status = CASE WHEN results.outcome IS NOT NULL THEN 'final'
        WHEN start_at IS NULL AND bracket_id IS NULL THEN 'postponed' ELSE 'scheduled' END,
      schedule_revision = schedule_revision + (status IN ('postponed', 'cancelled'))::integer, outcome = results.outcome,
      home_score = "homeScore", away_score = "awayScore", period_scores = "periodScores",
      shootout_score = "shootoutScore", forfeited_by = "forfeitedBy", result_details = "resultDetails",
      live_status = NULL, updated_at = ${updatedAt}
    FROM jsonb_to_recordset(${toJsonb(results)}) AS results (
      "gameId" uuid, outcome text, "homeScore" real, "awayScore" real, "periodScores" jsonb,
      "shootoutScore" jsonb, "forfeitedBy" text, "resultDetails" jsonb
    )
    WHERE games.id = "gameId" AND games.id = ANY(${results.map(({ gameId }) => gameId)}) AND league_id = ${league.id}`);
}

export async function insertAuditEntries(
  { transaction, now }: LeagueWrite,
  { userId, source = 'form', eventChanges = [] }: ResultAuthor,
  entries: (Pick<AuditEntry, 'previousResult' | 'result'> & { gameId: string })[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO audit_entries (game_id, user_id, source, previous_result, result, event_changes, created_at)
    SELECT "gameId", ${userId}, ${source}, "previousResult", result, ${toJsonb(eventChanges)}, ${now}
    FROM jsonb_to_recordset(${toJsonb(entries)}) AS entries ("gameId" uuid, "previousResult" jsonb, result jsonb)`);
}

/** Newest first. */
export function listAuditEntries(database: Database, gameId: string): Promise<AuditEntry[]> {
  return database.queryRows(sql`
    SELECT audit_entries.id::text, display_name AS "userName", audit_entries.created_at AS "createdAt",
      source, previous_result AS "previousResult", result, event_changes AS "eventChanges"
    FROM audit_entries LEFT JOIN users ON users.id = user_id
    WHERE game_id = ${gameId} ORDER BY audit_entries.id DESC`);
}
