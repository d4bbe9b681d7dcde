import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SIGN_IN_ACTION } from '@/store/accountSheet';

export function ChatSignIn(): ReactNode {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="Talk to your team"
      message="Sign in to chat with your team, your pickup group or anyone by @username."
      action={SIGN_IN_ACTION}
    />
  );
}
