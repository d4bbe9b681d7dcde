import { z } from 'zod';
import type { Game } from '../games/game.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import { playerSchema, teamSummarySchema, type Player } from '../teams/team.ts';
import { isAbsentLine } from './appearances.ts';
import { isLineInGroup } from './definitions.ts';
import type { StatGroup } from './StatisticsRules.ts';
import type { StatLine } from './statLine.ts';
import { buildStatTable, statRowSchema, statTableSchema } from './statTable.ts';

const boxTableSchema = statTableSchema.extend({
  rows: z.array(
    statRowSchema.extend({
      player: playerSchema.nullable().describe('Null in the totals row'),
      note: z.string().nullable(),
    }),
  ),
});
export type BoxTable = z.infer<typeof boxTableSchema>;

export const boxScoreSchema = z
  .object({
    teams: z
      .array(z.object({ team: teamSummarySchema, tables: z.array(boxTableSchema) }))
      .describe('The teams that have stat lines, in display order'),
  })
  .meta({ id: 'BoxScore' });
export type BoxScore = z.infer<typeof boxScoreSchema>;

export type PlayerStatLine = StatLine & { player: Player };

function buildBoxTables(group: StatGroup, teamLines: readonly PlayerStatLine[], settings: GameSettings): BoxTable[] {
  const lines = teamLines.filter(({ stats }) => isLineInGroup(stats, group));
  if (lines.length === 0) return [];
  const sortKey = group.gameSortKey;
  if (sortKey) lines.sort((first, second) => (second.stats[sortKey] ?? 0) - (first.stats[sortKey] ?? 0));
  const playerSubjects = lines.map((line) => ({
    subject: { player: line.player, note: isAbsentLine(line) ? 'Absent' : null },
    games: [line.stats],
  }));
  const totalsSubject = { subject: { player: null, note: null }, games: lines.map(({ stats }) => stats) };
  const hasTotals = lines.length > 1 && group.gameColumns.length > 0;
  const subjects = hasTotals ? [...playerSubjects, totalsSubject] : playerSubjects;
  return [buildStatTable<Omit<BoxTable['rows'][number], 'cells'>>(group, group.gameColumns, subjects, settings)];
}

export function buildBoxScore(game: Game, settings: GameSettings, statLines: readonly PlayerStatLine[]): BoxScore {
  if (game.forfeitedBy) return { teams: [] };
  const { sideOrder, statistics } = getSportRules(game.sport);
  const teams = sideOrder.map((side) => {
    const team = game[`${side}Team`];
    const teamLines = statLines.filter(({ teamId }) => teamId === team.id);
    return {
      team,
      tables: statistics.getGroups(settings).flatMap((group) => buildBoxTables(group, teamLines, settings)),
    };
  });
  return {
    teams: teams.filter(({ tables }) => tables.length > 0),
  };
}
