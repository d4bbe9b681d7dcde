import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describePaymentNotice, isNoticeActive } from '@homestand/domain/paymentDue/paymentNotice';
import { Icon } from '@/components/ui/Icon';
import { LinkedText } from '@/components/ui/LinkedText';
import { Sheet } from '@/components/ui/Sheet';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { usePaymentNotices } from '@/hooks/usePaymentNotices';

/** Shown to the league's staff and captains while its payment is near. A tap shows the whole note. */
export function PaymentBanner({ leagueId }: { leagueId: string }): ReactNode {
  const notice = usePaymentNotices().find((candidate) => candidate.leagueId === leagueId);
  const nowMs = useNowMs();
  const { orange } = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!notice || !isNoticeActive(notice, nowMs)) return null;
  const { title } = describePaymentNotice(notice);
  return (
    <>
      <TouchableCard
        onPress={() => setIsSheetOpen(true)}
        style={[layout.row, styles.banner, { backgroundColor: orange }]}
      >
        <Icon name="card-outline" size={20} color="page" />
        <Text variant="bodyStrong" color="page" style={layout.fill}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={18} color="page" />
      </TouchableCard>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title} subtitle={notice.leagueName}>
        <LinkedText variant="row">{notice.paymentNote || 'Ask league staff for the amount and how to pay.'}</LinkedText>
        <Text color="secondary">You pay the league directly. Homestand takes no payments.</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, marginBottom: SPACING.inner, paddingVertical: SPACING.tight },
});
