import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '@homestand/domain/common/collections';
import type { Charge } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { listPlayerBalances, type PlayerBalance } from '@homestand/domain/pickup/playerBalances';
import { Footer } from '@/components/forms/FormBody';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Card, Separator } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useCharges, useIsOrganiser, useOwnBalanceMinor, useOwnPlayer } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { openGroupTask, openPaymentHistory } from '@/services/pickup';
import { BalanceCard, OWN_BALANCE_LABELS } from './BalanceCard';
import { ChargePanel, PaymentRow } from './ChargePanel';
import { PaymentReminderButton } from './PaymentReminderButton';
import { PlayerBalanceRow } from './PlayerBalanceRow';
import { UnsavedMarksNotice } from './UnsavedMarksNotice';

const GROUPING_OPTIONS = [
  { value: false, label: 'By cost' },
  { value: true, label: 'By person' },
];

export function GroupPayments({ group }: { group: PickupGroup }): ReactNode {
  const { currency } = group;
  const ownPlayerId = useOwnPlayer(group)?.id ?? '';
  const isOrganiser = useIsOrganiser(group);
  const ownBalanceMinor = useOwnBalanceMinor(group);
  const query = useCharges(group.id);
  const [expansionsById, setExpansionsById] = useState<Record<string, boolean>>({});
  // Set in the by-person view. It keeps the order of when the view opened, so that no row moves under a finger.
  const [leadingPlayerIds, setLeadingPlayerIds] = useState<string[]>();
  const { charges = [], balances = [] } = query.data ?? {};
  const unsettledIds = balances.filter(({ balanceMinor }) => balanceMinor !== 0).map(({ playerId }) => playerId);
  const getSortKey = ({ player }: PlayerBalance): number => (leadingPlayerIds?.includes(player.id) ? 0 : 1);
  const items: (Charge | PlayerBalance)[] =
    isOrganiser && leadingPlayerIds
      ? listPlayerBalances(group.players, charges, balances).sort((left, right) => getSortKey(left) - getSortKey(right))
      : charges;

  function renderCharge(charge: Charge): ReactNode {
    const { id, period, payments } = charge;
    if (isOrganiser) {
      return (
        <ChargePanel
          key={id}
          group={group}
          charge={charge}
          isExpanded={expansionsById[id] ?? payments.some(({ paid }) => !paid)}
          onExpandedChange={(isExpanded) => setExpansionsById((expansions) => ({ ...expansions, [id]: isExpanded }))}
        />
      );
    }
    const payment = payments.find(({ playerId }) => playerId === ownPlayerId);
    return (
      payment && (
        <Card accessible style={styles.ownPayment}>
          <PaymentRow title={period} payment={payment} currency={currency} />
        </Card>
      )
    );
  }

  const header = (
    <View style={[styles.item, layout.stack]}>
      <View style={styles.balances}>
        <BalanceCard {...OWN_BALANCE_LABELS} balanceMinor={ownBalanceMinor} currency={currency} />
        {isOrganiser && (
          <BalanceCard
            label="To collect"
            balanceMinor={sumBy(balances, ({ balanceMinor }) => Math.max(balanceMinor, 0))}
            currency={currency}
          />
        )}
      </View>
      {isOrganiser ? (
        <PillSwitch
          label="Show payments"
          options={GROUPING_OPTIONS}
          value={leadingPlayerIds !== undefined}
          onChange={(isByPlayer) => setLeadingPlayerIds(isByPlayer ? unsettledIds : undefined)}
        />
      ) : (
        <ListRow
          icon="receipt-outline"
          title="Payment history"
          onPress={() => openPaymentHistory(group.id, ownPlayerId)}
        />
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        refresh={useRefresh(query)}
        data={items}
        extraData={expansionsById}
        keyExtractor={(item) => ('player' in item ? item.player.id : item.id)}
        getItemType={(item) => ('player' in item ? 'player' : 'charge')}
        renderItem={({ item }) =>
          'player' in item ? (
            <PlayerBalanceRow key={item.player.id} group={group} balance={item} />
          ) : (
            <View style={styles.item}>{renderCharge(item)}</View>
          )
        }
        ItemSeparatorComponent={items === charges ? undefined : Separator}
        ListHeaderComponent={items.length > 0 || unsettledIds.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon="cash-outline"
                title="Nothing to pay"
                message={`${isOrganiser ? 'Set an amount for a month, or split the cost of a game, then tick off who has paid.' : 'Your share of any cost shows here.'} No money moves in the app.`}
              />
            )}
          </QueryBoundary>
        }
      />
      {isOrganiser && (
        <Footer>
          <UnsavedMarksNotice group={group} charges={charges} />
          <AdaptiveRow>
            <Button
              icon="add"
              label="Add a cost"
              onPress={() => openGroupTask(group.id, 'charge')}
              style={layout.grow}
            />
            <PaymentReminderButton group={group} balances={balances} />
          </AdaptiveRow>
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.gutter },
  ownPayment: { paddingVertical: 0 },
  balances: { flexDirection: 'row', gap: SPACING.inner },
});
