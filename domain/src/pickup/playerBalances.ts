import { formatCount, joinDetails } from '../common/text.ts';
import { formatMoney } from '../money/amounts.ts';
import type { Currency } from '../money/currencies.ts';
import type { Charge } from './charge.ts';
import type { GroupPlayer } from './group.ts';
import { getBalanceMinor, type Balance } from './ledger.ts';

export interface PlayerBalance {
  player: GroupPlayer;
  balanceMinor: number;
  unpaidChargeIds: string[];
}

/** In the order of `players`. Omits a former member who has neither a share nor credit. */
export function listPlayerBalances(
  players: readonly GroupPlayer[],
  charges: readonly Charge[],
  balances: readonly Balance[],
): PlayerBalance[] {
  return players.flatMap((player) => {
    const balanceMinor = getBalanceMinor(balances, player.id);
    const shares = charges.flatMap(({ id, payments }) =>
      payments.filter(({ playerId }) => playerId === player.id).map(({ paid }) => ({ id, paid })),
    );
    if (player.role === 'former' && shares.length === 0 && balanceMinor === 0) return [];
    return { player, balanceMinor, unpaidChargeIds: shares.filter(({ paid }) => !paid).map(({ id }) => id) };
  });
}

/** "Owes €16.75 · 2 costs". */
export function describeBalance({ player, balanceMinor, unpaidChargeIds }: PlayerBalance, currency: Currency): string {
  const amount = formatMoney(Math.abs(balanceMinor), currency);
  return joinDetails([
    balanceMinor > 0 && `Owes ${amount} · ${formatCount(unpaidChargeIds.length, 'cost')}`,
    balanceMinor < 0 && `${amount} in credit`,
    balanceMinor === 0 && 'Nothing to pay',
    player.role === 'former' && 'Left the group',
  ]);
}
