import { formatCount, joinDetails } from '../common/text.ts';
import { formatMoney } from '../money/amounts.ts';
import { sumOwedMinor, type Charge, type Payment } from './charge.ts';
import type { PickupGroup } from './group.ts';

export interface PaymentEntry {
  key: string;
  title: string;
  chargeId: string;
  payment: Payment;
}

export interface PaymentSection {
  /** A charge id or a player id. */
  id: string;
  title: string;
  subtitle: string;
  entries: PaymentEntry[];
}

type Group = Pick<PickupGroup, 'players' | 'currency'>;

function listEntries({ id: chargeId, payments }: Charge, playerId: string, title: string): PaymentEntry[] {
  return payments
    .filter((payment) => payment.playerId === playerId)
    .map((payment) => ({ key: `${chargeId} ${playerId}`, title, chargeId, payment }));
}

export function groupPaymentsByCharge({ players, currency }: Group, charges: readonly Charge[]): PaymentSection[] {
  return charges.map((charge) => ({
    id: charge.id,
    title: charge.period,
    subtitle: joinDetails([
      `${formatMoney(charge.amountMinor, currency)} ${charge.isSplit ? 'split' : 'each'}`,
      `${charge.payments.filter(({ paid }) => paid).length} of ${charge.payments.length} paid`,
    ]),
    entries: players.flatMap(({ id, name }) => listEntries(charge, id, name)),
  }));
}

/** Lists unpaid entries, and those in retainedKeys even when paid. Players without an entry are omitted. */
export function groupDebtsByPlayer(
  { players, currency }: Group,
  charges: readonly Charge[],
  retainedKeys: readonly string[],
): PaymentSection[] {
  return players.flatMap(({ id, name, role }) => {
    const entries = charges
      .flatMap((charge) => listEntries(charge, id, charge.period))
      .filter(({ key, payment }) => !payment.paid || retainedKeys.includes(key));
    if (entries.length === 0) return [];
    const debts = entries.map(({ payment }) => payment).filter(({ paid }) => !paid);
    const details =
      debts.length > 0
        ? [`Owes ${formatMoney(sumOwedMinor(debts), currency)}`, formatCount(debts.length, 'cost')]
        : ['All paid'];
    return { id, title: name, subtitle: joinDetails([...details, role === 'former' && 'Left the group']), entries };
  });
}
