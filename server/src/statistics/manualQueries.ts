import sql, { empty } from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { ManualStatistic, ManualStatisticValues } from '@homestand/domain/statistics/manualStatistic';
import type { Database } from '../database/database.ts';
import { buildAssignments, toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import type { StatFilter } from './queries.ts';

const STATISTIC_COLUMNS = sql`id, name, is_lowest_first AS "isLowestFirst"`;

export function listManualStatistics(
  database: Database,
  { leagueId, seasonId, divisionId, playerId }: Omit<StatFilter, 'teamId'>,
): Promise<ManualStatisticValues[]> {
  return database.queryRows(sql`
    SELECT ${STATISTIC_COLUMNS},
      (
        SELECT coalesce(json_agg(json_build_object('playerId', player_id, 'teamId', team_id, 'value', value)), '[]')
        FROM manual_values
        WHERE statistic_id = manual_statistics.id AND season_id = ${seasonId}
          ${divisionId ? sql`AND team_id IN (SELECT team_id FROM division_entries WHERE division_id = ${divisionId})` : empty}
          ${playerId ? sql`AND player_id = ${playerId}` : empty}
      ) AS "values"
    FROM manual_statistics WHERE league_id = ${leagueId} ORDER BY search_name`);
}

export function insertManualStatistic(
  { transaction, league }: LeagueWrite,
  { name, isLowestFirst }: Omit<ManualStatistic, 'id'>,
): Promise<ManualStatistic> {
  return transaction.queryRow(sql`
    INSERT INTO manual_statistics (league_id, name, search_name, is_lowest_first)
    VALUES (${league.id}, ${name}, ${normalizeSearchText(name)}, ${isLowestFirst})
    RETURNING ${STATISTIC_COLUMNS}`);
}

export function updateManualStatistic(
  { transaction, league }: LeagueWrite,
  statisticId: string,
  { name, isLowestFirst }: Partial<ManualStatistic>,
): Promise<ManualStatistic> {
  const assignments = buildAssignments({
    name,
    search_name: name && normalizeSearchText(name),
    is_lowest_first: isLowestFirst,
  });
  return transaction.queryRow(sql`
    UPDATE manual_statistics SET ${assignments} WHERE league_id = ${league.id} AND id = ${statisticId}
    RETURNING ${STATISTIC_COLUMNS}`);
}

export async function deleteManualStatistic({ transaction, league }: LeagueWrite, statisticId: string): Promise<void> {
  await transaction.queryRow(sql`
    DELETE FROM manual_statistics WHERE league_id = ${league.id} AND id = ${statisticId} RETURNING id`);
}

/**
 * Deletes the null values and upserts the others. Returns the number of upserted rows, which omits players of another
 * league and players with neither a team nor an earlier value. A past season's value keeps its team.
 */
export function writeManualValues(
  { transaction, league }: LeagueWrite,
  statisticId: string,
  seasonId: string,
  values: { playerId: string; value: number | null }[],
): Promise<number> {
  return transaction.execute(sql`
    WITH changes AS (SELECT * FROM jsonb_to_recordset(${toJsonb(values)}) AS change ("playerId" uuid, value float8)),
    deleted AS (
      DELETE FROM manual_values WHERE statistic_id = ${statisticId} AND season_id = ${seasonId}
        AND player_id IN (SELECT "playerId" FROM changes WHERE changes.value IS NULL)
    )
    INSERT INTO manual_values (statistic_id, season_id, player_id, team_id, value)
    SELECT ${statisticId}, ${seasonId}, players.id,
      coalesce(CASE WHEN ${seasonId === league.currentSeasonId} THEN players.team_id END, stored.team_id, players.team_id),
      changes.value
    FROM changes
    JOIN players ON players.id = "playerId" AND players.league_id = ${league.id}
    LEFT JOIN manual_values stored
      ON stored.statistic_id = ${statisticId} AND stored.season_id = ${seasonId} AND stored.player_id = players.id
    WHERE changes.value IS NOT NULL AND coalesce(players.team_id, stored.team_id) IS NOT NULL
    ON CONFLICT (statistic_id, season_id, player_id) DO UPDATE SET team_id = excluded.team_id, value = excluded.value`);
}
