import sql, { type Sql } from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import { getGamePath } from '@homestand/domain/links/paths';
import { formatGameDate } from '@homestand/domain/pickup/attendance';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { buildIsComing, enqueueGroupAlerts } from './alerts.ts';

type StatusChange = Pick<Game, 'id' | 'startAt' | 'utcOffsetMinutes'> & { userId: string; status: 'in' | 'waiting' };

function selectUnplayedGameIds({ league }: LeagueWrite): Sql {
  return sql`SELECT id FROM games WHERE league_id = ${league.id} AND status IN ('scheduled', 'postponed', 'cancelled')`;
}

export async function removeFromUnplayedGames(write: LeagueWrite, playerId: string): Promise<void> {
  const condition = sql`player_id = ${playerId} AND game_id IN (${selectUnplayedGameIds(write)})`;
  await write.transaction.execute(
    sql`WITH deleted AS (DELETE FROM lineups WHERE ${condition}) DELETE FROM rsvps WHERE ${condition}`,
  );
}

/** Admits each date's first `capacity` yes answers, and alerts the members whose earlier answer changes status. */
export async function reconcileWaitingLists(write: LeagueWrite): Promise<void> {
  const changes = await write.transaction.queryRows<StatusChange>(sql`
    WITH expected AS (
      SELECT game_id, player_id,
        CASE WHEN row_number() OVER (PARTITION BY game_id ORDER BY answered_at) > capacity THEN 'waiting' ELSE 'in' END AS status
      FROM rsvps JOIN pickup_games USING (game_id)
      WHERE game_id = ANY(ARRAY(${selectUnplayedGameIds(write)})) AND status <> 'out'
    ), changed AS (
      UPDATE rsvps SET status = expected.status FROM expected
      WHERE (rsvps.game_id, rsvps.player_id) = (expected.game_id, expected.player_id) AND rsvps.status <> expected.status
      RETURNING rsvps.*
    ), unlisted AS (
      DELETE FROM lineups WHERE (game_id, player_id) IN (SELECT game_id, player_id FROM changed WHERE status = 'waiting')
    )
    SELECT id, start_at AS "startAt", utc_offset_minutes AS "utcOffsetMinutes", user_id AS "userId", changed.status
    FROM changed JOIN pickup_players USING (player_id) JOIN games ON id = game_id
    WHERE user_id IS NOT NULL AND answered_at < ${write.updatedAt} AND games.status = 'scheduled' AND ${buildIsComing(write)}`);
  await enqueueGroupAlerts(
    write,
    changes.map((change) => ({
      userIds: [change.userId],
      path: getGamePath(change.id),
      body:
        change.status === 'in'
          ? `A spot opened up. You're in for ${formatGameDate(change)}.`
          : `There are fewer spots now. You're on the waiting list for ${formatGameDate(change)}.`,
    })),
  );
}
