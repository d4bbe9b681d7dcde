import sql from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Division } from '@homestand/domain/leagues/league';
import type { LeagueScope } from '../access/queries.ts';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

const DIVISION_COLUMNS = sql`id, league_id AS "leagueId", season_id AS "seasonId", name, category`;

export function listDivisions(database: Database, leagueId: string, seasonId: string): Promise<Division[]> {
  return database.queryRows(sql`
    SELECT ${DIVISION_COLUMNS} FROM divisions
    WHERE league_id = ${leagueId} AND season_id = ${seasonId} ORDER BY sort_index`);
}

export function findDivision(database: Database, leagueId: string, divisionId: string): Promise<Division | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${DIVISION_COLUMNS} FROM divisions WHERE league_id = ${leagueId} AND id = ${divisionId}`);
}

/** The season that a request names, else its division's, else the current one. A shared link outlives its season. */
export async function resolveSeasonId(
  database: Database,
  { leagueId, currentSeasonId }: Pick<LeagueScope, 'leagueId' | 'currentSeasonId'>,
  { seasonId, divisionId }: { seasonId?: string; divisionId?: string },
): Promise<string> {
  if (seasonId || !divisionId) return seasonId ?? currentSeasonId;
  return (await findDivision(database, leagueId, divisionId))?.seasonId ?? currentSeasonId;
}

export function insertDivision(
  { transaction, league }: LeagueWrite,
  { name, category }: Pick<Division, 'name' | 'category'>,
): Promise<Division> {
  return transaction.queryRow(sql`
    INSERT INTO divisions (league_id, season_id, name, search_name, category, sort_index)
    VALUES (
      ${league.id}, ${league.currentSeasonId}, ${name}, ${normalizeSearchText(name)}, ${category},
      (SELECT coalesce(max(sort_index) + 1, 0) FROM divisions WHERE season_id = ${league.currentSeasonId})
    )
    RETURNING ${DIVISION_COLUMNS}`);
}

export async function setScheduleComplete(
  { transaction, league }: LeagueWrite,
  divisionIds: string[],
  isComplete: boolean,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE divisions SET is_schedule_complete = ${isComplete} WHERE league_id = ${league.id} AND id = ANY(${divisionIds})`);
}
