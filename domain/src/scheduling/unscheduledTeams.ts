import { groupBy } from '../common/collections.ts';
import type { Game } from '../games/game.ts';
import type { Team } from '../teams/team.ts';

/**
 * Teams with no table game inside their division: late or moved entries. A division counts only once most of its
 * teams have one, so a schedule that is being entered by hand reports nothing.
 */
export function listUnscheduledTeams(teams: readonly Team[], games: readonly Game[]): Team[] {
  const scheduledTeamIds = new Set(
    games
      .filter(({ isKnockout, divisionId, awayDivisionId }) => !isKnockout && divisionId === awayDivisionId)
      .flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  return [...groupBy(teams, (team) => team.divisionId)].flatMap(([divisionId, divisionTeams]) => {
    const unscheduledTeams = divisionTeams.filter(({ id }) => !scheduledTeamIds.has(id));
    return divisionId !== null && unscheduledTeams.length < divisionTeams.length / 2 ? unscheduledTeams : [];
  });
}
