import sql from 'sql-template-tag';
import type { AuditEntry, ResultSource } from '@homestand/domain/results/auditEntry';
import type { GameResult, Outcome } from '@homestand/domain/results/gameResult';
import { toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export interface ResultAuthor {
  /** Null when the account was deleted before a job ran. */
  userId: string | null;
  source?: ResultSource;
}

/** A null outcome puts the game back to scheduled. */
export async function updateGameResults(
  { transaction, league, updatedAt }: LeagueWrite,
  results: (GameResult & { gameId: string; outcome: Outcome | null })[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE games SET
      status = CASE WHEN results.outcome IS NULL THEN 'scheduled' ELSE 'final' END, outcome = results.outcome,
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
  { userId, source = 'form' }: ResultAuthor,
  entries: (Pick<AuditEntry, 'previousResult' | 'result'> & { gameId: string })[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO audit_entries (game_id, user_id, source, previous_result, result, created_at)
    SELECT "gameId", ${userId}, ${source}, "previousResult", result, ${now}
    FROM jsonb_to_recordset(${toJsonb(entries)}) AS entries ("gameId" uuid, "previousResult" jsonb, result jsonb)`);
}
