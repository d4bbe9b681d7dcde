import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { Button } from '@/components/ui/Button';
import { eventQueue } from '@/services/scoring/appQueue';
import { listPendingItems } from '@/services/scoring/queueRecord';
import { signOut } from '@/services/session';
import { useChatOutbox } from '@/store/chatOutbox';
import { requestConfirmation } from '@/store/confirmation';
import { usePaymentMarks } from '@/store/paymentMarks';
import { useRsvpOutbox } from '@/store/rsvpOutbox';
import { useSession } from '@/store/session';

async function confirmAndSignOut(): Promise<void> {
  const unsentTexts = Object.entries({
    'unsent message': useChatOutbox.getState().unsentMessages.length,
    'unsent pickup answer': useRsvpOutbox.getState().unsentRsvps.length,
    'unsaved payment': usePaymentMarks.getState().unconfirmedMarks.length,
  }).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  const hasUnsentScore = eventQueue.records
    .listRecords()
    .some((record) => record.userId === useSession.getState().user?.id && listPendingItems(record).length > 0);
  const warnings = [
    unsentTexts.length > 0 && `${unsentTexts.join(' and ')} will be deleted from this phone.`,
    hasUnsentScore && "A score on this phone won't be sent until you sign in again.",
  ].filter(Boolean);
  const confirmation = {
    title: 'Sign out?',
    message: warnings.join(' '),
    confirmLabel: 'Sign out',
    isDestructive: true,
  };
  if (warnings.length === 0 || (await requestConfirmation(confirmation))) await signOut();
}

export function SignOutButton(): ReactNode {
  return <Button variant="outlined" icon="log-out-outline" label="Sign out" onPress={() => void confirmAndSignOut()} />;
}
