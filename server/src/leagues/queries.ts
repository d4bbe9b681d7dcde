import sql, { empty, type Sql } from 'sql-template-tag';
import type { EndpointQuery } from '@homestand/domain/api/endpoint';
import { LEAGUE_SEARCH_LIMIT, type leaguesApi } from '@homestand/domain/api/leagues';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { League, LeagueSummary, Season } from '@homestand/domain/leagues/league';
import type { LeagueRules } from '@homestand/domain/leagues/leagueRules';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { SPORTS } from '@homestand/domain/sports/sport';
import type { Database } from '../database/database.ts';
import { buildIndexedSearchCondition, toJsonb } from '../database/fragments.ts';

/** Their teams are academies, which enter no division. */
export const ACADEMY_SPORTS = SPORTS.filter((sport) => getSportRules(sport).hasCompetitors);

const TEAM_COUNT = sql`
  CASE WHEN sport = ANY(${ACADEMY_SPORTS}) THEN (SELECT count(*) FROM teams WHERE league_id = leagues.id)
  ELSE (SELECT count(*) FROM division_entries WHERE season_id = current_season_id) END`;

const SUMMARY_COLUMNS = sql`id, name, sport, logo_url AS "logoUrl", is_flash AS "isFlash", kind`;
const LEAGUE_COLUMNS = sql`
  ${SUMMARY_COLUMNS}, time_zone AS "timeZone", is_archived AS "isArchived", current_season_id AS "currentSeasonId",
  settings, standings_rules AS "standingsRules"`;

function buildSeasonRules(seasonId?: string): Sql {
  return sql`LATERAL (
    SELECT settings, standings_rules FROM seasons
    WHERE league_id = leagues.id AND id = coalesce(${seasonId ?? null}, current_season_id)
  ) season_rules`;
}

export function searchLeagues(
  database: Database,
  { sport, query, type }: EndpointQuery<typeof leaguesApi.searchLeagues>,
): Promise<(LeagueSummary & { teamCount: number })[]> {
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}, ${TEAM_COUNT} AS "teamCount"
    FROM leagues
    WHERE kind = 'league' AND NOT is_private AND NOT is_archived
      ${sport ? sql`AND sport = ${sport}` : empty}
      ${type === 'flash' ? sql`AND is_flash` : empty}
      ${query ? sql`AND ${buildIndexedSearchCondition(sql`search_name`, query)}` : empty}
    ORDER BY search_name, id LIMIT ${LEAGUE_SEARCH_LIMIT}`);
}

export function listStaffLeagues(database: Database, userId: string): Promise<LeagueSummary[]> {
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS} FROM leagues JOIN league_members ON league_id = id
    WHERE user_id = ${userId} AND role = 'staff' AND kind = 'league' ORDER BY search_name, id`);
}

/** The league with the rules of seasonId (default: the current season). Throws RowNotFoundError for a foreign season. */
export function getLeague(database: Database, leagueId: string, seasonId?: string): Promise<League> {
  return database.queryRow(sql`
    SELECT ${LEAGUE_COLUMNS} FROM leagues, ${buildSeasonRules(seasonId)} WHERE id = ${leagueId}`);
}

/** Takes the row lock and advances updated_at by at least 1 ms, so its order is commit order whatever the clock does. */
export async function lockLeague(
  transaction: Database,
  leagueId: string,
  now: Date,
  authorId = '',
): Promise<League & { updatedAt: string; settingsBySeasonId: Record<string, GameSettings> }> {
  await transaction.execute(sql`
    UPDATE leagues SET updated_at = greatest(${now}, updated_at + interval '1 millisecond') WHERE id = ${leagueId}
    RETURNING set_config('homestand.author_id', ${authorId}, true)`);
  // A separate statement: the UPDATE's snapshot predates the commit of the previous lock holder.
  return transaction.queryRow(sql`
    SELECT ${LEAGUE_COLUMNS}, updated_at AS "updatedAt",
      (SELECT json_object_agg(id, settings) FROM seasons WHERE league_id = leagues.id) AS "settingsBySeasonId"
    FROM leagues, ${buildSeasonRules()} WHERE id = ${leagueId}`);
}

export async function insertLeague(
  transaction: Database,
  league: Omit<League, 'logoUrl' | 'isFlash' | 'isArchived' | keyof LeagueRules>,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO leagues (id, name, search_name, sport, time_zone, current_season_id, updated_at, kind, is_private)
    VALUES (
      ${league.id}, ${league.name}, ${normalizeSearchText(league.name)}, ${league.sport}, ${league.timeZone},
      ${league.currentSeasonId}, ${now}, ${league.kind}, ${league.kind === 'pickup'}
    )`);
}

export async function insertStaffMember(transaction: Database, leagueId: string, userId: string): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO league_members (league_id, user_id, role) VALUES (${leagueId}, ${userId}, 'staff')
    ON CONFLICT (league_id, user_id) DO UPDATE SET role = 'staff'`);
}

export async function insertSeason(
  transaction: Database,
  leagueId: string,
  season: Season & LeagueRules,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO seasons (id, league_id, name, settings, standings_rules, created_at)
    VALUES (${season.id}, ${leagueId}, ${season.name}, ${toJsonb(season.settings)}, ${toJsonb(season.standingsRules)}, ${now})`);
}

export function listSeasons(database: Database, leagueId: string): Promise<Season[]> {
  return database.queryRows(sql`SELECT id, name FROM seasons WHERE league_id = ${leagueId} ORDER BY created_at DESC`);
}
