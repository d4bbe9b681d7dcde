import { z } from 'zod';
import { idSchema } from '../common/schemas.ts';
import {
  competitorSchema,
  divisionIdsSchema,
  MAX_COMPETITORS_PER_REQUEST,
  newCompetitorSchema,
} from '../competitors/competitor.ts';
import { gameSchema } from '../games/game.ts';
import { defineEndpoint } from './endpoint.ts';
import { gameScheduleFieldsSchema } from './games.ts';

const competitorListSchema = z.object({ leagueId: z.string(), competitors: z.array(competitorSchema) });

export const competitorsApi = {
  listCompetitors: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/competitors',
    summary: 'List everyone on a roster by name, with their academy and their divisions of the current season.',
    response: competitorListSchema,
  }),
  addCompetitors: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/competitors',
    summary: 'Enter competitors into divisions, all or none. Missing academies and competitors are created.',
    body: z.object({
      competitors: z
        .array(newCompetitorSchema)
        .max(MAX_COMPETITORS_PER_REQUEST, `Add at most ${MAX_COMPETITORS_PER_REQUEST} names at a time.`),
    }),
    response: competitorListSchema.describe("In the request's order"),
    status: 201,
  }),
  setDivisions: defineEndpoint({
    method: 'PUT',
    path: '/players/:playerId/divisions',
    summary: "Replace a competitor's divisions in the current season. Bouts and brackets stay.",
    body: z.object({ divisionIds: divisionIdsSchema }),
  }),
  createBout: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/bouts',
    summary: 'Schedule a single bout, and enter both competitors into its division.',
    body: gameScheduleFieldsSchema
      .safeExtend({ divisionId: idSchema, homePlayerId: idSchema, awayPlayerId: idSchema })
      .refine((bout) => bout.homePlayerId !== bout.awayPlayerId, {
        path: ['awayPlayerId'],
        error: 'Choose two different people.',
      }),
    response: gameSchema,
    status: 201,
  }),
};
