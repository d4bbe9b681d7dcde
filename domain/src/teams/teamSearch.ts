import { normalizeSearchText } from '../common/text.ts';
import type { Team } from './team.ts';
import { listInactiveTeams, listTeamGroups, type LeagueTeams, type TeamGroup } from './teamGroups.ts';

export function listCategories({ divisions }: LeagueTeams): string[] {
  return [...new Set(divisions.map((division) => division.category))].filter(Boolean);
}

/** Teams whose name has every word of searchText, grouped by division. Groups without a match are left out. */
export function searchTeams(league: LeagueTeams, searchText: string, category?: string): TeamGroup[] {
  const words = normalizeSearchText(searchText).split(' ');
  const isMatch = ({ name }: Team): boolean => words.every((word) => normalizeSearchText(name).includes(word));
  const isInCategory = ({ divisionId }: TeamGroup): boolean =>
    category === undefined ||
    league.divisions.some((division) => division.id === divisionId && division.category === category);
  return [
    ...listTeamGroups(league),
    { divisionId: null, title: 'Not playing this season', teams: listInactiveTeams(league) },
  ]
    .filter(isInCategory)
    .map((group) => ({ ...group, teams: group.teams.filter(isMatch) }))
    .filter((group) => group.teams.length > 0);
}
