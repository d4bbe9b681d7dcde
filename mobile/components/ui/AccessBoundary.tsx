import { useState, type ReactNode } from 'react';
import type { User } from '@homestand/domain/users/user';
import { SIGN_IN_ACTION } from '@/store/accountSheet';
import { useAccountId, useCurrentUser } from '@/store/session';
import { EmptyState } from './EmptyState';

interface AccessBoundaryProps {
  isAllowed: (user: User | null) => boolean;
  /** Says who may use the screen. */
  message: string;
  children: ReactNode;
}

export function AccessBoundary({ isAllowed, message, children }: AccessBoundaryProps): ReactNode {
  const user = useCurrentUser();
  const isGuest = useAccountId() === null;
  // An expired session keeps its access, so that a half-filled form stays mounted.
  const [hasAccess, setHasAccess] = useState(false);
  if (user !== null && isAllowed(user) !== hasAccess) setHasAccess(!hasAccess);
  if (hasAccess && !isGuest) return children;
  const action = user ? undefined : SIGN_IN_ACTION;
  return <EmptyState icon="lock-closed-outline" title="No access" message={message} action={action} />;
}
