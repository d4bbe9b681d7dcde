import sql, { raw, type Sql } from 'sql-template-tag';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Team, TeamSummary } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import { buildAssignments, toJsonb } from '../database/fragments.ts';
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

/** A team that exists is left as it is. */
export async function insertTeams(
  { transaction, league, updatedAt }: LeagueWrite,
  teams: TeamSummary[],
): Promise<void> {
  const rows = teams.map((team) => ({ ...team, searchName: normalizeSearchText(team.name) }));
  await transaction.execute(sql`
    INSERT INTO teams (id, league_id, name, search_name, color, updated_at)
    SELECT id, ${league.id}, name, "searchName", color, ${updatedAt}
    FROM jsonb_to_recordset(${toJsonb(rows)}) AS new_teams (id uuid, name text, "searchName" text, color text)
    ON CONFLICT (id) DO NOTHING`);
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

/** Enters each team into its division, or moves it there. Teams whose divisionId is null are skipped. */
export async function saveDivisionEntries(
  transaction: Database,
  seasonId: string,
  teams: Pick<Team, 'id' | 'divisionId'>[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO division_entries (season_id, team_id, division_id)
    SELECT ${seasonId}, id, "divisionId" FROM jsonb_to_recordset(${toJsonb(teams)}) AS entries (id uuid, "divisionId" uuid)
    WHERE "divisionId" IS NOT NULL
    ON CONFLICT (team_id, season_id) DO UPDATE SET division_id = excluded.division_id`);
}

/** Returns those of teamIds that play in the season. */
export async function listEnteredTeamIds(database: Database, seasonId: string, teamIds: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT team_id AS id FROM division_entries WHERE season_id = ${seasonId} AND team_id = ANY(${teamIds})`);
  return rows.map((row) => row.id);
}

/** A standalone league has its team's name. An opponent's id changes nothing. */
export async function renameStandaloneLeague(
  { transaction }: LeagueWrite,
  teamId: string,
  name: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE leagues SET name = ${name}, search_name = ${normalizeSearchText(name)} WHERE standalone_team_id = ${teamId}`);
}
