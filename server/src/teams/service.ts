import { randomUUID } from 'node:crypto';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { teamsApi } from '@homestand/domain/api/teams';
import { getItemAt, groupBy } from '@homestand/domain/common/collections';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { selectLeastUsedColor } from '@homestand/domain/teams/identity';
import type { Team, TeamSummary } from '@homestand/domain/teams/team';
import { findTeamDetail, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import type { LeagueScope } from '../access/queries.ts';
import { getAcademyStandings } from '../competitors/records.ts';
import type { Database } from '../database/database.ts';
import { listDivisions } from '../divisions/queries.ts';
import { createDuplicateError, createNotFoundError, createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { getTeamStandings } from '../standings/service.ts';
import { insertTeams, listLeagueTeams, renameStandaloneLeague, saveDivisionEntries, updateTeam } from './queries.ts';

type NewTeam = EndpointBody<typeof teamsApi.createTeam>;

export async function getTeamDetail(database: Database, scope: LeagueScope, teamId: string): Promise<TeamDetail> {
  const team = findTeamDetail(await getLeagueDetail(database, scope.leagueId, scope.currentSeasonId), teamId);
  if (!team) throw createNotFoundError('Team');
  const academyStanding = (await getAcademyStandings(database, [team])).get(teamId);
  return { ...team, standing: academyStanding ?? (await getTeamStandings(database, [teamId])).get(teamId) ?? null };
}

/**
 * Checks new or changed teams against the current season, and reports on `field` when one is given.
 * A club may use one name in several divisions, but not twice in one table.
 */
export async function requireValidEntries(
  { transaction, league }: LeagueWrite,
  teams: Team[],
  field?: string,
): Promise<void> {
  requireKnownIds(
    teams.map(({ divisionId }) => divisionId),
    await listDivisions(transaction, league.id, league.currentSeasonId),
    { [field ?? 'divisionId']: "Choose one of this league's divisions." },
  );
  const storedTeams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  const teamsById = new Map([...storedTeams, ...teams].map((team) => [team.id, team]));
  const groups = groupBy(teamsById.values(), ({ divisionId, name }) => `${divisionId} ${normalizeSearchText(name)}`);
  for (const [, duplicate] of groups.values()) {
    if (duplicate?.divisionId)
      throw createDuplicateError({
        [field ?? 'name']: `${duplicate.name}: that division already has a team with that name.`,
      });
    if (duplicate && getSportRules(league.sport).hasCompetitors)
      throw createDuplicateError({ [field ?? 'name']: `${duplicate.name}: this league already has that academy.` });
  }
}

/** A name that belongs to a team with no division brings that team back, with its roster and followers. */
export async function createTeams(write: LeagueWrite, inputs: NewTeam[]): Promise<Team[]> {
  const { transaction, league } = write;
  if (!getSportRules(league.sport).hasCompetitors && inputs.some(({ divisionId }) => divisionId === null)) {
    throw createValidationError({ divisionId: "Choose one of this league's divisions." });
  }
  const storedTeams = await listLeagueTeams(transaction, league.id, league.currentSeasonId);
  const inactiveTeamsByName = groupBy(
    storedTeams.filter(({ divisionId }) => divisionId === null),
    ({ name }) => normalizeSearchText(name),
  );
  const usedColors = storedTeams.map(({ color }) => color);
  const teams = inputs.map(({ name, divisionId }): Team => {
    const inactiveTeam = inactiveTeamsByName.get(normalizeSearchText(name))?.pop();
    if (inactiveTeam) return { ...inactiveTeam, divisionId };
    const color = selectLeastUsedColor(usedColors);
    usedColors.push(color);
    return { id: randomUUID(), name, color, logoUrl: null, leagueId: league.id, divisionId };
  });
  await requireValidEntries(write, teams);
  await insertTeams(write, teams);
  await saveDivisionEntries(transaction, league.currentSeasonId, teams);
  return teams;
}

export async function createTeam(write: LeagueWrite, input: NewTeam): Promise<Team> {
  return getItemAt(await createTeams(write, [input]), 0);
}

export async function getLeagueTeam({ transaction, league }: LeagueWrite, teamId: string): Promise<Team> {
  const team = (await listLeagueTeams(transaction, league.id, league.currentSeasonId)).find(({ id }) => id === teamId);
  if (!team) throw createNotFoundError('Team');
  return team;
}

export async function editTeam(
  write: LeagueWrite,
  teamId: string,
  changes: EndpointBody<typeof teamsApi.updateTeam>,
): Promise<TeamSummary> {
  await requireValidEntries(write, [{ ...(await getLeagueTeam(write, teamId)), ...changes }]);
  if (changes.name && write.league.kind === 'standalone') await renameStandaloneLeague(write, teamId, changes.name);
  return updateTeam(write, teamId, changes);
}
