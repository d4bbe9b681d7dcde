import { z } from 'zod';
import { splitAmount } from '../money/amounts.ts';

const amountShape = {
  amount: z.string().describe('An exact decimal, such as "33.34"'),
  amountMinor: z.number().describe("The same in the currency's minor unit"),
};

const paymentSchema = z
  .object({
    playerId: z.string(),
    ...amountShape,
    owedMinor: z.number().describe('What is left of the share after receipts and credit'),
    creditMinor: z.number().describe("The part that the player's other receipts cover"),
    paid: z.boolean(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const chargeSchema = z
  .object({
    id: z.string(),
    period: z.string().describe('What the charge is for, such as "January" or a date'),
    ...amountShape,
    isSplit: z.boolean().describe('True when the amount is the total, and false when each player owes it'),
    gameId: z.string().nullable(),
    payments: z.array(paymentSchema),
  })
  .meta({ id: 'Charge' });
export type Charge = z.infer<typeof chargeSchema>;

export function computeShares(
  { amountMinor, isSplit }: Pick<Charge, 'amountMinor' | 'isSplit'>,
  playerCount: number,
): number[] {
  return splitAmount(isSplit ? amountMinor : amountMinor * playerCount, playerCount);
}
