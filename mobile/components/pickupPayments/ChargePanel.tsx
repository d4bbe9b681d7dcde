import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { joinDetails } from '@homestand/domain/common/text';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import type { Charge, Payment } from '@homestand/domain/pickup/charge';
import type { GroupPlayer, PickupGroup } from '@homestand/domain/pickup/group';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { usePendingMutation } from '@/hooks/usePendingMutation';
import { openGroupTask } from '@/services/pickup';

export function PaymentStatus({ payment, currency }: { payment: Payment; currency: Currency }): ReactNode {
  return (
    <View style={layout.row}>
      <Text variant="rowStrong">{formatMoney(payment.paid ? payment.amountMinor : payment.owedMinor, currency)}</Text>
      <View style={styles.badge}>
        {payment.paid ? <Badge label="Paid" color="green" /> : <Badge label="Due" color="orange" />}
      </View>
    </View>
  );
}

interface PaymentRowProps {
  group: PickupGroup;
  chargeId: string;
  player: GroupPlayer;
  payment: Payment;
  onChange: () => void;
}

function PaymentRow({ group, chargeId, player, payment, onChange }: PaymentRowProps): ReactNode {
  const { send, pendingInput } = usePendingMutation(pickupChargesApi.markPayment);
  const paid = pendingInput?.body.paid ?? payment.paid;
  const owedMinor = payment.owedMinor || payment.amountMinor;
  const isPartlyPaid = !paid && owedMinor < payment.amountMinor;
  return (
    <ListRow
      role="checkbox"
      aria-checked={paid}
      leading={<Icon name={paid ? 'checkmark-circle' : 'ellipse-outline'} color={paid ? 'green' : 'tertiary'} />}
      title={player.name}
      subtitle={isPartlyPaid ? `Has paid ${formatMoney(payment.amountMinor - owedMinor, group.currency)}` : null}
      trailing={<PaymentStatus payment={{ ...payment, paid, owedMinor }} currency={group.currency} />}
      onPress={() => {
        onChange();
        send({ params: { leagueId: group.id, chargeId, playerId: player.id }, body: { paid: !paid } });
      }}
    />
  );
}

interface ChargePanelProps {
  group: PickupGroup;
  charge: Charge;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** One charge as organisers see it. A tap on a player marks them paid or unpaid. */
export function ChargePanel({ group, charge, isExpanded, onExpandedChange }: ChargePanelProps): ReactNode {
  const { id, period, payments } = charge;
  const amountText = `${formatMoney(charge.amountMinor, group.currency)} ${charge.isSplit ? 'split' : 'each'}`;
  const rows = group.players.flatMap((player) =>
    payments.filter(({ playerId }) => playerId === player.id).map((payment) => ({ player, payment })),
  );
  return (
    <Panel role="group" aria-label={period}>
      <SeparatedRows style={layout.gutter}>
        <ListRow
          icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
          title={
            <Text variant="rowStrong" numberOfLines={2}>
              {period}
            </Text>
          }
          subtitle={joinDetails([
            amountText,
            `${payments.filter(({ paid }) => paid).length} of ${payments.length} paid`,
          ])}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          control={
            <IconButton
              icon="create-outline"
              label={`Edit ${period}`}
              onPress={() => openGroupTask(group.id, `charge?chargeId=${id}`)}
              style={styles.edit}
            />
          }
        />
        {/* Marking the last payment keeps the panel open, so that a wrong tap can be undone. */}
        {isExpanded &&
          rows.map((row) => (
            <PaymentRow
              key={row.player.id}
              group={group}
              chargeId={id}
              {...row}
              onChange={() => onExpandedChange(true)}
            />
          ))}
      </SeparatedRows>
    </Panel>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, alignItems: 'flex-end' },
  edit: { marginRight: -SPACING.inner },
});
