import { randomUUID } from 'node:crypto';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { teamsApi } from '@homestand/domain/api/teams';
import { selectLeastUsedColor } from '@homestand/domain/teams/identity';
import type { Team, TeamSummary } from '@homestand/domain/teams/team';
import { findTeamDetail, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import type { LeagueScope } from '../access/queries.ts';
import type { Database } from '../database/database.ts';
import { findDivision } from '../divisions/queries.ts';
import { createDuplicateError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { getTeamStandings } from '../standings/service.ts';
import {
  findDivisionTeamByName,
  insertDivisionEntry,
  insertTeam,
  listLeagueTeams,
  listTeamColors,
  updateTeam,
} from './queries.ts';

export async function getTeamDetail(database: Database, scope: LeagueScope, teamId: string): Promise<TeamDetail> {
  const team = findTeamDetail(await getLeagueDetail(database, scope.leagueId, scope.currentSeasonId), teamId);
  if (!team) throw createNotFoundError('Team');
  return { ...team, standing: (await getTeamStandings(database, [teamId])).get(teamId) ?? null };
}

/** A club may use one name in several divisions, but not twice in one table. */
async function requireUniqueName(transaction: Database, { id, name, divisionId }: Team): Promise<void> {
  const match = divisionId === null ? undefined : await findDivisionTeamByName(transaction, divisionId, name);
  if (match && match.id !== id)
    throw createDuplicateError({ name: 'This division already has a team with that name.' });
}

export async function createTeam(
  write: LeagueWrite,
  { name, divisionId }: EndpointBody<typeof teamsApi.createTeam>,
): Promise<Team> {
  const division = await findDivision(write.transaction, write.league.id, divisionId);
  if (!division) throw createValidationError({ divisionId: "Choose one of this league's divisions." });

  const id = randomUUID();
  const color = selectLeastUsedColor(await listTeamColors(write.transaction, write.league.id));
  const team = { id, name, color, logoUrl: null, leagueId: write.league.id, divisionId };
  await requireUniqueName(write.transaction, team);
  await insertTeam(write, team);
  await insertDivisionEntry(write, id, division);
  return team;
}

export async function editTeam(
  write: LeagueWrite,
  teamId: string,
  changes: EndpointBody<typeof teamsApi.updateTeam>,
): Promise<TeamSummary> {
  const { transaction, league } = write;
  const team = (await listLeagueTeams(transaction, league.id, league.currentSeasonId)).find(({ id }) => id === teamId);
  if (!team) throw createNotFoundError('Team');
  await requireUniqueName(transaction, { ...team, ...changes });
  return updateTeam(write, teamId, changes);
}
