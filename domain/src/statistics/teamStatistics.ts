import { groupBy } from '../common/collections.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Player } from '../teams/team.ts';
import { listAppearances, type StatLeague, type TeamGame } from './appearances.ts';
import { addCounts, isLineInGroup } from './definitions.ts';
import type { StatCounts } from './StatisticsRules.ts';
import { buildFigures, buildStatTable, sortStatTable, type Figure, type PlayerTable } from './statTable.ts';

function getTeamCounts({ resultCounts, statLines }: TeamGame): StatCounts {
  const counts = { ...resultCounts };
  for (const { stats } of statLines) addCounts(counts, stats);
  return counts;
}

/** teamGames are one team's. */
export function computeTeamFigures(teamGames: readonly TeamGame[], { sport, settings }: StatLeague): Figure[] {
  if (teamGames.length === 0) return [];
  return buildFigures(getSportRules(sport).statistics.teamStatistics, teamGames.map(getTeamCounts), settings);
}

/** Season totals of the players who appear in teamGames: one table per group, ordered by its main statistic. */
export function computeSeasonTables(
  teamGames: readonly TeamGame[],
  { sport, settings }: StatLeague,
  players: readonly Player[],
  getNote: (player: Player, lastTeamId: string) => string | null,
): PlayerTable[] {
  const appearancesByPlayerId = groupBy(listAppearances(teamGames), ({ playerId }) => playerId);
  return getSportRules(sport)
    .statistics.getGroups(settings)
    .map((group) => {
      const subjects = players.flatMap((player) => {
        const appearances = appearancesByPlayerId.get(player.id)?.filter(({ counts }) => isLineInGroup(counts, group));
        const lastAppearance = appearances?.at(-1);
        if (!appearances || !lastAppearance) return [];
        const subject = { player, note: getNote(player, lastAppearance.teamId) };
        return [{ subject, games: appearances.map(({ counts }) => counts) }];
      });
      const table = buildStatTable(group, group.seasonColumns, subjects, settings);
      const sortKey = group.leaderCategories[0].key;
      return sortStatTable({ ...table, sortKey }, sortKey);
    })
    .filter(({ rows }) => rows.length > 0);
}
