import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { medalTableSchema } from '../competitors/medals.ts';
import { divisionStandingsSchema, standingsHistorySchema, standingsViewSchema } from '../standings/standings.ts';
import { defineEndpoint } from './endpoint.ts';

export const standingsApi = {
  getStandings: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/standings',
    summary: "Get a season's tables, with rows in rank order.",
    query: z.object({
      seasonId: idSchema.optional(),
      divisionId: idSchema.optional(),
      view: standingsViewSchema.optional().describe('Default: overall. "live" counts games in play at their scores.'),
      matchdayKey: createTextSchema(100).optional().describe("The table after this matchday of the division's history"),
    }),
    response: z.object({
      seasonId: z.string(),
      divisions: z.array(divisionStandingsSchema),
      medalTable: medalTableSchema.optional().describe('In a sport with competitors'),
    }),
  }),
  getHistory: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/divisions/:divisionId/standings-history',
    summary: "List a division's played matchdays and each team's rank after each of them.",
    query: z.object({ seasonId: idSchema.optional() }),
    response: standingsHistorySchema,
  }),
};
