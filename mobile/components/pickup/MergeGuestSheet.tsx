import type { ReactNode } from 'react';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';

interface MergeGuestSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  group: PickupGroup;
  guest: GroupPlayer;
}

export function MergeGuestSheet({ group, guest, ...sheet }: MergeGuestSheetProps): ReactNode {
  const merge = useApiMutation(pickupGroupsApi.mergeGuest, () => showToast('Merged'));

  async function confirmMerge(member: GroupPlayer): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Merge ${guest.name} into ${member.name}?`,
      message: `${member.name} takes over the guest's spots, results and payments. This can't be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
    });
    if (isConfirmed)
      merge.mutate({ params: { leagueId: group.id, playerId: guest.id }, body: { memberPlayerId: member.id } });
  }

  return (
    <OptionSheet<string | undefined>
      {...sheet}
      label={`Which member is ${guest.name}?`}
      options={group.players
        .filter(({ userId }) => userId !== null)
        .map((member) => ({ value: member.id, label: member.name }))}
      value={undefined}
      onChange={(memberId) => {
        const member = group.players.find(({ id }) => id === memberId);
        if (member) void confirmMerge(member);
      }}
    />
  );
}
