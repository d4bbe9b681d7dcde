import type { EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import type { standingsApi } from '@homestand/domain/api/standings';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { DivisionSeason } from '@homestand/domain/standings/divisionSeason';
import { buildDivisionStandings } from '@homestand/domain/standings/divisionStandings';
import { buildTeamStanding, type TeamStanding } from '@homestand/domain/standings/standings';
import type { LeagueScope } from '../access/queries.ts';
import { getSeasonRecords } from '../competitors/records.ts';
import type { Database } from '../database/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import { listDivisionSeasons, listTeamDivisionSeasons } from './queries.ts';

export async function getDivisionSeason(
  database: Database,
  { leagueId, seasonId, divisionId }: { leagueId: string; seasonId: string; divisionId: string },
): Promise<DivisionSeason> {
  const division = (await listDivisionSeasons(database, leagueId, seasonId)).find(({ id }) => id === divisionId);
  if (!division) throw createNotFoundError('Division');
  return division;
}

export async function getLeagueStandings(
  database: Database,
  { leagueId, currentSeasonId }: Pick<LeagueScope, 'leagueId' | 'currentSeasonId'>,
  { seasonId = currentSeasonId, divisionId, view, matchdayKey }: EndpointQuery<typeof standingsApi.getStandings> = {},
): Promise<EndpointResponse<typeof standingsApi.getStandings>> {
  const divisions = divisionId
    ? [await getDivisionSeason(database, { leagueId, seasonId, divisionId })]
    : await listDivisionSeasons(database, leagueId, seasonId);
  const teamTables = divisions.map((division) => buildDivisionStandings(division, view, matchdayKey));
  if (!divisions.some(({ config }) => getSportRules(config.sport).hasCompetitors))
    return { seasonId, divisions: teamTables };
  const records = await getSeasonRecords(database, seasonId);
  // The API also lets teams meet in these sports, so a division without competitors keeps its table of teams.
  const tables = teamTables.map(
    (table) =>
      records.divisions.find((division) => division.divisionId === table.divisionId && division.rows.length > 0) ??
      table,
  );
  return { seasonId, divisions: tables, medalTable: records.medalTable };
}

/**
 * Rank, record and form by team id, for teams of any leagues, in one query. A team that is not entered in the season
 * (default: its league's current one) has no entry. The caller has checked that the user may see the teams.
 */
export async function getTeamStandings(
  database: Database,
  teamIds: readonly string[],
  seasonId?: string,
): Promise<Map<string, TeamStanding>> {
  const standingsByTeamId = new Map<string, TeamStanding>();
  for (const division of await listTeamDivisionSeasons(database, teamIds, seasonId)) {
    const table = buildDivisionStandings(division);
    for (const row of table.rows.filter(({ teamId }) => teamIds.includes(teamId))) {
      standingsByTeamId.set(row.teamId, buildTeamStanding(table, row));
    }
  }
  return standingsByTeamId;
}
