import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { chargeSchema } from '../pickup/charge.ts';
import { defineEndpoint } from './endpoint.ts';

const chargeInputSchema = z.object({
  period: createTextSchema(LIMITS.nameLength).min(1, 'Say what it is for.'),
  amount: createTextSchema(30).describe('A decimal with a point or a comma, such as "12,50"'),
  isSplit: z.boolean().default(false).describe('Divides the amount among the players'),
  playerIds: z
    .array(idSchema)
    .min(1, 'Choose who pays.')
    .refine((ids) => new Set(ids).size === ids.length, 'List each player once.'),
  gameId: idSchema.nullable().default(null),
});

export const pickupChargesApi = {
  listCharges: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId/charges',
    summary: 'List charges, newest first. Organisers get every payment, and a member only their own.',
    response: z.object({ charges: z.array(chargeSchema) }),
  }),
  createCharge: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/charges',
    summary: 'Charge each player an amount, or split a cost among them.',
    body: chargeInputSchema,
    response: z.object({ id: z.string() }),
    status: 201,
  }),
  updateCharge: defineEndpoint({
    method: 'PUT',
    path: '/pickup-groups/:leagueId/charges/:chargeId',
    summary: 'Correct a charge. What each player has paid is kept.',
    body: chargeInputSchema,
  }),
  deleteCharge: defineEndpoint({
    method: 'DELETE',
    path: '/pickup-groups/:leagueId/charges/:chargeId',
    summary: 'Delete a charge with its payments.',
  }),
  markPayment: defineEndpoint({
    method: 'PUT',
    path: '/pickup-groups/:leagueId/charges/:chargeId/payments/:playerId',
    summary: "Mark a player's share as paid or unpaid.",
    body: z.object({ paid: z.boolean() }),
  }),
  settlePayments: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/players/:playerId/settlements',
    summary: "Mark a player's shares of several charges as paid.",
    body: z.object({ chargeIds: z.array(idSchema).min(1, 'Choose a cost.') }),
  }),
  sendReminders: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/payment-reminders',
    summary: 'Alert each other member who owes money, with their total.',
    response: z.object({ recipientCount: z.number() }),
  }),
};
