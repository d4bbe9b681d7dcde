import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { playerSchema, teamSchema } from '../teams/team.ts';
import { teamDetailSchema } from '../teams/teamDetail.ts';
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
  getTeam: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId',
    summary: 'Get a team with its league and division.',
    response: teamDetailSchema,
  }),
  listTeamGames: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/games',
    summary: "List a team's games of one season (default: the current one) by start time.",
    query: z.object({ seasonId: idSchema.optional() }),
    response: z.object({ leagueId: z.string(), games: z.array(gameSchema) }),
  }),
  listPlayers: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/players',
    summary: 'List the roster by shirt number.',
    response: z.object({ leagueId: z.string(), players: z.array(playerSchema) }),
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
