import { randomUUID } from 'node:crypto';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { teamsApi } from '@homestand/domain/api/teams';
import { getDefaultColor } from '@homestand/domain/teams/identity';
import type { Team } from '@homestand/domain/teams/team';
import { findTeamDetail, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import type { LeagueScope } from '../access/queries.ts';
import type { Database } from '../database/database.ts';
import { findDivision } from '../divisions/queries.ts';
import { createDuplicateError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { findDivisionTeamByName, insertDivisionEntry, insertTeam } from './queries.ts';

export async function getTeamDetail(database: Database, scope: LeagueScope, teamId: string): Promise<TeamDetail> {
  const team = findTeamDetail(await getLeagueDetail(database, scope.leagueId, scope.currentSeasonId), teamId);
  if (!team) throw createNotFoundError('Team');
  return team;
}

export async function createTeam(
  write: LeagueWrite,
  { name, divisionId }: EndpointBody<typeof teamsApi.createTeam>,
): Promise<Team> {
  const division = await findDivision(write.transaction, write.league.id, divisionId);
  if (!division) throw createValidationError({ divisionId: "Choose one of this league's divisions." });
  // A club may use one name in several divisions, but not twice in one table.
  if (await findDivisionTeamByName(write.transaction, divisionId, name)) {
    throw createDuplicateError({ name: 'This division already has a team with that name.' });
  }

  const id = randomUUID();
  const team = { id, name, color: getDefaultColor(id), logoUrl: null, leagueId: write.league.id, divisionId };
  await insertTeam(write, team);
  await insertDivisionEntry(write, id, division);
  return team;
}
