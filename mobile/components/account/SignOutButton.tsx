import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/services/session';
import { useChatOutbox } from '@/store/chatOutbox';
import { requestConfirmation } from '@/store/confirmation';
import { useRsvpOutbox } from '@/store/rsvpOutbox';

async function confirmAndSignOut(): Promise<void> {
  const unsentTexts = Object.entries({
    'unsent message': useChatOutbox.getState().unsentMessages.length,
    'unsent pickup answer': useRsvpOutbox.getState().unsentRsvps.length,
  }).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  const confirmation = {
    title: 'Sign out?',
    message: `${unsentTexts.join(' and ')} will be deleted from this phone.`,
    confirmLabel: 'Sign out',
    isDestructive: true,
  };
  if (unsentTexts.length === 0 || (await requestConfirmation(confirmation))) await signOut();
}

export function SignOutButton(): ReactNode {
  return <Button variant="outlined" icon="log-out-outline" label="Sign out" onPress={() => void confirmAndSignOut()} />;
}
