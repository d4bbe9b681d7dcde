import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { formatDecimalAmount } from '@homestand/domain/money/amounts';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';

interface ReceiptFormProps {
  group: PickupGroup;
  playerId: string;
  balanceMinor: number;
  isRefund: boolean;
  onSaved: () => void;
}

/** Starts with the amount that brings the balance to 0. */
export function ReceiptForm({ group, playerId, balanceMinor, isRefund, onSaved }: ReceiptFormProps): ReactNode {
  const defaultMinor = isRefund ? -balanceMinor : balanceMinor;
  const form = useApiForm({
    schema: pickupChargesApi.createReceipt.body,
    defaultValues: { isRefund, amount: defaultMinor > 0 ? formatDecimalAmount(defaultMinor, group.currency) : '' },
    async onSubmit(body) {
      await sendMutation(pickupChargesApi.createReceipt, { params: { leagueId: group.id, playerId }, body });
      onSaved();
    },
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="amount"
        label={`Amount (${group.currency})`}
        hint={isRefund ? 'What you gave back.' : 'Part of what they owe is fine. Any extra counts toward later costs.'}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={isRefund ? 'Save refund' : 'Save payment'} />
    </View>
  );
}
