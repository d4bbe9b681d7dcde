import sql, { type Sql } from 'sql-template-tag';
import { ATTENDANCE_REQUEST_LEAD_DAYS } from '@homestand/domain/pickup/attendance';
import type { Job } from '../jobs/job.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { requestAttendance } from './attendance.ts';

function selectDueGames(now: Date): Sql {
  return sql`
    SELECT games.id AS "gameId", league_id AS "groupId"
    FROM pickup_games JOIN games ON games.id = game_id JOIN leagues ON leagues.id = league_id
    WHERE requests_attendance AND requested_at IS NULL AND games.status = 'scheduled' AND NOT is_archived
      AND start_at BETWEEN ${now} AND ${now}::timestamptz + make_interval(days => ${ATTENDANCE_REQUEST_LEAD_DAYS})`;
}

export const requestAttendanceJob: Job = {
  name: 'request_attendance',
  schedule: '*/10 * * * *',
  async run(_payload, context) {
    const games = await context.database.queryRows<{ gameId: string; groupId: string }>(
      selectDueGames(context.clock.now()),
    );
    for (const { gameId, groupId } of games) {
      await writeLeague(context, groupId, async (write) => {
        // Read again under the lock: an organiser may have sent the request or changed the date.
        const rowCount = await write.transaction.execute(sql`${selectDueGames(write.now)} AND games.id = ${gameId}`);
        if (rowCount > 0) await requestAttendance(write, gameId);
      });
    }
  },
};
