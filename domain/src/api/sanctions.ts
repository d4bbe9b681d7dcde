import { z } from 'zod';
import { createIntegerSchema, idSchema, noteSchema } from '../common/schemas.ts';
import { MAX_SANCTION_GAMES, sanctionSchema } from '../discipline/sanction.ts';
import { defineEndpoint } from './endpoint.ts';

const reasonSchema = noteSchema.min(1, 'Enter the reason.');
const gameCountSchema = createIntegerSchema(1, MAX_SANCTION_GAMES);

const sanctionListSchema = z.object({ leagueId: z.string(), sanctions: z.array(sanctionSchema) });
export type SanctionList = z.infer<typeof sanctionListSchema>;

export const sanctionsApi = {
  listLeagueSanctions: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/sanctions',
    summary: "List a league's sanctions, newest first.",
    response: sanctionListSchema,
  }),
  listTeamSanctions: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/sanctions',
    summary: "List a team's sanctions, newest first.",
    response: sanctionListSchema,
  }),
  listPlayerSanctions: defineEndpoint({
    method: 'GET',
    path: '/players/:playerId/sanctions',
    summary: "List a player's sanctions, newest first.",
    response: sanctionListSchema,
  }),
  createSanction: defineEndpoint({
    method: 'POST',
    path: '/teams/:teamId/sanctions',
    summary: "Suspend a player, starting with the team's next game, or the next event in MMA and jiu-jitsu.",
    body: z.object({ playerId: idSchema, reason: reasonSchema, gameCount: gameCountSchema.default(1) }),
    response: sanctionSchema,
    status: 201,
  }),
  updateSanction: defineEndpoint({
    method: 'PATCH',
    path: '/teams/:teamId/sanctions/:sanctionId',
    summary: 'Change the reason or length of a sanction, lift it or restore it.',
    body: z.object({ reason: reasonSchema, gameCount: gameCountSchema, isLifted: z.boolean() }).partial(),
    response: sanctionSchema,
  }),
  deleteSanction: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/sanctions/:sanctionId',
    summary: "Delete a sanction that staff added. A red card's sanction goes only with its card.",
  }),
};
