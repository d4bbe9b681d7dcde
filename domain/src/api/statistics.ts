import { z } from 'zod';
import { hasUniqueItems } from '../common/collections.ts';
import { idSchema, nameSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { leagueSummarySchema, seasonSchema } from '../leagues/league.ts';
import { standingsRowSchema } from '../standings/standings.ts';
import { stageSchema, stageSelectionSchema } from '../statistics/appearances.ts';
import { leaderTableSchema } from '../statistics/leaders.ts';
import { manualStatisticSchema, manualValueSchema } from '../statistics/manualStatistic.ts';
import { nightWinnerSchema } from '../statistics/nightAward.ts';
import { playerGameLogSchema, playerTotalsSchema } from '../statistics/playerStatistics.ts';
import { figureSchema, playerTableSchema } from '../statistics/statTable.ts';
import { playerSchema, teamSummarySchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';

export const LEADERS_PREVIEW_ROW_COUNT = 3;
export const LEADERS_PREVIEW_MAX_ROW_COUNT = 5;

const seasonIdSchema = idSchema.optional().describe('Default: the current season');
const divisionQuerySchema = z.object({
  seasonId: seasonIdSchema,
  divisionId: idSchema.optional().describe('Implies its season. Default: every division'),
});
const stageQuerySchema = z.object({
  seasonId: seasonIdSchema,
  stage: stageSchema.optional().describe('Default: regular, unless every final game is a knockout'),
});

const manualChangesSchema = z.object({
  seasonId: seasonIdSchema,
  values: z
    .array(z.object({ playerId: idSchema, value: manualValueSchema.nullable().describe('Null removes the value') }))
    .refine((values) => hasUniqueItems(values.map(({ playerId }) => playerId)), 'List each player once.')
    .default([])
    .describe('Players who are not listed keep their values'),
});

export const statisticsApi = {
  getLeaders: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/leaders',
    summary: `List the first ${LEADERS_PREVIEW_ROW_COUNT} rows of every leader table (up to ${LEADERS_PREVIEW_MAX_ROW_COUNT} to complete a tie), or one whole table.`,
    query: divisionQuerySchema.extend({
      ...stageQuerySchema.shape,
      statistic: z.string().max(40).optional().describe("A table's key: lists that table only, with every row"),
    }),
    response: stageSelectionSchema.extend({ seasonId: z.string(), tables: z.array(leaderTableSchema) }),
  }),
  getNightSummary: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/night-summary',
    summary: "Get bowling's players of the night and its averages list.",
    query: divisionQuerySchema,
    response: z.object({ playersOfTheNight: z.array(nightWinnerSchema), tables: z.array(playerTableSchema) }),
  }),
  getTeamStatistics: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/statistics',
    summary: "Get a team's statistics and its players' totals for that team.",
    query: stageQuerySchema,
    response: stageSelectionSchema.extend({
      leagueId: z.string(),
      gameCount: z.number().describe('Without forfeits'),
      forfeitCount: z.number(),
      sport: leagueSummarySchema.shape.sport,
      figures: z.array(figureSchema),
      tables: z.array(playerTableSchema),
    }),
  }),
  getPlayerStatistics: defineEndpoint({
    method: 'GET',
    path: '/players/:playerId/statistics',
    summary: "Get a player with a season's totals and game log.",
    query: stageQuerySchema,
    response: stageSelectionSchema.extend({
      leagueId: z.string(),
      league: leagueSummarySchema,
      seasonId: z.string(),
      seasons: z.array(seasonSchema),
      player: playerSchema,
      team: teamSummarySchema.nullable(),
      totals: z.array(playerTotalsSchema),
      manualFigures: z.array(figureSchema),
      gameLogs: z.array(playerGameLogSchema).describe('Of both stages'),
      records: z
        .array(standingsRowSchema.extend({ divisionId: z.string(), divisionName: z.string() }))
        .describe("A competitor's row in each division"),
      games: z.array(gameSchema).describe("A competitor's bouts, newest first"),
    }),
  }),
  createManualStatistic: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/statistics',
    summary: 'Create a statistic whose values staff enter by hand.',
    body: manualChangesSchema.extend({ name: nameSchema, isLowestFirst: z.boolean().default(false) }),
    response: manualStatisticSchema,
    status: 201,
  }),
  getManualStatistic: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/statistics/:statisticId',
    summary: "Get a manual statistic's values of one season, in every division.",
    query: z.object({ seasonId: seasonIdSchema }),
    response: leaderTableSchema,
  }),
  updateManualStatistic: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/statistics/:statisticId',
    summary: 'Rename a manual statistic, change its order, or set and remove values.',
    body: manualChangesSchema.extend({ name: nameSchema.optional(), isLowestFirst: z.boolean().optional() }),
    response: manualStatisticSchema,
  }),
  deleteManualStatistic: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/statistics/:statisticId',
    summary: 'Delete a manual statistic with its values in every season.',
  }),
};
