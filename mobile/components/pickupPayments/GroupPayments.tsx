import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { sumOwedMinor } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import {
  groupDebtsByPlayer,
  groupPaymentsByCharge,
  type PaymentEntry,
  type PaymentSection,
} from '@homestand/domain/pickup/paymentSections';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useCharges, useIsOrganiser, useOwedMinor, useOwnPlayer } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { openGroupTask } from '@/services/pickup';
import { EditChargeButton, PaymentReminderButton, SettleButton } from './PaymentButtons';
import { PaymentPanel, PaymentRow } from './PaymentPanel';

const GROUPING_OPTIONS = [
  { value: false, label: 'By cost' },
  { value: true, label: 'Who owes' },
];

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
  const owedMinor = useOwedMinor(group);
  const query = useCharges(group.id);
  const [expansionsById, setExpansionsById] = useState<Record<string, boolean>>({});
  const [isByPlayer, setIsByPlayer] = useState(false);
  // A payment stays on screen after it is marked paid, so that a wrong tap can be undone.
  const [changedKeys, setChangedKeys] = useState<string[]>([]);
  const charges = query.data?.charges ?? [];
  const payments = charges.flatMap((charge) => charge.payments);

  const sections = isByPlayer ? groupDebtsByPlayer(group, charges, changedKeys) : groupPaymentsByCharge(group, charges);

  function renderSection(section: PaymentSection): ReactNode {
    const { id, title, entries } = section;
    if (!isOrganiser) {
      return entries
        .filter(({ payment }) => payment.playerId === ownPlayerId)
        .map(({ key, payment }) => (
          <Card key={key} accessible style={styles.ownPayment}>
            <PaymentRow title={title} payment={payment} currency={currency} />
          </Card>
        ));
    }
    const setIsExpanded = (isExpanded: boolean): void =>
      setExpansionsById((expansions) => ({ ...expansions, [id]: isExpanded }));
    const retainEntries = (changedEntries: PaymentEntry[]): void =>
      setChangedKeys((keys) => [...keys, ...changedEntries.map(({ key }) => key)]);
    return (
      <PaymentPanel
        key={id}
        group={group}
        section={section}
        control={
          isByPlayer ? (
            <SettleButton groupId={group.id} section={section} onPress={() => retainEntries(entries)} />
          ) : (
            <EditChargeButton groupId={group.id} section={section} />
          )
        }
        isExpanded={expansionsById[id] ?? (!isByPlayer && entries.some(({ payment }) => !payment.paid))}
        onExpandedChange={setIsExpanded}
        onToggle={(entry) => {
          setIsExpanded(true);
          retainEntries([entry]);
        }}
      />
    );
  }

  return (
    <>
      <ScreenList
        refresh={useRefresh(query)}
        data={sections}
        extraData={expansionsById}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.item}>{renderSection(item)}</View>}
        ListHeaderComponent={
          charges.length > 0 ? (
            <View style={[styles.item, layout.stack]}>
              <View style={styles.balances}>
                <Balance label="You owe" amountMinor={owedMinor} currency={currency} />
                {isOrganiser && <Balance label="To collect" amountMinor={sumOwedMinor(payments)} currency={currency} />}
              </View>
              {isOrganiser && (
                <PillSwitch
                  label="Show payments"
                  options={GROUPING_OPTIONS}
                  value={isByPlayer}
                  onChange={setIsByPlayer}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() =>
              charges.length > 0 ? (
                <EmptyState
                  icon="checkmark-circle-outline"
                  title="Everyone has paid"
                  message="Past payments are under By cost."
                />
              ) : (
                <EmptyState
                  icon="cash-outline"
                  title="Nothing to pay"
                  message={`${isOrganiser ? 'Set an amount for a month, or split the cost of a game, then tick off who has paid.' : 'Your share of any cost shows here.'} No money moves in the app.`}
                />
              )
            }
          </QueryBoundary>
        }
      />
      {isOrganiser && (
        <Footer>
          <View style={layout.row}>
            <Button
              icon="add"
              label="Add a cost"
              onPress={() => openGroupTask(group.id, 'charge')}
              style={layout.fill}
            />
            <PaymentReminderButton group={group} payments={payments} />
          </View>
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
