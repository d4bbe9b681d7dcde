import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/services/session';
import { useChatOutbox } from '@/store/chatOutbox';
import { requestConfirmation } from '@/store/confirmation';

async function confirmAndSignOut(): Promise<void> {
  const unsentCount = useChatOutbox.getState().unsentMessages.length;
  const confirmation = {
    title: 'Sign out?',
    message: `${formatCount(unsentCount, 'unsent message')} will be deleted from this phone.`,
    confirmLabel: 'Sign out',
    isDestructive: true,
  };
  if (unsentCount === 0 || (await requestConfirmation(confirmation))) await signOut();
}

export function SignOutButton(): ReactNode {
  return <Button variant="outlined" icon="log-out-outline" label="Sign out" onPress={() => void confirmAndSignOut()} />;
}
