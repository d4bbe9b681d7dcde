import type { ReactNode } from 'react';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { describeBalance, type PlayerBalance } from '@homestand/domain/pickup/playerBalances';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { usePaymentMutation } from '@/hooks/usePaymentMutation';
import { openPaymentHistory } from '@/services/pickup';

export function PlayerBalanceRow({ group, balance }: { group: PickupGroup; balance: PlayerBalance }): ReactNode {
  // Sends the charge ids on screen, so a charge that another organiser has just added stays unpaid.
  const { player, unpaidChargeIds: chargeIds } = balance;
  const { send, pendingInput } = usePaymentMutation(pickupChargesApi.settlePayments);
  const input = { params: { leagueId: group.id, playerId: player.id }, body: { chargeIds } };
  const marks = chargeIds.map((chargeId) => ({ chargeId, playerId: player.id, paid: true }));
  return (
    <ListRow
      leading={<Avatar person={player} size={40} />}
      title={player.name}
      subtitle={describeBalance(balance, group.currency)}
      onPress={() => openPaymentHistory(group.id, player.id)}
      control={
        chargeIds.length > 0 && (
          <Button
            variant="text"
            label="Mark paid"
            aria-label={`Mark paid: everything ${player.name} owes`}
            isLoading={pendingInput !== undefined}
            onPress={() => send({ input, marks })}
          />
        )
      }
    />
  );
}
