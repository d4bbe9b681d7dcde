import sql from 'sql-template-tag';
import type { GeneratedSchedule } from '@homestand/domain/api/scheduleGenerator';
import type { ScheduleSettings } from '@homestand/domain/scheduling/scheduleSettings';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import { IS_UNPLAYED } from '../games/deletion.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** The season's divisions, without the teams that withdrew. */
export function listDivisionTeamIds(
  database: Database,
  seasonId: string,
): Promise<{ id: string; teamIds: string[] }[]> {
  return database.queryRows(sql`
    SELECT id, ARRAY(
      SELECT teams.id FROM division_entries JOIN teams ON teams.id = team_id
      WHERE division_id = divisions.id AND withdrawal_mode IS NULL ORDER BY teams.search_name, teams.id
    ) AS "teamIds"
    FROM divisions WHERE season_id = ${seasonId} ORDER BY sort_index`);
}

export async function insertSchedule(
  { transaction, league, updatedAt }: LeagueWrite,
  { id, settings, gameIds }: { id: string; settings: ScheduleSettings; gameIds: string[] },
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO generated_schedules (id, season_id, settings, game_ids, created_at)
    VALUES (${id}, ${league.currentSeasonId}, ${toJsonb(settings)}, ${gameIds}, ${updatedAt})`);
}

export function listUndoableSchedules(database: Database, seasonId: string): Promise<GeneratedSchedule[]> {
  return database.queryRows(sql`
    SELECT id, created_at AS "createdAt", "unplayedCount", game_count - "unplayedCount" AS "playedCount",
      settings -> 'divisionIds' AS "divisionIds", settings -> 'skippedDates' AS "skippedDates"
    FROM generated_schedules, LATERAL (
      SELECT count(*) AS game_count, count(*) FILTER (WHERE ${IS_UNPLAYED}) AS "unplayedCount"
      FROM games WHERE games.id = ANY(game_ids)
    ) counts
    WHERE season_id = ${seasonId} AND "unplayedCount" > 0 ORDER BY created_at DESC`);
}

export async function findLastSettings(database: Database, leagueId: string): Promise<ScheduleSettings | null> {
  const row = await database.queryOptionalRow<{ settings: ScheduleSettings }>(sql`
    SELECT settings FROM generated_schedules WHERE season_id IN (SELECT id FROM seasons WHERE league_id = ${leagueId})
    ORDER BY created_at DESC LIMIT 1`);
  return row?.settings ?? null;
}

/** Throws RowNotFoundError when the schedule is not one of the current season's. */
export function getSchedule(
  { transaction, league }: LeagueWrite,
  scheduleId: string,
): Promise<{ settings: ScheduleSettings; gameIds: string[] }> {
  return transaction.queryRow(sql`
    SELECT settings, game_ids AS "gameIds" FROM generated_schedules
    WHERE id = ${scheduleId} AND season_id = ${league.currentSeasonId}`);
}
