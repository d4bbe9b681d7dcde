import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Charge } from '@homestand/domain/pickup/charge';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { getBalanceMinor, sumAmountsMinor, type Receipt } from '@homestand/domain/pickup/ledger';
import { Footer } from '@/components/forms/FormBody';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Sheet } from '@/components/ui/Sheet';
import { Separator } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCharges, useIsOrganiser, useOwnPlayer, useReceipts } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { requestConfirmation } from '@/store/confirmation';
import { BalanceCard, OWN_BALANCE_LABELS } from './BalanceCard';
import { ReceiptForm } from './ReceiptForm';

function ReceiptRow({ group, receipt, period }: { group: PickupGroup; receipt: Receipt; period?: string }): ReactNode {
  const isOrganiser = useIsOrganiser(group);
  const deletion = useApiMutation(pickupChargesApi.deleteReceipt);
  const kind = receipt.amountMinor < 0 ? 'Refund' : 'Payment';
  const action = `Remove the ${formatMoney(Math.abs(receipt.amountMinor), group.currency)} ${kind.toLowerCase()}`;

  async function confirmDeletion(): Promise<void> {
    const message = 'Do this only if it was recorded by mistake. It changes what they owe.';
    if (await requestConfirmation({ title: `${action}?`, message, confirmLabel: 'Remove', isDestructive: true }))
      deletion.mutate({ params: { leagueId: group.id, receiptId: receipt.id } });
  }

  return (
    <ListRow
      title={period ? `For ${period}` : kind}
      subtitle={`Recorded ${dayjs(receipt.createdAt).format('D MMM YYYY')}`}
      trailing={<Text variant="rowStrong">{formatMoney(receipt.amountMinor, group.currency)}</Text>}
      control={
        isOrganiser && (
          <IconButton icon="trash-outline" color="secondary" label={action} onPress={() => void confirmDeletion()} />
        )
      }
    />
  );
}

interface PlayerHistoryProps {
  group: PickupGroup;
  player: GroupPlayer;
  charges: Charge[];
  balanceMinor: number;
}

function RecordButtons({ group, player, balanceMinor }: Omit<PlayerHistoryProps, 'charges'>): ReactNode {
  const [{ isOpen, isRefund }, setSheet] = useState({ isOpen: false, isRefund: false });
  const closeSheet = (): void => setSheet({ isOpen: false, isRefund });
  return (
    <>
      <Footer>
        <AdaptiveColumns>
          <Button label="Record a payment" onPress={() => setSheet({ isOpen: true, isRefund: false })} />
          {balanceMinor < 0 && (
            <Button
              variant="outlined"
              label="Record a refund"
              onPress={() => setSheet({ isOpen: true, isRefund: true })}
            />
          )}
        </AdaptiveColumns>
      </Footer>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={isRefund ? 'Refund' : 'Payment'}
        subtitle={`${isRefund ? 'To' : 'From'} ${player.name}`}
      >
        <ReceiptForm
          key={String(isRefund)}
          group={group}
          playerId={player.id}
          balanceMinor={balanceMinor}
          isRefund={isRefund}
          onSaved={closeSheet}
        />
      </Sheet>
    </>
  );
}

function PlayerHistory({ group, player, charges, balanceMinor }: PlayerHistoryProps): ReactNode {
  const { currency } = group;
  const isOrganiser = useIsOrganiser(group);
  const labels = useOwnPlayer(group)?.id === player.id ? OWN_BALANCE_LABELS : { label: 'Owes', creditLabel: 'Credit' };
  const query = useReceipts(group.id, player.id);
  const costMinor = sumAmountsMinor(
    charges.flatMap(({ payments }) => payments.filter(({ playerId }) => playerId === player.id)),
  );
  return (
    <>
      <ScreenList
        refresh={useRefresh(query)}
        data={query.data?.receipts ?? []}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <ReceiptRow group={group} receipt={item} period={charges.find(({ id }) => id === item.chargeId)?.period} />
        )}
        ListHeaderComponent={
          <View style={layout.tightStack}>
            <ListRow
              leading={<Avatar person={player} size={40} />}
              title={player.name}
              subtitle={`Costs ${formatMoney(costMinor, currency)} · Paid ${formatMoney(costMinor - balanceMinor, currency)}`}
            />
            <View style={layout.row}>
              <BalanceCard {...labels} balanceMinor={balanceMinor} currency={currency} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon="receipt-outline"
                title="No payments yet"
                message="Each payment that an organiser records shows here."
              />
            )}
          </QueryBoundary>
        }
      />
      {isOrganiser && <RecordButtons group={group} player={player} balanceMinor={balanceMinor} />}
    </>
  );
}

/** The money recorded for playerId. Anyone but an organiser sees their own. */
export function PaymentHistory({ group, playerId }: { group: PickupGroup; playerId?: string }): ReactNode {
  const ownPlayer = useOwnPlayer(group);
  const player = useIsOrganiser(group) && playerId ? group.players.find(({ id }) => id === playerId) : ownPlayer;
  return (
    <QueryBoundary query={useCharges(group.id)}>
      {({ charges, balances }) =>
        player ? (
          <PlayerHistory
            group={group}
            player={player}
            charges={charges}
            balanceMinor={getBalanceMinor(balances, player.id)}
          />
        ) : (
          <EmptyState
            icon="person-outline"
            title="Player not found"
            message="Go back and choose someone in the group."
          />
        )
      }
    </QueryBoundary>
  );
}
