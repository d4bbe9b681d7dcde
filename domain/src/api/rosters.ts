import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createIntegerSchema, createTextSchema, nameSchema } from '../common/schemas.ts';
import { playerSchema } from '../teams/team.ts';
import { defineEndpoint } from './endpoint.ts';
import { defineImageFieldApi } from './images.ts';

export const PLAYER_SEARCH_LIMIT = 50;
export const MAX_PLAYERS_PER_REQUEST = 200;

const shirtNumberSchema = createIntegerSchema(0, 999).nullable();

export const newPlayerSchema = z.object({ name: nameSchema, number: shirtNumberSchema.default(null) });
export type NewPlayer = z.infer<typeof newPlayerSchema>;

export const rostersApi = {
  searchPlayers: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/players',
    summary: `Find up to ${PLAYER_SEARCH_LIMIT} rostered players by words of the name, ignoring case and accents.`,
    query: z.object({
      query: createTextSchema(LIMITS.nameLength).default(''),
      category: createTextSchema(LIMITS.nameLength).optional(),
    }),
    response: z.object({ players: z.array(playerSchema) }),
  }),
  createPlayers: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/players/batch',
    summary: 'Add several players to the roster, all or none.',
    body: z.object({
      players: z
        .array(newPlayerSchema)
        .min(1, 'Enter at least one new name.')
        .max(MAX_PLAYERS_PER_REQUEST, `Add at most ${MAX_PLAYERS_PER_REQUEST} names at a time.`),
    }),
    response: z.object({ players: z.array(playerSchema) }),
    status: 201,
  }),
  updatePlayer: defineEndpoint({
    method: 'PATCH',
    path: '/players/:playerId',
    summary: "Change a player's name or shirt number.",
    body: z.object({ name: nameSchema, number: shirtNumberSchema }).partial(),
    response: playerSchema,
  }),
  removePlayer: defineEndpoint({
    method: 'DELETE',
    path: '/players/:playerId',
    summary:
      'Take a player off the roster and delete the photo. Statistics stay; adding the same name restores the player.',
  }),
};

export const playerPhotoApi = defineImageFieldApi('/players/:playerId/photo', 'portrait', "a player's photo");
