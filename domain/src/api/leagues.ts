import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema, nameSchema, noteSchema, timeZoneSchema } from '../common/schemas.ts';
import { divisionSchema, leagueDetailSchema, leagueSummarySchema, venueSchema } from '../leagues/league.ts';
import { leagueRulesChangeSchema } from '../leagues/leagueRules.ts';
import { sportSchema } from '../sports/sport.ts';
import { defineEndpoint } from './endpoint.ts';

export const LEAGUE_SEARCH_LIMIT = 100;

export const leaguesApi = {
  searchLeagues: defineEndpoint({
    method: 'GET',
    path: '/leagues',
    summary: `Find up to ${LEAGUE_SEARCH_LIMIT} leagues by sport and by words of the name, ignoring case and accents.`,
    query: z.object({
      sport: sportSchema.optional(),
      query: createTextSchema(LIMITS.nameLength).optional(),
      type: z.literal('flash', 'Choose flash, or leave it out.').optional(),
    }),
    response: z.object({ leagues: z.array(leagueSummarySchema.extend({ teamCount: z.number() })) }),
  }),
  createLeague: defineEndpoint({
    method: 'POST',
    path: '/leagues',
    summary: 'Create a league with its first season. The caller becomes its staff.',
    body: z.object({
      name: nameSchema,
      sport: sportSchema,
      timeZone: timeZoneSchema,
      ...leagueRulesChangeSchema.shape,
    }),
    response: leagueDetailSchema,
    status: 201,
  }),
  getLeague: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId',
    summary: 'Get a league with its teams, its venues and the divisions of one season (default: the current one).',
    query: z.object({
      seasonId: idSchema.optional(),
      divisionId: idSchema.optional().describe("Selects this division's season"),
    }),
    response: leagueDetailSchema,
  }),
  createDivision: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/divisions',
    summary: 'Add a division to the current season.',
    body: z.object({ name: nameSchema, category: createTextSchema(LIMITS.nameLength).default('') }),
    response: divisionSchema,
    status: 201,
  }),
  createVenue: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/venues',
    summary: 'Add a venue.',
    body: z.object({ name: nameSchema, note: noteSchema.default('') }),
    response: venueSchema,
    status: 201,
  }),
};
