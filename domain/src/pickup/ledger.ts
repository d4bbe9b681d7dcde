import { z } from 'zod';
import { groupBy, sumBy } from '../common/collections.ts';
import type { Payment } from './charge.ts';

export const receiptSchema = z
  .object({
    id: z.string(),
    playerId: z.string(),
    chargeId: z.string().nullable().describe('The charge that it was ticked for, while that exists'),
    amountMinor: z.number().describe('Negative for a refund'),
    createdAt: z.string(),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const balanceSchema = z
  .object({ playerId: z.string(), balanceMinor: z.number().describe('Shares less receipts. Negative is credit') })
  .meta({ id: 'Balance' });
export type Balance = z.infer<typeof balanceSchema>;

export type Share = Pick<Payment, 'playerId' | 'amountMinor'> & { chargeId: string };
export type AllocatedShare = Share & Pick<Payment, 'owedMinor' | 'creditMinor'>;

export function sumAmountsMinor(items: readonly { amountMinor: number }[]): number {
  return sumBy(items, ({ amountMinor }) => amountMinor);
}

export function getBalanceMinor(balances: readonly Balance[], playerId: string | undefined): number {
  return balances.find((balance) => balance.playerId === playerId)?.balanceMinor ?? 0;
}

/**
 * Applies one player's receipts to their `shares`, which are oldest first. A receipt pays its own charge's share, and
 * the rest is credit, which pays part-paid shares and then the oldest. The receipts must not sum to less than 0.
 */
export function allocateReceipts(
  shares: readonly Share[],
  receipts: readonly Pick<Receipt, 'chargeId' | 'amountMinor'>[],
): AllocatedShare[] {
  const receiptsByChargeId = groupBy(receipts, ({ chargeId }) => chargeId);
  const allocations = shares.map((share) => {
    const receivedMinor = sumAmountsMinor(receiptsByChargeId.get(share.chargeId) ?? []);
    return { ...share, owedMinor: Math.max(share.amountMinor - receivedMinor, 0), creditMinor: 0 };
  });
  let remainderMinor = sumAmountsMinor(receipts) - sumBy(allocations, (share) => share.amountMinor - share.owedMinor);
  const partPaidShares = allocations.filter(({ owedMinor, amountMinor }) => owedMinor > 0 && owedMinor < amountMinor);

  for (const share of [...partPaidShares, ...allocations]) {
    const creditMinor = Math.min(Math.max(remainderMinor, 0), share.owedMinor);
    share.creditMinor += creditMinor;
    share.owedMinor -= creditMinor;
    remainderMinor -= creditMinor;
  }
  // remainderMinor is negative when a share rose after its overpayment was refunded.
  for (const share of [...partPaidShares, ...[...allocations].reverse()]) {
    const deficitMinor = Math.min(Math.max(-remainderMinor, 0), share.amountMinor - share.owedMinor);
    share.owedMinor += deficitMinor;
    remainderMinor += deficitMinor;
  }
  return allocations;
}
