import { z } from 'zod';
import { hasUniqueItems } from '../common/collections.ts';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { chargeSchema } from '../pickup/charge.ts';
import { balanceSchema, receiptSchema } from '../pickup/ledger.ts';
import { defineEndpoint } from './endpoint.ts';

/** The error code for marking a share as unpaid when marking it as paid would not restore the same receipt. */
export const PAYMENT_AMOUNT_MISMATCH = 'payment_amount_mismatch';

const amountSchema = createTextSchema(30).describe('A decimal with a point or a comma, such as "12,50"');

const chargeInputSchema = z.object({
  period: createTextSchema(LIMITS.nameLength).min(1, 'Say what it is for.'),
  amount: amountSchema,
  isSplit: z.boolean().default(false).describe('Divides the amount among the players'),
  playerIds: z.array(idSchema).min(1, 'Choose who pays.').refine(hasUniqueItems, 'List each player once.'),
  gameId: idSchema.nullable().default(null),
});

export const pickupChargesApi = {
  listCharges: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId/charges',
    summary: 'List charges, newest first. Organisers get every payment and balance, and a member only their own.',
    response: z.object({ charges: z.array(chargeSchema), balances: z.array(balanceSchema) }),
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
    summary: 'Delete a charge. What each player has paid for it becomes their credit.',
  }),
  markPayment: defineEndpoint({
    method: 'PUT',
    path: '/pickup-groups/:leagueId/charges/:chargeId/payments/:playerId',
    summary: 'Record what is owed on a share, or undo its latest receipt. An undo that cannot be redone is a 409.',
    body: z.object({ paid: z.boolean() }),
  }),
  settlePayments: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/players/:playerId/settlements',
    summary: "Mark a player's shares of several charges as paid.",
    body: z.object({ chargeIds: z.array(idSchema).min(1, 'Choose a cost.') }),
  }),
  listReceipts: defineEndpoint({
    method: 'GET',
    path: '/pickup-groups/:leagueId/receipts',
    summary: 'List the recorded payments and refunds, newest first. A member gets only their own.',
    query: z.object({ playerId: idSchema.optional() }),
    response: z.object({ receipts: z.array(receiptSchema) }),
  }),
  createReceipt: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/players/:playerId/receipts',
    summary: "Record a payment of any amount, or a refund of up to the player's credit.",
    body: z.object({ amount: amountSchema, isRefund: z.boolean().default(false) }),
    response: z.object({ id: z.string() }),
    status: 201,
  }),
  deleteReceipt: defineEndpoint({
    method: 'DELETE',
    path: '/pickup-groups/:leagueId/receipts/:receiptId',
    summary: 'Delete a payment or a refund that was recorded by mistake.',
  }),
  sendReminders: defineEndpoint({
    method: 'POST',
    path: '/pickup-groups/:leagueId/payment-reminders',
    summary: 'Alert each other member who owes money, with their total.',
    response: z.object({ recipientCount: z.number() }),
  }),
};
