import { z } from 'zod';
import { idSchema, nameSchema } from '../common/schemas.ts';
import { seasonSchema } from '../leagues/league.ts';
import { defineEndpoint } from './endpoint.ts';

export const seasonsApi = {
  startSeason: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/seasons',
    summary: "Start a season with the current one's rules, divisions and teams, and make it current.",
    body: z.object({
      name: nameSchema,
      moves: z
        .array(z.object({ teamId: idSchema, divisionId: idSchema.nullable() }))
        .default([])
        .describe("Teams that change division, named by the ending season's divisionId. Null leaves a team out"),
    }),
    response: seasonSchema,
    status: 201,
  }),
  renameSeason: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/seasons/:seasonId',
    summary: 'Rename a season.',
    body: z.object({ name: nameSchema }),
    response: seasonSchema,
  }),
  deleteSeason: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/seasons/:seasonId',
    summary: 'Delete a season with its divisions and games. The newest of the others becomes current.',
  }),
};
