import sql from 'sql-template-tag';
import { hasStandingsPoints } from '@homestand/domain/standings/criteria';
import type { Adjustment } from '@homestand/domain/standings/standings';
import { createValidationError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

type AdjustmentInput = Pick<Adjustment, 'points' | 'reason'>;
interface AdjustmentKey {
  teamId: string;
  adjustmentId: string;
}

const RETURN_ADJUSTMENT = sql`RETURNING id, team_id AS "teamId", points, reason`;

/** Throws RowNotFoundError when the team is not entered in the season. */
export function insertAdjustment(
  { transaction, league, updatedAt }: LeagueWrite,
  { teamId, seasonId = league.currentSeasonId }: { teamId: string; seasonId?: string },
  { points, reason }: AdjustmentInput,
): Promise<Adjustment> {
  if (!hasStandingsPoints(league.sport)) throw createValidationError({ points: "This sport's table has no points." });
  return transaction.queryRow(sql`
    INSERT INTO points_adjustments (season_id, team_id, points, reason, created_at)
    SELECT season_id, team_id, ${points}, ${reason}, ${updatedAt}
    FROM division_entries WHERE team_id = ${teamId} AND season_id = ${seasonId} ${RETURN_ADJUSTMENT}`);
}

export function updateAdjustment(
  { transaction }: LeagueWrite,
  { teamId, adjustmentId }: AdjustmentKey,
  { points, reason }: AdjustmentInput,
): Promise<Adjustment> {
  return transaction.queryRow(sql`
    UPDATE points_adjustments SET points = ${points}, reason = ${reason}
    WHERE id = ${adjustmentId} AND team_id = ${teamId} ${RETURN_ADJUSTMENT}`);
}

export async function deleteAdjustment(
  { transaction }: LeagueWrite,
  { teamId, adjustmentId }: AdjustmentKey,
): Promise<void> {
  await transaction.execute(sql`DELETE FROM points_adjustments WHERE id = ${adjustmentId} AND team_id = ${teamId}`);
}
