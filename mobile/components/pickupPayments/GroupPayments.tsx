import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { sumOwedMinor, type Charge } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useCharges, useIsOrganiser, useOwnPlayer } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { openGroupTask } from '@/services/pickup';
import { ChargePanel, PaymentStatus } from './ChargePanel';

function Balance({
  label,
  amountMinor,
  currency,
}: {
  label: string;
  amountMinor: number;
  currency: Currency;
}): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label} ${formatMoney(amountMinor, currency)}`}
      style={[layout.fill, layout.center]}
    >
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="largeTitle" color={amountMinor > 0 ? 'orange' : 'green'} align="center">
        {formatMoney(amountMinor, currency)}
      </Text>
    </Card>
  );
}

export function GroupPayments({ group }: { group: PickupGroup }): ReactNode {
  const { currency } = group;
  const ownPlayerId = useOwnPlayer(group)?.id;
  const isOrganiser = useIsOrganiser(group);
  const query = useCharges(group.id);
  const [expansionsById, setExpansionsById] = useState<Record<string, boolean>>({});
  const charges = query.data?.charges ?? [];
  const payments = charges.flatMap((charge) => charge.payments);

  function renderCharge(charge: Charge): ReactNode {
    if (!isOrganiser) {
      return (
        <Card accessible style={layout.row}>
          <Text variant="row" numberOfLines={2} style={layout.fill}>
            {charge.period}
          </Text>
          {charge.payments
            .filter(({ playerId }) => playerId === ownPlayerId)
            .map((payment) => (
              <PaymentStatus key={payment.playerId} payment={payment} currency={currency} />
            ))}
        </Card>
      );
    }
    return (
      <ChargePanel
        key={charge.id}
        group={group}
        charge={charge}
        isExpanded={expansionsById[charge.id] ?? sumOwedMinor(charge.payments) > 0}
        onExpandedChange={(isExpanded) =>
          setExpansionsById((expansions) => ({ ...expansions, [charge.id]: isExpanded }))
        }
      />
    );
  }

  return (
    <>
      <ScreenList
        refresh={useRefresh(query)}
        data={charges}
        extraData={expansionsById}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.item}>{renderCharge(item)}</View>}
        ListHeaderComponent={
          charges.length > 0 ? (
            <View style={[styles.item, styles.balances]}>
              <Balance
                label="You owe"
                amountMinor={sumOwedMinor(payments.filter(({ playerId }) => playerId === ownPlayerId))}
                currency={currency}
              />
              {isOrganiser && <Balance label="To collect" amountMinor={sumOwedMinor(payments)} currency={currency} />}
            </View>
          ) : null
        }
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
          <Button icon="add" label="Add a cost" onPress={() => openGroupTask(group.id, 'charge')} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.gutter },
  balances: { flexDirection: 'row', gap: SPACING.inner },
});
