import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema, nameSchema, noteSchema } from '../common/schemas.ts';
import { normalizeSearchText } from '../common/text.ts';
import { deletionImpactSchema } from '../leagues/deletion.ts';
import { divisionSchema, leagueSummarySchema, venueSchema } from '../leagues/league.ts';
import { playerSchema, teamSchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';
import { defineImageFieldApi } from './images.ts';
import { leaguesApi } from './leagues.ts';
import { newPlayerSchema } from './rosters.ts';
import { teamsApi } from './teams.ts';

const MAX_LIST_LENGTH = 500;

/** A list in which no two items have the same key. The error goes to the later item's name. */
function createUniqueListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  getKey: (item: z.output<Item>) => string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .max(MAX_LIST_LENGTH, `Save at most ${MAX_LIST_LENGTH} at a time.`)
    .superRefine((items, context) => {
      const keys = new Set<string>();
      for (const [index, item] of items.entries()) {
        const key = normalizeSearchText(getKey(item));
        if (keys.has(key))
          context.addIssue({ code: 'custom', path: [index, 'name'], message: 'This name is already in the list.' });
        keys.add(key);
      }
    });
}

const optionalIdSchema = idSchema.optional().describe('Omitted for a new one');

export const leagueDetailsSchema = leaguesApi.createLeague.body
  .pick({ name: true, sport: true, timeZone: true })
  .extend({
    keepsLocalTimes: z
      .boolean()
      .describe('With a new timeZone: games keep their wall-clock times. Default: they keep their instants'),
  });

export const leagueSetupApi = {
  listStaffLeagues: defineEndpoint({
    method: 'GET',
    path: '/me/leagues',
    summary: 'List the public leagues in which the caller is staff.',
    response: z.object({ leagues: z.array(leagueSummarySchema) }),
  }),
  listTimeZones: defineEndpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'List the IANA time zones with their current UTC offsets.',
    response: z.object({ timeZones: z.array(z.object({ name: z.string(), utcOffsetMinutes: z.number() })) }),
  }),
  setLeagueArchived: defineEndpoint({
    method: 'PUT',
    path: '/leagues/:leagueId/archive',
    summary: 'Archive or restore a league. An archived league stays readable, leaves the finder and needs no staff.',
    body: z.object({ isArchived: z.boolean() }),
  }),
  updateLeague: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId',
    summary: "Change a league's name, time zone or, until a game has a score, sport (which resets its rules).",
    body: leagueDetailsSchema.partial(),
  }),
  getDeletionImpact: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/deletion-impact',
    summary: 'Count what deleting the league affects, or deleting the season, division, team or venue with `id`.',
    query: z.object({ id: idSchema.optional() }),
    response: deletionImpactSchema,
  }),
  deleteLeague: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId',
    summary: 'Delete a league and everything in it.',
  }),
  saveDivisions: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/divisions',
    summary: "Add, rename and order the current season's divisions. One that is not listed stays, after the others.",
    body: z.object({
      divisions: createUniqueListSchema(
        z.object({ id: optionalIdSchema, name: nameSchema, category: createTextSchema(LIMITS.nameLength) }),
        ({ name, category }) => JSON.stringify([name, category]),
      ),
    }),
    response: z.object({ divisions: z.array(divisionSchema) }),
  }),
  deleteDivision: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/divisions/:divisionId',
    summary: 'Delete a division and its games. Its teams stay in the league, without a division.',
  }),
  saveVenues: defineEndpoint({
    method: 'PATCH',
    path: '/leagues/:leagueId/venues',
    summary: 'Add and change venues. One that is not listed stays.',
    body: z.object({
      venues: createUniqueListSchema(
        z.object({ id: optionalIdSchema, name: nameSchema, note: noteSchema }),
        ({ name }) => name,
      ),
    }),
    response: z.object({ venues: z.array(venueSchema) }),
  }),
  deleteVenue: defineEndpoint({
    method: 'DELETE',
    path: '/leagues/:leagueId/venues/:venueId',
    summary: 'Delete a venue. Its games stay, without a venue.',
  }),
  createTeams: defineEndpoint({
    method: 'POST',
    path: '/leagues/:leagueId/teams/batch',
    summary: 'Add several teams, all or none.',
    body: z.object({
      teams: createUniqueListSchema(teamsApi.createTeam.body, ({ name, divisionId }) => `${divisionId} ${name}`),
    }),
    response: z.object({ teams: z.array(teamSchema) }),
    status: 201,
  }),
  moveTeam: defineEndpoint({
    method: 'PUT',
    path: '/teams/:teamId/division',
    summary: "Set a team's division in the current season. Its results count in the new table.",
    body: z.object({
      divisionId: idSchema.nullable().describe('Null takes a team that has no games out of the season'),
      deletesUnplayedGames: z.boolean().default(false).describe('Those against teams outside the new division'),
    }),
  }),
  deleteTeam: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId',
    summary: 'Delete a team with its roster and its games of every season.',
  }),
  transferPlayer: defineEndpoint({
    method: 'POST',
    path: '/players/:playerId/transfer',
    summary: 'Move a player to another team of the league. Past statistics stay with the team played for.',
    body: z.object({ teamId: idSchema, number: newPlayerSchema.shape.number }),
    response: playerSchema,
  }),
};

export const leagueLogoApi = defineImageFieldApi('/leagues/:leagueId/logo', 'logo', "a league's logo");
