import { z } from 'zod';
import { getOpposingSide, sideSchema } from '../common/sides.ts';
import { capitalizeText } from '../common/text.ts';
import { gameSchema } from '../games/game.ts';
import { getSportRules } from '../sports/registry.ts';
import { formResultSchema, getFormResult } from '../standings/form.ts';
import { teamSummarySchema, type TeamSummary } from '../teams/team.ts';
import { listAppearances, type StatLeague, type TeamGame } from './appearances.ts';
import { isLineInGroup } from './definitions.ts';
import { buildFigures, buildStatTable, figureSchema, statRowSchema, statTableSchema } from './statTable.ts';

export const playerTotalsSchema = z.object({ key: z.string(), label: z.string(), figures: z.array(figureSchema) });
export type PlayerTotals = z.infer<typeof playerTotalsSchema>;

export const playerGameLogSchema = statTableSchema.extend({
  rows: z.array(
    statRowSchema.extend({
      gameId: z.string(),
      ...gameSchema.pick({ startAt: true, utcOffsetMinutes: true, isKnockout: true }).shape,
      side: sideSchema,
      result: formResultSchema.nullable(),
      opponent: teamSummarySchema,
      scoreFor: z.number(),
      scoreAgainst: z.number(),
    }),
  ),
});
export type PlayerGameLog = z.infer<typeof playerGameLogSchema>;

/** playerGames hold one player's stat lines only. Lists the groups that the player appears in. */
export function computePlayerTotals(playerGames: readonly TeamGame[], { sport, settings }: StatLeague): PlayerTotals[] {
  const allGames = listAppearances(playerGames).map(({ counts }) => counts);
  return getSportRules(sport)
    .statistics.getGroups(settings)
    .flatMap((group) => {
      const games = allGames.filter((counts) => isLineInGroup(counts, group));
      if (games.length === 0) return [];
      const label = group.requiresField ? group.label : 'Season totals';
      return [{ key: group.key, label, figures: buildFigures(group.seasonColumns, games, settings) }];
    });
}

/** playerGames hold one player's stat lines only. One log per group, newest game first. */
export function buildGameLogs(
  playerGames: readonly TeamGame[],
  { sport, settings }: StatLeague,
  teams: readonly TeamSummary[],
): PlayerGameLog[] {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const subjects = [...playerGames].reverse().flatMap(({ game, side, statLines }) => {
    const { id: gameId, startAt, utcOffsetMinutes, outcome, isKnockout } = game;
    const opposingSide = getOpposingSide(side);
    const opponent = teamsById.get(game[`${opposingSide}TeamId`]);
    if (!opponent) return [];
    const result = outcome && getFormResult(outcome, side);
    const score = { scoreFor: game[`${side}Score`], scoreAgainst: game[`${opposingSide}Score`] };
    const subject = { gameId, startAt, utcOffsetMinutes, isKnockout, side, result, opponent, ...score };
    return statLines.map(({ stats }) => ({ subject, games: [stats] as const }));
  });
  const { statistics, terms } = getSportRules(sport);
  return statistics
    .getGroups(settings)
    .map((group) => {
      const groupSubjects = subjects.filter(({ games }) => isLineInGroup(games[0], group));
      const label = `${group.requiresField ? group.label : capitalizeText(terms.game)} log`;
      return { ...buildStatTable(group, group.gameColumns, groupSubjects, settings), label };
    })
    .filter(({ rows }) => rows.length > 0);
}
