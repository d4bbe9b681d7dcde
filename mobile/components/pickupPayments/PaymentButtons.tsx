import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatCount } from '@homestand/domain/common/text';
import type { Payment } from '@homestand/domain/pickup/charge';
import { listUserIds, type PickupGroup } from '@homestand/domain/pickup/group';
import type { PaymentSection } from '@homestand/domain/pickup/paymentSections';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout, SPACING } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePendingMutation } from '@/hooks/usePendingMutation';
import { useOwnPlayer } from '@/hooks/usePickup';
import { openGroupTask } from '@/services/pickup';
import { showToast } from '@/services/toasts';

interface SectionButtonProps {
  groupId: string;
  section: PaymentSection;
}

export function EditChargeButton({ groupId, section }: SectionButtonProps): ReactNode {
  return (
    <IconButton
      icon="create-outline"
      label={`Edit ${section.title}`}
      onPress={() => openGroupTask(groupId, `charge?chargeId=${section.id}`)}
      style={styles.edit}
    />
  );
}

/** Sends the charge ids on screen, so a charge that another organiser has just added stays unpaid. */
export function SettleButton({ groupId, section, onPress }: SectionButtonProps & { onPress: () => void }): ReactNode {
  const { send, pendingInput } = usePendingMutation(pickupChargesApi.settlePayments);
  const chargeIds = section.entries.filter(({ payment }) => !payment.paid).map(({ chargeId }) => chargeId);
  if (chargeIds.length === 0) return null;
  return (
    <Button
      variant="text"
      label="Mark paid"
      aria-label={`Mark paid: everything ${section.title} owes`}
      isLoading={pendingInput !== undefined}
      onPress={() => {
        onPress();
        send({ params: { leagueId: groupId, playerId: section.id }, body: { chargeIds } });
      }}
    />
  );
}

export function PaymentReminderButton({ group, payments }: { group: PickupGroup; payments: Payment[] }): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const reminder = useApiMutation(pickupChargesApi.sendReminders, ({ recipientCount }) =>
    showToast(`Sent to ${formatCount(recipientCount, 'member')}`),
  );
  const debtorIds = new Set(payments.filter(({ paid }) => !paid).map(({ playerId }) => playerId));
  const recipientIds = listUserIds(group.players.filter((player) => debtorIds.has(player.id) && player !== ownPlayer));
  if (recipientIds.length === 0) return null;
  return (
    <Button
      variant="outlined"
      icon="notifications-outline"
      label={`Remind ${recipientIds.length}`}
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate({ params: { leagueId: group.id } })}
      style={layout.fill}
    />
  );
}

const styles = StyleSheet.create({ edit: { marginRight: -SPACING.inner } });
