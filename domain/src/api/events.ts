import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { idSchema } from '../common/schemas.ts';
import { gameEventInputSchema, gameEventSchema, type GameEventInput } from '../events/gameEvent.ts';
import { scoringContextSchema } from '../events/scoringContext.ts';
import { gameSchema } from '../games/game.ts';
import { playerSchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';
import { newPlayerSchema } from './rosters.ts';

const deviceIdSchema = z
  .uuid('Give the device a UUID.')
  .toLowerCase()
  .nullish()
  .describe("Requests without one count as the user's one device");

// The server validates each event by itself, so that an invalid one does not fail the others.
const eventListSchema = z
  .array(gameEventInputSchema.or(z.unknown()) as z.ZodType<unknown, GameEventInput>, 'Send a list of events.')
  .min(1, 'Send at least one event.');

const eventResultSchema = z
  .object({
    id: z.string().nullable().describe('Null when the event had no valid id'),
    status: z.enum(['applied', 'rejected', 'held', 'dismissed']),
    field: z.string().nullable().describe('The field that a rejection refers to'),
    reason: z.string().nullable().describe('Why the event does not count'),
  })
  .meta({ id: 'EventResult' });
export type EventResult = z.infer<typeof eventResultSchema>;

const scorerSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    isThisDevice: z.boolean(),
    activeAt: z.string().describe('When the device last claimed the game or sent an event'),
  })
  .meta({ id: 'Scorer' });
export type Scorer = z.infer<typeof scorerSchema>;

export const gameLogSchema = gameSchema.extend({
  context: scoringContextSchema,
  events: z.array(gameEventSchema).describe('Applied events in order, corrections included'),
  players: z.array(playerSchema).describe('Both rosters, and any other player that an event names'),
  suspendedPlayerIds: z.array(z.string()).describe('Players with an active sanction from another game'),
  scorer: scorerSchema.nullable(),
  heldEventCount: z.number(),
  leagueUpdatedAt: z.string().describe('The rosters and settings include every write to the league up to this one'),
});
export type GameLog = z.infer<typeof gameLogSchema>;

const heldEventSchema = z
  .object({
    event: gameEventSchema,
    reason: z.string(),
    userName: z.string().nullable().describe('Null when the account has no name or was deleted'),
    receivedAt: z.string(),
  })
  .meta({ id: 'HeldEvent' });
export type HeldEvent = z.infer<typeof heldEventSchema>;

export const eventsApi = {
  getGameLog: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/events',
    summary: 'Get a game with everything that a scoring console needs.',
    query: z.object({ deviceId: deviceIdSchema }),
    response: gameLogSchema,
  }),
  addEvents: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/events',
    summary: `Append up to ${LIMITS.eventsPerRequest} events. The first makes the game live, and a repeated id changes nothing.`,
    body: z.object({ events: eventListSchema, deviceId: deviceIdSchema }),
    response: gameSchema.extend({
      eventResults: z.array(eventResultSchema).describe("In the request's order"),
      eventCount: z.number().describe("The log's length, by which a client sees that it has missed events"),
    }),
  }),
  addGamePlayer: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/players',
    summary: "Add a player to either team's roster while scoring. A repeated id changes nothing.",
    body: newPlayerSchema.extend({ id: idSchema, teamId: idSchema }),
  }),
  finishGame: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/finish',
    summary: 'Publish the result that the events give. A final game is returned unchanged.',
    body: z.object({ deviceId: deviceIdSchema }),
    response: gameSchema,
  }),
  claimGame: defineEndpoint({
    method: 'PUT',
    path: '/games/:gameId/scorer',
    summary: "Become the game's scorer. Without takeOver, a game that has a scorer keeps it.",
    body: z.object({ deviceId: deviceIdSchema, takeOver: z.boolean().default(false) }),
    response: gameLogSchema,
  }),
  correctEvents: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/event-corrections',
    summary: 'Add, replace or void events of a final game, all or none.',
    body: z.object({ events: eventListSchema }),
    response: gameSchema,
  }),
  listGamesWithHeldEvents: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/held-events',
    summary: 'List the games that have events awaiting review.',
    response: z.object({ games: z.array(gameSchema.extend({ heldEventCount: z.number() })) }),
  }),
  listHeldEvents: defineEndpoint({
    method: 'GET',
    path: '/games/:gameId/held-events',
    summary: "List a game's events that await review, oldest first.",
    response: z.object({ leagueId: z.string(), heldEvents: z.array(heldEventSchema) }),
  }),
  reviewHeldEvents: defineEndpoint({
    method: 'POST',
    path: '/games/:gameId/held-events/review',
    summary: 'Accept or dismiss held events, all or none. Ids that are not held are ignored.',
    body: z.object({ acceptedIds: z.array(idSchema).default([]), dismissedIds: z.array(idSchema).default([]) }),
    response: gameSchema,
  }),
};
