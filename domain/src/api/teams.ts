import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema } from '../common/schemas.ts';
import { playerSchema, teamSchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';

export const teamsApi = {
  createTeam: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/teams',
    summary: 'Add a team and enter it into a division.',
    body: z.object({ name: nameSchema, divisionId: idSchema }),
    response: teamSchema,
    status: 201,
  }),
  listPlayers: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/players',
    summary: 'List the roster by shirt number.',
    response: z.object({ players: z.array(playerSchema) }),
  }),
  createPlayer: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/players',
    summary: 'Add a player to the roster.',
    body: z.object({ name: nameSchema, number: createIntegerSchema(0, 999).nullable().default(null) }),
    response: playerSchema,
    status: 201,
  }),
};
