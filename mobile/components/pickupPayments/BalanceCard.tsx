import type { ReactNode } from 'react';
import { formatMoney } from '@homestand/domain/money/amounts';
import type { Currency } from '@homestand/domain/money/currencies';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';

interface BalanceCardProps {
  label: string;
  /** Replaces `label` when balanceMinor is negative. */
  creditLabel?: string;
  balanceMinor: number;
  currency: Currency;
}

export const OWN_BALANCE_LABELS = { label: 'You owe', creditLabel: 'Your credit' };

/** Fills its row. */
export function BalanceCard({ label, creditLabel, balanceMinor, currency }: BalanceCardProps): ReactNode {
  const caption = balanceMinor < 0 ? creditLabel : label;
  const amount = formatMoney(Math.abs(balanceMinor), currency);
  return (
    <Card accessible role="group" aria-label={`${caption} ${amount}`} style={[layout.fill, layout.center]}>
      <Text variant="label" color="secondary">
        {caption}
      </Text>
      <Text variant="largeTitle" color={balanceMinor > 0 ? 'orange' : 'green'} align="center">
        {amount}
      </Text>
    </Card>
  );
}
