import type { Game } from '../games/game.ts';
import type { Team } from '../teams/team.ts';

/** Teams with no table game inside their division, although that division has such games: late or moved entries. */
export function listUnscheduledTeams(teams: readonly Team[], games: readonly Game[]): Team[] {
  const divisionGames = games.filter(
    ({ isKnockout, divisionId, awayDivisionId }) => !isKnockout && divisionId !== null && divisionId === awayDivisionId,
  );
  const scheduledDivisionIds = new Set(divisionGames.map(({ divisionId }) => divisionId));
  const scheduledTeamIds = new Set(divisionGames.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
  return teams.filter(({ id, divisionId }) => scheduledDivisionIds.has(divisionId) && !scheduledTeamIds.has(id));
}
