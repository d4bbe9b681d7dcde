import sql, { type Sql } from 'sql-template-tag';
import { STARTED_GAME_GRACE_MS } from '@homestand/domain/following/agenda';
import type { Game } from '@homestand/domain/games/game';
import type { Database } from '../database/database.ts';
import { SELECT_GAMES } from '../games/queries.ts';

function selectTeamGameIds(condition: Sql, order: Sql, limit: number): Sql {
  return sql`(
    SELECT id FROM games WHERE (home_team_id = team.id OR away_team_id = team.id) AND ${condition}
    ORDER BY ${order} LIMIT ${limit}
  )`;
}

/** For each team: its last result, and up to `limit` each of its live, scheduled and called-off games. */
export function listFeedGames(database: Database, teamIds: string[], limit: number, now: Date): Promise<Game[]> {
  const isComing = sql`start_at > ${new Date(now.getTime() - STARTED_GAME_GRACE_MS)}`;
  // A withdrawal forfeits games ahead of their dates: those are called off, not results.
  const isAdvanceForfeit = sql`(forfeited_by IS NOT NULL AND start_at > ${now}) IS TRUE`;
  const isCalledOff = sql`(status IN ('postponed', 'cancelled') AND ${isComing} OR ${isAdvanceForfeit})`;
  return database.queryRows(sql`
    ${SELECT_GAMES}
    WHERE games.id = ANY(ARRAY(
      SELECT selected.id FROM unnest(${teamIds}::uuid[]) team (id), LATERAL (
        ${selectTeamGameIds(sql`status = 'live'`, sql`start_at DESC`, limit)}
        UNION ALL ${selectTeamGameIds(sql`status = 'scheduled' AND (${isComing} OR start_at IS NULL)`, sql`start_at`, limit)}
        UNION ALL ${selectTeamGameIds(isCalledOff, sql`start_at`, limit)}
        UNION ALL ${selectTeamGameIds(sql`status = 'final' AND NOT ${isAdvanceForfeit}`, sql`start_at DESC NULLS LAST`, 1)}
      ) selected
    ))
    ORDER BY games.start_at, games.id`);
}

export type CalendarGame = Game & { startAt: string; scheduleRevision: number };

export function listCalendarGames(database: Database, teamId: string, seasonId: string): Promise<CalendarGame[]> {
  return database.queryRows(sql`
    SELECT game.*, schedule_revision AS "scheduleRevision" FROM (${SELECT_GAMES}) game JOIN games USING (id)
    WHERE (home_team_id = ${teamId} OR away_team_id = ${teamId}) AND season_id = ${seasonId} AND start_at IS NOT NULL
    ORDER BY start_at, id`);
}
