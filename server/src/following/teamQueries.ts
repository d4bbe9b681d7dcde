import sql from 'sql-template-tag';
import type { ListedTeam } from '@homestand/domain/following/feed';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import type { Database } from '../database/database.ts';
import { buildTeamVisibilityCondition } from './followQueries.ts';

export const TEAM_DETAIL_COLUMNS = sql`
  teams.id, teams.name, teams.color, teams.logo_url AS "logoUrl", leagues.id AS "leagueId", divisions.id AS "divisionId",
  json_build_object(
    'id', leagues.id, 'name', leagues.name, 'sport', sport, 'logoUrl', leagues.logo_url, 'isFlash', is_flash,
    'kind', kind
  ) AS league,
  CASE WHEN divisions.id IS NOT NULL THEN json_build_object(
    'id', divisions.id, 'leagueId', leagues.id, 'seasonId', divisions.season_id, 'name', divisions.name, 'category', category
  ) END AS division,
  current_season_id AS "currentSeasonId",
  (SELECT json_agg(json_build_object('id', id, 'name', name) ORDER BY created_at DESC)
    FROM seasons WHERE league_id = leagues.id) AS seasons`;

export const TEAM_DETAIL_TABLES = sql`
  teams JOIN leagues ON leagues.id = teams.league_id
  LEFT JOIN division_entries entries ON entries.team_id = teams.id AND entries.season_id = current_season_id
  LEFT JOIN divisions ON divisions.id = entries.division_id`;

/** Those of teamIds that the user (null for a guest) may see, in the given order. */
export function listVisibleTeams(
  database: Database,
  teamIds: string[],
  userId: string | null,
): Promise<(ListedTeam & { settings: GameSettings })[]> {
  return database.queryRows(sql`
    SELECT ${TEAM_DETAIL_COLUMNS}, (SELECT settings FROM seasons WHERE id = current_season_id) AS settings
    FROM ${TEAM_DETAIL_TABLES}
    WHERE teams.id = ANY(${teamIds}) AND ${buildTeamVisibilityCondition(userId)}
    ORDER BY array_position(${teamIds}::uuid[], teams.id)`);
}
