import type { ReactNode } from 'react';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatCount } from '@homestand/domain/common/text';
import { listUserIds, type PickupGroup } from '@homestand/domain/pickup/group';
import { getBalanceMinor, type Balance } from '@homestand/domain/pickup/ledger';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOwnPlayer } from '@/hooks/usePickup';
import { showToast } from '@/services/toasts';

export function PaymentReminderButton({ group, balances }: { group: PickupGroup; balances: Balance[] }): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const reminder = useApiMutation(pickupChargesApi.sendReminders, ({ recipientCount }) =>
    showToast(`Sent to ${formatCount(recipientCount, 'member')}`),
  );
  const recipientIds = listUserIds(
    group.players.filter((player) => getBalanceMinor(balances, player.id) > 0 && player !== ownPlayer),
  );
  if (recipientIds.length === 0) return null;
  return (
    <Button
      variant="outlined"
      icon="notifications-outline"
      label={`Remind ${recipientIds.length}`}
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate({ params: { leagueId: group.id } })}
      style={layout.grow}
    />
  );
}
