import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import type { Payment } from '@homestand/domain/pickup/charge';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import type { PaymentEntry, PaymentSection } from '@homestand/domain/pickup/paymentSections';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { usePendingMutation } from '@/hooks/usePendingMutation';

/** Null unless the share changed after it was paid. */
function describePaidAmount(
  { amountMinor, owedMinor, overpaidMinor, paid }: Payment,
  currency: Currency,
): string | null {
  if (paid) return overpaidMinor > 0 ? `Paid ${formatMoney(overpaidMinor, currency)} too much` : null;
  return owedMinor < amountMinor ? `Already paid ${formatMoney(amountMinor - owedMinor, currency)}` : null;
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
  entry: PaymentEntry;
  onToggle: (entry: PaymentEntry) => void;
}

function PaymentCheckbox({ group, entry, onToggle }: PaymentCheckboxProps): ReactNode {
  const { chargeId, payment, title } = entry;
  const { send, pendingInput } = usePendingMutation(pickupChargesApi.markPayment);
  const paid = pendingInput?.body.paid ?? payment.paid;
  return (
    <PaymentRow
      role="checkbox"
      aria-checked={paid}
      leading={<Icon name={paid ? 'checkmark-circle' : 'ellipse-outline'} color={paid ? 'green' : 'tertiary'} />}
      title={title}
      payment={{ ...payment, paid, owedMinor: payment.owedMinor || payment.amountMinor }}
      currency={group.currency}
      onPress={() => {
        onToggle(entry);
        send({ params: { leagueId: group.id, chargeId, playerId: payment.playerId }, body: { paid: !paid } });
      }}
    />
  );
}

interface PaymentPanelProps extends Omit<PaymentCheckboxProps, 'entry'> {
  section: PaymentSection;
  /** A button in the heading. */
  control: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** One charge's or one player's payments as organisers see them. A tap marks one paid or unpaid. */
export function PaymentPanel({
  section,
  control,
  isExpanded,
  onExpandedChange,
  ...checkbox
}: PaymentPanelProps): ReactNode {
  return (
    <Panel role="group" aria-label={section.title}>
      <SeparatedRows style={layout.gutter}>
        <ListRow
          icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
          title={
            <Text variant="rowStrong" numberOfLines={2}>
              {section.title}
            </Text>
          }
          subtitle={section.subtitle}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          control={control}
        />
        {isExpanded && section.entries.map((entry) => <PaymentCheckbox key={entry.key} entry={entry} {...checkbox} />)}
      </SeparatedRows>
    </Panel>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 40, alignItems: 'flex-end' } });
