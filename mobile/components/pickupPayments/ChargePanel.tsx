import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupChargesApi, PAYMENT_AMOUNT_MISMATCH } from '@homestand/domain/api/pickupCharges';
import { joinDetails } from '@homestand/domain/common/text';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import type { Charge, Payment } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { usePaymentMutation } from '@/hooks/usePaymentMutation';
import { hasErrorCode } from '@/services/errorMessages';
import { openGroupTask, openPaymentHistory } from '@/services/pickup';
import { showErrorToast, showToast } from '@/services/toasts';

/** Empty for a share that is wholly unpaid, or paid without credit. */
function describePaidAmount({ amountMinor, owedMinor, creditMinor, paid }: Payment, currency: Currency): string {
  const receivedMinor = amountMinor - owedMinor - creditMinor;
  return joinDetails([
    !paid && receivedMinor > 0 && `Already paid ${formatMoney(receivedMinor, currency)}`,
    creditMinor > 0 && `${formatMoney(creditMinor, currency)} from credit`,
  ]);
}

export function PaymentRow({
  payment,
  currency,
  ...row
}: ListRowProps & { payment: Payment; currency: Currency }): ReactNode {
  return (
    <ListRow
      {...row}
      subtitle={describePaidAmount(payment, currency)}
      trailing={
        <View style={layout.row}>
          <Text variant="rowStrong">
            {formatMoney(payment.paid ? payment.amountMinor : payment.owedMinor, currency)}
          </Text>
          <View style={styles.badge}>
            {payment.paid ? <Badge label="Paid" color="green" /> : <Badge label="Due" color="orange" />}
          </View>
        </View>
      }
    />
  );
}

interface PaymentCheckboxProps {
  group: PickupGroup;
  chargeId: string;
  playerName: string;
  payment: Payment;
  onToggle: () => void;
}

function PaymentCheckbox({ group, chargeId, playerName, payment, onToggle }: PaymentCheckboxProps): ReactNode {
  const { playerId } = payment;
  const { send, pendingInput } = usePaymentMutation(pickupChargesApi.markPayment, (error) => {
    if (!hasErrorCode(error, PAYMENT_AMOUNT_MISMATCH)) return showErrorToast(error);
    openPaymentHistory(group.id, playerId);
    showToast(error.message);
  });
  const paid = pendingInput?.body.paid ?? payment.paid;
  return (
    <PaymentRow
      role="checkbox"
      aria-checked={paid}
      leading={<Icon name={paid ? 'checkmark-circle' : 'ellipse-outline'} color={paid ? 'green' : 'tertiary'} />}
      title={playerName}
      payment={{ ...payment, paid, owedMinor: payment.owedMinor || payment.amountMinor - payment.creditMinor }}
      currency={group.currency}
      onPress={() => {
        onToggle();
        send({
          input: { params: { leagueId: group.id, chargeId, playerId }, body: { paid: !paid } },
          marks: [{ chargeId, playerId, paid: !paid }],
        });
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

/** A charge's shares as organisers see them. A tap marks one paid or unpaid. */
export function ChargePanel({ group, charge, isExpanded, onExpandedChange }: ChargePanelProps): ReactNode {
  const { id: chargeId, period, payments } = charge;
  const rows = group.players.flatMap(({ id, name: playerName }) =>
    payments.filter(({ playerId }) => playerId === id).map((payment) => ({ payment, playerName })),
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
            `${formatMoney(charge.amountMinor, group.currency)} ${charge.isSplit ? 'split' : 'each'}`,
            `${payments.filter(({ paid }) => paid).length} of ${payments.length} paid`,
          ])}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          control={
            <IconButton
              icon="create-outline"
              label={`Edit ${period}`}
              onPress={() => openGroupTask(group.id, `charge?chargeId=${chargeId}`)}
              style={styles.edit}
            />
          }
        />
        {isExpanded &&
          rows.map((row) => (
            <PaymentCheckbox
              key={row.payment.playerId}
              {...row}
              group={group}
              chargeId={chargeId}
              onToggle={() => onExpandedChange(true)}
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
