import sql from 'sql-template-tag';
import type { Game } from '@homestand/domain/games/game';
import { toJsonb } from '../database/fragments.ts';
import { getUtcOffsetMinutes } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

export type GameSchedule = Pick<Game, 'id' | 'startAt' | 'venueId' | 'matchday' | 'status'>;

export async function saveGameSchedules(
  { transaction, league, updatedAt }: LeagueWrite,
  schedules: GameSchedule[],
): Promise<void> {
  const rows = schedules.map((schedule) => ({
    ...schedule,
    utcOffsetMinutes: getUtcOffsetMinutes(schedule.startAt ?? updatedAt, league.timeZone),
  }));
  await transaction.execute(sql`
    UPDATE games SET
      start_at = "startAt", utc_offset_minutes = "utcOffsetMinutes", venue_id = "venueId", matchday = schedules.matchday,
      status = schedules.status, schedule_revision = schedule_revision + 1, updated_at = ${updatedAt}
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS schedules (
      id uuid, "startAt" timestamptz, "utcOffsetMinutes" integer, "venueId" uuid, matchday integer, status text
    )
    WHERE games.id = schedules.id AND games.id = ANY(${schedules.map(({ id }) => id)}) AND league_id = ${league.id}`);
}
