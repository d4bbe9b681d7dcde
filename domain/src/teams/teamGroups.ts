import { capitalizeText, formatCount } from '../common/text.ts';
import { listDivisionOptions, listDivisionTeams, type LeagueDetail } from '../leagues/league.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { Team } from './team.ts';

export type LeagueTeams = Pick<LeagueDetail, 'sport' | 'divisions' | 'teams'>;

export interface TeamGroup {
  divisionId: string | null;
  title: string;
  teams: Team[];
}

/** The teams that take part in the season, by division. Academies belong to no division, so they are one group. */
export function listTeamGroups(league: LeagueTeams): TeamGroup[] {
  const { hasCompetitors, terms } = getSportRules(league.sport);
  if (hasCompetitors) return [{ divisionId: null, title: capitalizeText(terms.teams), teams: league.teams }];
  return listDivisionOptions(league).map(({ value, label }) => ({
    divisionId: value,
    title: label,
    teams: listDivisionTeams(league, value),
  }));
}

export function listActiveTeams({ sport, teams }: LeagueTeams): Team[] {
  return getSportRules(sport).hasCompetitors ? teams : teams.filter(({ divisionId }) => divisionId !== null);
}

export function listInactiveTeams(league: LeagueTeams): Team[] {
  return getSportRules(league.sport).hasCompetitors ? [] : listDivisionTeams(league, null);
}

/** Every team of the league, in non-empty groups, with the inactive teams last. */
export function listAllTeamGroups(league: LeagueTeams): TeamGroup[] {
  const inactiveGroup = { divisionId: null, title: 'Not playing', teams: listInactiveTeams(league) };
  return [...listTeamGroups(league), inactiveGroup].filter(({ teams }) => teams.length > 0);
}

/** "3 teams" or "1 academy". */
export function formatTeamCount(teamCount: number, sport: Sport): string {
  const { terms } = getSportRules(sport);
  return formatCount(teamCount, terms.team, terms.teams);
}
