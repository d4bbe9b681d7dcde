import sql from 'sql-template-tag';
import type { Scorer } from '@homestand/domain/api/events';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** Who sends a request. An absent deviceId is the user's one device. */
export interface ScoringDevice {
  userId: string;
  deviceId?: string | null;
}

/** Device ids are compared here and never sent to a client. */
export async function findScorer(
  database: Database,
  gameId: string,
  { userId, deviceId = null }: ScoringDevice,
): Promise<Scorer | null> {
  const scorer = await database.queryOptionalRow<Scorer>(sql`
    SELECT user_id AS "userId", users.display_name AS "displayName", active_at AS "activeAt",
      user_id = ${userId} AND device_id IS NOT DISTINCT FROM ${deviceId} AS "isThisDevice"
    FROM game_scorers JOIN users ON users.id = user_id WHERE game_id = ${gameId}`);
  return scorer ?? null;
}

/** Changes nothing when another device is the scorer and takeOver is false. */
export async function claimScorer(
  { transaction, now }: LeagueWrite,
  gameId: string,
  { userId, deviceId = null }: ScoringDevice,
  takeOver = false,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO game_scorers AS scorers (game_id, user_id, device_id, active_at)
    VALUES (${gameId}, ${userId}, ${deviceId}, ${now})
    ON CONFLICT (game_id) DO UPDATE SET user_id = excluded.user_id, device_id = excluded.device_id, active_at = excluded.active_at
    WHERE ${takeOver} OR (scorers.user_id, scorers.device_id) IS NOT DISTINCT FROM (excluded.user_id, excluded.device_id)`);
}
