import { z } from 'zod';
import { idSchema, nameSchema } from '../common/schemas.ts';
import { gameSchema } from '../games/game.ts';
import { TEAM_COLORS } from '../teams/identity.ts';
import { playerSchema, teamSchema, teamSummarySchema } from '../teams/team.ts';
import { teamDetailSchema } from '../teams/teamDetail.ts';
import { defineEndpoint } from './endpoint.ts';
import { defineImageFieldApi } from './images.ts';
import { newPlayerSchema } from './rosters.ts';

export const teamIdentitySchema = z.object({
  name: nameSchema,
  color: z.enum<readonly string[]>(TEAM_COLORS, 'Choose one of the team colours.'),
});

export const teamsApi = {
  createTeam: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/teams',
    summary: 'Add a team and enter it into a division.',
    body: z.object({ name: nameSchema, divisionId: idSchema.nullable().describe('Null for an academy') }),
    response: teamSchema,
    status: 201,
  }),
  getTeam: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId',
    summary: 'Get a team with its league, division and standing.',
    response: teamDetailSchema,
  }),
  updateTeam: defineEndpoint({
    method: 'PATCH',
    path: '/teams/:teamId',
    summary: "Change a team's name or colour.",
    body: teamIdentitySchema.partial(),
    response: teamSummarySchema,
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
    query: z.object({ pickupGameId: idSchema.optional().describe('Lists who can play for the side in that game') }),
    summary: 'List the roster by shirt number.',
    response: z.object({ leagueId: z.string(), players: z.array(playerSchema) }),
  }),
  createPlayer: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/players',
    summary: 'Add a player to the roster.',
    body: newPlayerSchema,
    response: playerSchema,
    status: 201,
  }),
};

export const teamLogoApi = defineImageFieldApi('/teams/:teamId/logo', 'logo', "a team's logo");
