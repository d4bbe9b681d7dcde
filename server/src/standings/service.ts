import type { EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import type { standingsApi } from '@homestand/domain/api/standings';
import type { DivisionSeason } from '@homestand/domain/standings/divisionSeason';
import { buildDivisionStandings } from '@homestand/domain/standings/divisionStandings';
import { teamStandingSchema, type TeamStanding } from '@homestand/domain/standings/standings';
import type { LeagueScope } from '../access/queries.ts';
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
  return { seasonId, divisions: divisions.map((division) => buildDivisionStandings(division, view, matchdayKey)) };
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
    const { divisionId, name, rows } = buildDivisionStandings(division);
    for (const row of rows.filter(({ teamId }) => teamIds.includes(teamId))) {
      // Parsing drops the fields that only a table needs.
      const standing = teamStandingSchema.parse({ ...row, divisionId, divisionName: name, teamCount: rows.length });
      standingsByTeamId.set(row.teamId, standing);
    }
  }
  return standingsByTeamId;
}
