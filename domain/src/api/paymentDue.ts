import { z } from 'zod';
import { noteSchema } from '../common/schemas.ts';
import { paymentNoticeSchema } from '../paymentDue/paymentNotice.ts';
import { defineEndpoint } from './endpoint.ts';

const paymentSettingsSchema = z.object({
  chargesForApp: z.boolean(),
  paymentDueAt: z.iso
    .date({ abort: true, error: 'Choose the due date.' })
    .startsWith('2', 'Choose a year from 2000 on.')
    .nullable()
    .default(null)
    .describe("YYYY-MM-DD in the league's time zone"),
  paymentNote: noteSchema.default('').describe('Read by captains and staff only'),
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

export const paymentDueApi = {
  getSettings: defineEndpoint({
    method: 'GET',
    path: '/leagues/:leagueId/payment-due',
    summary: "Get a league's payment settings.",
    response: paymentSettingsSchema,
  }),
  updateSettings: defineEndpoint({
    method: 'PUT',
    path: '/leagues/:leagueId/payment-due',
    summary: 'Set whether a league charges, and the due date.',
    body: paymentSettingsSchema.refine(({ chargesForApp, paymentDueAt }) => !chargesForApp || paymentDueAt !== null, {
      path: ['paymentDueAt'],
      error: 'Choose the due date.',
    }),
    response: paymentSettingsSchema,
  }),
  listNotices: defineEndpoint({
    method: 'GET',
    path: '/me/payment-notices',
    summary: 'List the coming payments of the leagues in which the user is staff or a captain.',
    response: z.object({ leagueIds: z.array(z.string()), notices: z.array(paymentNoticeSchema) }),
  }),
};
