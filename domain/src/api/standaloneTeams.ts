import { z } from 'zod';
import { nameSchema, timeZoneSchema } from '../common/schemas.ts';
import { sideSchema } from '../common/sides.ts';
import { gameSchema } from '../games/game.ts';
import { invitationSchema } from '../members/invitation.ts';
import { localDateTimeSchema, venueNameSchema } from '../scheduling/scheduleChange.ts';
import { teamSchema, teamSummarySchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';
import { invitationsApi } from './invitations.ts';

const STANDALONE_SPORT = 'basketball';

const opponentGameSchema = z.object({
  opponentName: nameSchema,
  localStartAt: localDateTimeSchema,
  venueName: venueNameSchema,
  side: sideSchema.default('home').describe("The team's own side"),
});

export const standaloneTeamsApi = {
  listInvitations: defineEndpoint({
    method: 'GET',
    path: '/standalone-invitations',
    summary: 'List the open invitations to create a team.',
    response: z.object({ invitations: z.array(invitationSchema) }),
  }),
  createInvitation: defineEndpoint({
    method: 'POST',
    path: '/standalone-invitations',
    summary: 'Create a single-use link that lets its holder create one team.',
    response: invitationsApi.createLeagueInvitation.response,
    status: 201,
  }),
  revokeInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/standalone-invitations/:invitationId',
    summary: 'Revoke an invitation to create a team.',
  }),
  listTeams: defineEndpoint({
    method: 'GET',
    path: '/me/standalone-teams',
    summary: 'List the standalone teams that the caller runs or belongs to.',
    response: z.object({
      teams: z.array(teamSummarySchema),
      canCreateTeam: z.boolean().describe('True from accepting an invitation until creating the team'),
    }),
  }),
  createTeam: defineEndpoint({
    method: 'POST',
    path: '/standalone-teams',
    summary: 'Create a team without a league. A caller who has accepted no invitation gets a 403.',
    body: z.object({
      name: nameSchema,
      sport: z.literal(STANDALONE_SPORT, 'My team is for basketball only for now.').default(STANDALONE_SPORT),
      timeZone: timeZoneSchema,
    }),
    response: teamSchema,
    status: 201,
  }),
  scheduleGame: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/opponent-games',
    summary: "Schedule a standalone team's game. A name that it has played before is the same opponent.",
    body: opponentGameSchema,
    response: gameSchema,
    status: 201,
  }),
  updateGame: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/opponent-game',
    summary: "Change that game's time and venue and, until it has a score, its opponent and side.",
    body: opponentGameSchema,
    response: gameSchema,
  }),
};
