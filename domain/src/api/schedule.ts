import { z } from 'zod';
import { idSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { scheduleChangeSchema } from '../scheduling/scheduleChange.ts';
import { dateSchema } from '../scheduling/scheduleSettings.ts';
import { defineEndpoint } from './endpoint.ts';

export const scheduleApi = {
  updateGame: defineEndpoint({
    method: 'PATCH',
    path: '/games/:gameId',
    summary: "Change a game's time, venue or matchday, or postpone, cancel or reinstate it.",
    body: scheduleChangeSchema,
    response: gameSchema,
  }),
  updateGames: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/games',
    summary: 'Move, postpone, cancel or reinstate several games, such as a matchday, all or none.',
    body: z.object({
      changes: z.array(z.object({ gameId: idSchema, change: scheduleChangeSchema })),
      movesLaterRounds: z.boolean().default(false).describe('Bracket rounds after the first game move by as much'),
      divisionId: idSchema.nullable().default(null).describe("Limits movesLaterRounds to one division's brackets"),
      skippedDates: z.array(dateSchema).max(1_000).default([]).describe('Dates that movesLaterRounds keeps free'),
    }),
  }),
};
