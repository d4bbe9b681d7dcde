import { normalizeSearchText } from '../common/text.ts';
import { getDivisionLabel, type LeagueDetail } from '../leagues/league.ts';
import type { Team } from './team.ts';

type LeagueTeams = Pick<LeagueDetail, 'divisions' | 'teams'>;

export interface TeamGroup {
  divisionId: string | null;
  title: string;
  teams: Team[];
}

export function listCategories({ divisions }: LeagueTeams): string[] {
  return [...new Set(divisions.map((division) => division.category))].filter(Boolean);
}

/** Teams whose name has every word of searchText, grouped by division. Groups without a match are left out. */
export function searchTeams({ divisions, teams }: LeagueTeams, searchText: string, category?: string): TeamGroup[] {
  const words = normalizeSearchText(searchText).split(' ');
  const matches = teams.filter((team) => words.every((word) => normalizeSearchText(team.name).includes(word)));
  const divisionGroups = divisions
    .filter((division) => category === undefined || division.category === category)
    .map((division) => ({ divisionId: division.id, title: getDivisionLabel(division, divisions) }));
  const otherGroups = category === undefined ? [{ divisionId: null, title: 'Not playing this season' }] : [];
  return [...divisionGroups, ...otherGroups]
    .map((group) => ({ ...group, teams: matches.filter((team) => team.divisionId === group.divisionId) }))
    .filter((group) => group.teams.length > 0);
}
