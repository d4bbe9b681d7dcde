import { z } from 'zod';
import { createIntegerSchema, idSchema, instantSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { gameDetailSchema } from '../games/gameDetail.ts';
import { localDateTimeSchema } from '../scheduling/scheduleChange.ts';
import { defineEndpoint } from './endpoint.ts';

export const GAMES_PAGE_SIZE = 500;

export const gameScheduleFieldsSchema = z
  .object({
    startAt: instantSchema.optional().describe('Required unless localStartAt is given'),
    localStartAt: localDateTimeSchema.optional(),
    matchday: createIntegerSchema(1, 9999).nullable().default(null),
    venueId: idSchema.nullable().default(null),
  })
  .refine((game) => (game.startAt === undefined) !== (game.localStartAt === undefined), {
    path: ['startAt'],
    error: 'Choose a date and time.',
  });

export const gamesApi = {
  listLeagueGames: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/games',
    summary: `List a season's games by start time, ${GAMES_PAGE_SIZE} to a page.`,
    query: z.object({
      seasonId: idSchema.optional(),
      divisionId: idSchema.optional(),
      since: instantSchema.optional().describe("An earlier response's updatedAt: lists only what changed after it"),
      cursor: z.string().max(200).optional(),
    }),
    response: z.object({
      games: z.array(gameSchema),
      deletedIds: z.array(z.string()),
      seasonId: z.string(),
      updatedAt: z.string().describe('The same on every page'),
      nextCursor: z.string().nullable(),
    }),
  }),
  createGame: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/games',
    summary: 'Schedule a game in the current season.',
    body: gameScheduleFieldsSchema
      .safeExtend({ homeTeamId: idSchema, awayTeamId: idSchema, isKnockout: z.boolean().default(false) })
      .refine((game) => game.homeTeamId !== game.awayTeamId, {
        path: ['awayTeamId'],
        error: 'Choose two different teams.',
      }),
    response: gameSchema,
    status: 201,
  }),
  getGame: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId',
    summary: 'Get a game with its videos, timeline, box score, table positions, form and head-to-head.',
    response: gameDetailSchema,
  }),
  deleteGame: defineEndpoint({
    method: 'DELETE',
    path: '/games/:gameId',
    summary: 'Delete a game with its result, events and statistics.',
  }),
};
