import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { defineEndpoint } from './endpoint.ts';
import { statisticsApi } from './statistics.ts';

/** Shared links. Each path is also a route of the app, and starts with a prefix in links/appLinks.json. */
export const pagesApi = {
  getGamePage: defineEndpoint({ method: 'GET', path: '/game/:gameId', summary: "A game's HTML page." }),
  getBoardPage: defineEndpoint({ method: 'GET', path: '/game/:gameId/board', summary: "A game's full-screen board." }),
  getTeamPage: defineEndpoint({ method: 'GET', path: '/team/:teamId', summary: "A team's HTML page." }),
  getPlayerPage: defineEndpoint({ method: 'GET', path: '/player/:playerId', summary: "A player's HTML page." }),
  getLeaguePage: defineEndpoint({
    method: 'GET',
    path: '/league/:leagueId',
    summary: "The HTML page of one matchday's games.",
    query: z.object({
      seasonId: idSchema.optional().describe("Default: the division's season, or the current one"),
      divisionId: idSchema.optional(),
      matchdayKey: createTextSchema(100).optional().describe('Default: the current matchday'),
    }),
  }),
  getStandingsPage: defineEndpoint({
    method: 'GET',
    path: '/league/:leagueId/standings',
    summary: "The HTML page of a division's table.",
    query: z.object({ divisionId: idSchema.optional().describe("Default: the current season's first division") }),
  }),
  getBracketPage: defineEndpoint({
    method: 'GET',
    path: '/league/:leagueId/bracket',
    summary: "The HTML page of a bracket's games.",
    query: z.object({
      bracketId: idSchema.optional().describe("Default: the current season's first bracket"),
      gameId: idSchema.optional().describe('The app opens on its series'),
    }),
  }),
  getLeadersPage: defineEndpoint({
    method: 'GET',
    path: '/league/:leagueId/leaders',
    summary: 'The HTML page of the leader tables, or of one of them.',
    query: statisticsApi.getLeaders.query,
  }),
  getLeagueReportsPage: defineEndpoint({
    method: 'GET',
    path: '/league/:leagueId/reports',
    summary: "An HTML page that opens a league's reports in the app.",
  }),
  getOperatorReportsPage: defineEndpoint({
    method: 'GET',
    path: '/moderation',
    summary: "An HTML page that opens the operators' reports in the app.",
  }),
  getJoinPage: defineEndpoint({ method: 'GET', path: '/join/:code', summary: "A pickup group code's HTML page." }),
  getInvitationPage: defineEndpoint({ method: 'GET', path: '/invite/:token', summary: "An invitation's HTML page." }),
};
