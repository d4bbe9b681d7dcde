import { z } from 'zod';
import { groupBy } from '../common/collections.ts';
import { getSportRules } from '../sports/registry.ts';
import { playerSchema, teamSummarySchema, type Player, type TeamSummary } from '../teams/team.ts';
import { listAppearances, type StatLeague, type TeamGame } from './appearances.ts';
import { isLineInGroup } from './definitions.ts';
import type { ManualStatisticValues, ManualValue } from './manualStatistic.ts';

const leaderRowSchema = z.object({
  rank: z.number().describe('Shared by equal values: 1, 2, 2, 4'),
  player: playerSchema,
  team: teamSummarySchema.describe('The team that the player last played for'),
  value: z.number(),
  text: z.string(),
  appearanceCount: z.number().nullable().describe('Null for a manual statistic'),
});
export type LeaderRow = z.infer<typeof leaderRowSchema>;

export const leaderTableSchema = z
  .object({
    key: z.string().describe("The statistic's key, or a manual statistic's id"),
    label: z.string(),
    note: z.string().nullable(),
    isManual: z.boolean(),
    isLowestFirst: z.boolean(),
    rowCount: z.number().describe('Of the whole table'),
    rows: z.array(leaderRowSchema),
    omittedTieCount: z.number().optional().describe("Rows that are left out and share the last row's rank"),
  })
  .meta({ id: 'LeaderTable' });
export type LeaderTable = z.infer<typeof leaderTableSchema>;

interface LeaderCategory extends Omit<LeaderTable, 'rows' | 'rowCount' | 'omittedTieCount'> {
  entries: (ManualValue & Pick<LeaderRow, 'appearanceCount'>)[];
  formatValue: (value: number) => string;
}

export interface LeadersInput {
  league: StatLeague;
  teamGames: readonly TeamGame[];
  manualStatistics: readonly ManualStatisticValues[];
  /** In name order, which tied rows keep. */
  players: readonly Player[];
  teams: readonly TeamSummary[];
}

/** Sums of two rates can differ by rounding error alone. */
const TIE_TOLERANCE = 1e-9;

function listSportCategories({ league: { sport, settings }, teamGames }: LeadersInput): LeaderCategory[] {
  const { statistics, terms } = getSportRules(sport);
  const appearances = listAppearances(teamGames);
  const gamesByTeamId = groupBy(teamGames, (teamGame) => teamGame.teamId);
  const { qualifyingPercent } = settings;
  const rateNote =
    qualifyingPercent > 0 ? `Must have played ${qualifyingPercent}% of the team's ${terms.games}.` : null;

  return statistics.getGroups(settings).flatMap((group) => {
    const groupAppearances = appearances.filter(({ counts }) => isLineInGroup(counts, group));
    const candidates = [...groupBy(groupAppearances, ({ playerId }) => playerId)].map(([playerId, playerGames]) => {
      const teamId = playerGames.at(-1)?.teamId ?? '';
      const isQualified = playerGames.length * 100 >= qualifyingPercent * (gamesByTeamId.get(teamId)?.length ?? 0);
      return { playerId, teamId, isQualified, games: playerGames.map(({ counts }) => counts) };
    });
    return group.leaderCategories.map(({ key, label, isRate, isLowestFirst = false, getValue, formatValue }) => {
      const entries = candidates.flatMap(({ playerId, teamId, isQualified, games }) => {
        const value = isQualified || !isRate ? getValue(games, settings) : null;
        const isListed = value !== null && (value > 0 || isLowestFirst);
        return isListed ? [{ playerId, teamId, value, appearanceCount: games.length }] : [];
      });
      return { key, label, note: isRate ? rateNote : null, isManual: false, isLowestFirst, entries, formatValue };
    });
  });
}

function getManualCategory({ id, name, isLowestFirst, values }: ManualStatisticValues): LeaderCategory {
  return {
    key: id,
    label: name,
    note: `Entered by the league.${isLowestFirst ? ' Lowest leads.' : ''}`,
    isManual: true,
    isLowestFirst,
    entries: values.map((value) => ({ ...value, appearanceCount: null })),
    formatValue: String,
  };
}

/** The sport's tables, then those of the manual statistics. */
export function computeLeaderTables(input: LeadersInput): LeaderTable[] {
  const teamsById = new Map(input.teams.map((team) => [team.id, team]));
  const categories = [...listSportCategories(input), ...input.manualStatistics.map(getManualCategory)];

  return categories.map(({ entries, formatValue, ...table }) => {
    const entriesByPlayerId = new Map(entries.map((entry) => [entry.playerId, entry]));
    const sortedRows = input.players
      .flatMap((player) => {
        const entry = entriesByPlayerId.get(player.id);
        const team = entry && teamsById.get(entry.teamId);
        return team ? [{ player, team, value: entry.value, appearanceCount: entry.appearanceCount }] : [];
      })
      .sort((first, second) => (table.isLowestFirst ? first.value - second.value : second.value - first.value));
    const rows: LeaderRow[] = [];
    for (const row of sortedRows) {
      const previousRow = rows.at(-1);
      const isTied = previousRow && Math.abs(previousRow.value - row.value) < TIE_TOLERANCE;
      rows.push({ rank: isTied ? previousRow.rank : rows.length + 1, text: formatValue(row.value), ...row });
    }
    return { ...table, rowCount: rows.length, rows };
  });
}
