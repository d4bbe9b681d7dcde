import sql, { raw, type Sql } from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Division } from '@homestand/domain/leagues/league';
import type { Team, TeamSummary } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { buildAssignments } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** A TeamSummary built from the teams row that the query calls `tableAlias`. */
export function buildTeamSummaryJson(tableAlias: string): Sql {
  const team = raw(tableAlias);
  return sql`json_build_object('id', ${team}.id, 'name', ${team}.name, 'color', ${team}.color, 'logoUrl', ${team}.logo_url)`;
}

export function listLeagueTeams(database: Database, leagueId: string, seasonId: string): Promise<Team[]> {
  return database.queryRows(sql`
    SELECT id, name, color, logo_url AS "logoUrl", league_id AS "leagueId", division_id AS "divisionId"
    FROM teams LEFT JOIN division_entries ON team_id = teams.id AND season_id = ${seasonId}
    WHERE league_id = ${leagueId} ORDER BY search_name, id`);
}

export function findDivisionTeamByName(
  database: Database,
  divisionId: string,
  name: string,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id FROM teams JOIN division_entries ON team_id = teams.id
    WHERE division_id = ${divisionId} AND search_name = ${normalizeSearchText(name)}`);
}

export async function insertTeam(
  { transaction, league, updatedAt }: LeagueWrite,
  { id, name, color }: TeamSummary,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO teams (id, league_id, name, search_name, color, updated_at)
    VALUES (${id}, ${league.id}, ${name}, ${normalizeSearchText(name)}, ${color}, ${updatedAt})`);
}

export function updateTeam(
  { transaction, updatedAt }: LeagueWrite,
  teamId: string,
  { name, color, logoUrl }: Partial<TeamSummary>,
): Promise<TeamSummary> {
  const assignments = buildAssignments({
    name,
    search_name: name && normalizeSearchText(name),
    color,
    logo_url: logoUrl,
    updated_at: updatedAt,
  });
  return transaction.queryRow(sql`
    UPDATE teams SET ${assignments} WHERE id = ${teamId} RETURNING id, name, color, logo_url AS "logoUrl"`);
}

export async function listTeamColors(database: Database, leagueId: string): Promise<string[]> {
  const rows = await database.queryRows<{ color: string }>(sql`SELECT color FROM teams WHERE league_id = ${leagueId}`);
  return rows.map((row) => row.color);
}

export async function insertDivisionEntry(
  { transaction }: LeagueWrite,
  teamId: string,
  division: Division,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO division_entries (season_id, team_id, division_id) VALUES (${division.seasonId}, ${teamId}, ${division.id})`);
}

/** Returns those of teamIds that play in the season. */
export async function listEnteredTeamIds(database: Database, seasonId: string, teamIds: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT team_id AS id FROM division_entries WHERE season_id = ${seasonId} AND team_id = ANY(${teamIds})`);
  return rows.map((row) => row.id);
}
